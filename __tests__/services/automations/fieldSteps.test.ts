import {
  createFixedParameter,
  createTextParameter,
} from '../../../src/models/automations/parameters';
import { createFieldKey } from '../../../src/models/fields';
import { buildColumn } from '../../../src/models/objectTypes/table';
import { createFieldOptionsRequest } from '../../../src/services/automations/fieldOptions';
import {
  chooseObjects,
  createAutomationContext,
  PREVIOUS,
} from '../../support/createAutomationContext';

const [HOURS, RATE, PAID, CLIENT] = [1, 2, 3, 4].map(index =>
  createFieldKey(`00000000-0000-4000-8000-00000000000${index}`),
);

async function createTableContext() {
  const context = await createAutomationContext();
  const columns = [
    buildColumn('title', { label: 'Name' }),
    buildColumn(HOURS, { label: 'Hours', kind: 'number' }),
    buildColumn(RATE, {
      label: 'Rate',
      kind: 'formula',
      formula: '100/[Hours]',
    }),
    buildColumn(PAID, { label: 'Paid', kind: 'bool' }),
    buildColumn(CLIENT, { label: 'Client', kind: 'link' }),
  ];
  const table = await context.createObject('table', 'Jobs', {
    body: { columns, rowIds: [] },
  });
  const row = await context.createObject('record', 'Logo', {
    containerId: table.id,
    fields: { [HOURS]: 4 },
  });
  return { ...context, table, row, objects: chooseObjects(row) };
}

describe('getField', () => {
  test.each([
    ['title', 'Logo'],
    [HOURS, '4'],
    ['hours', '4'],
    [RATE, '25'],
    [PAID, 'No'],
    [CLIENT, ''],
  ])('reads %s of a row as "%s"', async (field, expected) => {
    const { objects, runSteps } = await createTableContext();

    const result = await runSteps(['getField', { objects, field }]);

    expect(result.output).toBe(expected);
  });

  test('passes on the target of a link field as an object', async () => {
    const { createObject, objects, runSteps } = await createTableContext();
    const client = await createObject('note', 'Kiln');

    const result = await runSteps(
      ['setField', { objects, field: CLIENT, value: chooseObjects(client) }],
      ['getField', { objects, field: CLIENT }],
    );

    expect(result.value).toEqual([
      { kind: 'object', id: client.id, typeId: 'note', title: 'Kiln' },
    ]);
  });

  test('fails on a formula that has an error', async () => {
    const { objects, runSteps } = await createTableContext();

    const result = await runSteps(
      ['setField', { objects, field: HOURS, value: 0 }],
      ['getField', { objects, field: RATE }],
    );

    expect(result.output).toBe(
      'Step 2 failed: The formula in this field has an error',
    );
  });
});

describe('setField', () => {
  test.each([
    ['status', 'Done', { status: 'done', due: '2027-01-01' }],
    ['due', '06/03/2027', { status: 'open', due: '2027-03-06' }],
    ['due', null, { status: 'open' }],
    ['Effort', 3, { status: 'open', due: '2027-01-01', Effort: 3 }],
  ])('sets %s of a task to %j', async (field, value, expected) => {
    const { createObject, readObject, runSteps } =
      await createAutomationContext();
    const task = await createObject('task', 'Task', {
      fields: { due: '2027-01-01' },
    });

    await runSteps([
      'setField',
      { objects: chooseObjects(task), field, value },
    ]);

    expect((await readObject(task)).fields).toEqual(expected);
  });

  test.each([
    [
      '2027-04-01T14:00:00.000Z',
      '2027-04-01T14:00:00.000Z',
      '2027-04-01T15:30:00.000Z',
    ],
    ['2027-04-01', '2027-04-01T09:00:00.000Z', '2027-04-01T10:30:00.000Z'],
  ])(
    'keeps the duration of an event that moves to %s',
    async (value, start, end) => {
      const { createObject, readObject, runSteps } =
        await createAutomationContext();
      const event = await createObject('event', 'Call', {
        fields: {
          start: '2027-03-05T09:00:00.000Z',
          end: '2027-03-05T10:30:00.000Z',
        },
      });

      await runSteps([
        'setField',
        { objects: chooseObjects(event), field: 'start', value },
      ]);

      expect((await readObject(event)).fields).toEqual({ start, end });
    },
  );

  test.each([
    [HOURS, '“many” isn’t a number'],
    [PAID, '“many” isn’t yes or no'],
    [CLIENT, '“many” isn’t an object'],
    [RATE, '“Rate” is a formula, so it can’t be set'],
  ])('fails to write text to %s', async (field, expected) => {
    const { objects, runSteps } = await createTableContext();

    const result = await runSteps([
      'setField',
      { objects, field, value: 'many' },
    ]);

    expect(result.failure.message).toBe(expected);
  });

  test('fails on an object that lacks the field', async () => {
    const { runSteps, table } = await createTableContext();

    const result = await runSteps([
      'setField',
      { objects: chooseObjects(table), field: HOURS, value: 1 },
    ]);

    expect(result.failure.message).toBe('“Jobs” doesn’t have this field');
  });

  test('changes no object when the last of 501 rejects the value', async () => {
    const { createObject, createObjects, readObject, runSteps } =
      await createAutomationContext({ entitlement: 'full' });
    const records = await createObjects('record', 500);
    const objects = chooseObjects(
      ...records,
      await createObject('task', 'Task'),
    );

    const result = await runSteps([
      'setField',
      { objects, field: 'status', value: 'late' },
    ]);

    expect(result.failure.message).toBe(
      '“late” isn’t one of the field’s options',
    );
    expect((await readObject(records[0])).fields).toEqual({});
  });

  test('writes 1,000 queried objects in one transaction', async () => {
    const { createObjects, dataStore, runSteps } =
      await createAutomationContext({ entitlement: 'full' });
    await createObjects('task', 1000);
    const objectCounts = [];
    dataStore.subscribeToChanges(changes =>
      objectCounts.push(changes.objectIds.size),
    );

    await runSteps(
      ['runQuery', { query: 'SELECT task' }],
      ['setField', { objects: PREVIOUS, field: 'status', value: 'done' }],
    );

    expect(objectCounts.filter(count => count > 0)).toEqual([1000]);
  });
});

