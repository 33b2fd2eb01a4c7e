import type { BoardBody } from '../../src/models/objectTypes/board';
import type { GridBody, GridCell } from '../../src/models/objectTypes/grid';
import type { SampleWriter } from './SampleWriter';

const BOARD_COLUMNS = [
  {
    name: 'To do',
    status: 'open',
    titles: [
      'Chase Fernway',
      'Order box proofs',
      'Kiln colour palette',
      'Spring book covers',
      'Update portfolio',
    ],
  },
  {
    name: 'Doing',
    status: 'doing',
    titles: ['Send logo concepts', 'Lowtide menu layout'],
  },
  {
    name: 'Done',
    status: 'done',
    titles: ['Collect references', 'File VAT return'],
  },
] as const;

const LIST_TITLES = [
  'Renew passport',
  'Buy rail pass',
  'Packing list',
  'Ryokan in Kyoto',
  'Address for the taxi',
];

function createBoardBody(writer: SampleWriter): BoardBody {
  return {
    columns: BOARD_COLUMNS.map(({ name, status, titles }) => ({
      id: writer.transaction.createId(),
      name,
      status,
      cardIds: titles.map(title => writer.getObjectId(title)),
    })),
  };
}

function createGridBody(writer: SampleWriter): GridBody {
  function createHeader(col: number, text: string, detail: string): GridCell {
    const id = writer.transaction.createId();
    return { id, row: 0, col, kind: 'header', text, detail };
  }

  function createCard(
    row: number,
    col: number,
    title: string,
    fieldKeys?: string[],
  ): GridCell {
    const id = writer.transaction.createId();
    const ref = writer.getObjectId(title);
    return { id, row, col, kind: 'object', ref, fieldKeys };
  }

  return {
    rowCount: 4,
    columnCount: 2,
    cells: [
      createHeader(0, 'Hakone', '2 nights'),
      createHeader(1, 'Kyoto', '4 nights'),
      createCard(1, 0, 'Lake cruise'),
      createCard(1, 1, 'Tea tasting'),
      createCard(2, 0, 'Book ryokan', ['status']),
      createCard(2, 1, 'Book kiln tour', ['due']),
      createCard(3, 1, 'Kyoto pottery studios'),
    ],
  };
}

export async function addContainers(writer: SampleWriter): Promise<void> {
  await writer.addObjects('Studio', 'board', [
    { title: 'Client work', isPinned: true, body: createBoardBody(writer) },
  ]);
  const itemIds = LIST_TITLES.map(title => writer.getObjectId(title));
  await writer.addObjects('Japan trip', 'list', [
    { title: 'Before we go', isPinned: true, body: { itemIds } },
  ]);
  await writer.addObjects('Japan trip', 'record', [
    { title: 'Lake cruise', fields: { Date: writer.getDay(81), Cost: 2200 } },
    { title: 'Tea tasting', fields: { Date: writer.getDay(85), Cost: 4500 } },
  ]);
  await writer.addObjects('Japan trip', 'task', [
    { title: 'Book ryokan', fields: { status: 'done' } },
  ]);
  await writer.addObjects('Japan trip', 'grid', [
    { title: 'Trip at a glance', isPinned: true, body: createGridBody(writer) },
  ]);
}
