import { resetRequestSchema } from '@lotline/core';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { CodeField, ResendCodeButton } from '@/components/auth/CodeField';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { useAuth } from '@/hooks/useAuth';
import { useRequestForm } from '@/hooks/useSubmitForm';
import type { ScreenProps } from '@/types/navigation';
import { showToast } from '@/utils/toast';

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>) {
  const { email } = route.params;
  const { resetPassword, signIn } = useAuth();
  const form = useRequestForm(
    resetRequestSchema,
    { email, code: '', password: '' },
    async (request) => {
      await resetPassword(request);
      showToast('Password changed');
      // The code is spent, so a failed sign-in must be retried on the sign-in screen.
      await signIn({ email, password: request.password }).catch(() => navigation.popToTop());
    },
  );
  return (
    <AuthLayout
      title="Check your email"
      description={`If ${email} has an account, we sent it a code.`}
      onBack={() => navigation.goBack()}
    >
      <CodeField control={form.control} name="code" />
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Set password and sign in" />
      <ResendCodeButton purpose="reset" email={email} />
    </AuthLayout>
  );
}
