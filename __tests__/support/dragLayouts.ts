import type {
  DragLayout,
  ScrollViewLayout,
  ZoneLayout,
} from '../../src/components/drag/types';

const page: ScrollViewLayout = {
  id: 'page',
  axis: 'y',
  rect: { x: 0, y: 0, width: 300, height: 400 },
  initialOffset: 0,
};
const rows = {
  rect: { x: 0, y: 100, width: 300, height: 500 },
  scrollViews: [page],
};

/** The first of four rows is lifted. The rows start at y=100 in a scrolling page. */
export const listLayout: DragLayout = {
  variant: 'row',
  source: { zoneId: 'rows', index: 0 },
  itemRect: { x: 0, y: 100, width: 300, height: 50 },
  originInArea: { x: 0, y: 0 },
  pointer: { x: 150, y: 120 },
  area: rows,
  zones: [
    { ...rows, id: 'rows', kind: 'list', itemHeights: [50, 100, 50, 300] },
  ],
};

const areaRect = { x: 0, y: 0, width: 220, height: 400 };

function createColumn(id: string, x: number, cardCount: number): ZoneLayout {
  return {
    id,
    kind: 'list',
    rect: { x, y: 0, width: 100, height: cardCount * 100 },
    itemHeights: Array(cardCount).fill(100),
    scrollViews: [
      { id: 'board', axis: 'x', rect: areaRect, initialOffset: 0 },
      { id, axis: 'y', rect: { ...areaRect, x, width: 100 }, initialOffset: 0 },
    ],
  };
}

/** The only card of `todo` is lifted. `done` is empty and out of view. */
export const boardLayout: DragLayout = {
  variant: 'card',
  source: { zoneId: 'todo', index: 0 },
  itemRect: { x: 0, y: 0, width: 100, height: 100 },
  originInArea: { x: 0, y: 0 },
  pointer: { x: 50, y: 50 },
  area: { rect: areaRect, scrollViews: [] },
  zones: [
    createColumn('todo', 0, 1),
    createColumn('doing', 110, 6),
    createColumn('done', 220, 0),
  ],
};

function createCell(id: string, x: number, y: number): ZoneLayout {
  const rect = { x, y, width: 100, height: 100 };
  return { id, kind: 'cell', rect, itemHeights: [], scrollViews: [] };
}

/** The item of `a1` is lifted in a grid of two rows and two columns. */
export const gridLayout: DragLayout = {
  ...boardLayout,
  source: { zoneId: 'a1', index: 0 },
  zones: [
    createCell('a1', 0, 0),
    createCell('b1', 110, 0),
    createCell('a2', 0, 110),
    createCell('b2', 110, 110),
  ],
};

export const boardOffsets = { board: 0, todo: 0, doing: 0, done: 0 };
