import {
  ACCOUNT_TYPES,
  canTransition,
  STATUSES_BY_ACCOUNT_TYPE,
  type Account,
} from '@lotline/core';
import { useWatch } from 'react-hook-form';
import { AddressField } from '@/components/address/AddressField';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { TextField } from '@/components/ui/form/TextField';
import { ACCOUNT_STATUS_LABELS, ACCOUNT_TYPE_LABELS } from '@/constants/labels';
import { useRecordForm } from '@/hooks/useRecordForm';
import type { ScreenProps } from '@/types/navigation';

export function AccountFormScreen({ navigation, route }: ScreenProps<'AccountForm'>) {
  const { form, entityId, originalRow } = useRecordForm('account', route.params, {
    name: '',
    type: 'lead',
    status: 'new',
    source: null,
    notes: null,
    address: null,
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' }) ?? 'lead';
  const isAllowed = (stage: Partial<Account>) => !originalRow || canTransition(originalRow, stage);
  const statuses: readonly Account['status'][] = STATUSES_BY_ACCOUNT_TYPE[type];

  function resetStatus(newType: Account['type']) {
    const status =
      newType === originalRow?.type ? originalRow.status : STATUSES_BY_ACCOUNT_TYPE[newType][0];
    form.setValue('status', status, { shouldDirty: true });
  }

  return (
    <FormScreen
      title={originalRow ? 'Edit account' : 'Add account'}
      form={form}
      onSubmitted={
        originalRow ? undefined : () => navigation.replace('AccountDetail', { id: entityId })
      }
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        isRequired
        placeholder="Person, business or property"
        autoCapitalize="words"
        autoFocus={!originalRow}
      />
      <ChoiceField
        control={control}
        name="type"
        label="Type"
        choices={ACCOUNT_TYPES.filter((choice) => isAllowed({ type: choice }))}
        labels={ACCOUNT_TYPE_LABELS}
        onSelect={resetStatus}
      />
      <ChoiceField
        control={control}
        name="status"
        label="Status"
        choices={statuses.filter((status) => isAllowed({ type, status }))}
        labels={ACCOUNT_STATUS_LABELS}
      />
      <TextField
        control={control}
        name="source"
        label="Source"
        placeholder="Referral, yard sign, website…"
      />
      <TextField control={control} name="notes" label="Notes" multiline />
      <AddressField control={control} name="address" label="Billing address" />
    </FormScreen>
  );
}
