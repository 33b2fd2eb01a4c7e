import { applyTextEdit } from '../../../src/services/query/textEdits';
import { createQueryTestContext } from './support/createQueryTestContext';

test.each([
  ['', 1, 'incomplete'],
  ['SELEC task', 1, 'unknownWord'],
  ['SELECT', 7, 'incomplete'],
  ['SELECT tsak', 8, 'unknownType'],
  ['SELECT task;', 12, 'unexpected'],
  ['SELECT note WHERE status = 1', 19, 'unknownField'],
  ["SELECT task WHERE status = 'done", 28, 'unclosedQuote'],
  ['SELECT task WHERE (due = today', 31, 'incomplete'],
  ["SELECT task WHERE title = '😀' ?", 31, 'unexpected'],
  ["SELECT task WHERE createdAt > '2027-02-30'", 31, 'invalidDate'],
  ['SELECT task WHERE due > today+999999999', 25, 'invalidDate'],
  ['SELECT task LIMIT -1', 19, 'unexpected'],
  ['SELECT task LIMIT 1.5', 19, 'unexpected'],
])('reports "%s" at position %i as %s', async (text, position, errorName) => {
  const { runQuery } = await createQueryTestContext();

  expect(await runQuery(text)).toMatchObject({
    rows: [],
    error: { position, messageKey: `query.errors.${errorName}` },
  });
});

test.each([
  ['SELEC task', 'SELECT task'],
  ['SELECT tasks', 'SELECT task'],
  ['SELECT task WERE due = 1', 'SELECT task WHERE due = 1'],
  ['SELECT task WHERE staus = 1', 'SELECT task WHERE status = 1'],
  ['SELECT task WHERE due == 1', 'SELECT task WHERE due = 1'],
  ['SELECT * WHERE status = done', "SELECT * WHERE status = 'done'"],
  ['SELECT * WHERE status = "done"', "SELECT * WHERE status = 'done'"],
  ["SELECT * WHERE status = 'done", "SELECT * WHERE status = 'done'"],
  ['SELECT * WHERE due = 2027-03-05', "SELECT * WHERE due = '2027-03-05'"],
  ["SELECT task WHERE type = 'tsk'", "SELECT task WHERE type = 'task'"],
  ["SELECT record WHERE type = 'red'", 'SELECT record WHERE "Type" = \'red\''],
  ['SELECT record ORDER BY dayrate', 'SELECT record ORDER BY "Day rate"'],
  ['SELECT task ORDER BY due DESK', 'SELECT task ORDER BY due DESC'],
])('offers to change %s to %s', async (text, expectedText) => {
  const { createObject, runQuery } = await createQueryTestContext();
  await createObject('record', 'Rioja', {
    fields: { 'Day rate': 1, Type: 'red' },
  });

  const { error } = await runQuery(text);

  expect(applyTextEdit(text, error.fix).text).toBe(expectedText);
});

test('listQueryMatches rejects an invalid query with its position', async () => {
  const { listTitles } = await createQueryTestContext();

  await expect(listTitles('SELEC task')).rejects.toMatchObject({
    messageValues: { text: 'SELEC', position: 1 },
  });
});
