import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../components';
import type { FieldValue } from '../models/fields';
import { TASK_STATUSES, type TaskStatus } from '../models/objectTypes/task';
import type { Tone } from '../theme';

const STATUS_TONES: Record<TaskStatus, Tone> = {
  open: 'neutral',
  doing: 'primary',
  done: 'success',
};

/** Renders nothing when `value` is not a task status. */
export function StatusPill({
  value,
}: {
  value: FieldValue;
}): ReactElement | null {
  const { t } = useTranslation();
  const status = TASK_STATUSES.find(candidate => candidate === value);

  return status ? (
    <Pill
      tone={STATUS_TONES[status]}
      label={t(`fields.task.statuses.${status}`)}
    />
  ) : null;
}
