const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer may import only the layers after it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'lib', 'constants'];

const IMPORT_GROUPS = ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));

module.exports = defineConfig([
  globalIgnores(['server/', 'var/', '**/dist/', '**/.expo/', 'src/lib/api/schema.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/order': ['error', { groups: IMPORT_GROUPS, 'newlines-between': 'always' }],
      // tsc checks named and default imports, much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>: the barrel adds 1.9 MB to the bundle.',
        },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*', 'src/platform/native/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src', from: ['./dev', './test'], message: 'The app ships without these.' },
            { target: './src', from: './src/platform/native', message: 'Call getPlatform().' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/constants/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/(^#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a token from @/constants/theme instead of a colour literal.',
        },
      ],
    },
  },
]);
