import { startServer } from '../../server/startServer';
import { createEnvironment } from './environment';
import { Inbox } from './inbox';

/** The real server in this process, on a database of its own. */
export async function startTestServer() {
  const environment = await createEnvironment();
  const inbox = new Inbox();
  const server = await startServer(
    {
      DATABASE_URL: environment.databaseUrl,
      STORAGE_DIR: environment.storageDirectory,
      HOST: '127.0.0.1',
      PORT: 0,
      TRUSTED_PROXY_COUNT: 0,
      CORS_ORIGINS: [],
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    },
    inbox,
  );
  return {
    ...environment,
    inbox,
    url: `http://127.0.0.1:${server.port}`,
    async stopServer() {
      await server.stopServer();
      await environment.destroyEnvironment();
    },
  };
}
