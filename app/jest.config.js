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
  // So that both platforms share what has been compiled.
  maxWorkers: 1,
  // With an empty cache, the first render in a file also compiles much of React Native.
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['@rnmapbox/maps/setup-jest', '<rootDir>/test/support/setup.ts'],
    transform: {
      '\\.[jt]sx?$': [
        '<rootDir>/test/support/compile-once.js',
        { caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`],
  })),
};
