const esmPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'color[^/]*',
  'gifted-charts-core',
  'immer',
  'react-error-boundary',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'dev', 'test'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 300000,
  // Each screen suite loads React Native again, and Jest does not release it.
  workerIdleMemoryLimit: '1500MB',
  setupFiles: ['./test/support/setup.js'],
  transform: {
    '\\.ttf$':
      require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [`node_modules/(?!(${esmPackages.join('|')})/)`],
};
