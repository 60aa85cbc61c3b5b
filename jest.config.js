/** Prefixes of the packages that are published as ES modules, Flow or TypeScript. */
const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@rnmapbox',
  '@shopify/flash-list',
  'lucide-react-native',
  'react-error-boundary',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/core', '<rootDir>/dev/stand-ins', '<rootDir>/test'],
    testMatch: ['<rootDir>/app/**/*.test.{ts,tsx}', '<rootDir>/test/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.ts'],
    // Lucide's icons, which the preset's pattern does not match.
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
      '/node_modules/.*/lib/commonjs/.*\\.js$',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

export default {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/test/support/jest-global-setup.cjs',
  globalTeardown: '<rootDir>/test/support/jest-global-teardown.cjs',
  testTimeout: 120_000,
  // Vitest runs two workers at the same time. More would exhaust PostgreSQL's default connections.
  maxWorkers: 2,
};
