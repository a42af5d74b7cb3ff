import { buildDirectionsUrl, MIN_GEOCODE_QUERY_LENGTH, type Address } from '@lotline/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { useDevice, useServices } from '@/context/AppContext';
import { fetchAddressSuggestions } from '@/services/api/addresses';

const DEBOUNCE_MS = 300;

export function useAddressSuggestions(query: string) {
  const { client } = useServices();
  const enabled = query.trim().length >= MIN_GEOCODE_QUERY_LENGTH;
  const { data, isError } = useQuery({
    queryKey: ['addressSuggestions', query],
    // The next keystroke aborts `signal`, so this delay is the debounce.
    queryFn: async ({ signal }) => {
      await delay(DEBOUNCE_MS, { signal });
      return fetchAddressSuggestions(client, query, signal);
    },
    placeholderData: keepPreviousData,
    enabled,
  });
  return { suggestions: (enabled && data) || [], hasFailed: enabled && isError };
}

/** Returns undefined if `address` has nothing to route to. */
export function useOpenDirections(address: Address | null | undefined) {
  const { links } = useDevice();
  const url = buildDirectionsUrl(address, links.mapsPlatform);
  if (!url) return undefined;
  return () =>
    links.openUrl(url).catch((cause: unknown) => {
      throw new Error('This phone has no maps app that can give directions', { cause });
    });
}
