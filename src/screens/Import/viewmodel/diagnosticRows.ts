import type { FileDiagnostic } from '../../../services/import/ImportPlan';

export type DiagnosticRow =
  | { kind: 'section'; label: string }
  | {
      kind: 'reason';
      diagnostic: FileDiagnostic;
      fileCount: number;
      isFirstGroup: boolean;
    }
  | { kind: 'file'; path: string; isLast: boolean };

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
      fileCount: group.length,
      isFirstGroup: group === groups[0],
    });
    group.forEach(({ path }, index) =>
      rows.push({ kind: 'file', path, isLast: index === group.length - 1 }),
    );
  }
  return rows;
}
