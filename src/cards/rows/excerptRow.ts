import type { RowDefinition } from './RowDefinition';

export const excerptRow: RowDefinition = {
  formatSummary: ({ summary }) => summary.excerpt ?? '',
  hasLongSummary: true,
};
