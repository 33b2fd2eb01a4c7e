import type { RowDefinition } from './RowDefinition';

export const checklistRow: RowDefinition = {
  formatSummary: ({ summary: { doneCount = 0, itemCount = 0 } }, { t }) =>
    itemCount === 0
      ? t('cards.noItems')
      : t('cards.checklistProgress', { doneCount, itemCount }),
};
