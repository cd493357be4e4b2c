const DEVICE_LIBRARIES = {
  group: [
    '@notifee/*',
    '@react-native-community/datetimepicker',
    '@react-native-documents/*',
    'react-native-blob-util',
    'react-native-haptic-feedback',
    'react-native-html-to-pdf',
    'react-native-localize',
    'react-native-modal-datetime-picker',
    'react-native-nitro-*',
    'react-native-share',
  ],
  message: 'Import device libraries only in src/services/native/.',
};
const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**', '**/scripts/**', 'node:*'],
  message: 'The release bundle must not contain development or Node code.',
};
const REACT_LIBRARIES = {
  group: ['react', 'react-*', '@react-*/*'],
  message: 'This directory also runs on Node and a bare Hermes VM.',
};
const BARREL_IMPORTS = ['date-fns', 'lucide-react-native'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import the submodule; the index doubles the module count.',
}));
const UNTHEMED_TEXT = {
  name: 'react-native',
  importNames: ['Text'],
  message: 'Use AppText, which applies the theme.',
};
const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
].map(name => ({ name, message: 'The app has no network code.' }));
const NON_HERMES_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'navigator',
  'process',
  'window',
].map(name => ({ name, message: 'Not available on a phone.' }));
const NETWORK_PROPERTIES = NETWORK_GLOBALS.map(({ name, message }) => ({
  property: name,
  message,
}));

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: [...BARREL_IMPORTS, UNTHEMED_TEXT], patterns },
    ],
  };
}

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['build/', 'coverage/', 'android/', 'ios/'],
  settings: { 'import/ignore': ['node_modules'] },
  env: { es2022: true },
  rules: { 'react/react-in-jsx-scope': 'off' },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: TEST_FILES,
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        'import/no-cycle': ['error', { ignoreExternal: true }],
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        ...restrictImports(DEVELOPMENT_CODE, DEVICE_LIBRARIES),
        'no-console': ['error', { allow: ['error'] }],
        'no-restricted-globals': [
          'error',
          ...NETWORK_GLOBALS,
          ...NON_HERMES_GLOBALS,
        ],
        'no-restricted-properties': ['error', ...NETWORK_PROPERTIES],
      },
    },
    {
      files: ['src/services/native/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(DEVELOPMENT_CODE),
    },
    {
      files: [
        'src/{database,domain,export,extraction,generation,pipeline,tasks}/**',
      ],
      excludedFiles: TEST_FILES,
      rules: restrictImports(
        DEVELOPMENT_CODE,
        DEVICE_LIBRARIES,
        REACT_LIBRARIES,
      ),
    },
    { files: ['*.mjs'], parser: '@typescript-eslint/parser' },
    { files: TEST_FILES, env: { jest: true, node: true } },
  ],
};
