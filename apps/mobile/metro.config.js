const { getDefaultConfig } = require('expo/metro-config');

const publicVariables = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));

// Expo inlines these variables, but leaves them out of the cache key, so a build would ship their old values.
// Only these keys are set, because dev/ also finds this file and has its own project root.
module.exports = {
  cacheVersion: [getDefaultConfig(__dirname).cacheVersion, ...publicVariables.sort()].join(),
  transformer: {
    // A module is evaluated at its first use, so that launch runs only the code of the first screen.
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
};
