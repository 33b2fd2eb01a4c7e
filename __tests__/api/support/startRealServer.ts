import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { waitUntil } from '../../support/waitUntil';

async function findUnusedPort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the Python server on a temporary database of the PostgreSQL at `DATABASE_URL`. */
export async function startRealServer(requestedPort?: string) {
  const port = requestedPort ?? String(await findUnusedPort());
  const child = spawn(
    '.venv/bin/python',
    ['-m', 'dev.temporary_server', '--port', port],
    {
      cwd: 'server',
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  await once(child, 'spawn');
  const url = `http://127.0.0.1:${port}`;
  await waitUntil(async () => {
    if (child.exitCode !== null) {
      throw new Error(`Server did not start: exitCode=${child.exitCode}`);
    }
    const response = await fetch(`${url}/health`).catch(() => null);
    return response?.ok ?? false;
  });
  return {
    url,
    async stopServer() {
      child.kill();
      await once(child, 'exit');
    },
  };
}
