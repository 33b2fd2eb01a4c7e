import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../../components';
import { useMoveActions } from '../../../components/drag';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { HierarchyBody } from '../../../models/outline';
import type { EditActions } from '../../../services/editing/EditActions';
import {
  indentNode,
  moveNode,
  outdentNode,
  removeNode,
  reorderNode,
  setAllCollapsed,
  setEdgeKind,
} from '../../../services/hierarchies/hierarchyNodes';
import { findDropPosition } from '../../../services/hierarchies/hierarchyRows';
import { useUndoableUpdate } from '../../shared/items/useUndoableUpdate';
import type { NodeRowData } from './useNodeRows';

/** An action is undefined when it does not apply to the selected row. */
export interface NodeActions {
  openObject?: () => void;
  indentRow?: () => void;
  outdentRow?: () => void;
  /** Rejects with `DependencyCycleError` or `LinkKindLengthError`. */
  saveEdgeKind?: (kind: string) => Promise<void>;
  menuActions: SheetAction[];
  /** Applies to any row. `toIndex` is its index after the drag. */
  dropRow: (fromIndex: number, toIndex: number) => Promise<void>;
}

export function useNodeActions(
  session: EditActions<HierarchyBody>,
  rows: readonly NodeRowData[],
  row: NodeRowData | undefined,
  selectNode: (nodeId: string | undefined) => void,
): NodeActions {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const runAction = useActionRunner();
  const updateWithUndo = useUndoableUpdate(session);
  const siblings = rows.filter(({ parentId }) => parentId === row?.parentId);
  const listMoveActions = useMoveActions(siblings.length, moveRow);

  function moveRow(fromIndex: number, toIndex: number): void {
    const { id } = siblings[fromIndex];
    session.updateBody(body => reorderNode(body, id, siblings[toIndex].id));
    // The row may have been selected only because it was the first.
    selectNode(id);
  }

  function removeRow(removedRow: NodeRowData): void {
    updateWithUndo(
      body => removeNode(body, removedRow.id),
      t('hierarchy.removed'),
    );
    selectNode(rows[rows.indexOf(removedRow) - 1]?.id);
  }

  /** A changed edge can close a dependency cycle, so the draft changes only after the commit. */
  function commitEdges(
    applyUpdate: (body: HierarchyBody) => HierarchyBody,
  ): Promise<void> {
    return session.runTransaction((transaction, hierarchy) =>
      transaction.saveObjects([
        { ...hierarchy, body: applyUpdate(hierarchy.body) },
      ]),
    );
  }

  async function dropRow(fromIndex: number, toIndex: number): Promise<void> {
    const { id } = rows[fromIndex];
    const position = findDropPosition(rows, fromIndex, toIndex);
    if (position !== null) {
      await runAction(() => commitEdges(body => moveNode(body, id, position)));
      selectNode(id);
    }
  }

  if (row === undefined) {
    return { menuActions: [], dropRow };
  }
  const { id } = row;
  const index = siblings.indexOf(row);
  const isLive = row.typeId !== null;
  const isNested = row.parentId !== null;
  const hasCollapsedRows = rows.some(
    ({ isCollapsed, descendantCount }) => isCollapsed && descendantCount > 0,
  );
  const openObject = (): void => openScreen('ObjectEditor', { objectId: id });

  return {
    dropRow,
    openObject: isLive ? openObject : undefined,
    indentRow:
      index > 0
        ? () =>
            runAction(() =>
              commitEdges(body => indentNode(body, id, siblings[index - 1].id)),
            )
        : undefined,
    outdentRow: isNested
      ? () => runAction(() => commitEdges(body => outdentNode(body, id)))
      : undefined,
    saveEdgeKind: isNested
      ? kind => commitEdges(body => setEdgeKind(body, id, kind))
      : undefined,
    menuActions: [
      {
        icon: 'arrow-expand',
        label: t('members.open'),
        disabled: !isLive,
        onPress: openObject,
      },
      ...listMoveActions(index),
      {
        icon: hasCollapsedRows
          ? 'unfold-more-horizontal'
          : 'unfold-less-horizontal',
        label: t(
          hasCollapsedRows ? 'hierarchy.expandAll' : 'hierarchy.collapseAll',
        ),
        onPress: () =>
          session.updateBody(body => setAllCollapsed(body, !hasCollapsedRows)),
      },
      {
        icon: 'minus-circle-outline',
        label: t('hierarchy.remove'),
        description: isLive ? t('members.removeDescription') : undefined,
        isDestructive: true,
        onPress: () => removeRow(row),
      },
    ],
  };
}
