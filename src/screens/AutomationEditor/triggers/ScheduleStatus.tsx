import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow } from '../../../components';
import { PermissionNotice } from '../../../editors/shared/reminders/PermissionNotice';
import { useFormatters } from '../../../hooks/useFormatters';
import type { TriggerOfKind } from '../../../models/automations/triggers';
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
    return (
      <ListRow
        icon="cellphone-link"
        title={t('triggers.schedule.otherDevice')}
        trailingControl={
          <Button
            isCompact
            variant="tinted"
            label={t('triggers.schedule.moveHere')}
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
