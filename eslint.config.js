const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A directory may import its own layer and the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['features'],
  ['components', 'hooks', 'contexts'],
  ['repositories'],
  ['lib'],
  ['utils', 'constants'],
];
const ENTRY_POINT_ONLY = ['services', 'modules'];
const TOOLING = ['dev', 'test', 'scripts'];

const layerZones = LAYERS.map((layer, layerIndex) => ({
  target: layer,
  from: [...LAYERS.slice(0, layerIndex).flat(), ...ENTRY_POINT_ONLY, ...TOOLING],
}));
const featureZones = readdirSync(`${__dirname}/features`).map((feature) => ({
  target: `features/${feature}`,
  from: 'features',
  except: [...new Set([feature, 'cutPlan', 'pictures'])],
  message: 'Features import only cutPlan and pictures from each other; screens compose the rest.',
}));
const entryPointZones = [
  { target: ENTRY_POINT_ONLY, from: [...LAYERS.slice(0, 4).flat(), ...TOOLING] },
  { target: 'App.js', from: [...ENTRY_POINT_ONLY, ...TOOLING] },
  { target: 'index.js', from: TOOLING },
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { property: 'throwIfAborted' },
].map((api) => ({ ...api, message: 'The phone runtime does not implement this API.' }));

const THREE_IMPORTS = {
  regex: '^three(/|$)',
  message: 'A direct import puts a second copy of three in the phone bundle.',
};

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'test-results', 'coverage'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, ...entryPointZones] },
      ],
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    ignores: ['test/**', 'scripts/**', '**/*.config.js'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', 'crypto', 'Iterator', 'window', 'document', 'Buffer'],
      'no-restricted-imports': ['error', { patterns: [THREE_IMPORTS] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes has no iterator helpers; spread the iterator into an array.',
        },
      ],
    },
  },
  {
    files: ['lib/**', 'utils/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            THREE_IMPORTS,
            { regex: '^@?(react|expo)', message: 'lib/ and utils/ are pure JavaScript.' },
          ],
        },
      ],
    },
  },
  {
    files: ['services/database/migrations/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            {
              target: 'services/database/migrations',
              from: [...LAYERS.flat(), 'locales', ...TOOLING],
              message: 'A migration keeps its own frozen copy of every constant and rule.',
            },
          ],
        },
      ],
    },
  },
  // The rule knows DOM properties, not those of three's elements.
  { files: ['features/scene/**'], rules: { 'react/no-unknown-property': 'off' } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['test/**', 'scripts/**', 'plugins/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
]);
