const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  'd3-polygon',
  'lineclip',
];

function createProject(displayName, platform, overrides) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    plugins: ['dynamic-import-node'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    displayName,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    moduleNameMapper: {
      // Metro takes this component's source, whose gesture callbacks Babel can turn into worklets.
      '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
      '^@/assets/(.*)$': '<rootDir>/assets/$1',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    ...overrides,
  };
}

function createPlatformProject(platform) {
  return createProject(platform, platform, {
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    testMatch: ['**/*.test.tsx', '**/device/expo/*.test.ts'],
  });
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('logic', 'ios', {
      setupFiles: ['<rootDir>/test/support/seedPropertyTests.ts'],
      testMatch: ['**/*.test.ts', '!**/device/expo/*'],
    }),
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
