import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

export function resolveProjectPath(relativePath) {
  return fileURLToPath(new URL(`../../${relativePath}`, import.meta.url));
}

/** Runs the Expo CLI as for a release, and returns its standard output. */
export async function runExpo(projectDirectory, commandArguments, environment = {}) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, ...commandArguments],
    {
      cwd: resolveProjectPath(projectDirectory),
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...environment,
      },
    },
  );
  return stdout;
}

export function exportPreview() {
  return runExpo('dev', ['export', '--platform', 'web']);
}
