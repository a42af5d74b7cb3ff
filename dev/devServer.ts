import { fileURLToPath } from 'node:url';
import type { Mailer } from '../server/mail/mailer';
import type { Settings } from '../server/settings';
import { startServer, type RunningServer } from '../server/startServer';
import { ensureDatabase } from './databases';
import { loadDemoCompany } from './demo/loadDemoCompany';

const terminalMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\n--- Mail to ${to}: ${subject}\n${text}---\n`);
  },
};

/** The real server on the development database, with mail printed to the terminal. */
export async function startDevServer(
  settings: Pick<Settings, 'HOST' | 'PORT' | 'CORS_ORIGINS'>,
): Promise<RunningServer> {
  const databaseUrl = await ensureDatabase('lotline_dev');
  const server = await startServer(
    {
      ...settings,
      DATABASE_URL: databaseUrl,
      STORAGE_DIR: fileURLToPath(new URL('.data', import.meta.url)),
      TRUSTED_PROXY_COUNT: 0,
      LOG_LEVEL: 'warn',
    },
    terminalMailer,
  );
  await loadDemoCompany(databaseUrl);
  return server;
}
