import { errorResponseSchema } from '@lotline/core';

/** No response from the Lotline server: no signal, or a response from a proxy or captive portal. */
export class ConnectionError extends Error {
  constructor(options?: ErrorOptions) {
    super('This needs a connection. Check your signal and try again.', options);
  }
}

export class TimeoutError extends ConnectionError {}

/** An error response from the server. `message` is written for the user. */
export class ResponseError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/**
 * A status counts only with the protocol's error body, so that a captive portal cannot end the
 * session or reject a change. The exception is 413, which a reverse proxy sends itself.
 */
export function createResponseError(status: number, body: unknown): Error {
  const parsedBody = errorResponseSchema.safeParse(body).data;
  if (parsedBody) return new ResponseError(status, parsedBody.code, parsedBody.message);
  if (status === 413) return new ResponseError(status, 'too_large', 'This is too large to send');
  return new ConnectionError();
}

export function hasStatus(error: unknown, ...statuses: number[]): error is ResponseError {
  return error instanceof ResponseError && statuses.includes(error.status);
}
