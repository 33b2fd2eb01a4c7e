/** A browser test stores the address of its own server in `localStorage`. */
export function getServerUrl(): string {
  return (
    localStorage.getItem('serverUrl') ??
    `http://127.0.0.1:${import.meta.env.API_PORT ?? 8000}`
  );
}
