const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    // Metro watches the whole repository, and these directories hold thousands of unrelated files.
    blockList: [
      defaultConfig.resolver.blockList,
      /[/\\]server[/\\]\.(venv|mypy_cache)([/\\]|$)/,
    ].flat(),
  },
};

module.exports = mergeConfig(defaultConfig, config);
