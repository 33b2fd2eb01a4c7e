import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import type { QueryResult } from '../../../components';
import { useLatestCallback } from '../../../components/drag/useLatestCallback';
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
import { useNodeActions, type NodeActions } from './useNodeActions';
import { useNodeRows, type NodeRowData } from './useNodeRows';

type SheetName = 'add' | 'edge' | 'menu';
type AddMode = 'addObject' | 'addChild' | 'addPeer';

export interface RowHandlers {
  /** Selects the row, or opens its object when it is selected already. */
  pressRow: (row: NodeRowData) => void;
  openMenu: (row: NodeRowData) => void;
  toggleCollapsed: (row: NodeRowData) => void;
}

export interface HierarchyViewModel {
  members: QueryResult<MembersById>;
  rows: NodeRowData[];
  /** Undefined only when there are no rows. */
  selectedRow: NodeRowData | undefined;
  parentRow: NodeRowData | undefined;
  excludedIds: string[];
  visibleSheet: SheetName | null;
  addMode: AddMode;
  actions: NodeActions;
  /** Keeps its identity, so that rows can be memoized. */
  rowHandlers: RowHandlers;
  openSheet: (sheetName: SheetName) => void;
  openAddSheet: (addMode: AddMode) => void;
  closeSheet: () => void;
  addNodes: (source: MemberSource) => Promise<void>;
}

export function useHierarchyViewModel(
  props: EditorProps<HierarchyBody>,
): HierarchyViewModel {
  const { object, session } = props;
  const addMembers = useAddMembers(props);
  const [selectedId, setSelectedId] = useState<string>();
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);
  const [addMode, setAddMode] = useState<AddMode>('addObject');
  const nodeIds = listNodeIds(object.body);
  const members = useMembers(nodeIds);
  const rows = useNodeRows(object.body, members.data);
  const selectedRow = rows.find(row => row.id === selectedId) ?? rows.at(0);
  const actions = useNodeActions(session, rows, selectedRow);

  function openSheet(sheetName: SheetName): void {
    Keyboard.dismiss();
    setVisibleSheet(sheetName);
  }

  async function addNodes(source: MemberSource): Promise<void> {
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
  }

  const pressRow = useLatestCallback((row: NodeRowData) => {
    if (row.id === selectedId) {
      actions.openObject?.();
    } else {
      setSelectedId(row.id);
    }
  });

  const rowHandlers = useMemo<RowHandlers>(
    () => ({
      pressRow,
      openMenu: ({ id }) => {
        setSelectedId(id);
        setVisibleSheet('menu');
      },
      toggleCollapsed: ({ id, isCollapsed }) => {
        setSelectedId(id);
        session.updateBody(body => setCollapsed(body, id, !isCollapsed));
      },
    }),
    [pressRow, session],
  );

  return {
    members,
    rows,
    selectedRow,
    parentRow: rows.find(row => row.id === selectedRow?.parentId),
    excludedIds: [object.id, ...nodeIds],
    visibleSheet,
    addMode,
    actions,
    rowHandlers,
    openSheet: sheetName => {
      // The default selection is the first row, which an action may move.
      setSelectedId(selectedRow?.id);
      openSheet(sheetName);
    },
    openAddSheet: mode => {
      setAddMode(mode);
      openSheet('add');
    },
    closeSheet: () => setVisibleSheet(null),
    addNodes,
  };
}
