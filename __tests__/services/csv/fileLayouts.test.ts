import { readCsv } from '../../support/importCsv';

test.each([
  ['commas', 'Item,Price\n"tea, green",3.75\nmilk,1200\n'],
  ['semicolons', 'Item;Price\ntea, green;3,75\nmilk;1.200'],
  ['tabs', 'Item\tPrice\ntea, green\t3.75\nmilk\t1,200'],
  ['vertical bars', 'Item|Price\ntea, green|3.75\nmilk|1200'],
  ['a sep= line', 'sep=;\r\nItem;Price\r\ntea, green;3,75\r\nmilk;1200'],
  [
    'a BOM and quotes everywhere',
    '\uFEFF"Item","Price"\r\n"tea, green","3.75"\r\n"milk","1200"\r\n',
  ],
  ['mixed line endings', 'Item,Price\r"tea, green",3.75\r\nmilk,1200\n'],
  ['spaces around cells', 'Item , Price\n "tea, green" , 3.75\nmilk , 1200'],
  ['blank rows', '\nItem;Price\n;\ntea, green;3,75\n  \nmilk;1200\n;\n\n'],
  ['a repeated header', 'Item;Price\ntea, green;3,75\nItem;Price\nmilk;1200'],
  ['blank columns', ';Item;;Price;\n;tea, green;;3,75;\n;milk;;1200;'],
  ['a code fence', '```csv\nItem;Price\ntea, green;3,75\nmilk;1200\n```\n'],
  ['a title', 'Shopping\nItem;Price\ntea, green;3,75\nmilk;1200'],
  [
    'a comment as wide as the header',
    '# Shopping, May\nItem,Price\n"tea, green",3.75\nmilk,1200',
  ],
  [
    'comments that contain another delimiter',
    `${'# a, b\n#\n'.repeat(20)}Item;Price\ntea, green;3,75\nmilk;1200`,
  ],
  [
    'a padded title',
    'Shopping, May;\n;\nItem;Price\ntea, green;3,75\nmilk;1200',
  ],
  [
    'export details',
    'Shop;Corner\nExported;2027-03-04\n\nItem;Price\ntea, green;3,75\nmilk;1200',
  ],
])('reads the same table from a file with %s', async (_description, text) => {
  expect(await readCsv(text)).toMatchObject({
    labels: ['Item', 'Price'],
    values: [
      ['tea, green', 3.75],
      ['milk', 1200],
    ],
  });
});

test.each([
  ['"say ""hi"""', 'say "hi"'],
  ['"one \r\ntwo"', 'one \r\ntwo'],
  ['"a, ""b"", c\n""d"""', 'a, "b", c\n"d"'],
  ['" padded "', ' padded '],
  ['12" pipe', '12" pipe'],
  ['"Blue" glaze', '"Blue" glaze'],
  ["'90s", "'90s"],
  ['=1+1', '=1+1'],
  ['="00420"', '00420'],
])('reads the cell %j as %j', async (cell, expectedText) => {
  const { values } = await readCsv(`Name,Note\r\nA,${cell}\r\nB,"x"`);

  expect(values).toEqual([
    ['A', expectedText],
    ['B', 'x'],
  ]);
});

test('reads a file without a header as data', async () => {
  expect(await readCsv('tea;3,75')).toMatchObject({
    labels: ['Column 1', 'Column 2'],
    values: [['tea', 3.75]],
  });
});

test('reads years above numbers as labels', async () => {
  const { labels } = await readCsv('Town,2026,2027\nLeeds,12,14');

  expect(labels).toEqual(['Town', '2026', '2027']);
});

test('skips a row of group names above the labels', async () => {
  const { labels } = await readCsv(
    'Pot,,Size,\nName,Clay,Width,Height\nBowl,Red,12,8',
  );

  expect(labels).toEqual(['Name', 'Clay', 'Width', 'Height']);
});

test.each([
  ['#,Table\nA,Window', '#'],
  ['#Name,Table\nAda,Window', '#Name'],
  ['# of guests,Table\n4,Window\n2,Door', '# of guests'],
  ['# of guests,Table\n,Window\n2,Door', '# of guests'],
])('reads the first line of %j as the header', async (text, expectedLabel) => {
  expect((await readCsv(text)).labels).toEqual([expectedLabel, 'Table']);
});

test('uses the chosen header line', async () => {
  const { labels } = await readCsv('a,b\nc,d\ne,f', { headerLine: 2 });

  expect(labels).toEqual(['c', 'd']);
});

test('names empty and repeated labels', async () => {
  const { labels } = await readCsv(',Size,size\na,b,c');

  expect(labels).toEqual(['Column 1', 'Size', 'size 2']);
});

test('retains every cell of ragged rows', async () => {
  const { values } = await readCsv('A,B\na\nb,c,d\ne,f');

  expect(values).toEqual([
    ['a', null, null],
    ['b', 'c', 'd'],
    ['e', 'f', null],
  ]);
});

test('counts lines across batches and multi-line cells', async () => {
  const { rows } = await readCsv(
    `Name,Note\n${'a,"b\nc"\n'.repeat(4500)}last,row`,
  );

  expect(rows.slice(4500)).toMatchObject([
    { line: 9002, cells: ['last', 'row'] },
  ]);
});

test.each([
  ['aboveHeader', 'Report\nA,B\na,b', 1, 'Report'],
  ['dateSerials', 'A,B\na,46450', 2, '46450'],
  ['extraCells', 'A,B\na,b\nc,d,e', 3, 'e'],
  ['renamedColumn', 'A,A\na,b', 1, 'A'],
  ['repeatedHeader', 'A,B\na,1\nA,B\nb,2', 3, 'A B'],
  ['totalRow', 'A,B\na,1\nTotal,1', 3, 'Total 1'],
  ['unmatchedTotal', 'A,B\na,1\nTotal,7', 3, 'Total'],
  ['keptAsText', 'A,B\na,1\nb,2\n\nc,tbc', 5, 'tbc'],
  ['twoDigitYear', 'A,B\na,25/3/27', 2, '25/3/27'],
  ['droppedUnit', 'A,B\na,₿5', 2, '₿5'],
])(
  'warns of %s with the line and the value',
  async (code, text, line, value) => {
    const { warnings } = await readCsv(text);

    expect(warnings).toEqual([
      { code, location: { line, value }, occurrenceCount: 1 },
    ]);
  },
);
