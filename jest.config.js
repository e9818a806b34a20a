const expoPreset = require('jest-expo/jest-preset');

const alias = { '^@/(.*)$': '<rootDir>/$1' };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/native/'],
      transform: {
        '\\.[jt]sx?$': ['babel-jest', { presets: [require.resolve('expo/internal/babel-preset')] }],
      },
      setupFiles: ['<rootDir>/test/support/setup.ts'],
      moduleNameMapper: alias,
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      roots: ['<rootDir>/test/native'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/support/setup.ts',
        '<rootDir>/test/support/setupNative.ts',
      ],
      moduleNameMapper: {
        ...alias,
        // The entry that Metro takes for a phone.
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
        '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(@gorhom|@notifee|toastify-react-native|victory|'),
      ),
    },
  ],
};
