import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const DEVICE_MODULES = {
  group: [
    'expo-*',
    '!expo-font',
    '!expo-status-bar',
    '@rnmapbox/*',
    'react-native-share',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
  ],
  message: 'Only app/src/platform/native/ imports a device module. Use PlatformServices.',
};

const ICON_INDEX = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/NAME: Metro would bundle every icon of the index.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns, paths: [ICON_INDEX] }] };
}

function forbidImportsFrom(target, from) {
  return { target, from, message: 'Imports run one way: dev, test, bench → app, server → core.' };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', '.cache', 'dev/preview/public']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.base.json' })],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
    },
    rules: { eqeqeq: 'error', 'import-x/no-duplicates': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.config.ts'],
    languageOptions: {
      parserOptions: {
        project: ['core/tsconfig.json', 'tsconfig.node.json', 'tsconfig.app.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            forbidImportsFrom('core', ['app', 'server', 'dev', 'test', 'bench']),
            forbidImportsFrom('app', ['server', 'dev', 'test', 'bench']),
            forbidImportsFrom('server', ['app', 'dev', 'test', 'bench']),
          ],
        },
      ],
    },
  },
  {
    files: ['core/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports({
        group: ['node:*', 'react', 'react-native', 'expo', 'expo-*'],
        message: 'core/ is pure TypeScript.',
      }),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'core/ has no clock. Take the time as a parameter.',
        },
      ],
    },
  },
  {
    files: ['core/**', 'app/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          'DisplayNames',
          'ListFormat',
          'Locale',
          'PluralRules',
          'RelativeTimeFormat',
          'Segmenter',
        ].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
        { property: 'formatToParts', message: 'Hermes does not implement it on every platform.' },
      ],
    },
  },
  {
    files: ['app/src/**'],
    ignores: [...TEST_FILES, 'app/src/platform/native/**'],
    rules: restrictImports(DEVICE_MODULES),
  },
  {
    files: ['app/**', 'dev/{native,preview,stand-ins}/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.cjs', '**/metro.config.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { process: 'readonly', __filename: 'readonly', __dirname: 'readonly' },
    },
  },
  {
    // The annotation `Scene[]` types these methods, which the rule does not follow into an array.
    files: ['dev/screenshots/scenes/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  {
    files: ['app/src/navigation/params.ts'],
    rules: {
      '@typescript-eslint/no-namespace': 'off',
      '@typescript-eslint/no-empty-object-type': 'off',
    },
  },
  {
    files: [...TEST_FILES, '**/*.cjs', '**/metro.config.js', 'app/assets/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
