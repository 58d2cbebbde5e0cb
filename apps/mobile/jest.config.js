const UNTRANSPILED = [
  '\\.pnpm',
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
  'htmlparser2',
  'dom',
  'entities',
];

module.exports = {
  preset: 'jest-expo',
  setupFilesAfterEnv: ['./testing/setup.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^@hiring/shared/(.*)$': '<rootDir>/../../packages/shared/src/$1',
  },
  // The shared package's compiled code finds Babel's helpers here.
  modulePaths: ['<rootDir>/../../node_modules/.pnpm/node_modules'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
  maxWorkers: 2,
  testTimeout: 120_000,
};
