import { ActivateScreen } from '@/app/auth/ActivateScreen';
import { CreateCompanyScreen } from '@/app/auth/CreateCompanyScreen';
import { RequestCodeScreen } from '@/app/auth/RequestCodeScreen';
import { ResetPasswordScreen } from '@/app/auth/ResetPasswordScreen';
import { SignInScreen } from '@/app/auth/SignInScreen';
import { Stack, STACK_OPTIONS } from './stack';

export function AuthNavigator({ hasSession }: { hasSession: boolean }) {
  return (
    <Stack.Navigator
      initialRouteName={hasSession ? 'CreateCompany' : 'SignIn'}
      screenOptions={STACK_OPTIONS}
    >
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
      <Stack.Screen name="Activate" component={ActivateScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="CreateCompany" component={CreateCompanyScreen} />
    </Stack.Navigator>
  );
}
