import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ObjectRow } from '../../../cards/ObjectRow';
import { RowGroup, SectionHeader } from '../../../components';
import type { ObjectHeader } from '../../../models/records';

interface RunningSectionProps {
  timelogs: readonly ObjectHeader[];
  onOpenObject: (objectId: string) => void;
}

export function RunningSection({
  timelogs,
  onOpenObject,
}: RunningSectionProps): ReactElement | null {
  const { t } = useTranslation();

  if (timelogs.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader label={t('timelog.running')} />
      <RowGroup>
        {timelogs.map(timelog => (
          <ObjectRow
            key={timelog.id}
            object={timelog}
            onPress={() => onOpenObject(timelog.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
