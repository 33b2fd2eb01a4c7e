import { applyTextEdit } from '../../../src/services/query/textEdits';
import {
  createQueryTestContext,
  defineField,
} from './support/createQueryTestContext';

/** `markedText` has a `|` at the cursor. */
async function listSuggestions(markedText: string) {
  const { createCustomType, createObject, queryService, universe } =
    await createQueryTestContext();
  const type = await createCustomType('Key client', [
    defineField('f1', 'Home town'),
  ]);
  const client = await createObject(type.id, 'Fernway', {
    fields: { f1: "King's Lynn" },
  });
  await createObject('record', 'Invoice', {
    fields: { client: { objectId: client.id }, total: 90 },
  });
  return queryService.listSuggestions({
    text: markedText.replace('|', ''),
    cursorOffset: markedText.indexOf('|'),
    universeId: universe.id,
  });
}

test.each([
  ['|', ['SELECT']],
  ['sel|', ['SELECT']],
  ['SELECT "key c|', ['"Key client"']],
  ['SELECT task |', ['WHERE', 'ORDER BY', 'LIMIT']],
  ['SELECT task OR|', ['ORDER BY']],
  ['SELECT task ORDER|', ['BY']],
  ['SELECT task WHERE st|', ['status']],
  ['SELECT * WHERE ho|', ['"Home town"']],
  ['SELECT task WHERE status |', ['=', '!=', '<', '>', '<=', '>=', 'CONTAINS']],
  ['SELECT task WHERE status = |', ["'open'", "'doing'", "'done'", "''"]],
  ["SELECT task WHERE status = 'do|", ["'doing'", "'done'"]],
  ['SELECT task WHERE due < |', ['today', 'today+7', 'today-7', "''"]],
  ['SELECT * WHERE "Home town" = |', ["'King''s Lynn'", "''"]],
  ['SELECT record WHERE total > |', ['90', "''"]],
  ['SELECT record WHERE client = |', ["'Fernway'", "''"]],
  ["SELECT record WHERE linksTo = 'f|", ["'Fernway'"]],
  ['SELECT task WHERE due = today |', ['AND', 'OR', 'ORDER BY', 'LIMIT']],
  ['SELECT task WHERE (due = today |', ['AND', 'OR', ')']],
  ['SELECT task ORDER BY due|', ['ASC', 'DESC', 'LIMIT']],
  ['SELECT task LIMIT 5 |', []],
])('suggests for %s', async (markedText, expectedLabels) => {
  const suggestions = await listSuggestions(markedText);

  expect(suggestions.map(({ label }) => label)).toEqual(expectedLabels);
});

test.each([
  ['SELECT task|', 'SELECT task WHERE '],
  ['SELECT task WHERE st|', 'SELECT task WHERE status '],
  ['SELECT task WHERE st|ate = 1', 'SELECT task WHERE status = 1'],
  [
    "SELECT task WHERE status = 'op| LIMIT 5",
    "SELECT task WHERE status = 'open' LIMIT 5",
  ],
])('applies the first suggestion for %s', async (markedText, expectedText) => {
  const [suggestion] = await listSuggestions(markedText);

  const { text } = applyTextEdit(markedText.replace('|', ''), suggestion);

  expect(text).toBe(expectedText);
});
