import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Card } from './Card';
import { IconButton, type IconButtonProps } from './IconButton';
import { HStack } from './Layout';

interface SectionHeadingProps {
  title: string;
  count?: number;
  tone?: Tone;
  addButton?: Pick<IconButtonProps, 'label' | 'onPress'>;
}

export function SectionHeading({ title, count, tone = 'accent', addButton }: SectionHeadingProps) {
  return (
    <HStack style={addButton && styles.withButton}>
      <View style={styles.bar} />
      <HStack isFlexible>
        <AppText variant="overline" role="heading">
          {title}
        </AppText>
        {count !== undefined && <Badge label={count.toLocaleString('en-US')} tone={tone} />}
      </HStack>
      {addButton && <IconButton icon="add" isRound {...addButton} />}
    </HStack>
  );
}

/** Shows `emptyHint` in place of `children` when `count` is 0. */
export function SectionCard({
  emptyHint,
  children,
  ...headingProps
}: PropsWithChildren<SectionHeadingProps & { emptyHint?: string }>) {
  return (
    <Card>
      <SectionHeading {...headingProps} />
      {headingProps.count === 0 && emptyHint ? (
        <AppText color={colors.textMuted}>{emptyHint}</AppText>
      ) : (
        children
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  withButton: { marginVertical: -spacing.xs },
  bar: { width: 3, height: 16, borderRadius: radii.pill, backgroundColor: colors.accent },
});
