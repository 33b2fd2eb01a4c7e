const DEFAULT_API_PORT = 8000;

/** Returns the settings that are compiled into a phone build. */
function getBuildSettings({ SERVER_URL, API_PORT }) {
  const serverUrl =
    SERVER_URL || `http://localhost:${API_PORT || DEFAULT_API_PORT}`;
  if (!/^https?:\/\/\S+$/.test(serverUrl)) {
    throw new Error(
      `SERVER_URL must be an http:// or https:// address: value=${serverUrl}`,
    );
  }
  return { serverUrl };
}

module.exports = { getBuildSettings };
