const moduleNameMapper = {
  '^@/assets/(.*)$': '<rootDir>/assets/$1',
  '^@/(.*)$': '<rootDir>/src/$1',
};

/** Packages that ship only as ES modules or untranspiled React Native code. */
const transformed = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@maplibre',
  '@mapbox',
  '@gorhom',
  'standard-navigation',
  'three',
  'pbf',
  'osm-pbf-parser-node',
  'flatbush',
  'flatqueue',
  'cookie',
];
const transformIgnorePatterns = [
  `/node_modules/(?!(${transformed.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
];

const esbuild = '<rootDir>/test/esbuild-transform.js';

/** Reading a global is slow in Jest's sandbox, and the engine's loops read these. */
const sandboxInjectedGlobals = [
  'Math',
  'Number',
  'String',
  'Array',
  'Object',
  'Map',
  'Set',
  'Infinity',
];

// `*.test.ts` is plain TypeScript in Node; `*.test.tsx` runs as the phone app.
module.exports = {
  testTimeout: 60_000,
  globalSetup: '<rootDir>/test/temporary-cache.js',
  // By default one core stays free, which on two is half of them.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,packages,tools,test}/**/*.test.ts'],
      transform: { '\\.[jt]s$': esbuild },
      sandboxInjectedGlobals,
      moduleNameMapper,
      transformIgnorePatterns,
    },
    {
      displayName: 'phone',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
      transform: {
        // Babel leaves `import()` to Metro, and Jest cannot run it.
        'load-(importer|towns)\\.ts$': esbuild,
        // Plain JavaScript, so large that Babel spends a minute on it.
        '/node_modules/three/.*\\.js$': esbuild,
      },
      setupFiles: ['<rootDir>/test/phone-setup.js'],
      moduleNameMapper,
      transformIgnorePatterns,
    },
  ],
};
