import { useMemo, useState } from 'react';
import type { QueryResult } from '../../../components';
import {
  useFrameTool,
  useViewport,
  type FrameTool,
  type ViewportController,
} from '../../../components/viewport';
import { useMembers, type MembersById } from '../../../hooks/useMembers';
import { findFrameAt, getBounds, type Point } from '../../../models/geometry';
import {
  listLayoutMemberIds,
  listLiveItems,
  type LayoutBody,
  type LayoutItem,
} from '../../../models/objectTypes/layout';
import {
  MIN_ITEM_SIZE,
  setItemFrame,
} from '../../../services/layouts/layoutItems';
import { LAYOUT_GRID_SIZE } from '../../../services/layouts/placement';
import type { EditorProps } from '../../EditorProps';
import { useModalState, type ModalState } from '../../shared/useModalState';
import { useLayoutActions, type LayoutActions } from './useLayoutActions';
import { useLayoutExport, type LayoutExport } from './useLayoutExport';

/** Views are rasterised at their natural size, so they blur at a larger scale. */
const MAX_SCALE = 2;
const FIT_PADDING = 16;

/** In `pan` mode, one finger moves the viewport even where cards cover it. */
type LayoutMode = 'select' | 'pan';

export interface LayoutViewModel
  extends LayoutActions,
    LayoutExport,
    ModalState<'addObject' | 'arrange'> {
  members: QueryResult<MembersById>;
  /** The text items and the cards of live objects. */
  items: LayoutItem[];
  selectedItem: LayoutItem | undefined;
  mode: LayoutMode;
  viewport: ViewportController;
  frameTool: FrameTool;
  setMode: (mode: LayoutMode) => void;
  /** Keeps its identity, so that items can be memoized. */
  selectItem: (itemId: string) => void;
  /** Selects the item at `point`, or opens it when it is already selected. */
  handleTap: (point: Point) => void;
}

export function useLayoutViewModel(
  props: EditorProps<LayoutBody>,
): LayoutViewModel {
  const { object, session } = props;
  const storedItems = object.body.items;
  const members = useMembers(listLayoutMemberIds(storedItems));
  const items = useMemo(
    () => (members.data ? listLiveItems(storedItems, members.data) : []),
    [members.data, storedItems],
  );
  const [mode, setMode] = useState<LayoutMode>('select');
  const [selectedId, selectItem] = useState<string | null>(null);
  const viewport = useViewport({
    contentBounds: getBounds(items),
    maxScale: MAX_SCALE,
    padding: FIT_PADDING,
  });
  const frameTool = useFrameTool({
    viewport,
    items,
    selectedId,
    gridSize: LAYOUT_GRID_SIZE,
    minSize: MIN_ITEM_SIZE,
    onSelect: selectItem,
    onChange: (itemId, frame) =>
      session.updateBody(body => setItemFrame(body, itemId, frame)),
  });
  const actions = useLayoutActions(
    props,
    viewport.getVisibleCenter,
    revealItem,
  );
  const layoutExport = useLayoutExport(object.title, items);
  const modalState = useModalState<'addObject' | 'arrange'>();

  function revealItem(item: LayoutItem): void {
    setMode('select');
    selectItem(item.id);
    viewport.revealFrame(item);
  }

  function handleTap(point: Point): void {
    const item = findFrameAt(items, point);
    if (item?.id === selectedId) {
      actions.openItem(item);
    } else {
      selectItem(item?.id ?? null);
    }
  }

  return {
    ...actions,
    ...layoutExport,
    ...modalState,
    members,
    items,
    selectedItem: items.find(({ id }) => id === selectedId),
    mode,
    viewport,
    frameTool,
    setMode,
    selectItem,
    handleTap,
  };
}
