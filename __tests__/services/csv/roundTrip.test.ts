import { RandomSource } from '../../../bench/dataset/RandomSource';
import type { FieldValue } from '../../../src/models/fields';
import { exportTableCsv } from '../../../src/services/csv/exportCsv';
import { createTestContext } from '../../support/createTestContext';
import { importFiles } from '../../support/importFiles';

const SEEDS = Array.from({ length: 60 }, (_, index) => (index + 1) * 7_654_321);
const KINDS = ['text', 'number', 'bool', 'date', 'select'] as const;
const OPTIONS = ['Wet', '-Dry'];
const TEXT_PARTS = [
  ...',;|"\' \t\r\n=+-@é陶😀\u00a0\uFEFF',
  ...'12 1.234 00420 TRUE 03/04/2027 sep=; clay'.split(' '),
];

function generateList<Item>(
  length: number,
  generateItem: (index: number) => Item,
) {
  return Array.from({ length }, (_, index) => generateItem(index));
}

function generateTable(random: RandomSource) {
  const generateText = () =>
    generateList(random.generateInteger(1, 3), () =>
      random.pickElement(TEXT_PARTS),
    ).join('');
  const generators = {
    text: generateText,
    number: () =>
      Number(
        `${random.generateInteger(-9999, 9999)}e${random.pickElement([
          -3, -3, 0, -12, 25,
        ])}`,
      ) / random.pickElement([1, 1, 3]),
    bool: () => random.pickElement([true, false]),
    date: () =>
      new Date(random.generateInteger(0, 2e12))
        .toISOString()
        .slice(0, random.pickElement([10, 24])),
    select: () => random.pickElement(OPTIONS),
  };
  const columns = generateList(random.generateInteger(2, 6), index => ({
    label: `${generateText()}${index}${generateText()}`
      .replace(/\s+/g, ' ')
      .trim(),
    kind: index === 0 ? ('text' as const) : random.pickElement(KINDS),
  }));
  // The first row is full, because an empty column has no kind to infer.
  const rows = generateList(random.generateInteger(1, 8), rowIndex =>
    columns.map(
      ({ kind }): FieldValue =>
        rowIndex > 0 && random.pickElement([true, false])
          ? null
          : generators[kind](),
    ),
  );
  return { columns, rows };
}

test.each(SEEDS)(
  'imports the export of a random table as the same table (seed %i)',
  async seed => {
    const { columns, rows } = generateTable(new RandomSource(seed));
    const { tableService, dataStore, universe } = await createTestContext();
    const table = await tableService.createTable({
      universeId: universe.id,
      title: 'Pots',
      columns,
      rows,
    });
    const text = await dataStore.runRead(sql =>
      exportTableCsv(sql, table.id, '2027-03-05'),
    );

    const target = await importFiles({ 'Pots.csv': text });

    const imported = await target.tableService.readTable(target.objects[0].id);
    expect(imported.columns).toMatchObject(columns);
    expect(imported.rows.map(row => row.cells)).toEqual(rows);
  },
);
