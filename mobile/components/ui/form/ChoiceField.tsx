import { useController, type FieldValues } from 'react-hook-form';
import type { ValueLabel } from '@/constants/labels';
import { Chip, ChipGroup } from '../Chip';
import { Field, type FieldProps } from './Field';

interface ChoiceFieldProps<
  Values extends FieldValues,
  Choice extends string,
> extends FieldProps<Values> {
  choices: readonly Choice[];
  labels: Record<Choice, ValueLabel>;
  onSelect?: (choice: Choice) => void;
}

export function ChoiceField<Values extends FieldValues, Choice extends string>({
  control,
  name,
  label,
  choices,
  labels,
  onSelect,
}: ChoiceFieldProps<Values, Choice>) {
  const { field, fieldState } = useController({ control, name });

  function selectChoice(choice: Choice) {
    if (choice === field.value) return;
    field.onChange(choice);
    onSelect?.(choice);
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipGroup label={label}>
        {choices.map((choice) => (
          <Chip
            key={choice}
            {...labels[choice]}
            isSelected={choice === field.value}
            onPress={() => selectChoice(choice)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
