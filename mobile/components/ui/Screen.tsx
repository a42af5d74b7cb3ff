import type { PropsWithChildren } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useContentPadding, useIsTabScreen, usePullToRefresh } from '@/hooks/useScrollProps';
import { Header, type HeaderProps } from './Header';
import { KeyboardAvoidingFrame } from './KeyboardAvoidingFrame';
import { VStack } from './Layout';
import { SyncBanner } from './SyncBanner';

/** The frame of every signed-in screen. */
export function Screen({ children, ...headerProps }: PropsWithChildren<HeaderProps>) {
  const navigation = useAppNavigation();
  const isTabScreen = useIsTabScreen();
  return (
    <KeyboardAvoidingFrame style={styles.screen}>
      <Header {...headerProps} onBack={isTabScreen ? undefined : () => navigation.goBack()} />
      <SyncBanner />
      {children}
    </KeyboardAvoidingFrame>
  );
}

/** The search box and filters that stay above a list. */
export function Toolbar({ children }: PropsWithChildren) {
  return (
    <VStack gap="xs" style={styles.toolbar}>
      {children}
    </VStack>
  );
}

export function ScrollContent({ children }: PropsWithChildren) {
  const contentPadding = useContentPadding();
  const refreshProps = usePullToRefresh();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentPadding]}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page },
  toolbar: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm },
});
