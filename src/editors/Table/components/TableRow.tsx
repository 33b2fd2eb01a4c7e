import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useStyles } from '../../../components';
import type { FormatCell } from '../../../hooks/useCellFormatter';
import { TITLE_COLUMN_ID } from '../../../models/objectTypes/table';
import type { ObjectHeader } from '../../../models/records';
import type { CellReader } from '../../../services/tables/CellReader';
import { createStyles } from '../styles/Grid.styles';
import type { ColumnFrame } from '../viewmodel/gridLayout';
import type { CellHandler } from '../viewmodel/useCellActions';
import { CellContent } from './CellContent';

interface TableRowProps {
  row: ObjectHeader;
  index: number;
  height: number;
  frames: readonly ColumnFrame[];
  /** One per frame: the text of a cell that holds links, or null. */
  linkTexts: readonly (string | null)[];
  isHighlighted: boolean;
  reader: CellReader;
  formatCell: FormatCell;
  onPressCell: CellHandler;
  onLongPressCell: CellHandler;
}

/** One pane's part of a row. */
function RowCells(props: TableRowProps): ReactElement {
  const { row, index, height, frames, linkTexts, reader, formatCell } = props;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View
      style={[
        styles.row,
        { top: index * height, left: frames.at(0)?.left, height },
      ]}
    >
      {frames.map(({ column, width }, frameIndex) => {
        const value = reader.readCell(row, column.id);
        const text = linkTexts[frameIndex] ?? formatCell(value, column);
        return (
          <Pressable
            key={column.id}
            role="button"
            aria-label={t('table.cellLabel', {
              column: column.label,
              position: index + 1,
              value: text || t('fields.empty'),
            })}
            onPress={() => props.onPressCell(row.id, column.id)}
            onLongPress={() => props.onLongPressCell(row.id, column.id)}
            style={({ pressed }) => [
              styles.cell,
              column.id === TITLE_COLUMN_ID && styles.frozenCell,
              props.isHighlighted && styles.highlighted,
              pressed && styles.pressed,
              { width },
            ]}
          >
            <CellContent
              column={column}
              value={value}
              text={text}
              isHighlighted={props.isHighlighted}
            />
          </Pressable>
        );
      })}
    </View>
  );
}

function arePropsEqual(
  { linkTexts: previousTexts, ...previous }: TableRowProps,
  { linkTexts: nextTexts, ...next }: TableRowProps,
): boolean {
  return shallowEqual(previous, next) && shallowEqual(previousTexts, nextTexts);
}

export const TableRow = memo(RowCells, arePropsEqual);
