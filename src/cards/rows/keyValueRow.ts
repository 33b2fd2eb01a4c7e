import type { RowDefinition } from './RowDefinition';

export const keyValueRow: RowDefinition = {
  formatSummary: ({ summary }, { t }) =>
    t('keyValue.pairCount', { count: summary.itemCount ?? 0 }),
};
