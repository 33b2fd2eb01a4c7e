import { useTranslation } from 'react-i18next';
import type { GridSlot } from './gridSlots';

interface SlotLabels {
  formatContent: (slot: GridSlot) => string;
  formatPosition: (slot: GridSlot) => string;
  /** The content and the position, for screen readers. */
  formatLabel: (slot: GridSlot) => string;
}

export function useSlotLabels(): SlotLabels {
  const { t } = useTranslation();

  function formatContent({ cell }: GridSlot): string {
    switch (cell?.kind) {
      case 'header':
        return cell.text;
      case 'image':
        return t('grid.image');
      case 'object':
        return cell.object.title || t('objects.untitled');
      default:
        return t('grid.emptyCell');
    }
  }

  return {
    formatContent,
    formatPosition: ({ position: { row, col } }) =>
      t('grid.position', { row: row + 1, col: col + 1 }),
    formatLabel: slot =>
      t('grid.cellLabel', {
        content: formatContent(slot),
        row: slot.position.row + 1,
        col: slot.position.col + 1,
      }),
  };
}
