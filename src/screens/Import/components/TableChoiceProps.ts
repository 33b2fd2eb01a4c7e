import type { CsvChoices } from '../../../services/csv/CsvTable';
import type { PlannedTable } from '../../../services/import/ImportPlan';

export interface TableChoiceProps {
  table: PlannedTable;
  onChange: (changes: CsvChoices) => void;
}
