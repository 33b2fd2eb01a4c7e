import type { RowDefinition } from './RowDefinition';

export const imageRow: RowDefinition = {
  formatSummary: ({ summary: { image } }, { t }) =>
    image
      ? t('image.size', { width: image.width, height: image.height })
      : t('image.empty.title'),
};
