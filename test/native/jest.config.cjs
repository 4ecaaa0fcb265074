const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
// Packages that ship ES modules or untranspiled source, by the start of their name.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@noble',
  'fractional-indexing',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: ROOT_DIRECTORY,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      // The entry that Metro uses. The compiled one has worklets in a format that Reanimated no longer reads.
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
      // Jest 29 does not resolve this package's export patterns.
      '^chrono-node/en$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/en',
    },
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: path.join(ROOT_DIRECTORY, 'mobile/babel.config.js'),
          // Metro implements import() itself. Jest needs it turned into require.
          plugins: ['@babel/plugin-transform-dynamic-import'],
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native/nativeModules.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 300_000, maxWorkers: 2 };
