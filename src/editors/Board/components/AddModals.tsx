import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptDialog } from '../../../components';
import { listCardIds, type BoardBody } from '../../../models/objectTypes/board';
import type { DataObject } from '../../../models/records';
import {
  AddMemberSheet,
  ExistingMemberSheet,
} from '../../shared/members/AddMemberSheet';
import type { BoardViewModel } from '../viewmodel/useBoardViewModel';

interface AddModalsProps {
  board: BoardViewModel;
  object: DataObject<BoardBody>;
}

export function AddModals({ board, object }: AddModalsProps): ReactElement {
  const { t } = useTranslation();
  const sheetProps = {
    title: t('board.addCardTo', { name: board.selectedColumn?.name ?? '' }),
    excludedIds: [object.id, ...listCardIds(object.body)],
    onAdd: board.addCards,
  };

  return (
    <>
      <AddMemberSheet
        {...board.getModalProps('addObject')}
        {...sheetProps}
        universeId={object.universeId}
      />
      <ExistingMemberSheet
        {...board.getModalProps('addExisting')}
        {...sheetProps}
      />
      <PromptDialog
        {...board.getModalProps('addColumn')}
        title={t('board.addColumn')}
        label={t('board.columnName')}
        confirmLabel={t('common.add')}
        canSubmit={name => name !== ''}
        onSubmit={name => board.selectColumn(board.addColumn(name))}
      />
    </>
  );
}
