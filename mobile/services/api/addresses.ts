import { geocodeResponseSchema } from '@lotline/core';
import type { HttpClient } from './httpClient';

export function fetchAddressSuggestions(client: HttpClient, query: string, signal: AbortSignal) {
  return client.requestJson(geocodeResponseSchema, {
    url: '/geocode',
    params: { q: query },
    signal,
  });
}
