import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components';
import type { GridAxis } from '../../../models/objectTypes/grid';
import { canDeleteTrack } from '../../../services/grids/gridTracks';
import type { GridViewModel } from '../viewmodel/useGridViewModel';

const ICON_PREFIXES = { row: 'table-row', col: 'table-column' } as const;

interface TrackMenuProps {
  grid: GridViewModel;
  axis: GridAxis;
}

/** The menu of the selected cell's row or column. */
export function TrackMenu({ grid, axis }: TrackMenuProps): ReactElement {
  const { t } = useTranslation();
  const index = grid.selectedSlot.position[axis];

  return (
    <ActionSheet
      {...grid.getModalProps(axis)}
      title={t(`grid.${axis}.menu`, { position: index + 1 })}
      actions={[
        {
          icon: `${ICON_PREFIXES[axis]}-plus-before`,
          label: t(`grid.${axis}.insertBefore`),
          onPress: () => grid.insertTrack(axis, index),
        },
        {
          icon: `${ICON_PREFIXES[axis]}-plus-after`,
          label: t(`grid.${axis}.insertAfter`),
          onPress: () => grid.insertTrack(axis, index + 1),
        },
        {
          icon: 'trash-can-outline',
          label: t(`grid.${axis}.delete`),
          description: t('grid.deleteDescription'),
          isDestructive: true,
          disabled: !canDeleteTrack(grid.body, axis),
          onPress: () => grid.deleteTrack(axis, index),
        },
      ]}
    />
  );
}
