import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const source = 'apps/mobile/src';

const devCode = {
  regex: '^(\\.\\./)+(dev|test)/',
  message: 'src/ must not import dev/ or test/. Hand the dependency in through AppServices.',
};
const phoneAdapters = {
  regex: '(^|/)native/phone/|^\\./phone/',
  message: 'Only the phone entries import phone adapters. Call useServices().',
};
const nativeLibraries = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@invertase/react-native-apple-authentication',
    '@mhpdev/react-native-speech',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    'react-native-audio-*',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-image-crop-picker',
    'react-native-incall-manager',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera',
    'react-native-webrtc',
  ],
  message: 'Only adapters in src/native/phone/ import a native-only library.',
};
const iconBarrel = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon by path (lucide-react-native/icons/mic): Metro does not tree-shake.',
};
const screens = {
  regex: '^(\\.\\./)+screens/',
  message: 'Only navigation/ imports screens.',
};
const features = {
  regex: '^\\.\\./(?!(\\.\\./)?(api|i18n|native|protocol|realtime|state|package\\.json)(/|$))',
  message: 'api/, realtime/ and state/ must not import features or views.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

const sourcePatterns = [devCode, phoneAdapters, nativeLibraries, iconBarrel];

export default defineConfig(
  globalIgnores([
    'apps/server',
    'apps/mobile/{android,ios,.jest-inline-modules}',
    `${source}/protocol`,
    'build',
    'test-results',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['apps/mobile/**/*.{js,ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: [`${source}/**`],
    rules: {
      ...restrictImports(...sourcePatterns, screens),
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'src/ has no web branch. Write a preview adapter in dev/preview/.',
        },
        { selector: 'ExportAllDeclaration', message: 'Name each re-export.' },
        { selector: 'ExportDefaultDeclaration', message: 'Use a named export.' },
      ],
    },
  },
  // React Native's codegen requires a default export.
  { files: [`${source}/native/specs/**`], rules: { 'no-restricted-syntax': 'off' } },
  { files: [`${source}/navigation/**`], rules: restrictImports(...sourcePatterns) },
  {
    files: [`${source}/{api,realtime,state}/**`],
    rules: restrictImports(...sourcePatterns, features),
  },
  { files: [`${source}/native/phone/**`], rules: restrictImports(devCode, iconBarrel, screens) }
);
