import type { FieldValues } from '@lotline/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { VStack } from '@/components/ui/Layout';
import { LabeledText } from '@/components/ui/TextLines';
import { colors, radii, spacing } from '@/constants/theme';
import { useDescribeValues } from '@/hooks/useNotices';
import type { FieldDescription } from '@/utils/describeValues';
import { EMPTY_VALUE_LABEL } from './ValueList';

interface ComparedValues {
  label: string;
  values: FieldValues;
}

interface ValueComparisonProps {
  left: ComparedValues;
  right: ComparedValues;
  renderFieldAction?: (description: FieldDescription) => ReactNode;
}

/** Shows each field of `left` beside the same field of `right`. */
export function ValueComparison({ left, right, renderFieldAction }: ValueComparisonProps) {
  const describeValues = useDescribeValues();
  const rightTexts = new Map(describeValues(right.values).map(({ field, text }) => [field, text]));
  return describeValues(left.values).map((description) => (
    <VStack key={description.field} gap="xs">
      <AppText variant="label">{description.label}</AppText>
      <VStack style={styles.columns}>
        <VStack isFlexible style={styles.column}>
          <LabeledText label={left.label} text={description.text || EMPTY_VALUE_LABEL} />
        </VStack>
        <VStack isFlexible style={styles.column}>
          <LabeledText
            label={right.label}
            text={rightTexts.get(description.field) || EMPTY_VALUE_LABEL}
          />
        </VStack>
      </VStack>
      {renderFieldAction?.(description)}
    </VStack>
  ));
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { padding: spacing.sm, borderRadius: radii.iconButton, backgroundColor: colors.page },
});
