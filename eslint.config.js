import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const SOURCE_FILES = ['{apps,packages,dev,benchmarks}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const PHONE_FILES = ['{apps/mobile,packages}/**/*.{ts,tsx}'];

/** Directories from the top layer down. Code may import only from layers below its own. */
const LAYERS = [
  ['dev', 'test', 'benchmarks'],
  ['apps'],
  ['packages/client'],
  ['packages/documents', 'packages/drafting'],
  ['packages/domain'],
];

function createLayerRule(allowedDirectories) {
  const zones = LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1)
      .flat()
      .filter((directory) => !allowedDirectories.includes(directory)),
    message: 'Imports point one way: dev and test, apps, client, documents and drafting, domain.',
  }));
  const nativeZone = {
    target: ['apps/mobile/src/!(native)/**', 'apps/mobile/src/*.*', '{dev,test,benchmarks}/**'],
    from: 'apps/mobile/src/native',
    message: 'Only apps/mobile/index.ts imports src/native. Use Services instead.',
  };
  return ['error', { basePath: import.meta.dirname, zones: [...zones, nativeZone] }];
}

const HERMES_MESSAGE = 'Hermes does not implement this, so it throws on the phone.';

const HERMES_MISSING_GLOBALS = ['crypto', 'Buffer', 'WebAssembly', 'Temporal', 'Iterator', 'Worker'];

const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Symbol', property: 'dispose' },
  { object: 'Symbol', property: 'asyncDispose' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  ...HERMES_MISSING_GLOBALS.map((property) => ({ object: 'globalThis', property })),
];

const HERMES_MISSING_SYNTAX = [
  // An iterator helper, such as map.values().filter(...). Object.values() returns an array.
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
    '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
  'Literal[regex.flags=/v/]',
  ':matches(NewExpression, CallExpression)[callee.name="RegExp"][arguments.1.value=/v/]',
  'NewExpression[callee.name="TextDecoder"][arguments.length>0][arguments.0.value!=/^utf-?8$/i]',
  'VariableDeclaration[kind=/using/]',
];

const PHONE_IMPORT_RESTRICTIONS = [
  {
    regex: '^(lucide-react-native(/icons)?|@expo-google-fonts/[^/]+)$',
    allowTypeImports: true,
    message: 'This barrel bundles every icon or font. Import one, such as lucide-react-native/icons/x.',
  },
  { regex: '^(node:|kysely/migration$)', message: HERMES_MESSAGE },
  {
    regex: '^fflate$',
    importNamePattern: '^(Async.*|(un|gun|g)?zip|(un)?zlib|(in|de)flate|(de)?compress)$',
    message: "fflate's asynchronous API needs Worker, which Hermes lacks. Use the Sync functions.",
  },
];

const START_UP_RESTRICTION = {
  regex:
    '^(@sop/documents|@cantoo/pdf-lib|@pdf-lib/fontkit|docx|fflate|marked|qrcode|saxes)(/|$)|/png-transparency$',
  allowTypeImports: true,
  message: 'Load this module with import(), so that export, import and zip libraries do not delay start-up.',
};

export default defineConfig(
  globalIgnores(['**/{dist,.expo}/', 'apps/mobile/{ios,android}/', '{screenshots,test-results}/']),
  {
    name: 'all code',
    files: ['**/*.{js,mjs,cjs,ts,tsx}'],
    extends: [js.configs.recommended, tseslint.configs.recommended],
    plugins: { import: importPlugin },
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/resolver': { typescript: {} } },
    rules: {
      eqeqeq: 'error',
      'import/no-restricted-paths': createLayerRule([]),
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    name: 'React',
    files: ['apps/mobile/**/*.{ts,tsx}', '{dev,test}/**/*.tsx', 'dev/preview/**/*.ts'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    name: 'source',
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // `import { type A }` leaves an import of the module in the bundle, and `import type` does not.
      '@typescript-eslint/no-import-type-side-effects': 'error',
      // An async function without await turns its exceptions into rejections, as its interface requires.
      '@typescript-eslint/require-await': 'off',
      // Props and services declare callbacks with method syntax, and none of them reads `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    name: 'code that the phone bundles',
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...HERMES_MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...HERMES_MISSING_SYNTAX.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: PHONE_IMPORT_RESTRICTIONS }],
    },
  },
  {
    name: 'start-up path',
    files: ['{apps/mobile,packages/client}/**/*.{ts,tsx}'],
    // The invite screen loads qr-code.tsx with import().
    ignores: [...TEST_FILES, 'apps/mobile/src/features/teams/invites/qr-code.tsx'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [...PHONE_IMPORT_RESTRICTIONS, START_UP_RESTRICTION] },
      ],
    },
  },
  {
    name: 'tests',
    files: [...TEST_FILES, 'jest.setup.js'],
    languageOptions: { globals: globals.jest },
    rules: {
      'import/no-restricted-paths': createLayerRule(['dev', 'test']),
      // A jest.mock factory can load a module only with require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
