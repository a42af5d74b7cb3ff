import type { Account } from '@lotline/core';
import { partition } from 'es-toolkit';
import { useEffect } from 'react';
import { useServices } from '@/context/AppContext';
import { useIsDataComplete, useSyncState } from './useSyncState';

const SEARCH_WARM_UP_BATCH_SIZE = 100;
const SEARCH_WARM_UP_INTERVAL_MS = 30;

export type AccountFilter = Partial<Pick<Account, 'type' | 'status'>>;

/**
 * Builds the search texts in small batches, so that the first keystroke does not build them all.
 */
export function useSearchWarmUp(): void {
  const { engine } = useServices();
  const isDataComplete = useIsDataComplete();
  useEffect(() => {
    if (!isDataComplete) return undefined;
    const { replica } = engine.store.getState();
    let startIndex = 0;
    const timer = setInterval(() => {
      const accounts = replica
        .listLazyRows('account')
        .slice(startIndex, startIndex + SEARCH_WARM_UP_BATCH_SIZE);
      for (const account of accounts) replica.accountSearch.getSearchText(account);
      startIndex += SEARCH_WARM_UP_BATCH_SIZE;
      if (accounts.length === 0) clearInterval(timer);
    }, SEARCH_WARM_UP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [engine, isDataComplete]);
}

export function useAccountList(query: string, { type, status }: AccountFilter) {
  const matches = useSyncState(({ replica }) => replica.accountSearch.findAccounts(query));
  const all = status
    ? matches.filter((account) => account.readField('status') === status)
    : matches;
  const [lead, customer] = partition(all, (account) => account.readField('type') === 'lead');
  const accountsByType = { all, lead, customer };
  return { accounts: accountsByType[type ?? 'all'], accountsByType };
}
