const UNTRANSPILED_PACKAGES = [
  '(@[^/]+/)?[^/]*react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@noble',
  '@scure',
  '@panva',
  'hpke',
  'uuid',
  'iso-639-3',
  'marked',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  testTimeout: 60_000,
};
