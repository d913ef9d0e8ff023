const onPlatform = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  setupFiles: ['<rootDir>/jest.setup.js'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'metro', platform },
        plugins: [require.resolve('./src/testing/import-as-require.js')],
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@sentry/react-native|@shopify|lucide|mobx|standard-navigation))',
  ],
  moduleNameMapper: { 'async-storage$': '@react-native-async-storage/async-storage/jest/async-storage-mock' },
});

module.exports = { projects: ['ios', 'android'].map(onPlatform), testTimeout: 60_000 };
