import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import type { ObjectHeader } from '../../models/records';

/** Starts or stops a timelog without opening it. */
export function TimerButton({
  object,
}: {
  object: ObjectHeader;
}): ReactElement {
  const { t } = useTranslation();
  const { timelogService } = useServices();
  const runAction = useActionRunner();
  const title = object.title || t('objects.untitled');

  return object.summary.runningSince === undefined ? (
    <Button
      isCompact
      variant="tinted"
      icon="play-circle-outline"
      label={t('timelog.start')}
      aria-label={t('timelog.startLabel', { title })}
      onPress={() => runAction(() => timelogService.startTimelog(object.id))}
    />
  ) : (
    <Button
      isCompact
      icon="stop-circle-outline"
      label={t('timelog.stop')}
      aria-label={t('timelog.stopLabel', { title })}
      onPress={() => runAction(() => timelogService.stopTimelog(object.id))}
    />
  );
}
