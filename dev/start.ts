import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { runCommand, waitForStopSignal } from '../server/runCommand';
import { DEMO_PASSWORD, DEMO_USERS } from './demo/content';
import { startDevServer } from './devServer';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const SERVER_PORT = Number(process.env.PORT || 3000);
const BUNDLER_PORT = Number(process.env.BUNDLER_PORT || 8081);
const BUNDLER_URL = `http://localhost:${BUNDLER_PORT}`;

/** REACT_NATIVE_PACKAGER_HOSTNAME is also how Expo is told which address phones can reach. */
function findLanAddress(): string {
  const interfaces = Object.values(networkInterfaces()).flat();
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    interfaces.find((item) => item?.family === 'IPv4' && !item.internal)?.address;
  if (!address)
    throw new Error('This computer is not on a network. Join the one that the phone uses.');
  return address;
}

const PREVIEW_TARGET = {
  description: `Open the preview at ${BUNDLER_URL} (its first load can take a minute)`,
  projectDirectory: new URL('.', import.meta.url),
  expoArguments: ['--localhost'],
  listenHost: '127.0.0.1',
  getServerHost: () => '127.0.0.1',
};

const PHONE_TARGET = {
  description: 'Scan the QR code with a phone on this network',
  projectDirectory: new URL('../mobile', import.meta.url),
  expoArguments: ['--lan'],
  listenHost: '0.0.0.0',
  getServerHost: findLanAddress,
};

async function waitForBundler(): Promise<void> {
  while (!(await fetch(`${BUNDLER_URL}/status`).catch(() => undefined)))
    await sleep(250, undefined, { ref: false });
}

function printInstructions(description: string, serverUrl: string): void {
  const logins = DEMO_USERS.map(({ email, role }) => `  ${email} (${role})`).join('\n');
  console.log(
    `\nLotline is running. ${description}\nServer: ${serverUrl}\n\nTest logins, password "${DEMO_PASSWORD}":\n${logins}\n`,
  );
}

runCommand(async () => {
  const { values } = parseArgs({ options: { phone: { type: 'boolean' } } });
  const target = values.phone ? PHONE_TARGET : PREVIEW_TARGET;
  const server = await startDevServer({
    HOST: target.listenHost,
    PORT: SERVER_PORT,
    CORS_ORIGINS: [BUNDLER_URL, `http://127.0.0.1:${BUNDLER_PORT}`],
  });
  const serverUrl = `http://${target.getServerHost()}:${server.port}`;

  const bundler = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--port', String(BUNDLER_PORT), ...target.expoArguments],
    {
      cwd: target.projectDirectory,
      env: {
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: 'inherit',
    },
  );
  void waitForBundler().then(() => printInstructions(target.description, serverUrl));

  await Promise.race([waitForStopSignal(), once(bundler, 'exit')]);
  bundler.kill();
  await server.stopServer();
  process.exitCode = bundler.exitCode ?? 0;
});
