/** The folders of src/, from the top down. Each imports only from its own row and those below. */
const LAYERS = [
  ['native'],
  ['App'],
  ['Navigations'],
  ['Screens'],
  ['Components'],
  ['hooks', 'context'],
  ['redux'],
  ['services'],
  ['constant', 'i18n', 'lib'],
  ['domain'],
];
const UNSHIPPED = ['dev', 'tests', 'bench', 'scripts'];
const TESTS = ['tests/**', '**/*.test.{ts,tsx}'];

const NO_REACT = {
  group: ['react', 'react-*', '@react-*'],
  message: 'This code also runs without React and React Native.',
};

/** Keeps `files` from reaching into any of `folders` by a relative path. */
function keepOut(files, folders, ...more) {
  const group = folders.flatMap(folder => [
    `../**/${folder}`,
    `!../**/${folder}/`,
    `../**/${folder}/*`,
  ]);
  return {
    files,
    excludedFiles: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: [...group, '!../**/Navigations/params'],
              caseSensitive: true,
              message:
                'Imports point only down the layers in docs/architecture.md.',
            },
            ...more,
          ],
        },
      ],
    },
  };
}

const layerRules = LAYERS.flatMap((layer, depth) =>
  layer.map(name =>
    keepOut(
      [`src/${name}/**`, `src/${name}.tsx`],
      [...LAYERS.slice(0, depth).flat(), ...UNSHIPPED, 'functions', 'admin'],
      ...(['services', 'domain'].includes(name) ? [NO_REACT] : []),
    ),
  ),
);
const aboveDomain = LAYERS.slice(0, -1)
  .flat()
  .map(name => `src/${name}`);

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['!.*.js', 'build/', 'functions/lib/', 'test-results/'],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      excludedFiles: TESTS,
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    // What is never logged cannot leak.
    {
      files: ['index.js', 'src/**', 'functions/**'],
      excludedFiles: TESTS,
      rules: {'no-console': 'error'},
    },
    {
      files: TESTS,
      rules: {
        'jest/expect-expect': [
          'error',
          {
            assertFunctionNames: [
              'expect*',
              'expect.*',
              'assert*',
              '**.assert*',
              '**.checkScreen',
            ],
          },
        ],
      },
    },
    ...layerRules,
    keepOut(['functions/**'], [...aboveDomain, ...UNSHIPPED, 'admin']),
    keepOut(['admin/**'], UNSHIPPED),
  ],
};
