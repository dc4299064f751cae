const {readdirSync} = require('node:fs');

/** A layer imports only the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'store',
  'services',
  'utils',
];
const FEATURES = readdirSync(`${__dirname}/src/screens`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map(upperLayer => `src/${upperLayer}`),
  })),
  ...FEATURES.map(feature => ({
    target: `src/screens/${feature}`,
    from: 'src/screens',
    except: [feature],
  })),
  {target: ['App.jsx', ...LAYERS.map(layer => `src/${layer}`)], from: 'src/device'},
  {target: ['App.jsx', 'index.js', 'src'], from: ['dev', '__tests__']},
];

const MISSING_IN_HERMES = 'Hermes does not implement this.';

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react/jsx-runtime'],
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['server/', 'android/', 'ios/', 'test-results/'],
  settings: {
    'import/resolver': {node: {extensions: ['.js', '.jsx', '.mjs', '.json']}},
    'import/extensions': ['.js', '.jsx', '.mjs'],
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/default': 'error',
    'import/named': 'error',
    'import/namespace': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    // The resolver does not read the `exports` field of a package.
    'import/no-unresolved': ['error', {ignore: ['^uuid$', '/ionicons/static$', '^vite$']}],
    'import/order': ['error', {alphabetize: {order: 'asc', caseInsensitive: true}}],
    'no-nested-ternary': 'error',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
  },
  overrides: [
    {
      files: ['*.js', '*.jsx', '*.mjs'],
      parser: 'espree',
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: {jsx: true}},
    },
    {
      files: ['App.jsx', 'index.js', 'src/**'],
      excludedFiles: ['*.test.js', '*.test.jsx'],
      rules: {
        'import/no-restricted-paths': ['error', {zones: importZones}],
        'no-restricted-globals': [
          'error',
          ...['crypto', 'structuredClone', 'TextDecoder'].map(name => ({
            name,
            message: MISSING_IN_HERMES,
          })),
        ],
        'no-restricted-properties': [
          'error',
          {property: 'toSorted', message: MISSING_IN_HERMES},
          {object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES},
          ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'supportedValuesOf'].map(
            property => ({object: 'Intl', property, message: MISSING_IN_HERMES}),
          ),
        ],
      },
    },
    {files: ['*.mjs', '__tests__/**'], env: {node: true}},
    {files: ['__tests__/**', '*.test.jsx'], env: {jest: true}},
    {files: ['dev/preview/**', 'e2e/**'], env: {browser: true}},
  ],
};
