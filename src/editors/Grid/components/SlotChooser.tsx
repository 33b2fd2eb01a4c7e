import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText, Touchable, useStyles } from '../../../components';
import { createStyles } from '../styles/GridEditor.styles';
import type { GridSlot } from '../viewmodel/gridSlots';
import { useSlotLabels } from '../viewmodel/useSlotLabels';

interface SlotChooserProps {
  rows: GridSlot[][];
  /** This slot is marked, and cannot be chosen. */
  currentSlotId?: string;
  /** Returns a slot's name for screen readers. */
  formatLabel: (slot: GridSlot) => string;
  onChoose: (slot: GridSlot) => void;
}

/** A miniature of a grid, with a button for each position. */
export function SlotChooser({
  rows,
  currentSlotId,
  formatLabel,
  onChoose,
}: SlotChooserProps): ReactElement {
  const styles = useStyles(createStyles);
  const { formatContent } = useSlotLabels();

  function renderTarget(slot: GridSlot): ReactElement {
    const isCurrent = slot.id === currentSlotId;
    return (
      <Touchable
        key={slot.id}
        aria-label={formatLabel(slot)}
        disabled={isCurrent}
        onPress={() => onChoose(slot)}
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
    <ScrollView horizontal contentContainerStyle={styles.targets}>
      {rows.map((slots, row) => (
        <View key={row} style={styles.row}>
          {slots.map(renderTarget)}
        </View>
      ))}
    </ScrollView>
  );
}
