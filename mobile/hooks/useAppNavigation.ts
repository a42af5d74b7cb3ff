import { useNavigation } from '@react-navigation/native';
import type { AppNavigation } from '@/types/navigation';

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
