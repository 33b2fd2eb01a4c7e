import {
  layoutType,
  type LayoutBody,
  type LayoutItem,
} from '../../../src/models/objectTypes/layout';
import {
  addCards,
  saveText,
  setItemFrame,
} from '../../../src/services/layouts/layoutItems';
import {
  getStackingTargets,
  restackItem,
} from '../../../src/services/layouts/stacking';

const CENTER = { x: 86, y: 86 };
const HEADING = { id: 'text', text: 'Ideas', style: 'heading' } as const;

function createCard(id: string, x = 0, y = 0): LayoutItem {
  return { id, kind: 'object', objId: `object-${id}`, x, y, w: 172, h: 172 };
}

function addObjects(body: LayoutBody, ...objectIds: string[]) {
  return addCards(body, objectIds, CENTER, () => 'new');
}

test('the first card is centred', () => {
  expect(addObjects({ items: [] }, 'a').items).toEqual([
    { id: 'new', kind: 'object', objId: 'a', x: 0, y: 0, w: 172, h: 172 },
  ]);
});

test('new cards go beside the item at the centre', () => {
  const { items } = addObjects({ items: [createCard('a')] }, 'b', 'c');

  expect(items).toMatchObject([
    { x: 0, y: 0 },
    { x: 184, y: 0 },
    { x: 0, y: 184 },
  ]);
});

test('an object gets only one card', () => {
  const { items } = addObjects(
    { items: [createCard('a')] },
    'object-a',
    'b',
    'b',
  );

  expect(items).toMatchObject([{ objId: 'object-a' }, { objId: 'b' }]);
});

test('blank text is rejected', () => {
  expect(() =>
    saveText({ items: [] }, { ...HEADING, text: ' \n' }, CENTER),
  ).toThrow('Text item is empty');
});

test('an edited text item grows downwards to fit its lines', () => {
  const items: LayoutItem[] = [
    { ...HEADING, kind: 'text', x: 400, y: 20, w: 200, h: 44 },
  ];

  const body = saveText(
    { items },
    { ...HEADING, text: 'One\nTwo\nThree' },
    CENTER,
  );

  expect(body.items).toMatchObject([{ x: 400, y: 20, w: 200, h: 100 }]);
});

test.each([
  ['Warm stone', 44],
  ['京都の陶芸工房を訪ねる', 72],
])('the new heading "%s" is %d high', (text, expectedHeight) => {
  const { items } = saveText({ items: [] }, { ...HEADING, text }, CENTER);

  expect(items[0].h).toBe(expectedHeight);
});

test('an unchanged frame returns the same body, which makes no undo step', () => {
  const body = { items: [createCard('a')] };

  expect(setItemFrame(body, 'a', { x: 0, y: 0, w: 172, h: 172 })).toBe(body);
});

describe('stacking', () => {
  // Only b, d and f overlap.
  const items = [
    createCard('a', 500),
    createCard('b'),
    createCard('c', 1000),
    createCard('d'),
    createCard('e', 1500),
    createCard('f'),
    createCard('g', 2000),
  ];

  test.each([
    ['front', 'abcefgd'],
    ['forward', 'abcefdg'],
    ['backward', 'adbcefg'],
    ['back', 'dabcefg'],
  ] as const)('the move "%s" of d gives %s', (move, expectedOrder) => {
    const target = getStackingTargets(items, items[3])[move];

    const body = restackItem({ items }, 'd', target!.id);

    expect(body.items.map(({ id }) => id).join('')).toBe(expectedOrder);
  });

  test('the top item cannot move to the front', () => {
    expect(getStackingTargets(items, items[6]).front).toBeUndefined();
  });

  test('a target that was removed meanwhile changes nothing', () => {
    const body = { items };

    expect(restackItem(body, 'd', 'removed')).toBe(body);
  });
});

describe('the type definition', () => {
  const body = saveText(
    { items: [createCard('a', 0, 500), createCard('deleted', 0, 700)] },
    HEADING,
    CENTER,
  );

  test('indexes the text items for search', () => {
    expect(layoutType.getSearchText(body)).toBe('Ideas');
  });

  test('lists text and live members in reading order', () => {
    const titlesById = new Map([['object-a', 'Brief']]);

    expect(layoutType.convertToMarkdown(body, titlesById)).toBe(
      '- Ideas\n- Brief',
    );
  });

  test('remaps the references of a copy', () => {
    const copy = layoutType.remapIds!(body, id => `${id}-copy`);

    expect(layoutType.getReferencedIds!(copy)).toEqual([
      'object-a-copy',
      'object-deleted-copy',
    ]);
  });
});
