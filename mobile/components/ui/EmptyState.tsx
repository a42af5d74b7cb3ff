import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { IconName } from '@/constants/labels';
import { colors, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { VStack } from './Layout';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
}

export function EmptyState({ icon, title, hint, children }: PropsWithChildren<EmptyStateProps>) {
  return (
    <VStack gap="md" style={styles.container}>
      <Icon name={icon} size={52} color={colors.inputOutline} />
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      {hint && (
        <AppText color={colors.textMuted} isCentered>
          {hint}
        </AppText>
      )}
      {children}
    </VStack>
  );
}

export function LoadingIndicator() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.accent}
      style={styles.container}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: spacing.xl, paddingVertical: 56 },
});