describe('addTableRow', () => {
  test('converts each value to the kind of its column', async () => {
    const { createObject, runSteps, table, tableService } =
      await createTableContext();
    const timelog = await createObject('timelog', 'Hours', {
      body: { sessions: [{ id: 'a', start: 0, end: 9_000_000 }] },
    });
    const cells = {
      title: createTextParameter('Worked ', PREVIOUS),
      [HOURS]: PREVIOUS,
      [PAID]: createTextParameter('yes'),
    };

    await runSteps(
      ['getTimelogDuration', { timelog: chooseObjects(timelog) }],
      [
        'addTableRow',
        { table: chooseObjects(table), cells: { source: 'cells', cells } },
      ],
    );

    const { rows } = await tableService.readTable(table.id);
    expect(rows[1].cells).toEqual(['Worked 2 h 30 min', 2.5, 40, true, null]);
  });

  test('fails when a column was deleted', async () => {
    const { runSteps, table } = await createTableContext();
    const cells = { removed: createFixedParameter(1) };

    const result = await runSteps([
      'addTableRow',
      { table: chooseObjects(table), cells: { source: 'cells', cells } },
    ]);

    expect(result.failure.message).toBe(
      'What you chose for “Cells” has been deleted',
    );
  });
});

describe('field options', () => {
  test.each([
    [
      'getField',
      'SELECT task',
      ['Title', 'Status', 'Due', 'Reminder', 'Effort'],
    ],
    ['getField', 'SELECT record', ['Title', 'Hours', 'Rate', 'Paid', 'Client']],
    ['setField', 'SELECT record', ['Title', 'Hours', 'Paid', 'Client']],
  ])('%s after "%s" offers %j', async (kind, query, expected) => {
    const { automationService, createObject, createWorkflow } =
      await createTableContext();
    await createObject('task', 'Task', { fields: { Effort: 3 } });
    const workflow = createWorkflow([
      ['runQuery', { query }],
      [kind, { objects: PREVIOUS }],
    ]);

    const options = await automationService.listFieldOptions(
      createFieldOptionsRequest(workflow, 1, 'field'),
    );

    expect(options.map(option => option.label)).toEqual(expected);
  });

  test('a chosen object offers only its own fields', async () => {
    const { automationService, createObject, createWorkflow } =
      await createTableContext();
    const record = await createObject('record', 'Sample', {
      fields: { Size: 3 },
    });
    const workflow = createWorkflow([
      ['getField', { objects: chooseObjects(record) }],
    ]);

    const options = await automationService.listFieldOptions(
      createFieldOptionsRequest(workflow, 0, 'field'),
    );

    expect(options).toMatchObject([
      { key: 'title' },
      { key: 'Size', kind: 'number' },
    ]);
  });
});
