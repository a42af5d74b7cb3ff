import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import express, { static as serveStatic } from 'express';
import { resolveProjectPath } from './expo';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const INSTALLATION_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};

export function findChromium() {
  const pathCandidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH || [...pathCandidates, ...INSTALLATION_PATHS].find(existsSync);
  if (!executablePath) throw new Error('Cannot find Chromium. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

/** Serves the exported preview on loopback. */
export async function startPreviewServer() {
  const server = express()
    .use(serveStatic(resolveProjectPath('dev/dist')))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    previewUrl: `http://127.0.0.1:${server.address().port}`,
    stopPreviewServer: () => server.close().closeAllConnections(),
  };
}
