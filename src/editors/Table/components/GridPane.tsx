import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../components';
import { useCellFormatter } from '../../../hooks/useCellFormatter';
import { useFieldFormatter } from '../../../hooks/useFieldFormatter';
import {
  getFieldValue,
  isLinkValue,
  listScalarValues,
} from '../../../models/fields';
import { createStyles } from '../styles/Grid.styles';
import type { SelectedCell } from '../viewmodel/selection';
import { CellInput } from './CellInput';
import type { GridPartProps } from './FrozenBand';
import { RowHandle } from './RowHandle';
import { TableRow } from './TableRow';

/** The mounted rows of the frozen column, or of the scrolling columns, with the selection above them. */
export function GridPane({
  viewModel,
  viewport,
  isFrozen,
}: GridPartProps & { isFrozen: boolean }): ReactElement {
  const { selectedCell } = viewModel;
  const { layout, startIndex, endIndex } = viewport;
  const { rowHeight } = layout;
  const styles = useStyles(createStyles);
  const frames = isFrozen ? layout.frozenFrames : viewport.scrollingFrames;
  const rows = viewModel.rows.slice(startIndex, endIndex);
  const valuesByRow = rows.map(row =>
    frames.map(({ column }) => getFieldValue(row.fields, column.id)),
  );
  // Links are formatted here, so that a newly loaded title renders only the rows that show it.
  const { formatFieldValue } = useFieldFormatter(valuesByRow.flat());
  const formatCell = useCellFormatter();

  function renderSelection(cell: SelectedCell): ReactElement {
    const { left, width } = layout.frames[cell.columnIndex];
    const frame = {
      left,
      width,
      top: cell.rowIndex * rowHeight,
      height: rowHeight,
    };
    if (isFrozen && !cell.isEditing) {
      return (
        <RowHandle
          cell={cell}
          frame={frame}
          rowCount={viewModel.rows.length}
          onMove={viewModel.moveRow}
        />
      );
    }
    return (
      <View style={[styles.outline, frame]}>
        {cell.isEditing && <CellInput cell={cell} viewModel={viewModel} />}
      </View>
    );
  }

  return (
    <View
      style={{ width: isFrozen ? layout.frozenWidth : layout.scrollingWidth }}
    >
      {rows.map((row, offset) => (
        <TableRow
          key={row.id}
          row={row}
          index={startIndex + offset}
          height={rowHeight}
          frames={frames}
          linkTexts={valuesByRow[offset].map(value =>
            listScalarValues(value).some(isLinkValue)
              ? formatFieldValue(value)
              : null,
          )}
          isHighlighted={isFrozen && row === selectedCell?.row}
          reader={viewModel.reader}
          formatCell={formatCell}
          onPressCell={viewModel.pressCell}
          onLongPressCell={viewModel.openCellMenu}
        />
      ))}
      {selectedCell &&
        (selectedCell.columnIndex === 0) === isFrozen &&
        renderSelection(selectedCell)}
    </View>
  );
}
