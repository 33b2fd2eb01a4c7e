import type { RowDefinition } from './RowDefinition';

export const hierarchyRow: RowDefinition = {
  formatSummary: ({ summary }, { t }) =>
    t('hierarchy.nodeCount', { count: summary.itemCount ?? 0 }),
};
