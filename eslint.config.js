import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}'];
const BARE_TEXT = 'JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/]';
const API = './services/api/src';
const PLUMBING = [
  'config',
  'database',
  'events',
  'http',
  'jobs',
  'logging',
  'mail',
  'postgres',
  'rate-limits',
  'rich-text',
  'secrets',
  'storage',
];

// One request runs one way: screen → query hook → API client → controller → service → PostgreSQL.
const zones = [
  { target: './packages', from: ['./apps', './services'] },
  { target: './apps', from: './services' },
  { target: API, from: './apps' },
  { target: './apps/mobile/lib', from: ['./apps/mobile/components', './apps/mobile/app'] },
  { target: './apps/mobile/components', from: './apps/mobile/app' },
  { target: './apps/mobile/components/ui', from: './apps/mobile/components', except: ['./ui'] },
  { target: `${API}/**/*.service.ts`, from: `${API}/**/*.controller.ts` },
  {
    target: PLUMBING.map((name) => `${API}/${name}`),
    from: API,
    except: [...PLUMBING, 'generated', 'paths.ts'],
  },
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.next',
    '**/.expo',
    '**/generated',
    '**/*-env.d.ts',
    'apps/mobile/{ios,android}',
  ]),
  js.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx', '.js'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules', 'generated'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({
          project: '{apps,services,packages}/*/tsconfig.json',
          noWarnOnMultipleProjects: true,
        }),
      ],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
    },
  },
  // A test arranges whatever it needs.
  { files: TESTS, rules: { 'import-x/no-restricted-paths': 'off' } },
  { files: ['**/*.{ts,tsx}'], extends: [ts.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['apps/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/**/*.tsx'],
    ignores: ['**/*.web.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXElement:not([openingElement.name.name=/^(Txt|Text|[a-z].*)$/]) > :matches(${BARE_TEXT})`,
          message: 'A browser shows text outside <Txt>, but a phone does not.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.test.{ts,tsx}', 'apps/mobile/testing/**'],
    languageOptions: { globals: globals.jest },
  },
);
