import { useEffect } from 'react';
import { useServices } from '@/context/AppContext';
import { useIsDataComplete } from './useSyncState';

const BATCH_SIZE = 100;
const INTERVAL_MS = 30;

/**
 * Builds the search texts and decodes the tasks in small batches, so that the first keystroke and
 * the first task list do not do it all at once.
 */
export function useReplicaWarmUp(): void {
  const { engine } = useServices();
  const isDataComplete = useIsDataComplete();
  useEffect(() => {
    if (!isDataComplete) return undefined;
    const { replica } = engine.store.getState();
    let startIndex = 0;
    const timer = setInterval(() => {
      const accounts = replica.listLazyRows('account').slice(startIndex, startIndex + BATCH_SIZE);
      const tasks = replica.listLazyRows('task').slice(startIndex, startIndex + BATCH_SIZE);
      for (const account of accounts) replica.accountSearch.getSearchText(account);
      for (const task of tasks) task.decodeRow();
      startIndex += BATCH_SIZE;
      if (accounts.length === 0 && tasks.length === 0) clearInterval(timer);
    }, INTERVAL_MS);
    return () => clearInterval(timer);
  }, [engine, isDataComplete]);
}
