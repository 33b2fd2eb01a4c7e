const { execFileSync } = require('node:child_process');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Xcode and Gradle start Metro without an npm script, and must not bundle stale pages.
execFileSync(
  process.execPath,
  ['--import', 'tsx', 'scripts/buildWebViews.ts'],
  { cwd: __dirname, stdio: 'inherit' },
);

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
