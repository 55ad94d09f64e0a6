/** Libraries that reach a phone capability. Only src/services/native/ imports them. */
const nativeLibraries = [
  '@kingstinct/react-native-healthkit',
  '@notifee/react-native',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  '@react-native-firebase/*',
  '@sayem314/react-native-keep-awake',
  'react-native-ble-plx',
  'react-native-encrypted-storage',
  'react-native-file-access',
  'react-native-haptic-feedback',
  'react-native-health-connect',
  'react-native-image-picker',
  'react-native-linear-gradient',
  'react-native-permissions',
  'react-native-share',
];

const testFiles = ['**/*.test.ts', '**/*.test.tsx'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'out/', 'server/', 'src/api/generated/'],
  settings: {'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}}},
  rules: {
    'react/react-in-jsx-scope': 'off',
    'no-void': ['error', {allowAsStatement: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: [...testFiles, 'test/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: testFiles,
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              {target: './src', from: ['./dev', './test']},
              {target: './src/domain', from: './src', except: ['./domain']},
              {
                target: './src/components',
                from: './src',
                except: [
                  './assets',
                  './components',
                  './contexts',
                  './domain',
                  './theme',
                ],
              },
              {target: './src/api', from: './src/store'},
            ],
          },
        ],
        'no-restricted-globals': [
          'error',
          'document',
          'localStorage',
          'window',
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: "BinaryExpression[right.value='web']",
            message: 'src/ targets phones only. Pass a stand-in from dev/.',
          },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/services/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: [...nativeLibraries, '**/native/*']},
        ],
      },
    },
    {
      files: ['src/domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: [...nativeLibraries, 'react', 'react-*']},
        ],
      },
    },
    {
      // Wire formats are defined in bits.
      files: ['src/devices/**', 'dev/simulator/**'],
      rules: {'no-bitwise': 'off'},
    },
    {files: ['dev/preview/**'], env: {browser: true}},
    {files: ['test/**'], env: {jest: true, node: true}},
  ],
};
