import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const forbid = (target, ...from) => ({ target, from });

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/ios/', 'mobile/android/']),
  js.configs.recommended,
  expo,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'max-lines': ['error', { max: 250, skipBlankLines: true, skipComments: true }],
      // These parse every imported package to find little, and triple the time that linting takes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['backend/**', 'dev/**', 'test/**', 'rules/test/**', '**/*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    // Node or Chromium has these built-ins, so tests would pass and the phone would crash.
    files: ['mobile/**', 'rules/**'],
    ignores: ['**/test/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it. Use rules/lists.js.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes lacks it. Use rules/lists.js.' },
      ],
    },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  // Playwright hands each fixture a function named `use`, which is no React hook.
  { files: ['test/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    // Imports run one way; docs/architecture.md has the picture.
    ignores: ['**/test/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            forbid('rules', 'backend', 'mobile', 'dev', 'test'),
            forbid('backend', 'mobile', 'dev', 'test'),
            forbid('backend/gateways', 'backend/app'),
            forbid('backend/lib', 'backend/app', 'backend/gateways'),
            forbid('backend/app', 'backend/gateways'),
            forbid('backend/app/*/{commands,queries}.js', 'backend/app/*/routes.js'),
            forbid('backend/app/*/queries.js', 'backend/app/*/commands.js'),
            forbid('mobile', 'backend', 'dev', 'test'),
            forbid('mobile/components', 'mobile/app'),
            forbid('mobile/hooks', 'mobile/app', 'mobile/components'),
            forbid('mobile/stores', 'mobile/app', 'mobile/components', 'mobile/hooks'),
            forbid(
              'mobile/services',
              'mobile/app',
              'mobile/components',
              'mobile/hooks',
              'mobile/stores',
            ),
          ],
        },
      ],
    },
  },
]);
