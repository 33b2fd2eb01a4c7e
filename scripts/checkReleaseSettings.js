// Gradle and Xcode run this script before they bundle a release.
const { loadEnvironment, validateReleaseSettings } = require('./buildSettings');

try {
  validateReleaseSettings(loadEnvironment());
} catch (error) {
  // Xcode lists a line with this prefix among the build's errors.
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
