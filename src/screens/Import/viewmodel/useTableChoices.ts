import { useState } from 'react';
import { getErrorMessage } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import type { CsvChoices } from '../../../services/csv/CsvTable';
import type { PlannedTable } from '../../../services/import/ImportPlan';
import { listOpenQuestions } from '../../../services/import/planSummary';
import { describeError } from '../../../store/describeError';

interface TableChoicesOptions {
  /** Must do nothing when the plan no longer has `previous`, so that the latest change wins. */
  onReplace: (previous: PlannedTable, next: PlannedTable) => void;
  /** Receives null when a change starts. */
  onError: (message: string | null) => void;
}

export interface TableChoices {
  expandedIndex: number | null;
  isUpdating: boolean;
  /** Expands the first table with a question, or else the first table. */
  expandInitialTable: (tables: readonly PlannedTable[]) => void;
  toggleTable: (index: number) => void;
  changeChoices: (table: PlannedTable, changes: CsvChoices) => void;
}

export function useTableChoices({
  onReplace,
  onError,
}: TableChoicesOptions): TableChoices {
  const { importService } = useServices();
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const [pendingCount, setPendingCount] = useState(0);

  function expandInitialTable(tables: readonly PlannedTable[]): void {
    const index = tables.findIndex(
      table => listOpenQuestions(table).length > 0,
    );
    setExpandedIndex(Math.max(index, 0));
  }

  /** The choice shows at once, and the preview follows when the file has been read again. */
  async function changeChoices(
    table: PlannedTable,
    changes: CsvChoices,
  ): Promise<void> {
    const changedTable = {
      ...table,
      choices: { ...table.choices, ...changes },
    };
    onError(null);
    onReplace(table, changedTable);
    setPendingCount(count => count + 1);
    try {
      const preview = await importService.previewTable(changedTable);
      onReplace(changedTable, { ...changedTable, preview });
    } catch (error) {
      onReplace(changedTable, table);
      onError(getErrorMessage(describeError(error)));
    } finally {
      setPendingCount(count => count - 1);
    }
  }

  return {
    expandedIndex,
    isUpdating: pendingCount > 0,
    expandInitialTable,
    toggleTable: index =>
      setExpandedIndex(index === expandedIndex ? null : index),
    changeChoices,
  };
}
