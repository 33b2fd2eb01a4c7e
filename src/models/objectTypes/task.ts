import { getDateText } from '../eventRange';
import { reminderField } from '../reminders';
import type { ObjectTypeDefinition } from './ObjectTypeDefinition';
import { textBodyDefinition, type TextBody } from './textBody';

export const TASK_STATUSES = ['open', 'doing', 'done'] as const;

export type TaskStatus = (typeof TASK_STATUSES)[number];

export const taskType: ObjectTypeDefinition<TextBody> = {
  ...textBodyDefinition,
  group: 'plan',
  icon: 'check-circle-outline',
  fields: [
    {
      key: 'status',
      label: 'Status',
      kind: 'select',
      options: [...TASK_STATUSES],
    },
    { key: 'due', label: 'Due', kind: 'date', options: [] },
    reminderField,
  ],
  defaultFieldValues: { status: 'open' },
  getReminderDate: ({ status, due }) =>
    status === 'done' ? null : getDateText(due),
};

/** Returns `value` if it is a status in the status field of a task. */
export function findTaskStatus(
  typeId: string,
  fieldKey: string,
  value: unknown,
): TaskStatus | undefined {
  return typeId === 'task' && fieldKey === 'status'
    ? TASK_STATUSES.find(status => status === value)
    : undefined;
}
