import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, useStyles } from '../../components';
import { useMembers } from '../../hooks/useMembers';
import {
  findCell,
  listObjectIds,
  listPositionRows,
  type GridBody,
  type GridPosition,
} from '../../models/objectTypes/grid';
import { AssetImage } from '../images/AssetImage';
import { PreviewContent } from './PreviewParts';
import type { PreviewProps } from './PreviewProps';
import { createStyles } from './styles/GridPreview.styles';

const MAX_ROW_COUNT = 6;
const MAX_COLUMN_COUNT = 3;

export function GridPreview({
  object: { body },
}: PreviewProps<GridBody>): ReactElement {
  const styles = useStyles(createStyles);
  const { data } = useMembers(listObjectIds(body));
  const rows = listPositionRows(body).slice(0, MAX_ROW_COUNT);

  function renderCell(position: GridPosition): ReactElement {
    const cell = findCell(body.cells, position);
    if (cell?.kind === 'image') {
      return (
        <AssetImage
          key={position.col}
          assetKey={cell.ref}
          style={styles.cell}
        />
      );
    }
    const isHeader = cell?.kind === 'header';
    return (
      <View key={position.col} style={[styles.cell, isHeader && styles.header]}>
        <AppText variant="caption" numberOfLines={1} style={styles.text}>
          {isHeader ? cell.text : cell && data?.get(cell.ref)?.title}
        </AppText>
      </View>
    );
  }

  return (
    <PreviewContent style={styles.rows}>
      {rows.map((positions, row) => (
        <View key={row} style={styles.row}>
          {positions.slice(0, MAX_COLUMN_COUNT).map(renderCell)}
        </View>
      ))}
    </PreviewContent>
  );
}
