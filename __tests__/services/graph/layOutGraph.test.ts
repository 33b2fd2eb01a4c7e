import { intersectsFrame } from '../../../src/models/geometry';
import { layOutGraph } from '../../../src/services/graph/layOutGraph';
import type { TitledNode } from '../../../src/services/graph/nodeGeometry';

function createNode(id: string, parentId: string | null) {
  return {
    id,
    parentId,
    title: `Kyoto pottery studio ${id}`,
    universeName: null,
  } as TitledNode;
}

/** Each element of `childCounts` is one neighbour of the centre. */
function layOutTree(childCounts: number[]) {
  const nodes = childCounts.flatMap((length, index) => [
    createNode(`${index}`, 'center'),
    ...Array.from({ length }, (_, childIndex) =>
      createNode(`${index}.${childIndex}`, `${index}`),
    ),
  ]);
  const edges = nodes.map(({ id, parentId }) => ({
    fromId: parentId!,
    toId: id,
    label: 'depends-on',
  }));
  return layOutGraph([createNode('center', null), ...nodes], edges);
}

test.each([
  [[0]],
  [[0, 0, 0, 0]],
  [new Array(9).fill(0)],
  [new Array(16).fill(0)],
  [[8]],
  [[3, 0, 5, 1, 2]],
  [[12, 0, 0]],
  [new Array(12).fill(2)],
])('no titles, shapes or labels overlap in the tree %j', childCounts => {
  const { nodes, lines } = layOutTree(childCounts);

  const frames = [
    ...nodes.flatMap(node => [node.shapeFrame, node.titleFrame]),
    ...lines.map(line => line.labelFrame),
  ];
  expect(
    frames.filter(frame =>
      frames.some(other => other !== frame && intersectsFrame(frame, other)),
    ),
  ).toEqual([]);
});

test('the same graph gets the same layout', () => {
  expect(layOutTree([3, 0, 5])).toEqual(layOutTree([3, 0, 5]));
});

test('edges in both directions share one line', () => {
  const { lines } = layOutGraph(
    [createNode('a', null), createNode('b', 'a')],
    [
      { fromId: 'a', toId: 'b', label: 'child' },
      { fromId: 'b', toId: 'a', label: 'mention' },
    ],
  );

  expect(lines).toMatchObject([{ label: 'child, mention', isMutual: true }]);
});
