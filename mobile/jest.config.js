const project = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation))',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  // The first test of a run also pays for compiling the app.
  testTimeout: 180_000,
};
