import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const NODE_BUILT_INS = ['node:*'];
const REACT = ['react', 'react-*', 'expo', 'expo-*'];
const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', '**/test-support/**', 'e2e/**'];

/** Imports point one way: mobile → core; server → core, engine; engine → core. */
function forbidImports(folder, workspaces, others = []) {
  const group = [
    ...workspaces.flatMap((name) => [`@shot-analysis/${name}`, `**/${name}/src/**`, `**/apps/${name}/**`]),
    ...others,
    '**/test-support/**',
  ];
  return {
    files: [`${folder}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'apps/mobile/{ios,android}/', '**/expo-env.d.ts', 'test-results/']),
  {
    files: ['apps/mobile/**'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } } },
  },
  {
    ignores: ['apps/mobile/**'],
    extends: [typescript.configs.recommended],
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      eqeqeq: 'error',
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  forbidImports('packages/core/src', ['engine', 'server', 'mobile'], [...NODE_BUILT_INS, ...REACT]),
  forbidImports('packages/engine/src', ['server', 'mobile'], REACT),
  forbidImports('apps/server/src', ['mobile'], REACT),
  forbidImports('apps/mobile', ['engine', 'server'], [...NODE_BUILT_INS, '@react-navigation/*']),
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    ignores: ['apps/mobile/constants/**', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*)$/i]',
          message: 'Take colours from the design tokens.',
        },
      ],
    },
  },
);
