import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  AppText,
  BottomSheet,
  Touchable,
  useStyles,
} from '../../../components';
import { createStyles } from '../styles/GridEditor.styles';
import type { GridSlot } from '../viewmodel/gridSlots';
import type { GridViewModel } from '../viewmodel/useGridViewModel';
import { useSlotLabels } from '../viewmodel/useSlotLabels';

export function MoveCellSheet({ grid }: { grid: GridViewModel }): ReactElement {
  const { selectedSlot } = grid;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatContent, formatLabel } = useSlotLabels();
  const modalProps = grid.getModalProps('move');

  function moveToSlot({ position }: GridSlot): void {
    modalProps.onClose();
    if (selectedSlot.cell) {
      grid.moveCell(selectedSlot.cell.id, position);
    }
  }

  function renderTarget(slot: GridSlot): ReactElement {
    const isCurrent = slot.id === selectedSlot.id;
    return (
      <Touchable
        key={slot.id}
        aria-label={t('grid.moveToCell', { label: formatLabel(slot) })}
        disabled={isCurrent}
        onPress={() => moveToSlot(slot)}
        style={[
          styles.target,
          slot.cell && styles.occupiedTarget,
          isCurrent && styles.currentTarget,
        ]}
      >
        <AppText
          variant="captionMedium"
          color={slot.cell ? 'text' : 'textSecondary'}
          numberOfLines={2}
          style={styles.targetText}
        >
          {formatContent(slot)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <BottomSheet
      {...modalProps}
      title={t('members.moveTo')}
      subtitle={t('grid.moveSubtitle')}
    >
      <ScrollView horizontal contentContainerStyle={styles.targets}>
        {grid.rows.map((slots, row) => (
          <View key={row} style={styles.row}>
            {slots.map(renderTarget)}
          </View>
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
