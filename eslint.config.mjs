// Lint rules for all three workspaces, including the one-way import directions of the app.
import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.spec.{ts,tsx}'];

// A layer may import only the layers listed after it.
const LAYERS = [
  { alias: 'app', directory: 'app' },
  { alias: 'components', directory: 'components' },
  { alias: 'hooks', directory: 'hooks' },
  { alias: 'contexts', directory: 'src/contexts' },
  { alias: 'lib/services', directory: 'src/lib/services', runsInNode: true },
  { alias: 'lib/db', directory: 'src/lib/db', runsInNode: true },
  { alias: 'lib/ports', directory: 'src/lib/ports', runsInNode: true },
  { alias: 'lib/domain', directory: '{src/lib/domain,schemas}', runsInNode: true },
];

const NO_DEV_CODE = {
  regex: '^(@/test/|@galpi/dev)',
  message: 'Shipped code imports no dev or test code.',
};
const NO_PARENT_PATH = { regex: '^\\.\\./', message: 'Import through the @/ alias.' };
const NO_ICON_INDEX = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/<name>; the index bundles all of them.',
};
const NO_ADAPTERS = {
  regex: '^@/lib/platform',
  message: 'Only an entry point imports the adapters.',
};
const NO_FRAMEWORKS = {
  regex: '^(react|expo|@expo|@react-native|axios)',
  allowTypeImports: true,
  message: 'This layer runs in plain Node.',
};
const NO_DIRECT_DATA = {
  regex: '^@/(lib/db|lib/services|contexts/ServicesContext)',
  allowTypeImports: true,
  allowImportNames: ['ServicesProvider'],
  message: 'Screens reach data through hooks.',
};
const ENTRY_POINT_PATTERNS = [NO_DEV_CODE, NO_PARENT_PATH, NO_ICON_INDEX];
const APP_PATTERNS = [...ENTRY_POINT_PATTERNS, NO_ADAPTERS];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: [...TEST_FILES, 'mobile/test/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictLayer({ alias, directory, runsInNode }, index) {
  const upperLayers = LAYERS.slice(0, index).map((layer) => ({
    regex: `^@/${layer.alias}(/|$)`,
    message: `${alias} is below ${layer.alias}.`,
  }));
  const isScreenLayer = alias === 'app' || alias === 'components';
  return restrictImports(
    [`mobile/${directory}/**/*.{ts,tsx}`],
    [
      ...APP_PATTERNS,
      ...upperLayers,
      ...(runsInNode ? [NO_FRAMEWORKS] : []),
      ...(isScreenLayer ? [NO_DIRECT_DATA] : []),
    ],
  );
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/expo-env.d.ts',
    'dev/output/',
    'mobile/{android,ios}/',
  ]),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Ports are asynchronous, so an adapter over a synchronous API has nothing to await.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['{mobile,dev}/**/*.{ts,tsx}'],
    ignores: ['dev/e2e/**'],
    extends: [reactHooks.configs.flat.recommended],
  },
  restrictImports(['mobile/**/*.{ts,tsx}'], APP_PATTERNS),
  restrictImports(['mobile/index.ts', 'mobile/src/lib/platform/**'], ENTRY_POINT_PATTERNS),
  LAYERS.map(restrictLayer),
  {
    files: ['**/*.{js,mjs}', ...TEST_FILES],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: TEST_FILES,
    ignores: ['dev/**'],
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/no-disabled-tests': 'error',
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', '**.expect'] }],
    },
  },
);
