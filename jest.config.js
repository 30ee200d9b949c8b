/** Packages that ship ES modules or untranspiled React Native code, which Jest cannot load as they are. */
const TRANSPILED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@bam\\.tech',
  '@gorhom',
  '@op-engineering',
  '@reduxjs',
  'react-redux',
  'immer',
  '@?firebase',
  '@noble',
  'nanoid',
  'nitro-core',
  'p-map',
];

const shared = {
  transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED.join('|')})/)`],
};

/** The preset plays iOS unless told otherwise. */
const onPhone = {
  ...shared,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/{src,tests}/native/**/*.test.{ts,tsx}'],
};

/** A suite under tests/ that needs the local stack. `npm test` starts it. */
function onEmulators(name) {
  return {
    ...shared,
    displayName: name,
    testMatch: [`<rootDir>/tests/${name}/**/*.test.ts`],
    setupFiles: [
      '<rootDir>/tests/support/useEmulators.ts',
      '<rootDir>/tests/support/phone/wire.ts',
    ],
  };
}

module.exports = {
  // A guard against hangs, generous enough for a slow machine's cold functions.
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testMatch: [
        '<rootDir>/{src,functions,admin,dev,bench,scripts}/**/*.test.ts',
      ],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/native/'],
    },
    {
      ...onPhone,
      displayName: 'native',
      testMatch: [
        ...onPhone.testMatch,
        '<rootDir>/{src,dev,tests}/**/*.test.tsx',
      ],
    },
    {
      ...onPhone,
      displayName: 'native-android',
      haste: {
        defaultPlatform: 'android',
        platforms: ['android', 'ios', 'native'],
      },
    },
    ...['rules', 'integration', 'simulation'].map(onEmulators),
  ],
};
