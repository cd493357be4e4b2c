const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'unpdf',
  '@exodus/bytes',
  '@ungap',
  'saxen',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  // With a cold cache, the first test to load pdf.js also waits for Babel.
  testTimeout: 180000,
  setupFiles: [
    '<rootDir>/test/support/mockLibraries.js',
    '<rootDir>/test/support/removeNonHermesGlobals.js',
  ],
  transform: { '^.+\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};
