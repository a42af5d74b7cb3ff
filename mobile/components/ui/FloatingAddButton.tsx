import { StyleSheet } from 'react-native';
import { colors, floatingShadow, radii, sizes, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useScrollProps';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function FloatingAddButton({ label, onPress }: { label: string; onPress: () => void }) {
  const bottom = useBottomInset() + spacing.lg;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { bottom }]}>
      <Icon name="add" size={30} color={colors.onAccent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: floatingShadow,
  },
});
