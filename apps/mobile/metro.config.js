const { getDefaultConfig } = require('expo/metro-config');

const publicVariables = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));

// Expo inlines these variables, but leaves them out of the cache key, so a build would ship their old values.
// Only this key is set, because dev/ also finds this file and has its own project root.
module.exports = {
  cacheVersion: [getDefaultConfig(__dirname).cacheVersion, ...publicVariables.sort()].join(),
};
