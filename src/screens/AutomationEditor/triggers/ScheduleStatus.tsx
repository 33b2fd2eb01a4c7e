import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow } from '../../../components';
import { PermissionNotice } from '../../../editors/shared/reminders/PermissionNotice';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  NO_INSTALLATION_ID,
  type TriggerOfKind,
} from '../../../models/automations/triggers';
import {
  getNextOccurrence,
  getOccurrenceTime,
} from '../../../services/triggers/occurrences';
import { useGetInstallationIdQuery } from '../../../store/triggersApi';
import type { TriggerViewModel } from './useTriggerViewModel';

interface ScheduleStatusProps {
  schedule: TriggerOfKind<'schedule'>;
  viewModel: TriggerViewModel;
}

export function ScheduleStatus({
  schedule,
  viewModel,
}: ScheduleStatusProps): ReactElement {
  const { t } = useTranslation();
  const { now, formatRelativeDayAndTime } = useFormatters();
  const { data: installationId } = useGetInstallationIdQuery();

  if (installationId && installationId !== schedule.installationId) {
    const isPaused = schedule.installationId === NO_INSTALLATION_ID;
    return (
      <ListRow
        icon={isPaused ? 'pause-circle-outline' : 'cellphone-link'}
        title={t(`triggers.schedule.${isPaused ? 'paused' : 'otherDevice'}`)}
        trailingControl={
          <Button
            isCompact
            variant="tinted"
            label={t(`triggers.schedule.${isPaused ? 'turnOn' : 'moveHere'}`)}
            onPress={() => viewModel.claimSchedule(schedule)}
          />
        }
      />
    );
  }
  return (
    <>
      <ListRow
        icon="calendar-clock-outline"
        title={t('triggers.schedule.nextRun')}
        value={formatRelativeDayAndTime(
          getOccurrenceTime(getNextOccurrence(schedule, now)),
        )}
      />
      <PermissionNotice
        {...viewModel.permission}
        message={t('triggers.schedule.notificationsOff')}
      />
    </>
  );
}
