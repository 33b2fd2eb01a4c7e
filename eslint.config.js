const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

// Highest layer first. A directory may import its own layer and every layer below it.
const UI_LAYERS = [
  ['navigation'],
  ['screens'],
  ['editors'],
  ['cards'],
  ['components', 'hooks'],
];
const DATA_LAYERS = [
  ['store'],
  ['services'],
  ['repositories', 'api'],
  ['database'],
];
const SHARED_MODULES = ['models', 'platform', 'i18n'];
const UI_MODULES = ['theme.ts', 'navigation/types.ts', 'webviews'];

/** Limits what `src/<modulePath>` imports from `src/` to itself, the shared modules and `allowedPaths`. */
function createZone(modulePath, allowedPaths) {
  return {
    target: `./src/${modulePath}`,
    from: './src',
    except: [...new Set([modulePath, ...SHARED_MODULES, ...allowedPaths])],
    message: 'Imports point down the layers listed in eslint.config.js.',
  };
}

function createLayerZones(layers, allowedPaths) {
  return layers.flatMap((directories, index) =>
    directories.map(directory =>
      createZone(directory, [...layers.slice(index).flat(), ...allowedPaths]),
    ),
  );
}

const importZones = [
  ...createLayerZones(UI_LAYERS, [...DATA_LAYERS.flat(), ...UI_MODULES]),
  ...createLayerZones(DATA_LAYERS, []),
  ...[...SHARED_MODULES, ...UI_MODULES].map(modulePath =>
    createZone(modulePath, []),
  ),
  {
    target: [
      './App.tsx',
      './bench',
      './dev',
      './e2e',
      './src/*.*',
      './src/!(platform)/**',
      './src/platform/*.*',
    ],
    from: './src/platform/native',
    message: 'Only index.js imports the native adapters.',
  },
  {
    target: ['./App.tsx', './index.js', './src'],
    from: ['./__tests__', './bench', './dev', './e2e', './scripts'],
    message: 'The release must build without the development code.',
  },
];

/** The React Native config does not match `.mts` files. */
function includeModuleFiles(config) {
  return config.files?.includes('**/*.ts')
    ? { ...config, files: [...config.files, '**/*.mts'] }
    : config;
}

module.exports = [
  {
    ignores: [
      '.cache/',
      'android/',
      'coverage/',
      'dist/',
      'ios/',
      'screenshots/',
      'server/',
      'src/api/schema.d.ts',
      'src/webviews/generated/',
      'test-results/',
      'vendor/',
    ],
  },
  ...reactNativeConfig.map(includeModuleFiles),
  {
    plugins: { import: importPlugin },
    settings: {
      'import/resolver': {
        node: { extensions: ['.ts', '.tsx', '.d.ts', '.js', '.json'] },
      },
    },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: importZones },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: ['**/__tests__/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    // The inferred type of a style sheet lists its style names; an annotation would repeat them.
    files: ['**/*.styles.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
];
