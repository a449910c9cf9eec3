const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const FEATURES = ['convert', 'trajectory', 'quantify', 'dispersant', 'settings'];

/** Directories of src/, highest first. A layer imports only from itself and lower layers. */
const LAYERS = [
  ['app'],
  FEATURES,
  ['records'],
  ['reports', 'ui'],
  ['hooks'],
  ['device', 'i18n'],
  ['measure'],
];

const getSourcePath = (directory) => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(getSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(getSourcePath),
}));

const featureZones = FEATURES.map((feature) => ({
  target: getSourcePath(feature),
  from: FEATURES.filter((other) => other !== feature).map(getSourcePath),
}));

const releaseZone = {
  target: ['./src', './index.tsx'],
  from: ['./dev', './test', './bench', './scripts'],
};

module.exports = defineConfig([
  { ignores: ['**/out/', '**/.expo/', 'dist/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, releaseZone] },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    // Calculations and reports run without React or a device.
    files: [`src/{measure,reports,${FEATURES.join(',')}}/**/*.ts`],
    ignores: ['**/hooks/**', '**/components/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo', 'expo-*'] }] },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
