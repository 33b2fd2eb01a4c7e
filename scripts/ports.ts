import { createServer } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';
const MAX_PORT = 65535;

export function readPort(variableName: string, defaultPort: number): number {
  const value = process.env[variableName];
  const port = value ? Number(value) : defaultPort;
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(
      `${variableName} must be an integer from 1 to ${MAX_PORT}: value=${value}`,
    );
  }
  return port;
}

export function isPortAvailable(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}
