const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only from the layers after it. Type-only imports are exempt.
const LAYERS = [
  ['app'],
  ['navigation'],
  ['screens'],
  ['features'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services'],
  ['theme', 'i18n', 'lib'],
];
// These reach a service only through a hook.
const VIEW_LAYERS = ['screens', 'features', 'components'];
const TEST_FILES = ['**/__tests__/**', '__integration__/**', 'e2e/**'];

function createImportRule(layer, higherLayers) {
  const forbiddenLayers = VIEW_LAYERS.includes(layer) ? [...higherLayers, 'services'] : higherLayers;
  const patterns = [
    { regex: '^(\\.\\./)+(dev|e2e|__integration__)(/|$)', message: 'src/ must not import development code.' },
  ];
  if (forbiddenLayers.length > 0) {
    patterns.push({
      regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})(/|$)`,
      allowTypeImports: true,
      message: `src/${layer} must not import from ${forbiddenLayers.join(', ')}.`,
    });
  }
  return {
    files: [`src/${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['server', 'android', 'ios', '**/dist', '**/build', '**/.expo', 'src/services/api/schema.ts'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      // The type checker covers this rule, which is slow.
      'import/namespace': 'off',
    },
  },
  // Playwright's fixture callback is named `use`, which is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  LAYERS.flatMap((layers, index) => layers.map((layer) => createImportRule(layer, LAYERS.slice(0, index).flat()))),
]);
