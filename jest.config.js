module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/jest.setup.ts'],
  moduleNameMapper: { '\\.svg$': '<rootDir>/src/testing/svg.mock.ts' },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|@react-navigation|react-native|uuid))',
  ],
  // The first test of a file includes Babel's transform of React Native.
  testTimeout: 60_000,
};
