const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-redux',
  'uuid',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/__tests__'],
  transform: {'\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

function createAppProject(platform, testMatch) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
    testMatch,
  };
}

module.exports = {
  globalSetup: '<rootDir>/scripts/buildServer.mjs',
  testTimeout: 120_000,
  projects: [
    createAppProject('ios', ['**/src/**/*.test.js?(x)', '**/__tests__/app/*.test.js?(x)']),
    createAppProject('android', [
      '**/src/device/*.test.js?(x)',
      '**/__tests__/app/acceptance.test.js',
    ]),
    {...sharedConfig, displayName: 'server', testMatch: ['**/__tests__/server/*.test.js']},
  ],
};
