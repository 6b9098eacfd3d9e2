// A zone far from Beijing exposes any use of the device's time zone.
process.env.TZ = 'America/Los_Angeles';

const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native(-community)?',
  'expo',
  '@expo(-google-fonts)?',
  '@react-navigation',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo/ios',
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['/node_modules/', '/test/browser/', '/test/native/'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Metro uses this source build. Jest would pick the CommonJS build, which has no worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testTimeout: 120_000,
};
