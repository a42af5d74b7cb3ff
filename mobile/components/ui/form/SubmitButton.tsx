import { useFormState, type FieldValues } from 'react-hook-form';
import type { SubmitForm } from '@/hooks/useSubmitForm';
import { Button, type ButtonProps } from '../Button';
import { ErrorText } from '../TextLines';

interface SubmitButtonProps<Values extends FieldValues> extends Pick<
  ButtonProps,
  'label' | 'variant'
> {
  form: SubmitForm<Values>;
}

/** Also shows the form's error that belongs to no single field. */
export function SubmitButton<Values extends FieldValues>({
  form,
  ...buttonProps
}: SubmitButtonProps<Values>) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      <ErrorText message={errors.root?.message} />
      <Button {...buttonProps} isBusy={isSubmitting} onPress={form.submitForm} />
    </>
  );
}
