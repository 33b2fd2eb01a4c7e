import type { RowDefinition } from './RowDefinition';

export const scoreRow: RowDefinition = {
  formatSummary: ({ summary }, { t }) =>
    t('score.barCount', { count: summary.itemCount ?? 0 }),
};
