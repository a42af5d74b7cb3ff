import { ActivityIndicator, StyleSheet } from 'react-native';
import type { IconName } from '@/constants/labels';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { usePressAction, type PressAction } from '@/hooks/usePressAction';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: colors.onAccent,
  outline: colors.accent,
  neutral: colors.text,
  danger: colors.danger,
  text: colors.accent,
};

export interface ButtonProps {
  label: string;
  /** Undefined disables the button. While a returned promise is pending, the button is busy. */
  onPress: PressAction | undefined;
  /** Receives the rejection of `onPress`. By default it is shown in a toast. */
  onError?: (error: unknown) => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isBusy?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  onError,
  variant = 'primary',
  icon,
  isBusy,
  accessibilityLabel,
}: ButtonProps) {
  const { isRunning, runAction } = usePressAction(onPress, onError);
  const showsSpinner = isBusy || isRunning;
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={!onPress || showsSpinner}
      onPress={runAction}
      style={[styles.base, styles[variant]]}
    >
      {showsSpinner ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant="label" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  primary: { minHeight: sizes.input, backgroundColor: colors.accent },
  outline: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.accentTint },
  neutral: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputOutline,
  },
  danger: { borderWidth: 1, borderColor: colors.danger, backgroundColor: colors.card },
  text: { paddingHorizontal: spacing.sm },
});
