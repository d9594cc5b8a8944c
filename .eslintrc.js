const { builtinModules } = require('node:module');

const devAndTest = {
  group: ['**/dev/**', '**/test/**', '**/bench/**', '**/training/**'],
  message: 'Shipped code must not import dev/, test/, bench/ or training/.',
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
    '@sayem314/react-native-keep-awake',
    'onnxruntime-react-native',
    'react-native-get-random-values',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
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

/** Code that works in the browser preview and fails on a phone. */
const browserOnlySyntax = [
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
    message: 'Hermes has only Intl.Collator, DateTimeFormat and NumberFormat.',
  },
  {
    selector: 'MemberExpression[property.name="localeCompare"]',
    message:
      'Hermes constructs a collator for each call. Use @siteroll/core/lists/comparators.',
  },
  {
    selector:
      'CallExpression[callee.name=/^use(Pan|Pinch|Tap|LongPress|Fling|Rotation)Gesture$/] > ObjectExpression > SpreadElement',
    message:
      'The worklets plugin fails on a spread in a gesture configuration.',
  },
  {
    selector: 'JSXAttribute[name.name="role"][value.value="slider"]',
    message: 'VoiceOver adjusts only accessibilityRole="adjustable".',
  },
  {
    selector:
      'JSXOpeningElement[name.name="Text"] > JSXAttribute[name.name="aria-live"]',
    message: 'A native Text ignores aria-live. Use accessibilityLiveRegion.',
  },
];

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
    {
      files: ['App.tsx', 'src/**', 'core/**'],
      rules: { 'no-restricted-syntax': ['error', ...browserOnlySyntax] },
    },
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
