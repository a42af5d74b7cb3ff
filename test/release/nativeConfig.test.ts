import { beforeAll, expect, test } from 'vitest';
import { runExpo } from '../support/expo';

let android;
let infoPlist;

beforeAll(async () => {
  const output = await runExpo('mobile', ['config', '--type', 'introspect', '--json'], {
    EXPO_PUBLIC_SERVER_URL: 'https://crm.example.com',
  });
  const { modResults } = JSON.parse(output)._internal;
  android = modResults.android;
  infoPlist = modResults.ios.infoPlist;
});

test('iOS can query the call, text and mail schemes', () => {
  expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['tel', 'sms', 'mailto']);
});

test('Android can query the call, text and mail schemes', () => {
  const schemes = android.manifest.manifest.queries
    .flatMap(({ intent }) => intent)
    .map(({ data }) => data[0].$['android:scheme']);
  expect(schemes).toEqual(expect.arrayContaining(['tel', 'sms', 'mailto']));
});

test('iOS declares only the permissions in use, in Lotline’s own words', () => {
  const descriptions = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  const ownText = expect.stringMatching(/^Lotline /);
  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: ownText,
    NSPhotoLibraryUsageDescription: ownText,
    NSLocalNetworkUsageDescription: ownText,
  });
});

test('Android’s manifest adds no audio or storage permission', () => {
  const permissions = android.manifest.manifest['uses-permission'].filter(
    ({ $ }) => $['tools:node'] !== 'remove',
  );
  expect(permissions.map(({ $ }) => $['android:name'].split('.').at(-1)).toSorted()).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('Android’s AsyncStorage limit is raised', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '1024',
  });
});

test('a release build without a server address fails with a clear message', async () => {
  await expect(
    runExpo('mobile', ['export'], { EXPO_PUBLIC_SERVER_URL: '', EXPO_NO_DOTENV: '1' }),
  ).rejects.toThrow('Set EXPO_PUBLIC_SERVER_URL to the address of your Lotline server');
});
