const preset = require('jest-expo/jest-preset');

const ESM_PACKAGES =
  'msw|@mswjs|rettime|until-async|@open-draft|@shopify/flash-list|lucide-react-native|uuid';

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/mock-native-modules.ts'],
  setupFilesAfterEnv: ['./test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('.pnpm', ESM_PACKAGES),
  ),
  // The first test that renders the app transforms all of its modules.
  testTimeout: 300_000,
};
