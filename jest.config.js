const BABEL_PACKAGES = ['(jest-)?react-native', '@react-native', 'expo', '@expo'];

// These have no Flow types, and esbuild converts them in a fraction of Babel's time.
const ESBUILD_PACKAGES = [
  'react-native-reanimated',
  'react-native-gesture-handler',
  'react-native-svg',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'react-error-boundary',
  'standard-navigation',
];

const pathAlias = { '^@/(.*)$': '<rootDir>/$1' };

function createNodeProject(displayName, testMatch, testPathIgnorePatterns = []) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch,
    testPathIgnorePatterns,
    moduleNameMapper: pathAlias,
    setupFiles: ['<rootDir>/tests/support/seed-property-tests.ts'],
  };
}

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.tsx', '<rootDir>/tests/services/**/*.test.ts'],
    moduleNameMapper: pathAlias,
    transform: {
      [`/node_modules/(${ESBUILD_PACKAGES.join('|')})/.*\\.m?[jt]sx?$`]:
        '<rootDir>/tests/support/esbuild-transformer.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!${[...BABEL_PACKAGES, ...ESBUILD_PACKAGES].join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/set-up-native-environment.ts'],
  };
}

module.exports = {
  // The first test of a file also pays for Babel's transform of the screens that it opens.
  testTimeout: 120_000,
  // Jest's default leaves one core idle, which on two cores runs every file in sequence.
  maxWorkers: '100%',
  projects: [
    createNodeProject(
      'node',
      ['<rootDir>/tests/**/*.test.ts'],
      ['<rootDir>/tests/(services|reference|native-project)/'],
    ),
    createNativeProject('ios'),
    createNativeProject('android'),
    createNodeProject('reference', ['<rootDir>/tests/reference/**/*.test.ts']),
    createNodeProject('native-project', ['<rootDir>/tests/native-project/**/*.test.ts']),
  ],
};
