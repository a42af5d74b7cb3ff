import { AREA_UNITS, formatArea, parseArea, type AreaUnit, type Payload } from '@lotline/core';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/form/Field';
import { InputBox } from '@/components/ui/InputBox';
import { AREA_UNIT_LABELS } from '@/constants/labels';

interface AreaInput {
  text: string;
  unit: AreaUnit;
}

export function LotSizeField({ control }: { control: Control<Payload<'jobsite'>> }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'areaSqm' });
  const [input, setInput] = useState<AreaInput>(() =>
    value == null ? { text: '', unit: 'squareFeet' } : formatArea(value),
  );

  function updateInput({ text, unit }: AreaInput) {
    setInput({ text, unit });
    onChange(parseArea(text, unit));
  }

  return (
    <Field label="Lot size" error={error?.message}>
      <InputBox
        ref={ref}
        aria-label="Lot size"
        inputMode="decimal"
        value={input.text}
        onChangeText={(text) => updateInput({ ...input, text })}
        hasError={Boolean(error)}
      />
      <ChipGroup label="Unit">
        {AREA_UNITS.map((unit) => (
          <Chip
            key={unit}
            {...AREA_UNIT_LABELS[unit]}
            isSelected={unit === input.unit}
            onPress={() => updateInput({ ...input, unit })}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
