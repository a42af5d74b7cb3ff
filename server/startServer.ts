import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { millisecondsInHour } from 'date-fns/constants';
import { createApp } from './app';
import { FileStorage } from './attachments/fileStorage';
import { purgeDeletedFiles } from './attachments/purgeFiles';
import { deleteExpiredCodes } from './auth/codes';
import { createRateLimiters } from './auth/rateLimits';
import { deleteExpiredSessions } from './auth/sessions';
import { connectDatabase, migrateDatabase } from './db/database';
import { BackgroundTasks } from './http/backgroundTasks';
import { createLogger } from './http/logger';
import type { Mailer } from './mail/mailer';
import { attributeFailure, type Settings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const SOCKET_IDLE_TIMEOUT_MS = 120_000;
// Longer than the app's poll interval and than the idle timeout of common proxies.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  port: number;
  /** Finishes the requests in progress, then closes the database connections. */
  stopServer(): Promise<void>;
}

async function closeHttpServer(server: Server): Promise<void> {
  // `close` ends only the connections that are idle when it is called.
  const idleTimer = setInterval(() => server.closeIdleConnections(), 50);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

export async function startServer(
  settings: Omit<Settings, 'SMTP_URL' | 'MAIL_FROM'>,
  mailer: Mailer,
): Promise<RunningServer> {
  const logger = createLogger(settings.LOG_LEVEL);
  const storage = new FileStorage(settings.STORAGE_DIR);
  await attributeFailure('STORAGE_DIR', storage.createDirectories());
  const database = connectDatabase(settings.DATABASE_URL);
  await attributeFailure('DATABASE_URL', migrateDatabase(database));

  const backgroundTasks = new BackgroundTasks(logger);
  const startFilePurge = () =>
    backgroundTasks.startTask('purge deleted files', () => purgeDeletedFiles(database, storage));
  const startCleanup = () => {
    startFilePurge();
    backgroundTasks.startTask('remove abandoned uploads', () => storage.removeAbandonedUploads());
    backgroundTasks.startTask('delete expired sessions', () => deleteExpiredSessions(database));
    backgroundTasks.startTask('delete expired codes', () => deleteExpiredCodes(database));
  };

  const rateLimiters = createRateLimiters(database);
  const app = createApp({
    settings,
    logger,
    database,
    storage,
    mailer,
    rateLimiters,
    backgroundTasks,
    startFilePurge,
  });
  // An upload on a slow link has no total time limit. It ends only when its socket is idle.
  const server = createServer(
    { requestTimeout: 0, headersTimeout: 60_000, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    app,
  );
  server.setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  await attributeFailure(
    'HOST or PORT',
    once(server.listen(settings.PORT, settings.HOST), 'listening'),
  );
  const { port } = server.address() as AddressInfo;
  logger.info({ host: settings.HOST, port }, 'server listening');

  startCleanup();
  const cleanupTimer = setInterval(startCleanup, millisecondsInHour);

  return {
    port,
    async stopServer() {
      logger.info('server stopping');
      clearInterval(cleanupTimer);
      await closeHttpServer(server);
      await backgroundTasks.waitForTasks();
      await database.$client.end();
    },
  };
}
