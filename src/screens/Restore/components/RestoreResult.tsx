import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroHeading, Notice } from '../../../components';
import type { RestoreOutcome } from '../../../services/backup/RestoreService';

export function RestoreResult({
  universe,
  objectCount,
  droppedDependencyCount,
}: RestoreOutcome & { objectCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <HeroHeading
        icon="check"
        color="success"
        title={t('restore.finished')}
        message={t('restore.result', {
          count: objectCount,
          name: universe.name,
        })}
      />
      {droppedDependencyCount > 0 && (
        <Notice
          tone="warning"
          title={t('trash.droppedDependencies', {
            count: droppedDependencyCount,
          })}
        />
      )}
    </>
  );
}
