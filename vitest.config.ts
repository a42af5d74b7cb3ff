import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
  test: {
    include: ['{core,server,mobile,test}/**/*.test.ts'],
    // jest-expo runs the tests of the Expo device.
    exclude: ['**/node_modules/**', 'mobile/services/device/expo/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
