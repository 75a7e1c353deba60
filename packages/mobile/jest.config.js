// Test configuration of the phone app.

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
  ],
};
