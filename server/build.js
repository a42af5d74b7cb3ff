import { cp, readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // `@lotline/core` is TypeScript source, so it is compiled into the bundle.
  external: Object.keys(dependencies).filter((name) => name !== '@lotline/core'),
});
await cp('db/migrations', 'dist/migrations', { recursive: true });
