import type { TFunction } from 'i18next';
import type { ImportPlan } from '../../../services/import/ImportPlan';

/** Returns a phrase such as "12 notes and 1 table", and the total that a verb agrees with. */
export function describeContents(
  plan: ImportPlan,
  t: TFunction,
): { count: number; contents: string } {
  const noteCount = plan.objects.length;
  const tableCount = plan.tables.length;
  const notes = t('fileImport.noteCount', { count: noteCount });
  const tables = t('fileImport.tableCount', { count: tableCount });
  const count = noteCount + tableCount;
  if (noteCount > 0 && tableCount > 0) {
    return {
      count,
      contents: t('fileImport.notesAndTables', { notes, tables }),
    };
  }
  return { count, contents: tableCount > 0 ? tables : notes };
}
