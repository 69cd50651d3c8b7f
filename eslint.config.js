import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const workspaces = (...names) => names.flatMap((name) => [`@frostlane/${name}`, `**/../${name}/**`]);
const tooling = [...workspaces('dev', 'test', 'bench', 'stand-ins'), '@frostlane/dev-*'];
const oneWay = 'Imports run one way: dev, test, bench → app, server, office → core.';

const forbid = (files, group, { message = oneWay, ignores = [] } = {}) => ({
  files,
  ignores,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});
const outsideApp = [...tooling, ...workspaces('server', 'office')];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    // Metro, Babel, Jest and Tailwind load their settings as CommonJS.
    files: ['**/{metro,babel,jest,tailwind}.config.js', 'app/test/support/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['{app,office,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  forbid(['core/src/**'], [...tooling, ...workspaces('app', 'server', 'office'), 'node:*']),
  forbid(['server/src/**'], [...tooling, ...workspaces('app'), '@frostlane/office']),
  forbid(['office/src/**'], [...tooling, ...workspaces('app', 'server')]),
  forbid(['app/index.ts', 'app/src/device/**'], outsideApp),
  forbid(['app/src/**'], [...outsideApp, '**/../device', '**/../device/**', './device/**'], {
    message: `${oneWay} Only entry points import src/device.`,
    ignores: ['app/src/device/**'],
  }),
);
