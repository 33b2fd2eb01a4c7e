const { existsSync } = require('node:fs');
const path = require('node:path');

const DEFAULT_API_PORT = 8000;
const SENTRY_DSN_PATTERN = /^https:\/\/\w+@\S+\/\d+$/;
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Returns the environment variables, with those of `.env` as defaults. */
function loadEnvironment() {
  const environmentPath = path.join(__dirname, '../.env');
  if (existsSync(environmentPath)) {
    process.loadEnvFile(environmentPath);
  }
  return process.env;
}

/** Returns the settings that are compiled into a phone build. */
function getBuildSettings({ SERVER_URL, API_PORT, SENTRY_DSN }) {
  const serverUrl =
    SERVER_URL || `http://localhost:${API_PORT || DEFAULT_API_PORT}`;
  if (!/^https?:\/\/\S+$/.test(serverUrl)) {
    throw new Error(
      `SERVER_URL must be an http:// or https:// address: value=${serverUrl}`,
    );
  }
  if (SENTRY_DSN && !SENTRY_DSN_PATTERN.test(SENTRY_DSN)) {
    throw new Error(
      `SENTRY_DSN must have the form https://<key>@<host>/<project>: value=${SENTRY_DSN}`,
    );
  }
  return { serverUrl, sentryDsn: SENTRY_DSN || null };
}

/** Throws unless `environment` names a server that a released app can reach. */
function validateReleaseSettings(environment) {
  const { protocol, hostname } = new URL(
    getBuildSettings(environment).serverUrl,
  );
  if (protocol !== 'https:' || LOOPBACK_HOST_PATTERN.test(hostname)) {
    throw new Error(
      `A release build needs SERVER_URL, the public https:// address of the server, in the environment or in .env: value=${environment.SERVER_URL}`,
    );
  }
}

module.exports = { getBuildSettings, loadEnvironment, validateReleaseSettings };
