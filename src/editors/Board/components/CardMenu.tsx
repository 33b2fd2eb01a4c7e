import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, OptionSheet } from '../../../components';
import { useMoveActions } from '../../../components/drag';
import { findPreviousId } from '../../../services/containers/memberIds';
import type {
  BoardViewModel,
  ColumnView,
} from '../viewmodel/useBoardViewModel';

interface CardSheetsProps {
  board: BoardViewModel;
  column: ColumnView;
  cardIndex: number;
}

function CardSheets({
  board,
  column,
  cardIndex,
}: CardSheetsProps): ReactElement {
  const { t } = useTranslation();
  const card = column.cards[cardIndex];
  const title = card.title || t('objects.untitled');
  const listMoveActions = useMoveActions(
    column.cards.length,
    (_fromIndex, toIndex) =>
      board.moveCard(card.id, {
        columnId: column.id,
        previousId: findPreviousId(column.cards, card.id, toIndex),
      }),
  );

  return (
    <>
      <ActionSheet
        {...board.getModalProps('cardMenu')}
        title={title}
        subtitle={column.name}
        actions={[
          {
            icon: 'arrow-right',
            label: t('members.moveTo'),
            disabled: board.columns.length === 1,
            onPress: () => board.openModal('moveCard'),
          },
          ...listMoveActions(cardIndex),
          {
            icon: 'minus-circle-outline',
            label: t('board.removeCard'),
            description: t('members.removeDescription'),
            isDestructive: true,
            onPress: () => board.removeCard(card.id),
          },
        ]}
      />
      <OptionSheet
        {...board.getModalProps('moveCard')}
        title={t('members.moveTo')}
        subtitle={title}
        options={board.columns.map(({ id, name }) => ({
          value: id,
          label: name,
        }))}
        value={column.id}
        onChange={columnId => {
          if (columnId !== column.id) {
            board.moveCard(card.id, { columnId, previousId: null });
          }
        }}
      />
    </>
  );
}

export function CardMenu({
  board,
}: {
  board: BoardViewModel;
}): ReactElement | null {
  for (const column of board.columns) {
    const index = column.cards.findIndex(
      ({ id }) => id === board.selectedCardId,
    );
    if (index >= 0) {
      return <CardSheets board={board} column={column} cardIndex={index} />;
    }
  }
  return null;
}
