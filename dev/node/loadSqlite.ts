import type Sqlite from 'sql.js-3.22';

/** Node's own `require` compiles SQLite once per process. Jest's would do so once per test file. */
export function loadSqlite(): typeof Sqlite {
  const nodeProcess = process.getBuiltinModule('process');
  const nodeRequire = process
    .getBuiltinModule('module')
    .createRequire(__filename);
  const previousListeners = nodeProcess.listeners('unhandledRejection');

  const sqlite: typeof Sqlite = nodeRequire('sql.js-3.22');

  // The library adds a listener that exits the process without printing the rejection.
  nodeProcess
    .listeners('unhandledRejection')
    .filter(listener => !previousListeners.includes(listener))
    .forEach(listener => nodeProcess.off('unhandledRejection', listener));
  return sqlite;
}
