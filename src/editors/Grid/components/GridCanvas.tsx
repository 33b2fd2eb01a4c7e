import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ScrollView } from 'react-native';
import { AppText, useStyles, useTheme } from '../../../components';
import { DragArea, DragScrollView } from '../../../components/drag';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import { createStyles } from '../styles/GridEditor.styles';
import type { GridSlot } from '../viewmodel/gridSlots';
import type { GridViewModel } from '../viewmodel/useGridViewModel';
import { SlotView } from './SlotView';

/** In points at the default text size. Two columns fit the narrowest phone. */
const MIN_FITTED_WIDTH = 144;
const SCROLLING_WIDTH = 164;

export function GridCanvas({ grid }: { grid: GridViewModel }): ReactElement {
  const { rows, activeField } = grid;
  const { rowCount, columnCount } = grid.body;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const columnsRef = useRef<ScrollView>(null);
  const rowsRef = useRef<ScrollView>(null);
  const previousSize = useRef({ rowCount, columnCount });
  const openMenu = useLatestCallback((slot: GridSlot) =>
    grid.openSlotModal(slot, 'cell'),
  );
  const activateField = useLatestCallback(grid.setActiveField);
  const saveValue = useLatestCallback(grid.saveValue);
  const cardSlotIds = rows
    .flat()
    .filter(({ cell }) => cell?.kind === 'object')
    .map(({ id }) => id);

  const gutterWidth = 2 * spacing.md + (columnCount - 1) * spacing.sm;
  const fittedWidth = (width - gutterWidth) / columnCount;
  const cellWidth =
    fittedWidth >= MIN_FITTED_WIDTH * fontScale
      ? fittedWidth
      : SCROLLING_WIDTH * fontScale;

  const isTrackEmpty = (slots: GridSlot[]): boolean =>
    slots.every(slot => !slot.cell);

  /** The toolbar may have filled the first cell of the new row. */
  function revealAppendedRow(): void {
    if (
      rowCount > previousSize.current.rowCount &&
      isTrackEmpty(rows[rowCount - 1].slice(1))
    ) {
      rowsRef.current?.scrollToEnd();
    }
    previousSize.current.rowCount = rowCount;
  }

  function revealAppendedColumn(): void {
    if (
      columnCount > previousSize.current.columnCount &&
      isTrackEmpty(rows.map(slots => slots[columnCount - 1]))
    ) {
      columnsRef.current?.scrollToEnd();
    }
    previousSize.current.columnCount = columnCount;
  }

  function renderSlot(slot: GridSlot): ReactElement {
    const isActive =
      slot.cell?.kind === 'object' && slot.cell.ref === activeField?.object.id;
    const hintText = grid.getDropHint(slot.position);
    return (
      <SlotView
        key={slot.id}
        slot={slot}
        dropHint={hintText ? { text: hintText, cardSlotIds } : undefined}
        width={cellWidth}
        activeFieldId={isActive ? activeField?.id : undefined}
        onOpenMenu={openMenu}
        onActivateField={activateField}
        onChangeField={saveValue}
      />
    );
  }

  return (
    <DragArea style={styles.fill} onDrop={grid.dropCell}>
      <DragScrollView
        ref={columnsRef}
        horizontal
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="always"
        onContentSizeChange={revealAppendedColumn}
      >
        <DragScrollView
          ref={rowsRef}
          keyboardShouldPersistTaps="always"
          onContentSizeChange={revealAppendedRow}
          style={{ width: columnCount * cellWidth + gutterWidth }}
          contentContainerStyle={styles.rows}
        >
          {rows.map((slots, row) => (
            <View key={row} style={styles.row}>
              {slots.map(renderSlot)}
            </View>
          ))}
          {rows.every(isTrackEmpty) && (
            <AppText
              variant="secondary"
              color="textSecondary"
              style={[styles.hint, { width: width - 2 * spacing.md }]}
            >
              {t('grid.emptyHint')}
            </AppText>
          )}
        </DragScrollView>
      </DragScrollView>
    </DragArea>
  );
}
