import { StyleSheet, View } from 'react-native';
import type { ValueLabel } from '@/constants/labels';
import { radii, spacing, tones, type Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Dot({ tone }: { tone: Tone }) {
  return <View style={[styles.dot, { backgroundColor: tones[tone].text }]} />;
}

/** A tag, or with `isStatus` a dotted pill. */
export function Badge({
  label,
  tone = 'neutral',
  icon,
  isStatus,
}: ValueLabel & { isStatus?: boolean }) {
  const { text, background } = tones[tone];
  return (
    <View style={[styles.badge, isStatus && styles.pill, { backgroundColor: background }]}>
      {isStatus && <Dot tone={tone} />}
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="badge" color={text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
  pill: { borderRadius: radii.pill, paddingHorizontal: 10 },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
});
