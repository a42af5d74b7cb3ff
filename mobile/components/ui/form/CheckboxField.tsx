import { useController, type FieldValues } from 'react-hook-form';
import { colors } from '@/constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { HStack } from '../Layout';
import { Touchable } from '../Touchable';
import type { FieldProps } from './Field';

export function CheckboxField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values>) {
  const { field } = useController({ control, name });
  const isChecked = Boolean(field.value);
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={() => field.onChange(!isChecked)}>
      <HStack>
        <Icon name={isChecked ? 'checkbox' : 'square-outline'} size={26} color={colors.accent} />
        <AppText variant="label">{label}</AppText>
      </HStack>
    </Touchable>
  );
}
