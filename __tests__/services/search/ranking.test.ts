import { createTestContext } from '../../support/createTestContext';
import { searchTitles } from './searchTitles';

async function createGlazeContext() {
  const context = await createTestContext();
  const { id: universeId } = await context.createUniverse('Japan trip');
  const body = { text: 'Ash glaze' };
  await context.createObject('task', 'Glaze', { body });
  await context.createObject('text', 'GLAZÉ', { universeId });
  await context.createObject('text', 'Glaze tests', { body });
  await context.createObject('task', 'Buy glaze', { universeId });
  await context.createObject('task', 'Palette', { body });
  await context.createObject('text', 'Studios', { universeId, body });
  return context;
}

test.each([1, 2, 3, 4, 30])(
  'ranks exact titles, then titles, then content with pageSize=%i',
  async pageSize => {
    const context = await createGlazeContext();

    const titles = await searchTitles(context, { text: ' glaze ' }, pageSize);

    expect(titles).toEqual([
      'GLAZÉ',
      'Glaze',
      'Buy glaze',
      'Glaze tests',
      'Studios',
      'Palette',
    ]);
  },
);

test('ranks an exact title above many newer title matches', async () => {
  const context = await createTestContext({ entitlement: 'full' });
  await context.createObject('note', 'Object');
  await context.createObjects('note', 100);

  const titles = await searchTitles(context, { text: 'object' });

  expect(titles[0]).toBe('Object');
});

test.each([
  ['C++', 'C#'],
  ['Invoice 2', 'Invoice 27'],
])('ranks the exact title %s above %s', async (exactTitle, otherTitle) => {
  const context = await createTestContext();
  await context.createObject('note', exactTitle);
  await context.createObject('note', otherTitle);

  expect(await searchTitles(context, { text: exactTitle })).toEqual([
    exactTitle,
    otherTitle,
  ]);
});

test('a full last page has no next cursor', async () => {
  const { searchService } = await createGlazeContext();

  const page = await searchService.searchObjects({ text: 'glaze' }, null, 6);

  expect(page.nextCursor).toBeNull();
});

test('filters by universe', async () => {
  const context = await createGlazeContext();
  const universeId = context.universe.id;

  expect(await searchTitles(context, { text: 'glaze', universeId })).toEqual([
    'Glaze',
    'Glaze tests',
    'Palette',
  ]);
});

test('filters by type', async () => {
  const context = await createGlazeContext();

  expect(
    await searchTitles(context, { text: 'glaze', typeId: 'task' }),
  ).toEqual(['Glaze', 'Buy glaze', 'Palette']);
});

test('filters a one-letter search by universe and type', async () => {
  const context = await createGlazeContext();
  const request = {
    text: 'g',
    universeId: context.universe.id,
    typeId: 'task',
  };

  expect(await searchTitles(context, request, 1)).toEqual(['Glaze', 'Palette']);
});

test('counts the matches of each type in a universe', async () => {
  const { searchService, universe } = await createGlazeContext();

  const counts = await searchService.countMatches({
    text: 'glaze',
    universeId: universe.id,
  });

  expect(counts).toEqual({
    totalCount: 3,
    types: [
      { typeId: 'task', matchCount: 2 },
      { typeId: 'text', matchCount: 1 },
    ],
  });
});

test('lists every used type without counts above 1,000 matches', async () => {
  const context = await createTestContext({ entitlement: 'full' });
  await context.createObjects('task', 1);
  await context.createObjects('note', 1001);

  const counts = await context.searchService.countMatches({ text: 'object' });

  expect(counts).toEqual({
    totalCount: null,
    types: [
      { typeId: 'note', matchCount: null },
      { typeId: 'task', matchCount: null },
    ],
  });
});
