import {
  getDateOrder,
  parseDateText,
} from '../../../src/services/fields/dateText';
import { editColumn } from '../../../src/services/tables/columnWrites';
import { createTableContext } from './createTableContext';

test.each([
  ['en-GB', '03/04/2027', '2027-04-03'],
  ['en-US', '3/4/2027', '2027-03-04'],
  ['de-DE', '3.4.2027', '2027-04-03'],
  ['ja-JP', '2027/4/3', '2027-04-03'],
  ['ja-JP', '03/04/2027', null],
  ['en-GB', '30/02/2027', null],
])('in %s, parses %s as %s', (languageTag, text, expected) => {
  expect(parseDateText(text, getDateOrder(languageTag))).toBe(expected);
});

describe('a text column that becomes a date column', () => {
  async function convertColumn() {
    const context = await createTableContext({
      columns: [{ label: 'Job' }, { label: 'Due' }],
      rows: [
        ['Logo', '5 Mar 2027'],
        ['Site', 'tbc'],
      ],
    });
    const changeKind = (kind: 'date' | 'text') =>
      context.changeTable(writeContext =>
        editColumn(writeContext, context.columnIds.Due, { kind }),
      );
    await changeKind('date');
    return { ...context, changeKind };
  }

  test('converts the dates and keeps other text', async () => {
    const { readColumn } = await convertColumn();

    expect(await readColumn(1)).toEqual(['2027-03-05', 'tbc']);
  });

  test('gets its spelling back as a text column', async () => {
    const { changeKind, readColumn } = await convertColumn();

    await changeKind('text');

    expect(await readColumn(1)).toEqual(['5 Mar 2027', 'tbc']);
  });
});
