import { idSchema } from '@lotline/core';
import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';

/** An error whose `message` is shown to the user. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function createNotFoundError(): HttpError {
  return new HttpError(404, 'not_found', 'That could not be found');
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  // The fallback message applies only where `schema` defines none.
  const result = schema.safeParse(input ?? {}, {
    error: (issue) => `The request has an invalid ${issue.path?.join('.') || 'body'}`,
  });
  if (result.success) return result.data;
  throw new HttpError(400, 'invalid_request', result.error.issues[0]?.message ?? '');
}

/** A malformed id in a path is treated like an id that does not exist. */
export function parsePathId(input: unknown): string {
  const id = idSchema.safeParse(input).data;
  if (!id) throw createNotFoundError();
  return id;
}

/** The errors that Express's router and body parser raise for a malformed request. */
const clientErrorSchema = z.object({ status: z.number().min(400).max(499) });

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  const status = clientErrorSchema.safeParse(error).data?.status;
  if (status === 404) return createNotFoundError();
  if (status === 413)
    return new HttpError(413, 'too_large', 'That request is too large (max 5 MB)');
  if (status) return new HttpError(status, 'invalid_request', 'That request could not be read');
  return new HttpError(503, 'unavailable', 'The server is having trouble. Try again in a moment.');
}

export const handleError: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  const { status, code, message } = toHttpError(error);
  if (status >= 500) request.log.error({ error }, 'request failed');
  if (response.headersSent) response.destroy();
  else response.status(status).type('json').json({ message, code });
};
