// Lint rules for all workspaces, including the allowed dependency directions.

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

const APPLICATION_IMPORTS = {
  regex: '^@quadrello/(mobile|server|web|dev)|\\.\\./dev/',
  message: 'A package may import only @quadrello/shared.',
};
const NATIVE_ADAPTER_IMPORTS = {
  regex: '^\\..*/native(/|$)',
  message: 'Only index.js may import services/native.',
};
const PLATFORM_IMPORTS = {
  regex: '^(node:|react)',
  message: 'The shared package may not import Node or React modules.',
};
const VIEW_LAYER_IMPORTS = {
  regex: '^\\..*/(screens|components|hooks|context|navigation)/',
  message: 'The store and the services may not import the view layer.',
};
const HTTP_LAYER_IMPORTS = {
  regex: '^(\\.\\./)+(routes|middleware)/',
  message: 'Services and db may not import the HTTP layer.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [APPLICATION_IMPORTS, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.output', 'packages/mobile/{android,ios}']),
  js.configs.recommended,
  tseslint.configs.strict,
  tseslint.configs.stylistic,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['packages/{mobile,web}/**', 'dev/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['packages/{mobile,shared}/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement it.' },
      ],
    },
  },
  restrictImports(['packages/**'], []),
  restrictImports(['packages/shared/src/**'], [PLATFORM_IMPORTS]),
  restrictImports(
    ['packages/server/src/{services,db}/**'],
    [HTTP_LAYER_IMPORTS]
  ),
  restrictImports(
    ['packages/mobile/App.tsx', 'packages/mobile/src/**'],
    [NATIVE_ADAPTER_IMPORTS]
  ),
  restrictImports(
    ['packages/mobile/src/{store,services}/**'],
    [NATIVE_ADAPTER_IMPORTS, VIEW_LAYER_IMPORTS]
  )
);
