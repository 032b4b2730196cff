const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const INTERFACE_PACKAGES = [
  'expo-blur',
  'expo-font',
  'expo-linear-gradient',
  'expo-splash-screen',
  'expo-status-bar',
];

const devImports = {
  group: ['@/dev/*', '@/tests/*', '@/scripts/*', 'adhan'],
  message: 'Production code must not import dev/, tests/, scripts/ or the adhan package.',
};
const deviceImports = {
  group: [
    'expo-*',
    ...INTERFACE_PACKAGES.map((packageName) => `!${packageName}`),
    '@react-native-async-storage/*',
    'react-native-android-widget',
    '@/modules/*',
  ],
  message: 'Only services/ and widgets/ import device APIs.',
};
const deviceExports = {
  name: 'react-native',
  importNames: ['Alert', 'AppState', 'Linking', 'Vibration', 'AccessibilityInfo'],
  message: 'Only services/ and widgets/ import device APIs.',
};
const frameworkImports = {
  regex: '^(react|@react|expo|@expo|@reduxjs|@/(app|components|hooks|services|store|widgets)/)',
  message: 'lib/ is pure domain logic and imports no React, Redux, React Native or Expo module.',
};
const clockReads = [
  "CallExpression[callee.object.name='Date'][callee.property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
].map((selector) => ({ selector, message: 'Take the time as a parameter, or read services.clock.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'screenshots/', 'test-results/']),
  expoConfig,
  {
    // These rules parse every imported package; the type checker reports the same errors.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', '{services,widgets,modules}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [devImports] }] },
  },
  {
    files: ['{app,components,constants,data,hooks,locales,store}/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: [deviceExports], patterns: [devImports, deviceImports] }],
      'no-restricted-syntax': ['error', ...clockReads],
    },
  },
  {
    files: ['lib/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [devImports, frameworkImports] }],
      'no-restricted-syntax': ['error', ...clockReads],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
