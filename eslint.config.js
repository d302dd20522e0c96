const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Each layer imports only the layers after it. `tools` and `locales` have their own entries. */
const LAYERS = ['app', 'features', 'components', 'context', 'services', 'lib', 'constants'];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test-support/**', 'e2e/**'];
const REACT_PACKAGES = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*', '@expo/*'];

function restrictImports(directories, packages = []) {
  const patterns = [...directories, 'dev', 'test-support', 'scripts'].map((directory) => ({
    regex: `^(@/|(\\.\\./)+)${directory}(/|$)`,
    message: 'This import runs against the direction in docs/architecture.md.',
  }));
  if (packages.length > 0) {
    patterns.push({
      group: packages,
      allowTypeImports: true,
      message: 'This layer runs under plain Node.',
    });
  }
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

const layerConfigs = LAYERS.map((layer, index) => ({
  files: [`${layer}/**/*.{ts,tsx}`],
  ignores: TEST_FILES,
  rules: restrictImports(
    [...LAYERS.slice(0, index), ...(layer === 'features' ? [] : ['tools'])],
    ['lib', 'constants'].includes(layer) ? REACT_PACKAGES : [],
  ),
}));

const MISSING_ON_HERMES = [
  { property: 'toSorted', message: 'Hermes lacks toSorted; sort a copy.' },
  { object: 'Object', property: 'groupBy', message: 'Hermes lacks Object.groupBy.' },
  { object: 'Map', property: 'groupBy', message: 'Hermes lacks Map.groupBy.' },
  ...['PluralRules', 'DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Locale', 'Segmenter'].map(
    (property) => ({
      object: 'Intl',
      property,
      message: `Hermes lacks Intl.${property}.`,
    }),
  ),
];

const UNROUNDED_ARITHMETIC = {
  selector:
    'CallExpression > MemberExpression.callee[property.name=/^(plus|minus|times|div|pow|sqrt)$/]',
  message: 'Use the functions of lib/decimal, which keep 34 significant digits.',
};

const HEX_COLOR = {
  selector: 'Literal[value=/^#[0-9A-Fa-f]{3,8}$/]',
  message: 'Colours come from constants/themes.ts.',
};

const LITERAL_TEXT = {
  selector: [
    'JSXText[value=/[A-Za-z]/]',
    'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]/]',
    'JSXAttribute[name.name=/^(label|title|subtitle|text|hint|message|placeholder|aria-label|accessibilityLabel|accessibilityHint|\\w+Label)$/] > Literal[value=/[A-Za-z]/]',
  ].join(', '),
  message: 'Text that users see comes from locales/.',
};

const STRAY_SPACE = {
  selector: 'JSXElement > JSXExpressionContainer > Literal[value=" "]',
  message: 'React Native rejects a string outside <Text>, and Jest does not.',
};

module.exports = defineConfig([
  { ignores: ['dist', 'dev/dist-*', 'build', 'test-results', '**/.expo', 'ios', 'android'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // Bundled data and tool definitions are required lazily, to keep them out of startup.
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // TypeScript and knip check imports and exports.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['index.ts', 'registerApp.tsx'], rules: restrictImports([]) },
  ...layerConfigs,
  {
    files: ['tools/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictImports(LAYERS.slice(0, LAYERS.indexOf('lib')), REACT_PACKAGES),
  },
  {
    files: [...LAYERS, 'tools'].map((layer) => `${layer}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...MISSING_ON_HERMES] },
  },
  {
    files: ['{lib,tools,services,context}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'lib/decimal/**', 'lib/expression/evaluator.ts'],
    rules: { 'no-restricted-syntax': ['error', UNROUNDED_ARITHMETIC] },
  },
  {
    files: ['{app,features,components}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': ['error', UNROUNDED_ARITHMETIC, HEX_COLOR, LITERAL_TEXT, STRAY_SPACE],
    },
  },
]);
