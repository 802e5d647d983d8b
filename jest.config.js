const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
};
const roots = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // Rules and use cases need no React Native runtime, so they skip its start-up cost.
      displayName: 'logic',
      roots,
      moduleNameMapper,
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/src/adapters/'],
      restoreMocks: true,
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      roots,
      moduleNameMapper,
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['**/*.test.tsx', '**/src/adapters/**/*.test.ts'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpNativeMocks.ts'],
    },
  ],
};
