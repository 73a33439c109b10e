import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/test/**', '**/__tests__/**', '**/*.test.*', 'e2e/**', 'apps/mobile/jest.*'];

const forbid = (files, group, message) => ({
  files,
  ignores: TESTS,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [{ group, message, allowTypeImports: true }] },
    ],
  },
});

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '.arena-data/', 'test-results/', 'playwright-report/'] },
  expo,
  { files: ['scripts/**'], languageOptions: { globals: { process: 'readonly', Buffer: 'readonly' } } },
  {
    // The compiler checks imports, and far more quickly.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: TESTS,
    languageOptions: { globals: { jest: 'readonly' } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  // Its return type is what `StaffRecords` is inferred from.
  {
    files: ['packages/shared/src/core/records.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  forbid(
    ['apps/mobile/{screens,components,navigation}/**'],
    ['@arena/api-client', 'axios', '**/config/client'],
    'Screens go through a store.',
  ),
  forbid(
    ['apps/api/src/{routes,jobs,pages}/**'],
    ['kysely', 'pg', '**/data/**'],
    'Rules and queries belong in a service.',
  ),
  {
    files: ['apps/api/src/{routes,jobs,pages}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[property.name='db']",
          message: 'Rules and queries belong in a service.',
        },
      ],
    },
  },
  forbid(
    ['apps/api/src/services/**'],
    ['fastify', '**/routes/**', '**/http/**'],
    'Services know nothing of HTTP.',
  ),
  forbid(
    ['packages/**'],
    ['@arena/api', '@arena/mobile', '@arena/console', '**/apps/**'],
    'Packages import no app.',
  ),
);
