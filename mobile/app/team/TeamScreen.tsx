import { StyleSheet } from 'react-native';
import { ConnectionRequiredNote } from '@/components/team/ConnectionRequiredNote';
import { MemberBadges } from '@/components/team/MemberBadges';
import { Button } from '@/components/ui/Button';
import { VStack } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { VirtualList } from '@/components/ui/VirtualList';
import { spacing } from '@/constants/theme';
import { useRows } from '@/hooks/useRows';
import type { ScreenProps } from '@/types/navigation';

export function TeamScreen({ navigation }: ScreenProps<'Team'>) {
  const members = useRows('member');
  return (
    <Screen title="Team settings">
      <VirtualList
        data={members}
        ListHeaderComponent={
          <VStack style={styles.header}>
            <ConnectionRequiredNote />
            <Button
              icon="person-add-outline"
              label="Invite someone"
              onPress={() => navigation.navigate('Invite')}
            />
          </VStack>
        }
        renderItem={({ item }) => (
          <MenuRow
            icon="person-outline"
            tone={item.active ? 'accent' : 'neutral'}
            title={item.displayName}
            subtitle={item.email}
            onPress={() => navigation.navigate('MemberDetail', { id: item.id })}
          >
            <MemberBadges member={item} />
          </MenuRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.md } });
