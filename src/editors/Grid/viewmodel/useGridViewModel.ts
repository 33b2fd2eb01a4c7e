import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar, type QueryResult } from '../../../components';
import type { DropEvent } from '../../../components/drag';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { GridBody, GridPosition } from '../../../models/objectTypes/grid';
import {
  findFreePosition,
  normalizeGrid,
} from '../../../services/grids/gridCells';
import type { EditorProps } from '../../EditorProps';
import { useModalState, type ModalState } from '../../shared/useModalState';
import { listCards, type CardCell, type GridSlot } from './gridSlots';
import { useFieldEditing, type FieldEditing } from './useFieldEditing';
import { useGridActions, type GridActions } from './useGridActions';
import { useSlotRows } from './useSlotRows';

type GridModal =
  | 'addObject'
  | 'cell'
  | 'col'
  | 'dropAutomations'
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
  const modals = useModalState<GridModal>();
  const actions = useGridActions(props);
  const [selectedPosition, selectPosition] = useState({ row: 0, col: 0 });

  const body = useMemo(() => normalizeGrid(object.body), [object.body]);
  const { query, rows } = useSlotRows(body);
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
