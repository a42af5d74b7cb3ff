import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { HStack, VStack } from './Layout';

const MAX_FONT_SCALE = 1.3;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Up to two icon buttons. */
  actions?: ReactNode;
}

export function Header({
  title,
  subtitle,
  actions,
  onBack,
}: HeaderProps & { onBack?: () => void }) {
  const { top } = useSafeAreaInsets();
  // The first word has the accent colour, or the first half of a single word.
  const splitIndex = title.includes(' ') ? title.indexOf(' ') : Math.floor(title.length / 2);
  const sideStyle = { width: (actions ? 2 : 1) * sizes.touchTarget };
  return (
    <HStack gap="none" style={[styles.header, { paddingTop: top + spacing.sm }]}>
      <HStack style={[styles.side, sideStyle]}>
        {onBack && <IconButton icon="arrow-back" label="Back" tone="neutral" onPress={onBack} />}
      </HStack>
      <VStack gap="none" isFlexible>
        <AppText
          role="heading"
          variant="heading"
          color={colors.accent}
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {title.slice(0, splitIndex)}
          <AppText variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title.slice(splitIndex)}
          </AppText>
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="caption"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </VStack>
      <HStack gap="none" style={[styles.actions, sideStyle]}>
        {actions}
      </HStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: {
    padding: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
    backgroundColor: colors.card,
  },
  title: { textTransform: 'uppercase', letterSpacing: 0.4 },
  side: { minHeight: sizes.touchTarget },
  actions: { justifyContent: 'flex-end' },
});
