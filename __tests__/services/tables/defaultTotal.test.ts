import { buildColumn } from '../../../src/models/objectTypes/table';
import { getDefaultTotal } from '../../../src/services/tables/totals';

test.each([
  ['number', 'plain', 'sum'],
  ['formula', 'currency', 'sum'],
  ['formula', 'plain', 'none'],
  ['text', 'currency', 'none'],
] as const)(
  'a new %s column in the %s format has the total %j',
  (kind, style, expected) => {
    const column = buildColumn('id', {
      label: 'Amount',
      kind,
      format: { style },
    });

    expect(getDefaultTotal(column)).toBe(expected);
  },
);
