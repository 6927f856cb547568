const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, and Metro's cache key omits the environment.
  cacheVersion: `backend-url=${process.env.CUESHELF_BACKEND_URL ?? ''}`,
});
