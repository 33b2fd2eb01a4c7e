import type { RowDefinition } from './RowDefinition';

// A body cannot count its rows, because it keeps the ids of deleted ones.
export const tableRow: RowDefinition = {
  formatSummary: ({ summary: { itemCount = 0 } }, { t }) =>
    t('table.columnCount', { count: itemCount }),
};
