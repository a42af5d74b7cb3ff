import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import appIcon from '@/assets/icon.png';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { KeyboardAvoidingFrame } from '@/components/ui/KeyboardAvoidingFrame';
import { HStack, VStack } from '@/components/ui/Layout';
import { colors, radii, spacing } from '@/constants/theme';

interface AuthLayoutProps {
  title: string;
  description: string;
  onBack?: () => void;
}

function Wordmark() {
  return (
    <HStack accessible role="img" aria-label="Lotline">
      <Image source={appIcon} accessibilityLabel="" style={styles.logo} />
      <AppText variant="title" color={colors.accent}>
        LOT<AppText variant="title">LINE</AppText>
      </AppText>
    </HStack>
  );
}

/** The frame of the screens that have no company data: sign-in, sign-up and fatal errors. */
export function AuthLayout({
  title,
  description,
  onBack,
  children,
}: PropsWithChildren<AuthLayoutProps>) {
  return (
    <KeyboardAvoidingFrame style={styles.screen}>
      <SafeAreaView style={styles.safeArea}>
        {onBack && (
          <HStack style={styles.navigation}>
            <IconButton icon="arrow-back" label="Back" tone="neutral" onPress={onBack} />
          </HStack>
        )}
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Wordmark />
          <VStack style={styles.introduction}>
            <AppText role="heading" variant="display" maxFontSizeMultiplier={1.3}>
              {title}
            </AppText>
            <AppText color={colors.textMuted}>{description}</AppText>
          </VStack>
          {children}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingFrame>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.card },
  safeArea: { flex: 1 },
  navigation: { padding: spacing.sm },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
  introduction: { marginVertical: spacing.sm },
  logo: { width: 40, height: 40, borderRadius: radii.iconButton },
});
