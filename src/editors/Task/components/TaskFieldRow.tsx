import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, SegmentedControl } from '../../../components';
import { useFieldFormatter } from '../../../hooks/useFieldFormatter';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsWindowNarrow } from '../../../hooks/useIsWindowNarrow';
import { getLocalDay } from '../../../models/dates';
import { matchesFieldKind } from '../../../models/fields';
import { TASK_STATUSES } from '../../../models/objectTypes/task';
import type { ColorName } from '../../../theme';
import { FieldRow, type FieldRowProps } from '../../shared/fields/FieldRow';
import { ReminderRow } from '../../shared/reminders/ReminderRow';

function getDueColor(due: string | null, today: string): ColorName {
  if (due === null || getLocalDay(due) > today) {
    return 'text';
  }
  return getLocalDay(due) === today ? 'warning' : 'error';
}

function StatusRow({ field, value, onChange }: FieldRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatFieldValue } = useFieldFormatter([value]);
  const statusText = formatFieldValue(value);
  const isNarrow = useIsWindowNarrow();

  return (
    <ListRow
      icon="progress-check"
      title={t('fields.task.status')}
      subtitle={matchesFieldKind(field, value) ? undefined : statusText}
      trailingControl={
        <SegmentedControl<string>
          label={t('fields.task.status')}
          options={TASK_STATUSES.map(status => ({
            value: status,
            label: t(`fields.task.statuses.${status}`),
          }))}
          value={statusText}
          isCompact={isNarrow}
          onChange={onChange}
        />
      }
    />
  );
}

export function TaskFieldRow({
  isDone,
  due,
  ...rowProps
}: FieldRowProps & { isDone: boolean; due: string | null }): ReactElement {
  const { field } = rowProps;
  const { t } = useTranslation();
  const { now } = useFormatters();

  switch (field.key) {
    case 'status':
      return <StatusRow {...rowProps} />;
    case 'due':
      return (
        <FieldRow
          {...rowProps}
          field={{ ...field, label: t('fields.task.due') }}
          valueColor={isDone ? 'text' : getDueColor(due, getLocalDay(now))}
        />
      );
    case 'reminder':
      return <ReminderRow {...rowProps} dateText={due} />;
    default:
      return <FieldRow {...rowProps} />;
  }
}
