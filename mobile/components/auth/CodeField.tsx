import type { FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import type { FieldProps } from '@/components/ui/form/Field';
import { TextField } from '@/components/ui/form/TextField';
import { useAuth } from '@/hooks/useAuth';
import type { CodePurpose } from '@/types/navigation';
import { showToast } from '@/utils/toast';

/** It has no `maxLength`, which would cut off a code that is pasted with spaces. */
export function CodeField<Values extends FieldValues>(props: Omit<FieldProps<Values>, 'label'>) {
  return (
    <TextField
      label="Code"
      placeholder="8 digits"
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}

export function ResendCodeButton({ purpose, email }: { purpose: CodePurpose; email: string }) {
  const { requestCode } = useAuth();

  async function resendCode() {
    await requestCode(purpose, email);
    showToast('Check your email for a new code');
  }

  return <Button variant="text" label="Send the code again" onPress={resendCode} />;
}
