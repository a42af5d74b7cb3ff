import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ValueLabel } from '@/constants/labels';
import { colors, radii, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Dot } from './Badge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps extends ValueLabel {
  isSelected: boolean;
  onPress: () => void;
  count?: number;
}

export function ChipGroup({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

export function Chip({ label, tone, icon, count, isSelected, onPress }: ChipProps) {
  const color = isSelected ? colors.accentShade : colors.textSecondary;
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon ? <Icon name={icon} size={16} color={color} /> : tone && <Dot tone={tone} />}
        <AppText variant="caption" color={color}>
          {count === undefined ? label : `${label} ${count.toLocaleString('en-US')}`}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
