import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountsCard } from '../../../components';
import type { ImportPlan } from '../../../services/import/ImportPlan';
import { countRows } from '../../../services/import/planSummary';

/** More do not fit a narrow phone. Skipped files are also listed below the card. */
const MAX_VISIBLE_COUNT = 4;

export function ImportCounts({ plan }: { plan: ImportPlan }): ReactElement {
  const { t } = useTranslation();
  const counts = [
    { labelKey: 'fileImport.notes', count: plan.objects.length },
    { labelKey: 'fileImport.tables', count: plan.tables.length },
    { labelKey: 'fileImport.rows', count: countRows(plan) },
    { labelKey: 'fileImport.images', count: plan.images.length },
    { labelKey: 'fileImport.skipped', count: plan.skippedFiles.length },
  ] as const;
  const visibleCounts = counts
    .filter(({ count }) => count > 0)
    .slice(0, MAX_VISIBLE_COUNT);

  return (
    <CountsCard
      counts={visibleCounts.map(({ labelKey, count }) => ({
        label: t(labelKey, { count }),
        count,
      }))}
    />
  );
}
