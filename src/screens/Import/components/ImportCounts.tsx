import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountsCard } from '../../../components';
import type { ImportPlan } from '../../../services/import/ImportPlan';

export function ImportCounts({ plan }: { plan: ImportPlan }): ReactElement {
  const { t } = useTranslation();
  const counts = [
    { labelKey: 'fileImport.notes', count: plan.objects.length },
    { labelKey: 'fileImport.images', count: plan.images.length },
    { labelKey: 'fileImport.skipped', count: plan.skippedFiles.length },
  ] as const;

  return (
    <CountsCard
      counts={counts.map(({ labelKey, count }) => ({
        label: t(labelKey, { count }),
        count,
      }))}
    />
  );
}
