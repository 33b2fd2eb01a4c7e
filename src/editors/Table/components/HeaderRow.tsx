import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Icon, Touchable, useStyles } from '../../../components';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import { TITLE_COLUMN_ID } from '../../../models/objectTypes/table';
import { createStyles } from '../styles/Grid.styles';
import type { ColumnFrame } from '../viewmodel/gridLayout';
import { getValueKind } from '../viewmodel/selection';
import { getKindName } from './columnKinds';
import { FrozenBand, type GridPartProps } from './FrozenBand';

interface HeaderCellProps {
  frame: ColumnFrame;
  isNumeric: boolean;
  isSelected: boolean;
  onPress: (columnId: string) => void;
}

function ColumnHeader({
  frame: { column, width },
  isNumeric,
  isSelected,
  onPress,
}: HeaderCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const kindName = getKindName(column.kind, t);

  return (
    <Touchable
      aria-label={t('table.column.header', {
        label: column.label,
        kind: kindName,
      })}
      onPress={() => onPress(column.id)}
      style={[
        styles.bandCell,
        column.id === TITLE_COLUMN_ID && styles.frozenCell,
        isSelected && styles.highlighted,
        { width },
      ]}
    >
      <AppText
        variant="secondaryStrong"
        color={isSelected ? 'primaryStrong' : 'text'}
        numberOfLines={1}
        style={isNumeric && styles.number}
      >
        {column.label}
      </AppText>
      <AppText
        variant="caption"
        color={isSelected ? 'primaryStrong' : 'textSecondary'}
        numberOfLines={1}
        style={isNumeric && styles.number}
      >
        {kindName}
      </AppText>
    </Touchable>
  );
}

const HeaderCell = memo(ColumnHeader);

export function HeaderRow({
  viewModel,
  viewport,
}: GridPartProps): ReactElement {
  const { allRows, reader, selection } = viewModel;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const openMenu = useLatestCallback((columnId: string) =>
    viewModel.openColumnModal(columnId, 'columnMenu'),
  );

  function renderCell(frame: ColumnFrame): ReactElement {
    return (
      <HeaderCell
        key={frame.column.id}
        frame={frame}
        isNumeric={getValueKind(frame.column, allRows, reader) === 'number'}
        isSelected={frame.column.id === selection?.columnId}
        onPress={openMenu}
      />
    );
  }

  return (
    <FrozenBand
      viewport={viewport}
      frozenCell={viewport.layout.frozenFrames.map(renderCell)}
      style={styles.header}
    >
      {viewport.scrollingFrames.map(renderCell)}
      <Touchable
        aria-label={t('table.column.add')}
        onPress={() => viewModel.showModal('newColumn')}
        style={styles.addColumn}
      >
        <Icon name="plus" color="primaryStrong" />
      </Touchable>
    </FrozenBand>
  );
}
