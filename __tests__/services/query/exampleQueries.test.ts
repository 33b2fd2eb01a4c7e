import { listAllMatches } from '../../../dev/shared/listAllMatches';
import {
  createTestContext,
  type TestContext,
} from '../../support/createTestContext';

/** Returns the titles that the first example of `kind` finds on 5 March 2027. */
async function runExample(
  { queryService, universe }: TestContext,
  kind: string,
) {
  const examples = await queryService.listExampleQueries(universe.id);
  const { text } = examples.find(example => example.kind === kind)!;
  const matches = await listAllMatches(queryService, {
    text,
    universeId: universe.id,
  });
  return matches.map(match => match.title);
}

function createDateTable(
  { tableService, universe }: TestContext,
  label: string,
) {
  return tableService.createTable({
    universeId: universe.id,
    title: 'Assignments',
    columns: [{ label: 'Name' }, { label, kind: 'date' }],
    rows: [
      ['Essay', '2027-03-08'],
      ['Exam', '2027-04-01'],
    ],
  });
}

test.each([
  ['dueSoon', ['Today', 'In 7 days']],
  ['overdue', ['Yesterday']],
  ['upcomingEvents', ['Lecture']],
])('%s finds %j', async (kind, expected) => {
  const context = await createTestContext();
  const { createObject } = context;
  await createObject('task', 'Yesterday', { fields: { due: '2027-03-04' } });
  await createObject('task', 'Today', { fields: { due: '2027-03-05' } });
  await createObject('task', 'In 7 days', { fields: { due: '2027-03-12' } });
  await createObject('task', 'In 8 days', { fields: { due: '2027-03-13' } });
  await createObject('task', 'Finished', {
    fields: { due: '2027-03-06', status: 'done' },
  });
  await createObject('event', 'Lecture', { fields: { start: '2027-03-08' } });

  expect(await runExample(context, kind)).toEqual(expected);
});

test('dueSoon finds the rows of a table with a column "Due"', async () => {
  const context = await createTestContext();
  await createDateTable(context, 'Due');

  expect(await runExample(context, 'dueSoon')).toEqual(['Essay']);
});

test('a column "Due" adds no example of its own', async () => {
  const context = await createTestContext();
  await createDateTable(context, 'Due');

  const examples = await context.queryService.listExampleQueries(null);

  expect(examples.map(example => example.kind)).toEqual([
    'dueSoon',
    'overdue',
    'upcomingEvents',
  ]);
});

test.each(['Hand in', 'createdAt', 'The "real" date'])(
  'the date column %j gets an example that runs',
  async label => {
    const context = await createTestContext();
    await createDateTable(context, label);

    expect(await runExample(context, 'upcomingField')).toEqual(['Essay']);
  },
);
