import type { PropsWithChildren } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { colors } from '@/constants/theme';
import { AppText } from '../AppText';
import { VStack } from '../Layout';
import { ErrorText } from '../TextLines';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  isRequired?: boolean;
}

/** A label above an input, and the input's error below it. */
export function Field({
  label,
  isRequired,
  error,
  children,
}: PropsWithChildren<{ label: string; isRequired?: boolean; error?: string }>) {
  return (
    <VStack gap="xs">
      <AppText variant="label">
        {label}
        {isRequired && (
          <AppText variant="label" color={colors.danger}>
            {' '}
            *
          </AppText>
        )}
      </AppText>
      {children}
      <ErrorText message={error} />
    </VStack>
  );
}
