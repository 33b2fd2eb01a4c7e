import { InvalidQueryError } from '../../../src/services/query/queryErrors';
import { createQueryRequest } from '../../../src/services/query/SavedQueryService';
import { createTestContext } from '../../support/createTestContext';

async function createSavedQueryContext() {
  const { savedQueryService, universe } = await createTestContext();
  const { id } = await savedQueryService.createSavedQuery({
    universeId: universe.id,
    name: ' Tasks ',
    text: 'SELECT task',
    scope: 'universe',
  });
  return { savedQueryService, id };
}

test('lists a saved query with its name trimmed', async () => {
  const { savedQueryService } = await createSavedQueryContext();

  expect(await savedQueryService.listSavedQueries()).toMatchObject([
    { name: 'Tasks', text: 'SELECT task' },
  ]);
});

test('renames a saved query', async () => {
  const { savedQueryService, id } = await createSavedQueryContext();

  await savedQueryService.renameSavedQuery(id, 'To do');

  expect(await savedQueryService.listSavedQueries()).toMatchObject([
    { name: 'To do' },
  ]);
});

test('runs an updated query with its new text and scope', async () => {
  const { savedQueryService, id } = await createSavedQueryContext();

  const savedQuery = await savedQueryService.updateSavedQuery(id, {
    text: 'SELECT *',
    scope: 'all',
  });

  expect(createQueryRequest(savedQuery)).toEqual({
    text: 'SELECT *',
    universeId: null,
  });
});

test('omits a deleted query', async () => {
  const { savedQueryService, id } = await createSavedQueryContext();

  await savedQueryService.deleteSavedQuery(id);

  expect(await savedQueryService.listSavedQueries()).toEqual([]);
});

test('restores a deleted query', async () => {
  const { savedQueryService, id } = await createSavedQueryContext();
  await savedQueryService.deleteSavedQuery(id);

  await savedQueryService.restoreSavedQuery(id);

  expect(await savedQueryService.listSavedQueries()).toMatchObject([{ id }]);
});

test('rejects a blank name', async () => {
  const { savedQueryService, id } = await createSavedQueryContext();

  const result = savedQueryService.renameSavedQuery(id, ' ');

  await expect(result).rejects.toMatchObject({
    messageKey: 'query.nameRequired',
  });
});

test('rejects text with a syntax error', async () => {
  const { savedQueryService, id } = await createSavedQueryContext();

  const result = savedQueryService.updateSavedQuery(id, { text: 'SELEC task' });

  await expect(result).rejects.toThrow(InvalidQueryError);
});

test('counts several queries in their order, also after an invalid one', async () => {
  const { createObject, queryService } = await createTestContext();
  await createObject('task', 'Open', { fields: { status: 'open' } });
  await createObject('task', 'Done', { fields: { status: 'done' } });
  await createObject('note', 'Plan');
  const texts = [
    "SELECT task WHERE status = 'done'",
    'SELECT invoice',
    'SELECT *',
    "SELECT * WHERE title != 'Plan'",
  ];

  const totals = await queryService.listResultCounts(
    texts.map(text => ({ text, universeId: null })),
  );

  expect(totals).toMatchObject([
    { count: 1, typeId: 'task', error: null },
    { count: 0, error: { messageKey: 'query.errors.unknownType' } },
    { count: 3, typeId: null, error: null },
    { count: 2, typeId: null, error: null },
  ]);
});
