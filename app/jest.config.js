const SHIPPED_AS_SOURCE = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@reduxjs',
  '@rnmapbox',
  'immer',
  'nativewind',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  // Jest's default leaves one core of two idle.
  maxWorkers: 2,
  // With an empty cache, the first render in a file also compiles much of React Native.
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['@rnmapbox/maps/setup-jest', '<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`],
  })),
};
