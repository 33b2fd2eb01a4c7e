import {
  MAX_RUN_LOG_COUNT,
  type RunLog,
  type RunLogPage,
} from '../models/automations/runs';
import { Repository } from './Repository';

interface RunLogRow {
  row_id: number;
  id: string;
  automation_id: string;
  started_at: number;
  status: RunLog['status'];
  output: string;
  details: string;
}

type RunDetails = Pick<RunLog, 'durationMs' | 'steps' | 'failure'>;

const COLUMNS = 'id, automation_id, started_at, status, output, details';
const SELECT_LOGS = `SELECT rowid AS row_id, ${COLUMNS} FROM run_logs`;

function parseRunLogRow(row: RunLogRow): RunLog {
  const details: RunDetails = JSON.parse(row.details);
  return {
    id: row.id,
    automationId: row.automation_id,
    startedAt: row.started_at,
    status: row.status,
    output: row.output,
    ...details,
  };
}

/** The rows of `run_logs` that hold runs. They are ordered by rowid, which a clock change does not affect. */
export class RunLogRepository extends Repository {
  /** Also deletes the automation's logs beyond `MAX_RUN_LOG_COUNT`. */
  async insertLog(log: RunLog): Promise<void> {
    const { id, automationId, startedAt, status, output, ...details } = log;
    await this.sql.insertRows(`INSERT INTO run_logs (${COLUMNS})`, [
      [id, automationId, startedAt, status, output, JSON.stringify(details)],
    ]);
    await this.sql.executeStatement(
      `DELETE FROM run_logs WHERE rowid IN (
         SELECT rowid FROM run_logs WHERE automation_id = ?
         ORDER BY rowid DESC LIMIT -1 OFFSET ${MAX_RUN_LOG_COUNT})`,
      [automationId],
    );
  }

  /** Newest first. */
  async listPage(
    automationId: string,
    cursor: number | null,
    pageSize: number,
  ): Promise<RunLogPage> {
    const rows = await this.sql.selectRows<RunLogRow>(
      `${SELECT_LOGS} WHERE automation_id = ? AND rowid <= ? ORDER BY rowid DESC LIMIT ?`,
      [automationId, cursor ?? Number.MAX_SAFE_INTEGER, pageSize + 1],
    );
    return {
      items: rows.slice(0, pageSize).map(parseRunLogRow),
      nextCursor: rows.at(pageSize)?.row_id ?? null,
    };
  }

  /** The newest log of each live automation that has run. */
  async listLatestLogs(): Promise<RunLog[]> {
    const rows = await this.sql.selectRows<RunLogRow>(
      `${SELECT_LOGS} WHERE rowid IN (
         SELECT (SELECT max(rowid) FROM run_logs WHERE automation_id = automations.id)
         FROM automations WHERE deleted_at IS NULL)`,
    );
    return rows.map(parseRunLogRow);
  }

  deleteOrphanedLogs(): Promise<void> {
    return this.sql.executeStatement(
      `DELETE FROM run_logs
       WHERE automation_id IS NOT NULL AND automation_id NOT IN (SELECT id FROM automations)`,
    );
  }
}
