import { loginRequestSchema } from '@lotline/core';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { Button } from '@/components/ui/Button';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { EmailField, PasswordField } from '@/components/ui/form/TextField';
import { VStack } from '@/components/ui/Layout';
import { IconLine } from '@/components/ui/TextLines';
import { tones } from '@/constants/theme';
import { useAuth, useSessionState } from '@/hooks/useAuth';
import { useRequestForm } from '@/hooks/useSubmitForm';
import type { ScreenProps } from '@/types/navigation';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { signIn } = useAuth();
  const sessionState = useSessionState();
  const endedSession = sessionState.status === 'signedOut' ? sessionState : undefined;
  const form = useRequestForm(
    loginRequestSchema,
    { email: endedSession?.email ?? '', password: '' },
    signIn,
  );
  return (
    <AuthLayout
      title="Welcome back"
      description="Your leads, customers and tasks, with or without a signal."
    >
      <IconLine
        icon="information-circle-outline"
        color={tones.amber.text}
        text={endedSession?.message}
      />
      <EmailField
        control={form.control}
        name="email"
        autoComplete="username"
        placeholder="you@company.com"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      <VStack>
        <SubmitButton form={form} label="Sign in" />
        <Button
          variant="text"
          label="Forgot password"
          onPress={() =>
            navigation.navigate('RequestCode', { purpose: 'reset', email: form.getValues('email') })
          }
        />
      </VStack>
      <VStack>
        <Button
          variant="outline"
          label="Accept an invite"
          onPress={() =>
            navigation.navigate('Activate', { purpose: 'invite', email: form.getValues('email') })
          }
        />
        <Button
          variant="outline"
          label="Create an account"
          onPress={() =>
            navigation.navigate('RequestCode', {
              purpose: 'signup',
              email: form.getValues('email'),
            })
          }
        />
      </VStack>
    </AuthLayout>
  );
}
