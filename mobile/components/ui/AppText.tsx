import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typography } from '@/constants/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const defaultColor = variant === 'caption' ? colors.textMuted : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        styles.base,
        styles[variant],
        { color: color ?? defaultColor },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
