const ios = require('jest-expo/ios/jest-preset');

/** Packages that publish ES modules only, which Jest cannot load as they are. */
const ES_MODULES =
  'kysely|p-limit|yocto-queue|culori|nanoid|fast-check|pure-rand|hono|@hono|@noble|immer|lucide-react-native|fflate';

const swc = [
  '@swc/jest',
  { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
];

const shared = {
  roots: ['<rootDir>'],
  modulePathIgnorePatterns: ['<rootDir>/(dist|ios|android|test-results)/'],
  // Globals are slow to look up inside Jest's sandbox, and pixel loops call Math millions of times.
  sandboxInjectedGlobals: ['Math'],
};

const node = {
  ...shared,
  displayName: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '\\.phone\\.test\\.'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.(m?js|tsx?)$': swc },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
};

const { watchPlugins, passWithNoTests, maxWorkers, ...iosProject } = ios;
const [reactNativePackages, ...neverTransformed] = ios.transformIgnorePatterns;

const phone = {
  ...iosProject,
  ...shared,
  displayName: 'phone',
  testMatch: ['<rootDir>/**/*.phone.test.ts?(x)'],
  testEnvironment: '<rootDir>/test/setup/phone-environment.js',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [...ios.setupFiles, '<rootDir>/test/setup/phone.ts'],
  transform: { [`/node_modules/(${ES_MODULES})/.*\\.m?js$`]: swc, ...ios.transform },
  transformIgnorePatterns: [
    reactNativePackages.replace('(?!(', `(?!(${ES_MODULES}|@shopify|`),
    ...neverTransformed,
  ],
};

// The timeout only catches hangs: a first run compiles React Native inside a test.
module.exports = {
  projects: [node, phone],
  testTimeout: 120_000,
  globalSetup: '<rootDir>/test/setup/temp-folder.js',
};
