import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { concurrently, type Command } from 'concurrently';
import { DEV_SERVERS, MEMORY_SERVERS, type DevServer } from './devServers';
import { isPortAvailable, LOOPBACK_HOST, readPort } from './ports';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

async function waitUntilReady(command: Command, url: string): Promise<void> {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!signal.aborted) {
    if (command.state === 'exited' || command.state === 'errored') {
      throw new Error('The process exited. Its output is above.');
    }
    // The request fails until the server listens.
    const response = await fetch(url, { signal }).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  command.kill();
  throw new Error(`${url} was not ready within ${STARTUP_TIMEOUT_MS} ms.`);
}

/** Resolves with the server's address once it is ready. */
async function startServer(server: DevServer): Promise<string> {
  const port = readPort(server.portVariable, server.defaultPort);
  if (!(await isPortAvailable(port))) {
    throw new Error(
      `Port ${port} is in use. Set ${server.portVariable} to another port.`,
    );
  }
  server.prepare?.();

  // concurrently forwards SIGINT and SIGTERM to the command's whole process tree.
  const { commands, result } = concurrently([
    {
      name: server.name,
      command: `${server.command} --port ${port}`,
      cwd: server.cwd,
    },
  ]);
  result.catch(() => {
    process.exitCode = 1;
  });

  const address = `http://${LOOPBACK_HOST}:${port}`;
  await waitUntilReady(commands[0], `${address}${server.healthPath}`);
  return address;
}

/** The servers are independent: one that fails to start leaves the others running. */
async function main(): Promise<void> {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  const servers = process.argv.includes('--memory')
    ? MEMORY_SERVERS
    : DEV_SERVERS;
  const results = await Promise.allSettled(servers.map(startServer));

  console.log();
  results.forEach((result, index) => {
    const { name, failureSummary } = servers[index];
    if (result.status === 'fulfilled') {
      console.log(`${name.padEnd(8)} ${result.value}`);
    } else {
      console.error(`\n${failureSummary}\n${result.reason.message}\n`);
      process.exitCode = 1;
    }
  });
  if (results.some(result => result.status === 'fulfilled')) {
    console.log('Press Ctrl-C to stop.');
  }
}

main();
