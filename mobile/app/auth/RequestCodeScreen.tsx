import { emailRequestSchema } from '@lotline/core';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { EmailField } from '@/components/ui/form/TextField';
import { useAuth } from '@/hooks/useAuth';
import { useRequestForm } from '@/hooks/useSubmitForm';
import type { ScreenProps } from '@/types/navigation';

const TEXTS = {
  signup: {
    title: 'Create an account',
    description: 'Start here to set up your company. We’ll email you a code.',
  },
  reset: {
    title: 'Forgot password',
    description: 'We’ll email you a code, so you can choose a new one.',
  },
};

export function RequestCodeScreen({ navigation, route }: ScreenProps<'RequestCode'>) {
  const { purpose } = route.params;
  const { requestCode } = useAuth();
  const form = useRequestForm(
    emailRequestSchema,
    { email: route.params.email },
    async ({ email }) => {
      await requestCode(purpose, email);
      if (purpose === 'signup') navigation.navigate('Activate', { purpose, email });
      else navigation.navigate('ResetPassword', { email });
    },
  );
  return (
    <AuthLayout {...TEXTS[purpose]} onBack={() => navigation.goBack()}>
      <EmailField
        control={form.control}
        name="email"
        autoComplete="email"
        autoFocus
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Email me a code" />
    </AuthLayout>
  );
}
