const path = require("node:path");
const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");
const { readApiBaseUrl } = require("./buildSettings");

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ["node_modules", "packages"].map(name => path.resolve(__dirname, "../..", name)),
  // Babel inlines the API address, which Metro's cache key would otherwise not cover.
  cacheVersion: `api:${readApiBaseUrl({ isRelease: false })}`
});
