import { isDateText } from '../../models/dates';
import { TASK_STATUSES } from '../../models/objectTypes/task';
import type { RowDefinition } from './RowDefinition';

export const taskRow: RowDefinition = {
  formatSummary: ({ fields }, { t }) => {
    const status = TASK_STATUSES.find(value => value === fields.status);
    return status ? t(`fields.task.statuses.${status}`) : '';
  },
  getDueDate: ({ fields: { due } }) =>
    typeof due === 'string' && isDateText(due) ? due : null,
  completion: {
    isDone: ({ fields }) => fields.status === 'done',
    setDone: (object, isDone) => ({
      ...object,
      fields: { ...object.fields, status: isDone ? 'done' : 'open' },
    }),
  },
};
