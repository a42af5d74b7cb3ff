import {
  emailRequestSchema,
  encodeRow,
  loginRequestSchema,
  resetRequestSchema,
  type SessionResponse,
} from '@lotline/core';
import { Router, type RequestHandler } from 'express';
import type { Database } from '../db/database';
import type { BackgroundTasks } from '../http/backgroundTasks';
import { parseInput } from '../http/errors';
import type { Mailer } from '../mail/mailer';
import { buildResetMail, buildSignupMail } from '../mail/templates';
import { getBearerToken } from './authenticate';
import { generateCode, storeCode } from './codes';
import { findLogin, resetPassword, startSession, verifyPassword } from './logins';
import { consumeQuota, limitFailures, type RateLimiters } from './rateLimits';
import { deleteSession } from './sessions';

export interface AuthDependencies {
  database: Database;
  mailer: Mailer;
  rateLimiters: RateLimiters;
  backgroundTasks: BackgroundTasks;
}

const CODE_REQUESTS = {
  signup: { requiresLogin: false, buildMail: buildSignupMail },
  reset: { requiresLogin: true, buildMail: buildResetMail },
};

export function encodeSession({ token, member }: SessionResponse) {
  return { token, member: member && encodeRow('member', member) };
}

function createCodeRequestHandler(
  { database, mailer, rateLimiters, backgroundTasks }: AuthDependencies,
  purpose: keyof typeof CODE_REQUESTS,
): RequestHandler {
  const { requiresLogin, buildMail } = CODE_REQUESTS[purpose];
  return async (request, response) => {
    const { email } = parseInput(emailRequestSchema, request.body);
    await consumeQuota(rateLimiters.mailsByEmail, `${purpose}:${email}`);
    // Responding first keeps the status and the timing independent of whether the login exists.
    response.sendStatus(204);
    backgroundTasks.startTask(`send ${purpose} code`, async () => {
      const hasLogin = (await findLogin(database, email)) !== undefined;
      if (hasLogin !== requiresLogin) return;
      const code = generateCode();
      await storeCode(database, code, { email, purpose });
      await mailer.sendMail(buildMail(email, code));
    });
  };
}

export function createAuthRouter(dependencies: AuthDependencies): Router {
  const { database, rateLimiters } = dependencies;
  const router = Router();

  router.post('/auth/signup', createCodeRequestHandler(dependencies, 'signup'));
  router.post('/auth/forgot', createCodeRequestHandler(dependencies, 'reset'));

  router.post('/auth/login', async (request, response) => {
    const input = parseInput(loginRequestSchema, request.body);
    const login = await limitFailures(rateLimiters.passwordFailuresByEmail, input.email, () =>
      verifyPassword(database, input),
    );
    response.json(encodeSession(await startSession(database, login)));
  });

  router.post('/auth/reset', async (request, response) => {
    const input = parseInput(resetRequestSchema, request.body);
    await limitFailures(rateLimiters.codeFailuresByEmail, input.email, () =>
      resetPassword(database, input),
    );
    await rateLimiters.passwordFailuresByEmail.delete(input.email);
    response.sendStatus(204);
  });

  router.post('/auth/logout', async (request, response) => {
    const token = getBearerToken(request);
    if (token) await deleteSession(database, token);
    response.sendStatus(204);
  });

  return router;
}
