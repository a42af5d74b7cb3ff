import { StyleSheet } from 'react-native';
import type { ValueLabel } from '@/constants/labels';
import { spacing, tones } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { HStack } from './Layout';

export function Banner({ icon, tone, label }: Required<ValueLabel>) {
  const { text, background } = tones[tone];
  return (
    <HStack role="status" style={[styles.banner, { backgroundColor: background }]}>
      <Icon name={icon} size={16} color={text} />
      <AppText variant="caption" color={text}>
        {label}
      </AppText>
    </HStack>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
