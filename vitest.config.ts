import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
  test: {
    include: ['{core,server,mobile,test}/**/*.test.ts'],
    // jest-expo runs the tests that need React Native.
    exclude: ['**/node_modules/**', '**/*.device.test.ts'],
    // Each worker opens up to 30 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
