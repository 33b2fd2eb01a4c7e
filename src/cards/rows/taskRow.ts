import { getDateText } from '../../models/eventRange';
import { TASK_STATUSES } from '../../models/objectTypes/task';
import type { RowDefinition } from './RowDefinition';

export const taskRow: RowDefinition = {
  formatSummary: ({ fields }, { t }) => {
    const status = TASK_STATUSES.find(value => value === fields.status);
    return status ? t(`fields.task.statuses.${status}`) : '';
  },
  getDueDate: ({ fields }) => getDateText(fields.due),
  completion: {
    isDone: ({ fields }) => fields.status === 'done',
    setDone: (object, isDone) => ({
      ...object,
      fields: { ...object.fields, status: isDone ? 'done' : 'open' },
    }),
  },
};
