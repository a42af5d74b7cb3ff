import { DEACTIVATED_CODE, type Author } from '@lotline/core';
import type { Request, RequestHandler, Response } from 'express';
import type { Database } from '../db/database';
import { HttpError } from '../http/errors';
import { createSessionFinder } from './sessions';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set for every route after `createAuthenticator`. */
    session: { loginId: string; member: Author | null };
  }
}

export function getBearerToken(request: Request): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
}

export function createDeactivatedError(): HttpError {
  return new HttpError(401, DEACTIVATED_CODE, 'Your access to this company has been turned off');
}

export function createAuthenticator(database: Database): RequestHandler {
  const findSession = createSessionFinder(database);
  return async (request, response, next) => {
    const token = getBearerToken(request);
    const session = token && (await findSession(token));
    if (!session)
      throw new HttpError(401, 'unauthorized', 'Your session has ended. Sign in again.');
    if (session.isDeactivated) throw createDeactivatedError();
    response.locals.session = session;
    next();
  };
}

export function requireMember(response: Response): Author {
  const { member } = response.locals.session;
  if (!member) throw new HttpError(403, 'no_company', 'Create or join a company first');
  return member;
}
