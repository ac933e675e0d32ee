const preset = require('jest-expo/jest-preset');

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['./test-support/jest-setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // uuid ships only as an ES module.
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(uuid|')),
  testTimeout: 120_000,
};
