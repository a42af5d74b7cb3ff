import { MAX_REQUEST_BYTES } from '@lotline/core';
import cors from 'cors';
import { sql } from 'drizzle-orm';
import express, { json, type Express } from 'express';
import helmet from 'helmet';
import { createAddressRouter } from './addresses/routes';
import { createAttachmentRouter, type AttachmentDependencies } from './attachments/routes';
import { createAuthenticator } from './auth/authenticate';
import { consumeQuota } from './auth/rateLimits';
import { createAuthRouter, type AuthDependencies } from './auth/routes';
import { compressResponse } from './http/compression';
import { createNotFoundError, handleError } from './http/errors';
import { createRequestLogger, type Logger } from './http/logger';
import type { Settings } from './settings';
import { createSyncRouter } from './sync/routes';
import { createActivationRouter, createTeamRouter } from './team/routes';

interface AppDependencies extends AuthDependencies, AttachmentDependencies {
  logger: Logger;
  settings: Pick<Settings, 'TRUSTED_PROXY_COUNT' | 'CORS_ORIGINS'>;
}

export function createApp(dependencies: AppDependencies): Express {
  const { database, logger, rateLimiters, settings } = dependencies;
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLogger(logger), helmet(), compressResponse);
  if (settings.CORS_ORIGINS.length > 0)
    app.use(cors({ origin: settings.CORS_ORIGINS, maxAge: 600 }));
  app.use((_request, response, next) => {
    // A device's HTTP cache would keep company data after sign-out.
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    await database.execute(sql`select 1`);
    response.json({ status: 'ok' });
  });

  app.use(['/auth', '/members/invite'], async (request, _response, next) => {
    await consumeQuota(rateLimiters.requestsByIpAddress, request.ip ?? 'unknown');
    next();
  });
  app.use('/auth', json());
  app.use(createAuthRouter(dependencies), createActivationRouter(dependencies));

  app.use(createAuthenticator(database), json({ limit: MAX_REQUEST_BYTES }));
  app.use(createSyncRouter(dependencies));
  app.use(createTeamRouter(dependencies));
  app.use(createAttachmentRouter(dependencies));
  app.use(createAddressRouter(database));

  app.use(() => {
    throw createNotFoundError();
  });
  app.use(handleError);
  return app;
}
