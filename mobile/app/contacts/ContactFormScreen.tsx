import { CheckboxField } from '@/components/ui/form/CheckboxField';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { EmailField, TextField } from '@/components/ui/form/TextField';
import { useRecordForm } from '@/hooks/useRecordForm';
import type { ScreenProps } from '@/types/navigation';

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>) {
  const { form, originalRow } = useRecordForm('contact', route.params, {
    firstName: '',
    lastName: null,
    role: null,
    mobile: null,
    phone: null,
    email: null,
    isPrimary: false,
  });
  const { control } = form;
  return (
    <FormScreen title={originalRow ? 'Edit contact' : 'Add contact'} form={form}>
      <TextField
        control={control}
        name="firstName"
        label="First name"
        isRequired
        autoCapitalize="words"
        autoFocus={!originalRow}
      />
      <TextField control={control} name="lastName" label="Last name" autoCapitalize="words" />
      <TextField
        control={control}
        name="role"
        label="Role"
        placeholder="Owner, property manager…"
      />
      <TextField control={control} name="mobile" label="Mobile" inputMode="tel" />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        inputMode="tel"
        placeholder="Put # before an extension"
      />
      <EmailField control={control} name="email" />
      <CheckboxField control={control} name="isPrimary" label="Primary contact" />
    </FormScreen>
  );
}
