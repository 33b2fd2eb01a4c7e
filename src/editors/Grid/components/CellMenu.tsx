import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../../components';
import { GRID_AXES } from '../../../models/objectTypes/grid';
import type { GridViewModel } from '../viewmodel/useGridViewModel';
import { useSlotLabels } from '../viewmodel/useSlotLabels';

export function CellMenu({ grid }: { grid: GridViewModel }): ReactElement {
  const { selectedSlot: slot, openModal } = grid;
  const { cell, position } = slot;
  const { t } = useTranslation();
  const { formatContent, formatPosition } = useSlotLabels();

  function listContentActions(): SheetAction[] {
    const headerAction: SheetAction = {
      icon: 'format-title',
      label: t(cell ? 'grid.editHeader' : 'grid.addHeader'),
      onPress: () => openModal('header'),
    };
    const imageAction: SheetAction = {
      icon: 'image-outline',
      label: t(cell ? 'grid.replaceImage' : 'grid.addImage'),
      onPress: () => (cell ? grid.replaceImage(slot) : grid.addImages(slot)),
    };
    switch (cell?.kind) {
      case 'header':
        return [headerAction];
      case 'image':
        return [imageAction];
      case 'object':
        return [
          {
            icon: 'arrow-expand',
            label: t('members.open'),
            onPress: () => grid.openObject(cell.ref),
          },
          {
            icon: 'format-list-checks',
            label: t('grid.chooseFields'),
            disabled: cell.definitions.length === 0,
            onPress: () => openModal('fields'),
          },
        ];
      default:
        return [
          {
            icon: 'plus-box-outline',
            label: t('grid.addObject'),
            onPress: () => openModal('addObject'),
          },
          headerAction,
          imageAction,
        ];
    }
  }

  const moveActions: SheetAction[] = cell
    ? [
        {
          icon: 'arrow-all',
          label: t('members.moveTo'),
          onPress: () => openModal('move'),
        },
      ]
    : [];
  const removeActions: SheetAction[] = cell
    ? [
        {
          icon: 'minus-circle-outline',
          label: t('grid.clearCell'),
          description:
            cell.kind === 'object' ? t('members.removeDescription') : undefined,
          isDestructive: true,
          onPress: () => grid.removeCell(cell.id),
        },
      ]
    : [];
  const dropAction: SheetAction = {
    icon: 'lightning-bolt-outline',
    label: t('triggers.drop.action'),
    description: grid.getDropHint(position),
    onPress: () => openModal('dropAutomations'),
  };
  const trackActions = GRID_AXES.map(
    (axis): SheetAction => ({
      icon: axis === 'row' ? 'view-agenda-outline' : 'view-column-outline',
      label: t(`grid.${axis}.menu`, { position: position[axis] + 1 }),
      description: t(`grid.${axis}.menuDescription`),
      onPress: () => openModal(axis),
    }),
  );

  return (
    <ActionSheet
      {...grid.getModalProps('cell')}
      title={formatContent(slot)}
      subtitle={formatPosition(slot)}
      actions={[
        ...listContentActions(),
        ...moveActions,
        dropAction,
        ...trackActions,
        ...removeActions,
      ]}
    />
  );
}
