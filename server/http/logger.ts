import type { IncomingMessage, ServerResponse } from 'node:http';
import { pino, type Logger, type LevelWithSilent } from 'pino';
import { pinoHttp } from 'pino-http';

export type { Logger };

/** Drizzle's wrapper error lists the query's parameters, which can be secrets or users' text. */
export function getRootCause(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(String(error));
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return cause ? getRootCause(cause) : error;
}

function serializeError(error: unknown) {
  const { name, message, stack } = getRootCause(error);
  return { name, message, stack };
}

export function createLogger(level: LevelWithSilent): Logger {
  return pino({ level, serializers: { error: serializeError } });
}

/** Logs no headers, bodies or query strings, because they contain tokens and users' text. */
export function createRequestLogger(logger: Logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, url }: IncomingMessage) => ({ method, path: url?.split('?')[0] }),
      res: ({ statusCode }: ServerResponse) => ({ statusCode }),
      err: () => undefined,
    },
  });
}
