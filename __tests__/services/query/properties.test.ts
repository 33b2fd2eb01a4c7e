import { RandomSource } from '../../../bench/dataset/RandomSource';
import { QueryRepository } from '../../../src/repositories/query/QueryRepository';
import { listQueryMatches } from '../../../src/services/query/execution';
import { tokenizeQuery } from '../../../src/services/query/tokenizer';
import { setTimeZone } from '../../support/setTimeZone';
import { evaluateQuery } from './support/evaluateQuery';
import { createRandomData } from './support/randomData';
import { createRandomQuery, formatQuery } from './support/randomQuery';

const QUERY_COUNT = 100;
const TEXT_COUNT = 400;

const FRAGMENTS = [
  ...Array.from('\'"‘’“”()*=!<>%_;?\\-+. \n\0😀明é'),
  ...'SELECT WHERE AND OR ORDER BY LIMIT CONTAINS today constructor __proto__'.split(
    ' ',
  ),
  '\ud800',
  '9'.repeat(400),
];

/** Returns a valid query with a few spans replaced. */
function createDamagedText(random: RandomSource) {
  let text = formatQuery(createRandomQuery(random, []));
  for (const fragment of random.generateList(3, () =>
    random.pickElement(FRAGMENTS),
  )) {
    const start = random.generateInteger(0, text.length);
    text =
      text.slice(0, start) +
      fragment +
      text.slice(start + random.pickElement([0, 0, 1, 5, 500]));
  }
  return text;
}

/** The page size decides the plan, so varying it also switches plans between pages. */
async function listPagedIds(queryService, request, random: RandomSource) {
  const ids = [];
  let cursor = null;
  do {
    const page = await queryService.runQuery(
      request,
      cursor,
      random.pickElement([1, 3, 5, 40, 100]),
    );
    ids.push(...page.rows.map(row => row.header.id));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return ids;
}

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  [1, 'America/Denver'],
  [2, 'Asia/Kolkata'],
])(
  'every plan agrees with the in-memory evaluator (seed %i, %s)',
  async (seed, timeZone) => {
    setTimeZone(timeZone);
    const random = new RandomSource(seed);
    const { context, data } = await createRandomData(random);
    const { clock, dataStore, queryService } = context;
    const listMatches = jest.spyOn(QueryRepository.prototype, 'listMatches');

    for (let index = 0; index < QUERY_COUNT; index += 1) {
      const query = createRandomQuery(random, data.universeIds);
      const request = {
        text: formatQuery(query),
        universeId: query.universeId,
      };
      const expectedIds = evaluateQuery(data, query);

      const headers = await dataStore.runRead(sql =>
        listQueryMatches(sql, request, clock.getTime()),
      );
      const pagedIds = await listPagedIds(queryService, request, random);
      const { count } = await queryService.countResults(request);

      expect({
        request,
        count,
        ids: headers.map(header => header.id),
        pagedIds,
      }).toEqual({
        request,
        count: expectedIds.length,
        ids: expectedIds,
        pagedIds: expectedIds,
      });
    }
    const usedIndexes = listMatches.mock.calls.map(([, plan]) => plan.index);
    expect(new Set(usedIndexes)).toEqual(new Set(['filter', 'scope', 'sort']));
  },
);

test('any text gives results or an error with a position inside it', async () => {
  const random = new RandomSource(3);
  const { context } = await createRandomData(random);

  for (let index = 0; index < TEXT_COUNT; index += 1) {
    const text = createDamagedText(random);

    const { error } = await context.runQuery(text);

    const position = error?.position ?? 1;
    expect(position).toBeGreaterThanOrEqual(1);
    expect(position).toBeLessThanOrEqual(Array.from(text).length + 1);
  }
});

test('suggestions for any text edit a span that touches the cursor', async () => {
  const random = new RandomSource(4);
  const { context } = await createRandomData(random);

  for (let index = 0; index < TEXT_COUNT; index += 1) {
    const text = createDamagedText(random);
    const cursorOffset = random.generateInteger(0, text.length);

    const suggestions = await context.queryService.listSuggestions({
      text,
      cursorOffset,
      universeId: null,
    });

    expect(
      suggestions.filter(
        ({ start, end }) => start > cursorOffset || end < cursorOffset,
      ),
    ).toEqual([]);
  }
});

test('the tokens of any text cover all of it except white space', () => {
  const random = new RandomSource(5);

  for (let index = 0; index < TEXT_COUNT; index += 1) {
    const text = createDamagedText(random);

    const spans = tokenizeQuery(text).map(({ start, end }) =>
      text.slice(start, end),
    );

    expect(spans.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
  }
});
