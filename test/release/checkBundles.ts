import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { DEMO_PASSWORD } from '../../dev/demo/content';
import { resolveProjectPath, runExpo } from '../support/expo';

/** Asserts that the bundle in `directory` has `expectedSource`, and nothing from dev/ or test/. */
async function checkBundle(directory, expectedSource) {
  const mapName = (await readdir(resolveProjectPath(directory))).find((name) =>
    name.endsWith('.map'),
  );
  const mapPath = path.join(resolveProjectPath(directory), mapName);
  const sources = JSON.parse(await readFile(mapPath, 'utf8')).sources.filter(
    (source) => !source.includes('node_modules'),
  );
  const bundle = await readFile(mapPath.replace(/\.map$/, ''));

  assert.ok(
    sources.some((source) => source.endsWith(expectedSource)),
    `${directory} lacks ${expectedSource}`,
  );
  assert.deepEqual(
    sources.filter((source) => /(^|\/)(dev|test|bench)\/|\.test\./.test(source)),
    [],
  );
  assert.ok(!bundle.includes(DEMO_PASSWORD), `${directory} contains the demo password`);
  console.log(`${directory}: ${sources.length} source files, none from dev/ or test/`);
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeArguments =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
await runExpo(
  'mobile',
  ['export', '--platform', 'android', '--platform', 'ios', ...bytecodeArguments, '--source-maps'],
  { EXPO_PUBLIC_SERVER_URL: 'https://crm.example.com' },
);
await checkBundle('mobile/dist/_expo/static/js/android', 'createExpoDevice.ts');
await checkBundle('mobile/dist/_expo/static/js/ios', 'createExpoDevice.ts');
await checkBundle('server/dist', 'mail/mailer.ts');
