import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import prettier from 'eslint-config-prettier';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import unusedImports from 'eslint-plugin-unused-imports';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** A feature may import only those that come before it. */
const features = [
  ...['auth', 'diagnostics', 'media', 'notifications', 'folds', 'items', 'loans'],
  ...['incidents', 'trips', 'pass-along', 'home', 'account'],
];

/** Zones that stop each of `layers` from importing a later one. */
const oneWay = (root, layers) =>
  layers.slice(0, -1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(index + 1).map((later) => `${root}/${later}`),
    message: 'Imports run one way. See docs/architecture.md.',
  }));

const zones = [
  { target: 'contract', from: ['mobile', 'server'] },
  { target: 'mobile/src', from: 'server' },
  { target: 'server', from: 'mobile' },
  ...oneWay('server/src', ['platform', 'features', 'backup', 'cli']),
  ...oneWay('server/src/features', features),
  ...oneWay('mobile/src', [
    'theme',
    'stores',
    'services',
    'hooks',
    'components',
    'features',
    'app',
  ]),
  ...oneWay('mobile/src/features', features),
];

const tests = ['**/*.test.*', 'e2e/**', '*/test/**'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'mobile/android', 'mobile/ios', 'test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX, 'unused-imports': unusedImports },
    settings: {
      'import-x/extensions': ['.ts', '.tsx', '.js'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({
          project: ['tsconfig.json', 'mobile/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        }),
      ],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'unused-imports/no-unused-imports': 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['{contract,server,mobile}/src/**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  { files: ['mobile/src/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    // Metro, Babel and Jest load their settings as CommonJS.
    files: ['mobile/*.js', 'mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: tests,
    languageOptions: { globals: { ...globals.browser, ...globals.jest } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  prettier
);
