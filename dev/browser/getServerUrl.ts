/** A browser test stores the address of its own server in `localStorage`. */
export function getServerUrl(): string {
  return (
    localStorage.getItem('serverUrl') ??
    `http://127.0.0.1:${import.meta.env.API_PORT ?? 8000}`
  );
}

/** The development commands start a server. A build has one only if a browser test stored it. */
export function hasServer(): boolean {
  return import.meta.env.DEV || localStorage.getItem('serverUrl') !== null;
}
