import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { LOOPBACK_HOST } from './ports';

export interface DevServer {
  name: string;
  /** A shell command that accepts `--port`. */
  command: string;
  cwd?: string;
  portVariable: string;
  defaultPort: number;
  /** Responds with 200 once the server is ready. */
  healthPath: string;
  failureSummary: string;
  /** Runs before `command`, and throws if the server cannot start. */
  prepare?: () => void;
}

function prepareDatabase(): void {
  const pythonPath = path.resolve('server/.venv/bin/python');
  if (!existsSync('server/.venv/bin/uvicorn')) {
    throw new Error(
      "The server's packages are not installed. Run:\n" +
        'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt',
    );
  }
  const result = spawnSync(pythonPath, ['-m', 'dev.prepare_database'], {
    cwd: 'server',
    encoding: 'utf8',
  });
  if (result.status !== 0) {
    throw result.error ?? new Error(result.stderr.trim());
  }
}

const PREVIEW_SERVER: DevServer = {
  name: 'Preview',
  command: `vite --host ${LOOPBACK_HOST} --strictPort --logLevel warn`,
  portVariable: 'PREVIEW_PORT',
  defaultPort: 5173,
  healthPath: '/',
  failureSummary: 'The browser preview did not start.',
};

export const DEV_SERVERS: DevServer[] = [
  PREVIEW_SERVER,
  {
    name: 'Metro',
    command: 'react-native start --no-interactive',
    portVariable: 'METRO_PORT',
    defaultPort: 8081,
    healthPath: '/status',
    failureSummary: 'Metro did not start, so a phone cannot load the app.',
  },
  {
    name: 'API',
    command: `.venv/bin/uvicorn --factory dev.main:create_development_app --host ${LOOPBACK_HOST} --reload --reload-dir asterism --reload-dir dev --log-level warning`,
    cwd: 'server',
    portVariable: 'API_PORT',
    defaultPort: 8000,
    healthPath: '/health',
    failureSummary: 'The API did not start, so the app runs local-only.',
    prepare: prepareDatabase,
  },
];

export const MEMORY_SERVERS: DevServer[] = [
  PREVIEW_SERVER,
  {
    name: 'API',
    command: 'tsx dev/memoryServer/main.ts',
    portVariable: 'API_PORT',
    defaultPort: 8000,
    healthPath: '/health',
    failureSummary:
      'The in-memory server did not start, so the app runs local-only.',
  },
];
