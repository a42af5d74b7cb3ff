import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootStackParams } from '@/types/navigation';

export const Stack = createNativeStackNavigator<RootStackParams>();

// Every screen draws its own header.
export const STACK_OPTIONS = { headerShown: false };
