import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import {
  ConnectionError,
  createResponseError,
  hasStatus,
  TimeoutError,
  type ResponseError,
} from './errors';

const REQUEST_TIMEOUT_MS = 10_000;

export interface HttpClientOptions {
  serverUrl: string;
  token?: string;
  onUnauthorized?: (error: ResponseError) => void;
}

export function createHttpClient({ serverUrl, token, onUnauthorized }: HttpClientOptions) {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const axiosInstance = create({
    baseURL: serverUrl,
    headers,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  /** Returns the error to throw. A 401 also ends the session. */
  function reportErrorResponse(status: number, body: unknown): Error {
    const error = createResponseError(status, body);
    if (hasStatus(error, 401)) onUnauthorized?.(error);
    return error;
  }

  async function sendRequest(config: AxiosRequestConfig) {
    try {
      return await axiosInstance.request<unknown>(config);
    } catch (cause) {
      if (!isAxiosError(cause)) throw cause;
      if (cause.response) throw reportErrorResponse(cause.response.status, cause.response.data);
      throw cause.code === 'ETIMEDOUT'
        ? new TimeoutError({ cause })
        : new ConnectionError({ cause });
    }
  }

  // Both request methods check the response, because a captive portal answers 200 to anything.
  return {
    serverUrl,
    headers,
    reportErrorResponse,

    async requestJson<T>(schema: z.ZodType<T>, config: AxiosRequestConfig): Promise<T> {
      const body = schema.safeParse((await sendRequest(config)).data);
      if (!body.success) throw new ConnectionError({ cause: body.error });
      return body.data;
    },

    async postCommand(url: string, data?: object): Promise<void> {
      const { status } = await sendRequest({ method: 'POST', url, data });
      if (status !== 204) throw new ConnectionError();
    },
  };
}

export type HttpClient = ReturnType<typeof createHttpClient>;
