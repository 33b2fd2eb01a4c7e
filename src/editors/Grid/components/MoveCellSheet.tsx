import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components';
import type { GridSlot } from '../viewmodel/gridSlots';
import type { GridViewModel } from '../viewmodel/useGridViewModel';
import { useSlotLabels } from '../viewmodel/useSlotLabels';
import { SlotChooser } from './SlotChooser';

export function MoveCellSheet({ grid }: { grid: GridViewModel }): ReactElement {
  const { selectedSlot } = grid;
  const { t } = useTranslation();
  const { formatLabel } = useSlotLabels();
  const modalProps = grid.getModalProps('move');

  function moveToSlot({ position }: GridSlot): void {
    modalProps.onClose();
    if (selectedSlot.cell) {
      grid.moveCell(selectedSlot.cell.id, position);
    }
  }

  return (
    <BottomSheet
      {...modalProps}
      title={t('members.moveTo')}
      subtitle={t('grid.moveSubtitle')}
    >
      <SlotChooser
        rows={grid.rows}
        currentSlotId={selectedSlot.id}
        formatLabel={slot => t('grid.moveToCell', { label: formatLabel(slot) })}
        onChoose={moveToSlot}
      />
    </BottomSheet>
  );
}
