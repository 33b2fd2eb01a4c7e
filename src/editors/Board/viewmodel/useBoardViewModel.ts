import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryResult } from '../../../components';
import type { DropEvent } from '../../../components/drag';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import {
  listLiveMembers,
  useMembers,
  type MembersById,
} from '../../../hooks/useMembers';
import type { DropTrigger } from '../../../models/automations/triggers';
import { getLocalDay } from '../../../models/dates';
import type { ObjectListItem } from '../../../models/objectList';
import {
  listCardIds,
  listColumns,
  type BoardBody,
  type BoardColumn,
} from '../../../models/objectTypes/board';
import {
  placeCards,
  removeCards,
  type CardTarget,
} from '../../../services/boards/boardCards';
import {
  filterCards,
  type CardFilter,
} from '../../../services/boards/cardFilter';
import { findPreviousId } from '../../../services/containers/memberIds';
import type { MemberSource } from '../../../services/containers/members';
import type { EditorProps } from '../../EditorProps';
import { useDropAutomations } from '../../shared/automations/useDropAutomations';
import { useUndoableUpdate } from '../../shared/items/useUndoableUpdate';
import { useMemberPaging } from '../../shared/members/useMemberPaging';
import { useModalState, type ModalState } from '../../shared/useModalState';
import { useColumnActions, type ColumnActions } from './useColumnActions';

const PAGE_SIZE = 20;

type BoardModal =
  | 'addColumn'
  | 'addExisting'
  | 'addObject'
  | 'cardMenu'
  | 'columnMenu'
  | 'columnStatus'
  | 'dropAutomations'
  | 'moveCard'
  | 'renameColumn';

export interface ColumnView extends BoardColumn {
  /** Whether the column has a live card, even one that the filter hides. */
  hasCards: boolean;
  /** The live cards that match the filter. */
  cards: ObjectListItem[];
  /** The mounted part of `cards`. */
  shownCards: ObjectListItem[];
  dropTrigger: DropTrigger;
  /** Says what a drop runs, if anything. */
  dropHint: string | undefined;
}

export interface BoardViewModel extends ColumnActions, ModalState<BoardModal> {
  query: QueryResult<MembersById>;
  columns: ColumnView[];
  /** The column that the entry bar and the column modals act on. */
  selectedColumn: ColumnView | undefined;
  selectColumn: (columnId: string) => void;
  selectedCardId: string | null;
  filter: CardFilter | null;
  setFilter: (filter: CardFilter | null) => void;
  isEntryOpen: boolean;
  openEntry: () => void;
  closeEntry: () => void;
  showMore: (column: ColumnView) => void;
  /** Adds to the selected column. */
  addCards: (source: MemberSource) => Promise<boolean>;
  moveCard: (cardId: string, target: CardTarget) => Promise<boolean>;
  dropCard: (event: DropEvent) => Promise<boolean>;
  removeCard: (cardId: string) => void;
  openCard: (cardId: string) => void;
  openCardMenu: (cardId: string) => void;
}

export function useBoardViewModel({
  object: { id: boardId, body },
  session,
}: EditorProps<BoardBody>): BoardViewModel {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const runAction = useActionRunner();
  const updateWithUndo = useUndoableUpdate(session);
  const { formatDropHint, runDropAutomations } = useDropAutomations();
  const today = getLocalDay(useFormatters().now);
  const modals = useModalState<BoardModal>();
  const [filter, setFilter] = useState<CardFilter | null>(null);
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const [selectedColumnId, selectColumn] = useState<string | null>(null);
  const [selectedCardId, selectCard] = useState<string | null>(null);

  const query = useMembers(listCardIds(body));
  const isLiveCard = (cardId: string): boolean =>
    query.data?.has(cardId) ?? true;
  const columnActions = useColumnActions(session, isLiveCard);
  const filteredColumns = listColumns(body).map(column => {
    const cards = listLiveMembers(column.cardIds, query.data);
    return {
      ...column,
      hasCards: cards.length > 0,
      cards: filter ? filterCards(cards, filter, today) : cards,
    };
  });
  const paging = useMemberPaging(
    filteredColumns.map(column => column.cards),
    PAGE_SIZE,
    JSON.stringify({ isLoaded: query.data !== undefined, filter }),
  );
  const getDropTrigger = (columnId: string): DropTrigger => ({
    kind: 'boardDrop',
    objectId: boardId,
    columnId,
  });
  const columns = filteredColumns.map(column => ({
    ...column,
    shownCards: column.cards.filter(paging.isShown),
    dropTrigger: getDropTrigger(column.id),
    dropHint: formatDropHint(getDropTrigger(column.id)),
  }));
  const findColumn = (columnId: string | null): ColumnView | undefined =>
    columns.find(({ id }) => id === columnId);
  const selectedColumn = findColumn(selectedColumnId) ?? columns.at(0);

  /** Every card that is dragged, moved by menu or added to a column goes through here. */
  function receiveCards(
    source: MemberSource,
    target: CardTarget,
  ): Promise<boolean> {
    return runAction(() =>
      session.runTransaction((transaction, board) =>
        placeCards(transaction, board, source, target),
      ),
    );
  }

  async function moveCard(
    cardId: string,
    target: CardTarget,
  ): Promise<boolean> {
    const isReordering = findColumn(target.columnId)?.cardIds.includes(cardId);
    const isStored = await receiveCards(
      { kind: 'existing', objectIds: [cardId] },
      target,
    );
    if (isStored && !isReordering) {
      // Not awaited, because the drag ends only when this function resolves.
      runDropAutomations(getDropTrigger(target.columnId), cardId);
    }
    return isStored;
  }

  async function dropCard({ source, target }: DropEvent): Promise<boolean> {
    const card = findColumn(source.zoneId)?.shownCards[source.index];
    const column = findColumn(target.zoneId);
    if (!card || !column) {
      return false;
    }
    const previousId = findPreviousId(column.shownCards, card.id, target.index);
    return moveCard(card.id, { columnId: column.id, previousId });
  }

  const openCard = useLatestCallback((objectId: string) =>
    openScreen('ObjectEditor', { objectId }),
  );
  const openCardMenu = useLatestCallback((cardId: string) => {
    selectCard(cardId);
    modals.openModal('cardMenu');
  });

  return {
    ...modals,
    ...columnActions,
    query,
    columns,
    selectedColumn,
    selectColumn,
    selectedCardId,
    filter,
    setFilter,
    isEntryOpen,
    openEntry: () => {
      // A filter could hide the new card.
      setFilter(null);
      setIsEntryOpen(true);
    },
    closeEntry: () => setIsEntryOpen(false),
    showMore: column => paging.showMore(column.cards),
    addCards: async source =>
      selectedColumn !== undefined &&
      receiveCards(source, { columnId: selectedColumn.id }),
    moveCard,
    dropCard,
    removeCard: cardId =>
      updateWithUndo(
        current => removeCards(current, [cardId]),
        t('board.removed'),
      ),
    openCard,
    openCardMenu,
  };
}
