import { getRowTitle, type AnyRow } from '@lotline/core';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { PickerBox } from '../InputBox';
import { RowPickerSheet } from '../RowPickerSheet';
import { Field, type FieldProps } from './Field';

const NONE_LABEL = 'None';

interface ReferenceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  rows: readonly AnyRow[];
  /** Shown when the selected row is not one of `rows`. */
  unavailableLabel?: string;
  onChange?: () => void;
}

/** Selects the id of one of `rows`. It is hidden while there is nothing to show or choose. */
export function ReferenceField<Values extends FieldValues>({
  control,
  name,
  label,
  isRequired,
  rows,
  unavailableLabel = 'Deleted',
  onChange,
}: ReferenceFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedId: string | null = field.value ?? null;
  if (rows.length === 0 && !selectedId) return null;

  function selectRow(id: string | null) {
    if (id === selectedId) return;
    field.onChange(id);
    onChange?.();
  }

  return (
    <Field label={label} isRequired={isRequired} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        text={getRowTitle(rows.find(({ id }) => id === selectedId))}
        placeholder={selectedId ? unavailableLabel : NONE_LABEL}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RowPickerSheet
          title={label}
          rows={rows}
          selectedId={selectedId}
          noneLabel={isRequired ? undefined : NONE_LABEL}
          onSelect={selectRow}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
