const { createHash } = require('node:crypto');
const path = require('node:path');
const { createTransformer } = require('babel-jest');
const babelConfig = require('../../babel.config');
const { packages } = require('../../package-lock.json');

const babelTransformer = createTransformer();

const compilerVersions = Object.entries(packages)
  .filter(([packagePath]) => /babel|worklets/.test(packagePath))
  .map(([packagePath, { version }]) => `${packagePath}@${version}`);

function hashValues(values) {
  return createHash('sha1').update(JSON.stringify(values)).digest('hex');
}

const compilerHash = hashValues([babelConfig, compilerVersions]);

/**
 * The key of babel-jest covers the whole Jest configuration and absolute paths,
 * so each checkout and each configuration change recompiles React Native.
 * This key covers only the inputs of the compiled code.
 */
function getCacheKey(sourceText, sourcePath, options) {
  // Coverage instrumentation embeds the absolute `sourcePath`.
  if (options.instrument) {
    return babelTransformer.getCacheKey(sourceText, sourcePath, options);
  }
  return hashValues([
    compilerHash,
    process.env.BABEL_ENV ?? process.env.NODE_ENV,
    path.relative(options.config.rootDir, sourcePath),
    sourceText,
  ]);
}

module.exports = {
  canInstrument: true,
  getCacheKey,
  process: babelTransformer.process,
};
