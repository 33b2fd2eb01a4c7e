import type { RowDefinition } from './RowDefinition';

export const diagramRow: RowDefinition = {
  formatSummary: ({ summary }, { t }) =>
    t('diagram.shapeCount', { count: summary.itemCount ?? 0 }),
};
