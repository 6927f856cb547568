import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = [
  '**/*.{test,bench}.{ts,tsx}',
  'test/**',
  'playwright.config.ts',
];

/** A directory of src/ may import only its own layer and the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services'],
  ['database', 'storage'],
  ['types', 'themes', 'i18n'],
];
const ABOVE_SERVICES = LAYERS.slice(0, 5).flat();
const OUTSIDE_APP = ['dev', 'test', 'server', 'bench'];

const HERMES_MESSAGE = 'Missing or incorrect in Hermes and React Native 0.86.';
const UNSUPPORTED_GLOBALS = [
  'Buffer',
  'DecompressionStream',
  'ReadableStream',
  'TextDecoder',
  'URL',
  'URLSearchParams',
  'WebAssembly',
  'crypto',
  'indexedDB',
  'localStorage',
  'structuredClone',
];
const UNSUPPORTED_STATIC_MEMBERS = {
  AbortSignal: ['any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Uint8Array: ['fromBase64'],
};
const UNSUPPORTED_METHODS = ['localeCompare', 'throwIfAborted', 'toSorted'];

function restrictImports(files, directories, extraPatterns = []) {
  const directoryPattern = {
    regex: `^(\\.\\./)+(src/)?(${directories.join('|')})(/|$)`,
    message: 'This import violates the layer order in docs/architecture.md.',
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [directoryPattern, ...extraPatterns]},
      ],
    },
  };
}

function restrictAppImports(files, directories) {
  return restrictImports(
    files,
    [...directories, ...OUTSIDE_APP],
    [
      {regex: '^node:', message: HERMES_MESSAGE},
      {regex: '^\\./adapters/', message: 'Only entry points import adapters.'},
    ],
  );
}

export default defineConfig(
  {ignores: ['android', 'ios', '**/build', 'coverage', 'data', 'vendor']},
  js.configs.recommended,
  {
    rules: {curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error'},
  },
  {files: ['**/*.{js,mjs}'], languageOptions: {globals: globals.node}},
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [
      typescript.configs.recommended,
      reactHooks.configs.flat.recommended,
    ],
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'server/tsconfig.json', 'dev/tsconfig.json'],
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        {ignoreArrowShorthand: true},
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        {allowNumber: true},
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      // Log lines can contain stream URLs, which contain credentials.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...UNSUPPORTED_GLOBALS.map(name => ({name, message: HERMES_MESSAGE})),
      ],
      'no-restricted-properties': [
        'error',
        ...Object.entries(UNSUPPORTED_STATIC_MEMBERS).flatMap(
          ([object, properties]) =>
            properties.map(property => ({
              object,
              property,
              message: HERMES_MESSAGE,
            })),
        ),
        ...UNSUPPORTED_METHODS.map(property => ({
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE},
      ],
    },
  },
  restrictAppImports(['src/*.tsx'], []),
  ...LAYERS.map((layer, index) =>
    restrictAppImports(
      layer.map(directory => `src/${directory}/**/*.{ts,tsx}`),
      ['App', 'adapters', ...LAYERS.slice(0, index).flat()],
    ),
  ),
  restrictAppImports(['src/adapters/**/*.{ts,tsx}'], ABOVE_SERVICES),
  restrictImports(
    ['server/**/*.ts'],
    [...ABOVE_SERVICES, 'adapters', 'dev', 'test', 'bench'],
  ),
);
