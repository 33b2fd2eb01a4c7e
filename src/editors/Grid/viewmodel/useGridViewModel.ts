import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar, type QueryResult } from '../../../components';
import type { DropEvent } from '../../../components/drag';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMemberObjects } from '../../../hooks/useMembers';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import { useRowColumns } from '../../../hooks/useRowColumns';
import { getLocalDay } from '../../../models/dates';
import {
  listObjectIds,
  type GridBody,
  type GridPosition,
} from '../../../models/objectTypes/grid';
import {
  findFreePosition,
  normalizeGrid,
} from '../../../services/grids/gridCells';
import type { EditorProps } from '../../EditorProps';
import { useModalState, type ModalState } from '../../shared/useModalState';
import {
  listCards,
  listSlotRows,
  type CardCell,
  type GridSlot,
} from './gridSlots';
import { useFieldEditing, type FieldEditing } from './useFieldEditing';
import { useGridActions, type GridActions } from './useGridActions';

type GridModal =
  | 'addObject'
  | 'cell'
  | 'col'
  | 'fields'
  | 'header'
  | 'move'
  | 'row';

export interface GridViewModel
  extends GridActions,
    FieldEditing,
    ModalState<GridModal> {
  query: QueryResult<unknown>;
  body: GridBody;
  rows: GridSlot[][];
  cards: CardCell[];
  /** The slot that the modals act on. */
  selectedSlot: GridSlot;
  openSlotModal: (slot: GridSlot, modal: GridModal) => void;
  /** Passes the first free slot, which may start a new row, or reports that the grid is full. */
  fillFreeSlot: (fillSlot: (slot: GridSlot) => void) => void;
  dropCell: (event: DropEvent) => void;
  openObject: (objectId: string) => void;
}

export function useGridViewModel(props: EditorProps<GridBody>): GridViewModel {
  const { object, session } = props;
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const { showSnackbar } = useSnackbar();
  const { getType } = useObjectTypes();
  const today = getLocalDay(useFormatters().now);
  const modals = useModalState<GridModal>();
  const actions = useGridActions(props);
  const [selectedPosition, selectPosition] = useState({ row: 0, col: 0 });

  const body = useMemo(() => normalizeGrid(object.body), [object.body]);
  const query = useMemberObjects(listObjectIds(body));
  const getRowColumns = useRowColumns([...(query.data?.values() ?? [])]);
  const rows = listSlotRows(body, query.data, getType, getRowColumns, today);
  const slots = rows.flat();
  const cards = listCards(slots);
  const editing = useFieldEditing(
    session,
    cards.flatMap(card => card.shownFields),
  );

  function getSlot(position: GridPosition): GridSlot {
    return (
      rows[position.row]?.[position.col] ?? {
        id: 'new',
        position,
        cell: undefined,
      }
    );
  }

  function openSlotModal({ position }: GridSlot, modal: GridModal): void {
    editing.setActiveField(undefined);
    selectPosition(position);
    modals.openModal(modal);
  }

  function fillFreeSlot(fillSlot: (slot: GridSlot) => void): void {
    const cells = slots.flatMap(slot => slot.cell ?? []);
    const position = findFreePosition({ ...body, cells });
    if (position) {
      fillSlot(getSlot(position));
    } else {
      showSnackbar({ message: t('grid.full') });
    }
  }

  function dropCell({ source, target }: DropEvent): void {
    const cell = slots.find(({ id }) => id === source.zoneId)?.cell;
    const position = slots.find(({ id }) => id === target.zoneId)?.position;
    if (cell && position) {
      actions.moveCell(cell.id, position);
    }
  }

  return {
    ...modals,
    ...actions,
    ...editing,
    query,
    body,
    rows,
    cards,
    selectedSlot: getSlot(selectedPosition),
    openSlotModal,
    fillFreeSlot,
    dropCell,
    openObject: objectId => openScreen('ObjectEditor', { objectId }),
  };
}
