import { hierarchyType } from '../../../src/models/objectTypes/hierarchy';
import type { HierarchyBody } from '../../../src/models/outline';
import {
  addChildren,
  addSiblings,
  indentNode,
  moveNode,
  outdentNode,
  removeNode,
  reorderNode,
  setAllCollapsed,
  setCollapsed,
  setEdgeKind,
} from '../../../src/services/hierarchies/hierarchyNodes';
import {
  findDropPosition,
  listHierarchyRows,
} from '../../../src/services/hierarchies/hierarchyRows';
import { LinkKindLengthError } from '../../../src/services/links/linkErrors';

/** Each id is one letter, and each edge is a parent's letter and its child's. */
function createBody(ids: string, edges: string[]): HierarchyBody {
  return {
    nodes: [...ids].map(id => ({ id, isCollapsed: false })),
    edges: edges.map(([fromId, toId]) => ({ fromId, toId, kind: 'child' })),
  };
}

function createTitles(ids: Iterable<string>) {
  return new Map([...ids].map(id => [id, id.toUpperCase()]));
}

/** One dash for each level of depth. */
function formatRows(body: HierarchyBody, liveIds = 'abcdexy') {
  return listHierarchyRows(body, createTitles(liveIds))
    .map(({ id, depth }) => '-'.repeat(depth) + id)
    .join(' ');
}

// a -b --c -d e
const BODY = createBody('abcde', ['ab', 'bc', 'ad']);

test('adds children after the existing ones', () => {
  expect(formatRows(addChildren(BODY, 'a', ['x', 'y']))).toBe(
    'a -b --c -d -x -y e',
  );
});

test('adding a child expands its parent', () => {
  expect(
    formatRows(addChildren(setCollapsed(BODY, 'b', true), 'b', ['x'])),
  ).toBe('a -b --c --x -d e');
});

test('adds a peer after the subtree of a node', () => {
  expect(formatRows(addSiblings(BODY, 'b', ['x']))).toBe('a -b --c -x -d e');
});

test('does not add an object twice', () => {
  expect(addChildren(BODY, 'c', ['a'])).toEqual(BODY);
});

test('indents a node as the last child of its sibling', () => {
  expect(formatRows(indentNode(BODY, 'd', 'b'))).toBe('a -b --c --d e');
});

test('outdents a node with its descendants', () => {
  expect(formatRows(outdentNode(BODY, 'b'))).toBe('a -d b -c e');
});

const ROWS = listHierarchyRows(BODY, createTitles('abcde'));

test.each([
  ['at the top becomes a top-level row', 2, 0, 'c a -b -d e'],
  ['under an expanded row becomes its first child', 4, 1, 'a -e -b --c -d'],
  ['at the end of the top level stays there', 0, 4, 'e a -b --c -d'],
  ['after its sibling takes its descendants along', 1, 3, 'a -d -b --c e'],
  ['after a shallower row joins that level', 2, 3, 'a -b -d -c e'],
])('a row dropped %s', (_, fromIndex, toIndex, expected) => {
  const position = findDropPosition(ROWS, fromIndex, toIndex)!;

  expect(formatRows(moveNode(BODY, ROWS[fromIndex].id, position))).toBe(
    expected,
  );
});

test('a row cannot be dropped among its descendants', () => {
  expect(findDropPosition(ROWS, 0, 2)).toBeNull();
});

test('a moved node keeps its relation', () => {
  const body = outdentNode(setEdgeKind(BODY, 'c', 'peer'), 'c');

  expect(body.edges).toContainEqual({ fromId: 'a', toId: 'c', kind: 'peer' });
});

test.each([
  ['b', 'd', 'a -d -b --c e'],
  ['e', 'a', 'e a -b --c -d'],
])('moves %s to the position of %s', (nodeId, siblingId, expected) => {
  expect(formatRows(reorderNode(BODY, nodeId, siblingId))).toBe(expected);
});

test('the children of a removed node take its position', () => {
  expect(formatRows(removeNode(BODY, 'b'))).toBe('a -c -d e');
});

test('a collapsed node hides its descendants', () => {
  expect(formatRows(setCollapsed(BODY, 'a', true))).toBe('a e');
});

test('expands every node at once', () => {
  expect(
    formatRows(setAllCollapsed(setCollapsed(BODY, 'b', true), false)),
  ).toBe('a -b --c -d e');
});

test.each([
  [' inspired  by ', 'inspired by'],
  ['Depends on', 'depends-on'],
])('stores the relation %j as %j', (input, expected) => {
  expect(setEdgeKind(BODY, 'b', input).edges[0].kind).toBe(expected);
});

test('rejects an empty relation', () => {
  expect(() => setEdgeKind(BODY, 'b', ' ')).toThrow(LinkKindLengthError);
});

test('hides a deleted member without live descendants', () => {
  expect(formatRows(BODY, 'ade')).toBe('a -d e');
});

test('the children of a deleted member stay in position', () => {
  expect(formatRows(BODY, 'acde')).toBe('a -b --c -d e');
});

test('a connector line continues until the last child', () => {
  const rows = listHierarchyRows(BODY, createTitles('abcde'));

  expect(rows.map(row => row.lineDepths)).toEqual([[], [0], [0], [], []]);
});

test.each([
  ['a cycle', ['ab', 'bc', 'ca'], 'a -b --c'],
  ['two parents', ['ac', 'bc'], 'a b -c'],
  ['a missing parent', ['za', 'bc'], 'a b -c'],
])('shows each node once when a merge left %s', (_name, edges, expected) => {
  expect(formatRows(createBody('abc', edges))).toBe(expected);
});

test('a copy refers to the copied objects', () => {
  expect(
    hierarchyType.remapIds?.(createBody('ab', ['ab']), id => id.toUpperCase()),
  ).toEqual(createBody('AB', ['AB']));
});

test('converts to a nested Markdown list', () => {
  expect(
    hierarchyType.convertToMarkdown(
      setEdgeKind(BODY, 'd', 'peer'),
      createTitles('ade'),
    ),
  ).toBe('- A\n  - D (peer)\n- E');
});
