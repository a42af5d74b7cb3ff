import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { HStack, VStack } from '@/components/ui/Layout';
import { ROLE_LABELS } from '@/constants/labels';
import { colors, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentMember, useRow } from '@/hooks/useRows';

export function ProfileCard() {
  const navigation = useAppNavigation();
  const { id, role } = useCurrentMember();
  const member = useRow('member', id);
  return (
    <Card onPress={() => navigation.navigate('Profile')} style={styles.card}>
      <HStack gap="md">
        <IconTile name="person" tone="accent" size={60} />
        <VStack gap="none" isFlexible>
          <AppText variant="title" color={colors.onAccent} numberOfLines={2}>
            {member?.displayName ?? 'Your profile'}
          </AppText>
          <AppText color={colors.accentTint} numberOfLines={1}>
            {member?.email}
          </AppText>
          <AppText variant="caption" color={colors.accentTint}>
            {ROLE_LABELS[role].label}
          </AppText>
        </VStack>
        <Icon name="arrow-forward" size={20} color={colors.onAccent} />
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderColor: colors.accent, backgroundColor: colors.accent },
});
