import { listSegments } from '../../../src/components/drag/listSegments';

const ITEM_HEIGHTS = [50, 70, 50, 50, 50];

test('replaces each run of items outside the range with one spacer', () => {
  expect(listSegments(ITEM_HEIGHTS, { start: 130, end: 160 }, [])).toEqual([
    { kind: 'spacer', index: 0, height: 120 },
    { kind: 'item', index: 2 },
    { kind: 'spacer', index: 3, height: 100 },
  ]);
});

test('mounts a pinned item outside the range', () => {
  expect(listSegments(ITEM_HEIGHTS, { start: 0, end: 40 }, [3])).toEqual([
    { kind: 'item', index: 0 },
    { kind: 'spacer', index: 1, height: 120 },
    { kind: 'item', index: 3 },
    { kind: 'spacer', index: 4, height: 50 },
  ]);
});
