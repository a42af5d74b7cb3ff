import type { PropsWithChildren } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { KeyboardAvoidingFrame } from './KeyboardAvoidingFrame';
import { HStack, VStack } from './Layout';

export interface SheetProps {
  title: string;
  onClose: () => void;
}

/** Open while it is mounted. The backdrop, the close button and Android's back button close it. */
export function Sheet({ title, onClose, children }: PropsWithChildren<SheetProps>) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingFrame style={styles.backdrop}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: top + spacing.xl }]}
        />
        <Animated.View entering={SlideInDown.duration(220)} style={styles.sheet}>
          <HStack style={styles.heading}>
            <VStack isFlexible>
              <AppText role="heading" variant="title" numberOfLines={3}>
                {title}
              </AppText>
            </VStack>
            <IconButton icon="close" label="Close" tone="neutral" isRound onPress={onClose} />
          </HStack>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingFrame>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
