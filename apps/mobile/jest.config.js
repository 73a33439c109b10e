const { availableParallelism } = require('node:os');

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx,js}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native.*|@?expo.*|@react-navigation|@gorhom|@notifee|standard-navigation|marked)/)',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
  // The default leaves one core idle, which on two cores doubles the wait.
  maxWorkers: Math.min(availableParallelism(), 4),
};
