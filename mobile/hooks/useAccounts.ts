import type { Account } from '@lotline/core';
import { partition } from 'es-toolkit';
import { useSyncState } from './useSyncState';

export type AccountFilter = Partial<Pick<Account, 'type' | 'status'>>;

export function useAccountList(query: string, { type, status }: AccountFilter) {
  const matches = useSyncState(({ replica }) => replica.accountSearch.findAccounts(query));
  const all = status
    ? matches.filter((account) => account.readField('status') === status)
    : matches;
  const [lead, customer] = partition(all, (account) => account.readField('type') === 'lead');
  const accountsByType = { all, lead, customer };
  return { accounts: accountsByType[type ?? 'all'], accountsByType };
}
