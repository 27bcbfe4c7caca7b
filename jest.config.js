// Workers inherit the time zone, so date assertions do not depend on the machine.
process.env.TZ = 'America/Sao_Paulo';

// Reading a global through Jest's sandbox is slow, so each module receives these as variables.
const INJECTED_GLOBALS = ['Array', 'Error', 'Infinity', 'Math', 'Number', 'Object'];

/** Transforms for Hermes, as the release does. The preset's default target is older and slower. */
function createTransform(platform) {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  return { '\\.[jt]sx?$': ['babel-jest', { caller }] };
}

function createPlatformProject(platform, directories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`),
    transform: createTransform(platform),
    sandboxInjectedGlobals: INJECTED_GLOBALS,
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
  testSequencer: '<rootDir>/test/support/TestSequencer.js',
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{lib,utils,repositories,locales,config}/**/*.test.js'],
      transform: createTransform(),
      sandboxInjectedGlobals: INJECTED_GLOBALS,
      setupFiles: ['<rootDir>/test/support/setupFastCheck.js'],
    },
    createPlatformProject('ios', ['acceptance', 'services', 'screens', 'components', 'features']),
    createPlatformProject('android', ['acceptance', 'services']),
  ],
};
