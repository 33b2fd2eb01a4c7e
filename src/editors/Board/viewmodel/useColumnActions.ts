import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../hooks/usePlatform';
import type { BoardBody } from '../../../models/objectTypes/board';
import {
  TASK_STATUSES,
  type TaskStatus,
} from '../../../models/objectTypes/task';
import {
  addColumns,
  deleteColumn,
  moveColumn,
  updateColumn,
} from '../../../services/boards/boardColumns';
import type { EditActions } from '../../../services/editing/EditActions';
import { useUndoableUpdate } from '../../shared/items/useUndoableUpdate';

export interface ColumnActions {
  /** Returns the new column's id. */
  addColumn: (name: string) => string;
  addDefaultColumns: () => void;
  renameColumn: (columnId: string, name: string) => void;
  setColumnStatus: (columnId: string, status: TaskStatus | null) => void;
  moveColumn: (columnId: string, offset: number) => void;
  deleteColumn: (columnId: string) => void;
}

export function useColumnActions(
  session: EditActions<BoardBody>,
  isLiveCard: (cardId: string) => boolean,
): ColumnActions {
  const { t } = useTranslation();
  const { idGenerator } = usePlatform();
  const updateWithUndo = useUndoableUpdate(session);

  return {
    addColumn: name => {
      const id = idGenerator.createId();
      session.updateBody(body => addColumns(body, [{ id, name }]));
      return id;
    },
    addDefaultColumns: () => {
      const columns = TASK_STATUSES.map(status => ({
        id: idGenerator.createId(),
        name: t(`board.defaultColumns.${status}`),
        status,
      }));
      session.updateBody(body => addColumns(body, columns));
    },
    renameColumn: (columnId, name) =>
      session.updateBody(body => updateColumn(body, columnId, { name })),
    setColumnStatus: (columnId, status) =>
      session.updateBody(body => updateColumn(body, columnId, { status })),
    moveColumn: (columnId, offset) =>
      session.updateBody(body => moveColumn(body, columnId, offset)),
    deleteColumn: columnId =>
      updateWithUndo(
        body => deleteColumn(body, columnId, isLiveCard),
        t('board.columnDeleted'),
      ),
  };
}
