const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Each layer may import the layers after it, and the leaves. */
const LAYERS = ['app', 'screens', 'components', 'hooks', 'contexts', 'services'];
const LEAVES = ['api', 'device', 'navigation', 'design', 'locales', 'utils'];

const TEXT_IMPORTS = {
  name: 'react-native',
  importNames: ['Text', 'TextInput'],
  message: 'Use AppText or AppTextInput from @/components/ui.',
};
const ICON_IMPORTS = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the index bundles every icon.',
};
const DEVICE_LIBRARY_IMPORTS = {
  group: [
    '@notifee/react-native',
    '@react-native-community/datetimepicker',
    'expo-file-system',
    'expo-media-library',
    'expo-secure-store',
    'react-native-image-viewing',
    '@/device/native',
  ],
  message: 'Only src/device/native may import this module. Use a device adapter.',
};
const DEV_IMPORTS = {
  regex: '^(@dev|\\.[./]*/dev)/',
  message: 'Product code must not import dev/.',
};

/** Matches imports of `directories` by alias or relative path, except the UI primitives. */
function createLayerPattern(directories) {
  return {
    regex: `^(@/|(\\.\\./)+)(?!components/ui/)(${directories.join('|')})/`,
    message: `Imports point one way: ${LAYERS.join(' → ')} → ${LEAVES.join(', ')}.`,
  };
}

const PRIMITIVE_IMPORTS = {
  regex: '^(@/|(\\.\\./)+)components/ui/',
  message: 'Only hooks and the layers above them may import the UI primitives.',
};

function restrictImports(files, patterns, paths = [TEXT_IMPORTS, ICON_IMPORTS]) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths, patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

function getLayersAbove(layer) {
  return LAYERS.slice(0, LAYERS.indexOf(layer));
}

module.exports = defineConfig([
  globalIgnores([
    'test-results',
    '**/.expo',
    '**/dist',
    '.cache',
    'android',
    'ios',
    'server',
    '**/*.generated.ts',
  ]),
  expoConfig,
  {
    // The compiler already reports these, and each rule parses every imported package.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  restrictImports(['index.ts'], []),
  restrictImports(['src/app/**'], [DEVICE_LIBRARY_IMPORTS]),
  ...['screens', 'components', 'hooks'].map((layer) =>
    restrictImports(
      [`src/${layer}/**`],
      [DEVICE_LIBRARY_IMPORTS, createLayerPattern(getLayersAbove(layer))],
    ),
  ),
  ...['contexts', 'services'].map((layer) =>
    restrictImports(
      [`src/${layer}/**`],
      [DEVICE_LIBRARY_IMPORTS, PRIMITIVE_IMPORTS, createLayerPattern(getLayersAbove(layer))],
    ),
  ),
  restrictImports(
    LEAVES.map((leaf) => `src/${leaf}/**`),
    [DEVICE_LIBRARY_IMPORTS, PRIMITIVE_IMPORTS, createLayerPattern(LAYERS)],
  ),
  restrictImports(['src/device/native/**'], [PRIMITIVE_IMPORTS, createLayerPattern(LAYERS)]),
  // The primitives import only leaves, so that hooks can show toasts and sheets without a cycle.
  restrictImports(['src/components/ui/**'], [DEVICE_LIBRARY_IMPORTS, createLayerPattern(LAYERS)]),
  restrictImports(
    ['src/components/ui/{AppText,AppTextInput}.tsx'],
    [DEVICE_LIBRARY_IMPORTS, createLayerPattern(LAYERS)],
    [ICON_IMPORTS],
  ),
]);
