import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/ui/form/Field';
import { PasswordField } from '@/components/ui/form/TextField';

export function NewPasswordField<Values extends FieldValues>(
  props: FieldProps<Values> & { onSubmitEditing: () => void },
) {
  return (
    <PasswordField placeholder="8 characters or more" autoComplete="new-password" {...props} />
  );
}
