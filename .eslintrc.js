const { builtinModules } = require('node:module');

const devAndTest = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Shipped code must not import dev/, test/ or bench/.',
};
const serverCode = {
  group: ['**/server/**', '@siteroll/server'],
  message: 'Code shared with the server belongs in core.',
};
const appCode = {
  group: ['**/src/**', 'react', 'react-native*', '@react-native*/**'],
  message: 'Code shared with the app belongs in core, without React.',
};
const nodeModules = {
  group: ['node:*'],
  message: 'This code runs on Hermes, which has no Node modules.',
};
const phoneLibraries = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@react-native-voice/*',
    'onnxruntime-react-native',
    'react-native-get-random-values',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-nitro-*',
    'react-native-share',
    'react-native-vision-camera',
    'react-native-webview',
    '**/phone/**',
  ],
  message: 'Only src/device/phone imports native libraries. Call useDevice().',
};
const iconIndex = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message:
    'Metro does not tree-shake. Import lucide-react-native/icons/<name>.',
};

function restrictImports(files, patterns, paths = []) {
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns, paths },
      ],
    },
  };
}

const hermesPatterns = [devAndTest, serverCode, nodeModules];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  env: { es2022: true },
  ignorePatterns: ['android/', 'ios/', 'build/', 'dist/', 'test-results/'],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    '@typescript-eslint/no-explicit-any': 'error',
    'react-native/no-color-literals': 'error',
  },
  overrides: [
    restrictImports(['core/**'], [...hermesPatterns, appCode], builtinModules),
    restrictImports(['server/src/**'], [devAndTest, appCode]),
    restrictImports(
      ['App.tsx', 'src/**'],
      [...hermesPatterns, phoneLibraries],
      [iconIndex],
    ),
    restrictImports(['./index.js', 'src/device/phone/**'], hermesPatterns, [
      iconIndex,
    ]),
  ],
};
