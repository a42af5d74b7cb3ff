import {
  changesResponseSchema,
  COLUMNAR_PAGE_TYPE,
  encodeChange,
  encodeTimestamp,
  historyResponseSchema,
  syncResponseSchema,
  type Change,
  type ChangeResult,
  type Entity,
  type SyncPage,
  type SyncQuery,
} from '@lotline/core';
import type { AxiosResponseHeaders } from 'axios';
import { z } from 'zod';
import { parseJson } from '@/utils/parseJson';
import type { HttpClient } from './httpClient';

export type PageRequest = Omit<SyncQuery, 'format' | 'entities'> & { entities?: Entity[] };

/** `GET /sync` and `POST /changes`. Both reject with an error from `./errors`. */
export interface SyncBackend {
  fetchPage(request: PageRequest, signal: AbortSignal): Promise<SyncPage>;
  sendChanges(
    changes: Change[],
    epoch: string | undefined,
  ): Promise<{ results: ChangeResult[]; epoch?: string }>;
}

/** A columnar page stays text. A plain page or an error is JSON. */
function readPageBody(text: string, headers: AxiosResponseHeaders): unknown {
  const isColumnar = String(headers['content-type']).startsWith(COLUMNAR_PAGE_TYPE);
  return isColumnar ? text : parseJson(z.unknown(), text);
}

export function createSyncBackend(client: HttpClient): SyncBackend {
  return {
    fetchPage({ since, entities, ...paging }, signal) {
      const params = {
        ...paging,
        since: since === undefined ? undefined : encodeTimestamp(since),
        entities: entities?.join(','),
        format: 'columns',
      };
      return client.requestJson(syncResponseSchema, {
        url: '/sync',
        params,
        signal,
        transformResponse: readPageBody,
      });
    },
    sendChanges(changes, epoch) {
      const data = { changes: changes.map(encodeChange), epoch };
      return client.requestJson(changesResponseSchema, { method: 'POST', url: '/changes', data });
    },
  };
}

export function fetchHistory(
  client: HttpClient,
  params: { entity: Entity; id: string; before?: string },
) {
  return client.requestJson(historyResponseSchema, { url: '/history', params });
}
