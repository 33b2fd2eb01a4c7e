import type { SqlExecutor } from '../../database/SqlExecutor';
import type { AssetService } from '../assets/AssetService';
import type { ProgressTracker } from '../import/ProgressTracker';
import type { FileWriter } from './FileWriter';

/** What one export reads from and writes to. No write reaches the database while it runs. */
export interface ExportContext {
  sql: SqlExecutor;
  assetService: AssetService;
  /** The calendar day that formulas see. */
  today: string;
  output: FileWriter;
  tracker: ProgressTracker;
}
