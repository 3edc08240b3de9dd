const path = require('node:path');

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  // expo-font needs expo-asset, which npm keeps inside expo.
  modulePaths: [path.join(path.dirname(require.resolve('expo/package.json')), 'node_modules')],
  setupFilesAfterEnv: ['<rootDir>/tests/support/device.js'],
  // The presets would pick axios's browser build, whose requests never leave Jest.
  moduleNameMapper: {
    '^axios$': path.join(path.dirname(require.resolve('axios/package.json')), 'dist/node/axios.cjs'),
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|@react-navigation|expo|@expo|@notifee|p-limit|yocto-queue))',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: require.resolve('../server/testing/samples-folder.cjs'),
  testTimeout: 180_000,
  maxWorkers: '75%',
};
