import { useMemo, useState } from 'react';
import type { QueryResult } from '../../../components';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import { useMembers, type MembersById } from '../../../hooks/useMembers';
import { listNodeIds } from '../../../models/objectTypes/hierarchy';
import type { HierarchyBody } from '../../../models/outline';
import type { MemberSource } from '../../../services/containers/members';
import {
  addChildren,
  addSiblings,
  setCollapsed,
} from '../../../services/hierarchies/hierarchyNodes';
import type { EditorProps } from '../../EditorProps';
import { useAddMembers } from '../../shared/members/useAddMembers';
import { useModalState, type ModalState } from '../../shared/useModalState';
import { useNodeActions, type NodeActions } from './useNodeActions';
import { useNodeRows, type NodeRowData } from './useNodeRows';

type SheetName = 'add' | 'edge' | 'menu';
type AddMode = 'addObject' | 'addChild' | 'addPeer';

export interface RowHandlers {
  /** Selects the row, or opens its object when it is selected already. */
  pressRow: (row: NodeRowData) => void;
  dropRow: NodeActions['dropRow'];
  toggleCollapsed: (row: NodeRowData) => void;
}

export interface HierarchyViewModel extends ModalState<SheetName> {
  members: QueryResult<MembersById>;
  rows: NodeRowData[];
  /** Undefined only when there are no rows. */
  selectedRow: NodeRowData | undefined;
  parentRow: NodeRowData | undefined;
  excludedIds: string[];
  addMode: AddMode;
  actions: NodeActions;
  /** Keeps its identity, so that rows can be memoized. */
  rowHandlers: RowHandlers;
  openAddSheet: (addMode: AddMode) => void;
  addNodes: (source: MemberSource) => Promise<boolean>;
}

export function useHierarchyViewModel(
  props: EditorProps<HierarchyBody>,
): HierarchyViewModel {
  const { object, session } = props;
  const addMembers = useAddMembers(props);
  const [selectedId, setSelectedId] = useState<string>();
  const modals = useModalState<SheetName>();
  const [addMode, setAddMode] = useState<AddMode>('addObject');
  const nodeIds = listNodeIds(object.body);
  const members = useMembers(nodeIds);
  const rows = useNodeRows(object.body, members.data);
  const selectedRow = rows.find(row => row.id === selectedId) ?? rows.at(0);
  const actions = useNodeActions(session, rows, selectedRow, setSelectedId);

  async function addNodes(source: MemberSource): Promise<boolean> {
    let addedId: string | undefined;
    const isAdded = await addMembers(source, (body, objectIds) => {
      addedId = objectIds.at(-1);
      return addMode === 'addPeer' && selectedRow !== undefined
        ? addSiblings(body, selectedRow.id, objectIds)
        : addChildren(body, selectedRow?.id ?? null, objectIds);
    });
    if (isAdded) {
      setSelectedId(addedId);
    }
    return isAdded;
  }

  const pressRow = useLatestCallback((row: NodeRowData) => {
    if (row.id === selectedRow?.id) {
      actions.openObject?.();
    } else {
      setSelectedId(row.id);
    }
  });

  const dropRow = useLatestCallback(actions.dropRow);

  const rowHandlers = useMemo<RowHandlers>(
    () => ({
      pressRow,
      dropRow,
      toggleCollapsed: ({ id, isCollapsed }) => {
        setSelectedId(id);
        session.updateBody(body => setCollapsed(body, id, !isCollapsed));
      },
    }),
    [dropRow, pressRow, session],
  );

  return {
    ...modals,
    members,
    rows,
    selectedRow,
    parentRow: rows.find(row => row.id === selectedRow?.parentId),
    excludedIds: [object.id, ...nodeIds],
    addMode,
    actions,
    rowHandlers,
    openAddSheet: mode => {
      setAddMode(mode);
      modals.openModal('add');
    },
    addNodes,
  };
}
