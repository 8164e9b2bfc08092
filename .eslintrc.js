/** Each folder of src/ may import only from those before it. */
const LAYERS = ['types', 'helpers', 'services', 'reducers', 'components', 'screens'];
const REACT = ['react', 'react-native', 'react-native-*', '@react-*'];
const REDUX = ['react-redux', '@reduxjs/*'];
const BARRED_PACKAGES = {
  types: [...REACT, ...REDUX],
  helpers: [...REACT, ...REDUX],
  services: [...REACT, ...REDUX],
};
const TESTS = ['*.test.ts', '*.test.tsx'];

/** And so may each folder of the helpers, and of the engine. */
const HELPER_LAYERS = ['rules', 'entry', 'battle', 'results', 'wording'];
const ENGINE_LAYERS = ['rules', 'chance', 'budget', 'state', 'solve'];
/** `chance` is arithmetic alone. */
const THE_GAME = ['**/rules', '**/editions', '**/helpers', '**/types'];

const barring = (folder, group) => ({
  files: [`src/${folder}/**`],
  excludedFiles: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group,
            message: `src/${folder} may not depend on this. See docs/architecture.md.`,
          },
        ],
      },
    ],
  },
});

const after = (layers, layer) =>
  layers.slice(layers.indexOf(layer) + 1).map(later => `**/${later}`);
const barredFrom = layer => [...after(LAYERS, layer), ...(BARRED_PACKAGES[layer] ?? [])];

const layerRules = [
  ...LAYERS.slice(0, -1).map(layer => barring(layer, barredFrom(layer))),
  ...HELPER_LAYERS.map(layer =>
    barring(`helpers/${layer}`, [...barredFrom('helpers'), ...after(HELPER_LAYERS, layer)]),
  ),
  ...ENGINE_LAYERS.map(layer =>
    barring(`services/engine/${layer}`, [
      ...barredFrom('services'),
      ...after(ENGINE_LAYERS, layer),
      ...(layer === 'chance' ? THE_GAME : []),
    ]),
  ),
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build', '!.*.js'],
  rules: { 'react/react-in-jsx-scope': 'off' },
  overrides: [
    ...layerRules,
    {
      files: ['src/**', 'App.tsx', 'bench/*.ts'],
      excludedFiles: TESTS,
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
        // Node and Chromium have these, so no test would notice that Hermes doesn't.
        'no-restricted-properties': ['error', { property: 'toSorted' }, { property: 'at' }],
      },
    },
    { files: ['src/services/engine/**'], rules: { 'no-bitwise': 'off' } },
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
      env: { node: true, es2022: true },
    },
    { files: ['preview/**', 'browser-tests/**', 'bench/*.mjs'], env: { browser: true } },
    { files: ['test/**'], env: { jest: true } },
  ],
};
