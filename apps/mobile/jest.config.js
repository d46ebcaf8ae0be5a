const preset = require('jest-expo/jest-preset');

const ESM_PACKAGES =
  'msw|@mswjs|rettime|until-async|@open-draft|@shopify/flash-list|lucide-react-native|uuid';

// Metro turns React Compiler on through its caller, and never for dependencies.
const [transformer, options] = preset.transform['\\.[jt]sx?$'];
const compilerOptions = { ...options, caller: { ...options.caller, supportsReactCompiler: true } };

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/mock-native-modules.ts'],
  setupFilesAfterEnv: ['./test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    '/apps/mobile/src/.+(?<!\\.test)\\.tsx?$': [transformer, compilerOptions],
    '\\.mjs$': [transformer, options],
  },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('.pnpm', ESM_PACKAGES),
  ),
  // The first test that renders the app transforms all of its modules.
  testTimeout: 300_000,
};
