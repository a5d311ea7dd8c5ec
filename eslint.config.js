const { builtinModules } = require('node:module');

const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

/** Each feature may import those before it, which rules out cycles. */
const FEATURES = [
  'timetable',
  'preferences',
  'train-ui',
  'location',
  'ads',
  'account',
  'follow',
  'board',
  'train',
  'map',
  'search',
  'connections',
  'home',
  'settings',
];

/** So may each package, and each folder in a package's `src`. */
const PACKAGES = {
  timetable: [
    'common',
    'time',
    'places',
    'markets',
    'track',
    'schedule',
    'profiles',
    'format',
    'realtime',
    'queries',
    'routing',
    'search',
    'audit',
    'gtfs',
    'mirror',
    'editions',
    'import',
  ],
  feeds: ['common', 'http', 'download', 'cache', 'repository', 'refresh'],
  cli: [
    'package-root',
    'version',
    'terminal',
    'formats',
    'options',
    'sample',
    'registry',
    'feeds',
    'rail',
    'query',
    'server',
    'commands',
  ],
};

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const MISSING_IN_HERMES = [
  ...['toSorted', 'toSpliced'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property })
  ),
].map((entry) => ({ ...entry, message: 'Hermes lacks this built-in.' }));

const COLUMNS = {
  property: 'columns',
  message: "Only the engine reads a timetable's columns: add a query to it.",
};

const WHOLE_ZOD = {
  selector: 'ImportDeclaration[source.value="zod"] > ImportSpecifier',
  message: 'Use `import * as z`, or the command line bundles all of zod.',
};

const ban = (regex, message) => ({ regex, message });

const PAST_ENTRY = ban(
  '^@train-timetable-map/[^/]+/|(^|/)packages/',
  'Reach a package through its entry.'
);

const restrict = (files, patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': ['error', { patterns: [PAST_ENTRY, ...patterns] }],
  },
});

function packageRules([name, folders], index) {
  const earlier = Object.keys(PACKAGES).slice(0, index).join('|');
  const base = [
    ban(
      `^@train-timetable-map/(?!(${earlier})$)`,
      'A package imports only those before it in PACKAGES.'
    ),
    ban('^@/|^@?(react|expo)', 'A package knows no app, React or Expo.'),
    ...(name === 'cli'
      ? []
      : [
          ban(`^node:|^(${builtinModules.join('|')})$`, 'Phones have no Node.'),
        ]),
  ];
  const root = `packages/${name}/src`;
  // `depth` folders below `src`, that many `../` lead to a sibling of the folder.
  const siblings = (files, depth, allowed) =>
    restrict(files, [
      ...base,
      ban(
        `^(\\.\\./){${depth}}(?!(${allowed.join('|')})(/|$))`,
        'A folder imports only those before it in PACKAGES.'
      ),
    ]);

  return [
    siblings(`${root}/**`, 1, ['.*package.json']),
    ...folders.flatMap((folder, position) =>
      ['*', '*/*', '*/*/*'].map((files, level) =>
        siblings(`${root}/${folder}/${files}`, level + 1, [
          ...folders.slice(0, position),
          '../assets',
        ])
      )
    ),
  ];
}

function featureRules(feature, index) {
  const allowed = FEATURES.slice(0, index).join('|');
  const base = [
    ban(
      `^@/features/(?!(${allowed})(/domain)?$)`,
      'Reach an earlier feature through its entry; use relative paths within one.'
    ),
    ban(`(\\.\\./)+(${FEATURES.join('|')}|core)/`, 'Use the @/ entry.'),
    ban('^@/(wiring|app)|^node:', 'A feature knows no wiring and no Node.'),
  ];
  const root = `src/features/${feature}`;
  return [
    restrict(`${root}/**`, base),
    restrict(`${root}/data/**`, [
      ...base,
      ban('/presentation/', 'Imports run presentation → domain ← data.'),
    ]),
    restrict(`${root}/presentation/**`, [
      ...base,
      ban('/data/', 'Imports run presentation → domain ← data.'),
    ]),
    restrict(`${root}/domain/**`, [
      ...base,
      ban(
        '/(data|presentation)/|^(react|expo|axios|@react|@/core/(components|theme))|^@/features/[^/]+$',
        'A domain is plain TypeScript without React, Expo or I/O.'
      ),
    ]),
  ];
}

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '.expo/',
      'public/',
      'surveyed-rail/',
      'test-results/',
      'tools/.cache/',
    ],
  },
  expo,
  {
    plugins: { 'simple-import-sort': importSort },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'simple-import-sort/imports': 'error',
      // tsc checks these, and they parse every dependency to do it again.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-syntax': ['error', WHOLE_ZOD],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['src/**', 'packages/{timetable,feeds}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', 'WebAssembly', 'Worker', 'Iterator'],
      'no-restricted-syntax': [
        'error',
        WHOLE_ZOD,
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name="Object"])',
          message: 'Hermes lacks iterator helpers.',
        },
      ],
    },
  },
  {
    files: ['src/**', 'packages/feeds/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES, COLUMNS],
    },
  },
  {
    files: ['packages/cli/**'],
    rules: { 'no-restricted-properties': ['error', COLUMNS] },
  },
  ...Object.entries(PACKAGES).flatMap(packageRules),
  restrict('src/**', []),
  restrict('src/core/**', [
    ban('^@/(features|wiring|app)', 'The core knows nothing of features.'),
  ]),
  ...FEATURES.flatMap(featureRules),
  {
    files: ['**/*.{js,mjs}', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
