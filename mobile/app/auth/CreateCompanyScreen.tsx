import { companyRequestSchema } from '@lotline/core';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { Button } from '@/components/ui/Button';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { TextField } from '@/components/ui/form/TextField';
import { useAuth, useSessionState } from '@/hooks/useAuth';
import { useRequestForm } from '@/hooks/useSubmitForm';
import type { ScreenProps } from '@/types/navigation';

export function CreateCompanyScreen({ navigation }: ScreenProps<'CreateCompany'>) {
  const { createCompany, signOut } = useAuth();
  const sessionState = useSessionState();
  const email = 'session' in sessionState ? sessionState.session.email : '';
  const form = useRequestForm(companyRequestSchema, { name: '' }, ({ name }) =>
    createCompany(name),
  );
  return (
    <AuthLayout
      title="Create company"
      description="You aren’t on a team right now. Create a company and you’ll be its manager."
    >
      <TextField
        control={form.control}
        name="name"
        label="Company name"
        autoCapitalize="words"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Create company" />
      <Button
        variant="outline"
        label="Accept an invite"
        onPress={() => navigation.navigate('Activate', { purpose: 'invite', email })}
      />
      <Button variant="text" label="Sign out" onPress={signOut} />
    </AuthLayout>
  );
}
