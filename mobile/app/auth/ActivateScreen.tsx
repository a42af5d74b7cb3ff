import { activateRequestSchema } from '@lotline/core';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { CodeField, ResendCodeButton } from '@/components/auth/CodeField';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { EmailField, TextField } from '@/components/ui/form/TextField';
import { useAuth } from '@/hooks/useAuth';
import { useRequestForm } from '@/hooks/useSubmitForm';
import type { ScreenProps } from '@/types/navigation';

export function ActivateScreen({ navigation, route }: ScreenProps<'Activate'>) {
  const { purpose, email } = route.params;
  const isInvite = purpose === 'invite';
  const { activateLogin } = useAuth();
  const form = useRequestForm(
    activateRequestSchema,
    { email, code: '', displayName: '', password: '' },
    activateLogin,
  );
  return (
    <AuthLayout
      title={isInvite ? 'Join your team' : 'Check your email'}
      description={
        isInvite
          ? 'Enter the code from your invite email. If it has expired, ask your manager to invite you again.'
          : `We sent a code to ${email}, unless it already has an account. If it does, go back and sign in.`
      }
      onBack={() => navigation.goBack()}
    >
      {isInvite && <EmailField control={form.control} name="email" autoComplete="username" />}
      <CodeField control={form.control} name="code" />
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label="Choose a password"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={isInvite ? 'Join team' : 'Create account'} />
      {!isInvite && <ResendCodeButton purpose="signup" email={email} />}
    </AuthLayout>
  );
}
