import type { RowDefinition } from './RowDefinition';

export const timelineRow: RowDefinition = {
  formatSummary: ({ summary }, { t }) =>
    t('timeline.entryCount', { count: summary.itemCount ?? 0 }),
};
