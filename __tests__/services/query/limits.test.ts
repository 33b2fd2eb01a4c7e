import { createQueryTestContext } from './support/createQueryTestContext';

/** The field `a` has every kind of value, which gives each comparison its largest SQL. */
async function createMixedContext() {
  const context = await createQueryTestContext();
  const [target] = await context.createObjects('record', 20);
  const match = await context.createObject('record', 'Match', {
    fields: {
      a: [
        1,
        'x',
        '2027-03-05',
        '2027-03-05T12:00:00.000Z',
        { objectId: target.id },
      ],
      b: 1,
    },
  });

  /** Pages of one and of 50 rows use different plans. */
  async function listFirstTitles(text: string) {
    const request = { text, universeId: match.universeId };
    const pages = await Promise.all(
      [1, 50].map(pageSize =>
        context.queryService.runQuery(request, null, pageSize),
      ),
    );
    return pages.map(page => page.rows[0].header.title);
  }

  return { ...context, listFirstTitles };
}

function createLongestCondition(createTerm: (index: number) => string) {
  let condition = '';
  for (let index = 0; condition.length < 3950; index += 1) {
    condition += createTerm(index);
  }
  return `${condition}a=1`;
}

function nestCondition(condition: string, depth: number) {
  return `${'a=2 OR a=1 AND ('.repeat(depth)}${condition}${')'.repeat(depth)}`;
}

function createBalancedCondition(depth: number): string {
  const operand =
    depth === 0 ? "a!=''" : `(${createBalancedCondition(depth - 1)})`;
  return `${operand}AND ${operand}OR ${operand}AND ${operand}`;
}

const LARGEST_CONDITIONS = [
  ['the most OR terms', createLongestCondition(() => 'a=2 OR ')],
  [
    'the most AND terms on the sort field',
    createLongestCondition(() => 'b=1 AND '),
  ],
  [
    'the most different values',
    createLongestCondition(index => `a=0${index} OR `),
  ],
  [
    'the most link terms',
    createLongestCondition(index => `linksTo=${index} OR `),
  ],
  ['32 levels', nestCondition("a CONTAINS 2027 OR linksTo != ''", 32)],
  [
    '32 levels around a balanced tree',
    nestCondition(createBalancedCondition(3), 29),
  ],
];

test.each(LARGEST_CONDITIONS)(
  'runs a query with %s',
  async (_shape, condition) => {
    const { listFirstTitles } = await createMixedContext();

    const titles = await listFirstTitles(
      `SELECT * WHERE ${condition} ORDER BY b`,
    );

    expect(titles).toEqual(['Match', 'Match']);
  },
);

test('counts the results of the largest queries together', async () => {
  const { queryService } = await createMixedContext();

  const totals = await queryService.listResultCounts(
    LARGEST_CONDITIONS.map(([, condition]) => ({
      text: `SELECT * WHERE ${condition}`,
      universeId: null,
    })),
  );

  expect(totals.map(total => total.count)).toEqual([1, 1, 1, 1, 1, 1]);
});

test('accepts 4,000 characters, counting an emoji once', async () => {
  const { runQuery } = await createMixedContext();

  const page = await runQuery(`SELECT * WHERE title = '${'😀'.repeat(3975)}'`);

  expect(page.error).toBeNull();
});

test('rejects the 4,001st character', async () => {
  const { runQuery } = await createQueryTestContext();

  const page = await runQuery('SELECT *'.padEnd(4001));

  expect(page.error).toMatchObject({
    position: 4001,
    messageKey: 'query.errors.tooLong',
  });
});

test('rejects the 33rd level', async () => {
  const { runQuery } = await createQueryTestContext();

  const page = await runQuery(
    `SELECT * WHERE ${'('.repeat(33)}title = 1${')'.repeat(33)}`,
  );

  expect(page.error).toMatchObject({
    position: 48,
    messageKey: 'query.errors.tooDeep',
  });
});
