const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const serverUrl = process.env.TREADLE_SERVER_URL ?? '';

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Babel inlines the variable, which is not part of Metro's default cache key.
  cacheVersion: `server-url:${serverUrl}`,
  transformer: {
    // Gradle, Xcode and `react-native bundle` all reach this hook.
    async getTransformOptions(entryFiles, options, getDependencies) {
      const isHttps =
        serverUrl.startsWith('https://') && URL.canParse(serverUrl);
      if (!options.dev && !isHttps) {
        throw new Error(
          `A release bundle requires TREADLE_SERVER_URL to be an https:// URL, but it is "${serverUrl}".`,
        );
      }
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
};

module.exports = mergeConfig(defaultConfig, config);
