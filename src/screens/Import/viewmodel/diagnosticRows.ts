import type { FileDiagnostic } from '../../../services/import/ImportPlan';
import { formatLocation } from '../../../services/import/planSummary';

export type DiagnosticRow =
  | { kind: 'section'; label: string }
  | {
      kind: 'reason';
      diagnostic: FileDiagnostic;
      occurrenceCount: number;
      isFirstGroup: boolean;
    }
  | { kind: 'file'; location: string; isLast: boolean };

/** Groups files by reason. Small groups come first, so that a long one does not hide them. */
export function buildDiagnosticRows(
  label: string,
  diagnostics: readonly FileDiagnostic[],
): DiagnosticRow[] {
  const messageKeys = new Set(diagnostics.map(({ messageKey }) => messageKey));
  const groups = Array.from(messageKeys, key =>
    diagnostics.filter(({ messageKey }) => messageKey === key),
  );
  groups.sort((first, second) => first.length - second.length);

  const rows: DiagnosticRow[] =
    groups.length > 0 ? [{ kind: 'section', label }] : [];
  for (const group of groups) {
    rows.push({
      kind: 'reason',
      diagnostic: group[0],
      occurrenceCount: group.reduce(
        (total, { occurrenceCount = 1 }) => total + occurrenceCount,
        0,
      ),
      isFirstGroup: group === groups[0],
    });
    group.forEach((diagnostic, index) =>
      rows.push({
        kind: 'file',
        location: formatLocation(diagnostic),
        isLast: index === group.length - 1,
      }),
    );
  }
  return rows;
}
