import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Toolbar } from '../../../components';
import type { BoardViewModel } from '../viewmodel/useBoardViewModel';
import { CardEntryBar } from './CardEntryBar';

export function BoardToolbar({
  board,
}: {
  board: BoardViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const disabled = board.columns.length === 0;

  if (board.isEntryOpen && !disabled) {
    return <CardEntryBar board={board} />;
  }
  return (
    <Toolbar
      items={[
        {
          icon: 'card-plus-outline',
          label: t('board.addCard'),
          disabled,
          onPress: board.openEntry,
        },
        {
          icon: 'table-column-plus-after',
          label: t('board.addColumn'),
          onPress: () => board.openModal('addColumn'),
        },
        {
          icon: 'link-variant-plus',
          label: t('members.addExisting'),
          disabled,
          onPress: () => board.openModal('addExisting'),
        },
        {
          icon: 'filter-outline',
          label: t('board.filter.title'),
          disabled,
          isSelected: board.filter !== null,
          onPress: () =>
            board.setFilter(board.filter ? null : { text: '', state: 'all' }),
        },
      ]}
    />
  );
}
