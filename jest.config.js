/** Packages that ship only ES modules or untranspiled React Native source. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
  'exifreader',
  'jose',
  'uuid',
  'react-error-boundary',
  'oauth2-mock-server',
  'is-plain-obj',
  'cookie/',
];
const transformIgnorePatterns = [`/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`];

function createDeviceProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpDeviceMocks.tsx'],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/emptyModule.js' },
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/platform/', '\\.s3\\.test\\.ts$'],
      transform: { '\\.m?[jt]s$': '@swc/jest' },
      transformIgnorePatterns,
    },
    createDeviceProject('ios'),
    createDeviceProject('android'),
  ],
};
