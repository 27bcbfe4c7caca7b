// Exports the Android and iOS release bundles and fails if either contains development code, or a
// second copy of three.
const { execSync } = require('node:child_process');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'dist/release';
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE = /^\/(dev|test|scripts)\/|\/node_modules\/react-native-web\//;

function listBundleSources(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

// The Hermes compiler has no Linux build for Arm.
const bytecodeFlag =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(`npx expo export --source-maps --output-dir ${OUTPUT_DIRECTORY} ${bytecodeFlag}`, {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  if (!sources.includes('/App.js')) {
    throw new Error(
      `The ${platform} source map does not list /App.js, so its paths cannot be checked`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  const threeBuilds = sources.filter((source) => source.includes('/node_modules/three/build/'));
  if (threeBuilds.length !== 1) {
    throw new Error(`The ${platform} bundle needs one build of three, but has [${threeBuilds}]`);
  }
  console.log(`${platform}: ${sources.length} source files, none from dev/ or test/`);
}
