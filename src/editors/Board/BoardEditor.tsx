import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyPlaceholder, QueryBoundary, useStyles } from '../../components';
import type { BoardBody } from '../../models/objectTypes/board';
import type { EditorProps } from '../EditorProps';
import { DropAutomationSheet } from '../shared/automations/DropAutomationSheet';
import { CardsSkeleton } from '../shared/CardsSkeleton';
import { FullScreenLayout } from '../shared/FullScreenLayout';
import { AddModals } from './components/AddModals';
import { BoardColumns } from './components/BoardColumns';
import { BoardToolbar } from './components/BoardToolbar';
import { CardMenu } from './components/CardMenu';
import { ColumnMenu } from './components/ColumnMenu';
import { FilterBar } from './components/FilterBar';
import { createStyles } from './styles/BoardEditor.styles';
import { useBoardViewModel } from './viewmodel/useBoardViewModel';

export function BoardEditor(props: EditorProps<BoardBody>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const board = useBoardViewModel(props);
  const { selectedColumn, filter } = board;

  return (
    <FullScreenLayout
      {...props}
      variant="canvas"
      toolbar={<BoardToolbar board={board} />}
    >
      <View style={styles.page}>
        {selectedColumn ? (
          <>
            {filter && <FilterBar filter={filter} onChange={board.setFilter} />}
            <QueryBoundary query={board.query} skeleton={<CardsSkeleton />}>
              {() => <BoardColumns board={board} />}
            </QueryBoundary>
          </>
        ) : (
          <EmptyPlaceholder
            icon="view-column-outline"
            color="emerald"
            title={t('board.empty.title')}
            message={t('board.empty.message')}
            action={{
              label: t('board.empty.useDefaults'),
              onPress: board.addDefaultColumns,
            }}
          />
        )}
      </View>
      <AddModals board={board} object={props.object} />
      <CardMenu board={board} />
      {selectedColumn && <ColumnMenu board={board} column={selectedColumn} />}
      {selectedColumn && (
        <DropAutomationSheet
          {...props}
          {...board.getModalProps('dropAutomations')}
          trigger={selectedColumn.dropTrigger}
          subtitle={selectedColumn.name}
        />
      )}
    </FullScreenLayout>
  );
}
