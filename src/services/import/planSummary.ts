import { i18n } from '../../i18n';
import { UserFacingError } from '../../models/errors';
import type { CsvQuestion } from '../csv/CsvTable';
import type { FileDiagnostic, ImportPlan, PlannedTable } from './ImportPlan';

export function countRows({ tables }: ImportPlan): number {
  return tables.reduce((total, table) => total + table.preview.rowCount, 0);
}

/** Counts notes, tables and rows, as the free limit does. */
export function countObjects(plan: ImportPlan): number {
  return plan.objects.length + plan.tables.length + countRows(plan);
}

export function listWarnings({
  warnings,
  tables,
}: ImportPlan): FileDiagnostic[] {
  const tableWarnings = tables.flatMap(({ file, preview }) =>
    preview.warnings.map(
      ({ code, ...details }): FileDiagnostic => ({
        ...details,
        path: file.path,
        messageKey: `fileImport.warnings.${code}`,
      }),
    ),
  );
  return warnings.concat(tableWarnings);
}

export function listOpenQuestions({
  preview,
  choices,
}: PlannedTable): CsvQuestion[] {
  return preview.columns.flatMap(({ sourceIndex, question }) => {
    const answer = choices.conventions?.[sourceIndex];
    return question === null ||
      question.readings.some(({ convention }) => convention === answer)
      ? []
      : [question];
  });
}

export function assertQuestionsAnswered({ tables }: ImportPlan): void {
  for (const table of tables) {
    const [question] = listOpenQuestions(table);
    if (question !== undefined) {
      const { kind, line, value } = question;
      throw new UserFacingError(
        `CSV cell is ambiguous: kind=${kind}, line=${line}`,
        `fileImport.questions.${kind}.unanswered`,
        { path: table.file.path, line, value },
      );
    }
  }
}

/** Returns the file's path, and the line and value when the diagnostic has them. */
export function formatLocation({
  path,
  location,
  occurrenceCount = 1,
}: FileDiagnostic): string {
  if (location === undefined) {
    return path;
  }
  const key =
    occurrenceCount > 1 ? 'fileImport.locations' : 'fileImport.location';
  return i18n.t(key, { path, ...location, otherCount: occurrenceCount - 1 });
}
