import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', 'test/**'];
const folders = (...names) => `^(\\.\\./)+(${names.join('|')})/`;

// The type check and a browser both accept these, so only a phone would show the crash.
const missingOnPhones = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'crypto' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'PluralRules'] },
].map((api) => ({ ...api, message: 'Hermes or React Native may lack it.' }));

function forbidImports(files, regex, message) {
  return {
    files,
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'test-results', 'playwright-report']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['apps/{mobile,console}/**/*.{ts,tsx}', 'dev/phone/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/**', 'packages/**'],
    ignores: testFiles,
    rules: { 'no-restricted-properties': ['error', ...missingOnPhones] },
  },
  forbidImports(['dev/**', 'bench/**'], folders('test'), 'Only test files import from test/.'),
  forbidImports(
    ['apps/**'],
    `${folders('dev', 'test', 'bench')}|^@tenon/dev-`,
    'The product never imports development code.',
  ),
  forbidImports(
    ['packages/**'],
    `${folders('apps', 'dev', 'test', 'bench')}|^@tenon/(dev-|mobile|console|server)`,
    'A package imports only other packages.',
  ),
);
