const { execFileSync } = require('node:child_process');
const { writeFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const {
  getBuildSettings,
  loadEnvironment,
} = require('./scripts/buildSettings');

// Metro's cache follows a file's content, and would miss a change to an inlined variable.
writeFileSync(
  path.join(__dirname, 'buildSettings.json'),
  JSON.stringify(getBuildSettings(loadEnvironment()), null, 2) + '\n',
);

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
