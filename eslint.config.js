import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

// A layer may import only from itself, from the layers after it, and from `core/`.
const LAYERS = {
  mobile: [
    ['index.tsx'],
    ['Root.tsx'],
    ['navigation'],
    ['app'],
    [
      'account',
      'activity',
      'address',
      'attachment',
      'auth',
      'contact',
      'jobsite',
      'record',
      'sync',
      'task',
      'team',
    ].map((feature) => `components/${feature}`),
    ['components/ui'],
    ['hooks'],
    ['context'],
    ['services/session'],
    ['services/attachments'],
    ['services/sync'],
    ['services/api'],
    ['services/device'],
    ['utils'],
    ['constants', 'config', 'types'],
  ],
  server: [
    ['main.ts', 'importAddresses.ts', 'startServer.ts', 'app.ts', 'settings.ts'],
    ['team', 'attachments', 'addresses'],
    ['sync'],
    ['auth'],
    ['mail', 'db', 'http'],
  ],
};
const WORKSPACES = ['core', 'server', 'mobile'];

const layerZones = Object.entries(LAYERS).flatMap(([workspace, layers]) => {
  const toPaths = (names) => names.map((name) => `${workspace}/${name}`);
  return layers.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(layers.slice(0, index + 1).flat()),
  }));
});
const workspaceZones = WORKSPACES.map((workspace) => ({
  target: workspace,
  from: ['server', 'mobile', 'dev', 'test', 'bench'].filter((name) => name !== workspace),
}));

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.data',
    'mobile/android',
    'mobile/ios',
    'test-results',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...workspaceZones] }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'parent', position: 'before' }],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommended],
  },
  {
    files: ['{core,server,mobile,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    extends: [typescriptConfigs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    // An implementation of an asynchronous interface does not always need to await.
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['test/**'],
    // Vitest and Playwright read a fixture's dependencies from its destructured first parameter.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['bench/**'],
    // These are installed only by `npm run bench`.
    rules: {
      'import/no-unresolved': ['error', { ignore: ['^(@nozbe|@faker-js|rxdb|classic-level)'] }],
    },
  },
);
