// Workers inherit the time zone, so date assertions do not depend on the machine.
process.env.TZ = 'America/Sao_Paulo';

function createPlatformProject(platform, directories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`),
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/setupFastCheck.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeMocks.js'],
  };
}

module.exports = {
  // The first test of a run with a cold cache also transforms the modules that load lazily.
  testTimeout: 300000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{lib,utils,repositories,locales,config}/**/*.test.js'],
      setupFiles: ['<rootDir>/test/support/setupFastCheck.js'],
    },
    createPlatformProject('ios', ['acceptance', 'services', 'screens', 'components', 'features']),
    createPlatformProject('android', ['acceptance', 'services']),
  ],
};
