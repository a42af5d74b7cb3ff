import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function VStack({ gap = 'sm', isFlexible, style, ...viewProps }: StackProps) {
  return (
    <View style={[{ gap: spacing[gap] }, isFlexible && styles.flexible, style]} {...viewProps} />
  );
}

export function HStack({
  isWrapping,
  isTopAligned,
  style,
  ...stackProps
}: StackProps & { isWrapping?: boolean; isTopAligned?: boolean }) {
  return (
    <VStack
      style={[
        styles.horizontal,
        isWrapping && styles.wrapping,
        isTopAligned && styles.topAligned,
        style,
      ]}
      {...stackProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  topAligned: { alignItems: 'flex-start' },
});
