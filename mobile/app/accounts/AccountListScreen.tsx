import { ACCOUNT_TYPES, STATUSES_BY_ACCOUNT_TYPE } from '@lotline/core';
import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AccountCard } from '@/components/account/AccountCard';
import { AccountFilterSheet } from '@/components/account/AccountFilterSheet';
import { SyncedEmptyState } from '@/components/record/SyncedEmptyState';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { SearchBox } from '@/components/ui/InputBox';
import { HStack, VStack } from '@/components/ui/Layout';
import { Screen, Toolbar } from '@/components/ui/Screen';
import { VirtualList } from '@/components/ui/VirtualList';
import { ACCOUNT_STATUS_LABELS, ACCOUNT_TYPE_LABELS } from '@/constants/labels';
import { spacing } from '@/constants/theme';
import { useAccountList, type AccountFilter } from '@/hooks/useAccounts';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaWarmUp } from '@/hooks/useReplicaWarmUp';

export function AccountListScreen() {
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<AccountFilter>({});
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const deferredQuery = useDeferredValue(query);
  const { accounts, accountsByType } = useAccountList(deferredQuery, filter);
  useReplicaWarmUp();
  const filterKey = [deferredQuery, filter.type, filter.status].join('');

  function selectType(type: AccountFilter['type']) {
    // A status of the other type would match nothing.
    const status = type
      ? STATUSES_BY_ACCOUNT_TYPE[type].find((item) => item === filter.status)
      : filter.status;
    setFilter({ type, status });
  }

  return (
    <Screen title="Accounts">
      <Toolbar>
        <HStack style={styles.searchRow}>
          <VStack isFlexible>
            <SearchBox label="Search accounts" value={query} onChangeText={setQuery} />
          </VStack>
          <Button
            variant={filter.status ? 'primary' : 'neutral'}
            icon="funnel-outline"
            label={filter.status ? ACCOUNT_STATUS_LABELS[filter.status].label : 'Filters'}
            onPress={() => setIsFilterOpen(true)}
          />
        </HStack>
        <ChipGroup label="Type">
          <Chip
            label="All"
            tone="neutral"
            count={accountsByType.all.length}
            isSelected={!filter.type}
            onPress={() => selectType(undefined)}
          />
          {ACCOUNT_TYPES.map((type) => (
            <Chip
              key={type}
              label={`${ACCOUNT_TYPE_LABELS[type].label}s`}
              tone={ACCOUNT_TYPE_LABELS[type].tone}
              count={accountsByType[type].length}
              isSelected={type === filter.type}
              onPress={() => selectType(type)}
            />
          ))}
        </ChipGroup>
      </Toolbar>
      <VirtualList
        data={accounts}
        // A new search or filter starts at the top.
        key={filterKey}
        renderItem={({ item }) => <AccountCard account={item.decodeRow()} />}
        ListEmptyComponent={
          filterKey ? (
            <SyncedEmptyState
              icon="search-outline"
              title="No accounts match."
              hint="Try a name, street, city, phone or email, or clear the filters."
            />
          ) : (
            <SyncedEmptyState
              icon="people-outline"
              title="No leads or customers yet. Add your first."
              hint="Tap + and type a name. That is all it takes."
            />
          )
        }
      />
      <FloatingAddButton
        label="Add account"
        onPress={() => navigation.navigate('AccountForm', {})}
      />
      {isFilterOpen && (
        <AccountFilterSheet
          filter={filter}
          onChange={setFilter}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ searchRow: { marginTop: spacing.xs } });
