import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createEnvironment } from './environment';
import { startSmtpServer } from './inbox';
import { waitUntil } from './waitUntil';

const SERVER_ENTRY_PATH = fileURLToPath(new URL('../../server/dist/main.js', import.meta.url));

/** Runs the production build with exactly `settings` as its environment. */
export function spawnServer(settings) {
  const child = spawn(process.execPath, [SERVER_ENTRY_PATH], { env: settings });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);
  return {
    pid: child.pid,
    exitCode,
    getOutput: () => output,
    sendSignal(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** An empty database and a real SMTP server, on which production servers can be started. */
export async function createDeployment() {
  const environment = await createEnvironment();
  const { inbox, smtpUrl, stopSmtpServer } = await startSmtpServer();
  const settings = {
    DATABASE_URL: environment.databaseUrl,
    STORAGE_DIR: environment.storageDirectory,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Lotline <crm@example.com>',
    PORT: '0',
  };
  const serverProcesses = [];

  return {
    ...environment,
    settings,
    async startServer(overrides = {}) {
      const serverProcess = spawnServer({ ...settings, ...overrides });
      serverProcesses.push(serverProcess);
      const [, port] = await waitUntil(() => /"port":(\d+)/.exec(serverProcess.getOutput()));
      return { ...environment, ...serverProcess, inbox, url: `http://127.0.0.1:${port}` };
    },
    async destroyDeployment() {
      await Promise.all(
        serverProcesses.map((serverProcess) => serverProcess.sendSignal('SIGKILL')),
      );
      await stopSmtpServer();
      await environment.destroyEnvironment();
    },
  };
}
