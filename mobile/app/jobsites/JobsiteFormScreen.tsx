import { AddressField } from '@/components/address/AddressField';
import { LotSizeField } from '@/components/jobsite/LotSizeField';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { TextField } from '@/components/ui/form/TextField';
import { useRecordForm } from '@/hooks/useRecordForm';
import type { ScreenProps } from '@/types/navigation';

export function JobsiteFormScreen({ route }: ScreenProps<'JobsiteForm'>) {
  const { form, originalRow } = useRecordForm('jobsite', route.params, {
    label: '',
    address: null,
    accessNotes: null,
    areaSqm: null,
  });
  const { control } = form;
  return (
    <FormScreen title={originalRow ? 'Edit jobsite' : 'Add jobsite'} form={form}>
      <TextField
        control={control}
        name="label"
        label="Label"
        isRequired
        placeholder="Main house, north lot…"
        autoFocus={!originalRow}
      />
      <AddressField control={control} name="address" label="Address" />
      <TextField
        control={control}
        name="accessNotes"
        label="Access notes"
        placeholder="Gate codes, dogs, where to park"
        multiline
      />
      <LotSizeField control={control} />
    </FormScreen>
  );
}
