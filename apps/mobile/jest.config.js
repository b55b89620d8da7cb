const path = require('node:path');

const packageFile = (name, from, file) =>
  path.join(path.dirname(require.resolve(`${name}/package.json`, { paths: [from] })), file);

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babel = {
    presets: [require.resolve('expo/internal/babel-preset')],
    plugins: ['dynamic-import-node'],
    // As in Metro, the app's components are those that turn classes into styles.
    overrides: [{ test: './src', presets: [require.resolve('react-native-css/babel')] }],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    displayName: platform,
    haste: preset.haste,
    resolver: preset.resolver,
    testEnvironment: preset.testEnvironment,
    moduleFileExtensions: preset.moduleFileExtensions,
    cacheDirectory: '<rootDir>/node_modules/.cache/jest',
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/*.test.tsx'],
    setupFiles: preset.setupFiles,
    setupFilesAfterEnv: ['<rootDir>/test/support/phone.ts'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babel],
      '\\.mjs$': ['babel-jest', babel],
      '\\.wav$': require.resolve('jest-expo/src/preset/assetFileTransformer.js'),
    },
    // These packages are published only as ES modules.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(gifted-charts-core|lean-qr|uuid|'),
    ),
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/styles.js',
      ...preset.moduleNameMapper,
      // Node's builds, so that screens reach a real server.
      '^axios$': packageFile('axios', '../../packages/api', 'dist/node/axios.cjs'),
      '^ws$': packageFile('ws', '.', 'index.js'),
    },
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/support/set-up.mjs',
  globalTeardown: '<rootDir>/test/support/tear-down.mjs',
  testTimeout: 120_000,
  projects: [
    project('ios'),
    project('android'),
    {
      displayName: 'prebuild',
      transform: {},
      roots: ['<rootDir>/test'],
      testMatch: ['<rootDir>/test/*.test.js'],
    },
  ],
};
