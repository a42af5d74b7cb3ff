import type { Entity } from '@lotline/core';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '@/context/AppContext';
import { fetchHistory } from '@/services/api/sync';

/** Fetches again when `syncedAt` changes, and not at all for a row that the server lacks. */
export function useEditHistory(entity: Entity, id: string, syncedAt: number | undefined) {
  const { client } = useServices();
  return useInfiniteQuery({
    queryKey: ['history', entity, id, syncedAt],
    queryFn: ({ pageParam }) => fetchHistory(client, { entity, id, before: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    enabled: Boolean(syncedAt),
  });
}
