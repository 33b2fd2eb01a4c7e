import { createTextParameter } from '../../../src/models/automations/parameters';
import {
  chooseObjects,
  createAutomationContext,
  PREVIOUS,
  referToStep,
} from '../../support/createAutomationContext';

test('copyToClipboard writes its text', async () => {
  const { platform, runSteps } = await createAutomationContext();

  await runSteps(['copyToClipboard', { text: 'Hello' }]);

  expect(await platform.clipboard.readText()).toBe('Hello');
});

test('copyToClipboard keeps the clipboard when it has nothing to copy', async () => {
  const { platform, runSteps } = await createAutomationContext();
  await platform.clipboard.writeText('Earlier');

  await runSteps(
    ['runQuery', { query: 'SELECT task' }],
    ['copyToClipboard', { text: PREVIOUS }],
  );

  expect(await platform.clipboard.readText()).toBe('Earlier');
});

test.each([
  ['Hello', 'Hello'],
  ['', 'Step 1 failed: Clipboard empty'],
])('pasteFromClipboard with "%s" gives "%s"', async (text, expected) => {
  const { platform, runSteps } = await createAutomationContext();
  await platform.clipboard.writeText(text);

  const result = await runSteps(['pasteFromClipboard']);

  expect(result.output).toBe(expected);
});

test.each([
  ['Due: ', 'Due: Object 1, Object 2'],
  ['Due:\n', 'Due:\nObject 1\nObject 2'],
])('composeText formats a list after %j', async (prefix, expected) => {
  const { createObjects, runSteps } = await createAutomationContext();
  await createObjects('task', 2);

  const result = await runSteps(
    ['runQuery', { query: 'SELECT task' }],
    ['composeText', { text: createTextParameter(prefix, PREVIOUS) }],
  );

  expect(result.output).toBe(expected);
});

test('composeText fails past the length limit', async () => {
  const { runSteps } = await createAutomationContext();

  const result = await runSteps(
    ['composeText', { text: 'a'.repeat(500_001) }],
    ['composeText', { text: createTextParameter(PREVIOUS, PREVIOUS) }],
  );

  expect(result.output).toBe(
    'Step 2 failed: Text can have up to 1,000,000 characters',
  );
});

test.each([
  ['', 'New', 'New'],
  ['Old', 'New', 'Old\n\nNew'],
  ['Old\n', 'New', 'Old\n\nNew'],
  ['Old\n\n', 'New', 'Old\n\nNew'],
  ['- Old', 'New', '- Old\n\nNew'],
  ['- Old\n', '- New', '- Old\n- New'],
  ['| 1 |', '| 2 |', '| 1 |\n| 2 |'],
])('appendToMarkdown joins %j and %j', async (source, text, expected) => {
  const { createObject, readObject, runSteps } =
    await createAutomationContext();
  const journal = await createObject('markdown', 'Journal', {
    body: { text: source, links: [], images: [] },
  });

  await runSteps([
    'appendToMarkdown',
    { text, document: chooseObjects(journal) },
  ]);

  expect((await readObject(journal)).body).toMatchObject({ text: expected });
});

test('appendToMarkdown names the document in its result', async () => {
  const { createObject, runSteps } = await createAutomationContext();
  const note = await createObject('note', 'Journal');

  const result = await runSteps([
    'appendToMarkdown',
    { text: 'New', document: chooseObjects(note) },
  ]);

  expect(result.steps).toMatchObject([
    { summary: 'Journal', addedTo: { id: note.id } },
  ]);
});

test.each([
  ['New', 'Journal'],
  ['Other', undefined],
])('the output %j is reported as added to %s', async (text, expectedTitle) => {
  const { createObject, runSteps } = await createAutomationContext();
  const note = await createObject('note', 'Journal');

  const result = await runSteps(
    ['appendToMarkdown', { text: 'New', document: chooseObjects(note) }],
    ['copyToClipboard', { text }],
  );

  expect(result.steps[0].addedTo?.title).toBe(expectedTitle);
});

test.each([0, 3])('countItems counts %i objects', async count => {
  const { createObjects, runSteps } = await createAutomationContext();
  await createObjects('task', count);

  const result = await runSteps(
    ['runQuery', { query: 'SELECT task' }],
    ['countItems', { value: PREVIOUS }],
  );

  expect(result.value).toEqual([{ kind: 'number', number: count }]);
});

describe('stopUnless', () => {
  test.each([
    ['x', 'isNotEmpty', '', 'ok'],
    [null, 'isNotEmpty', '', 'stopped'],
    [null, 'isEmpty', '', 'ok'],
    ['Café', 'equals', 'cafe', 'ok'],
    [12.5, 'equals', '12.50', 'ok'],
    [true, 'equals', 'yes', 'ok'],
    [['a', 'b'], 'equals', 'b', 'ok'],
    [['a', 'b'], 'notEquals', 'b', 'stopped'],
    ['Kiln hours', 'contains', 'HOUR', 'ok'],
    [10, 'greaterThan', '9', 'ok'],
    ['10', 'lessThan', '9', 'stopped'],
    ['2027-03-04', 'lessThan', '5 Mar 2027', 'ok'],
    ['2027-03-05T18:00:00.000Z', 'equals', '2027-03-05', 'ok'],
    ['tbc', 'greaterThan', '9', 'failed'],
  ])(
    '%j %s "%s" has the status %s',
    async (value, operator, operand, expected) => {
      const { createObject, runSteps } = await createAutomationContext();
      const record = await createObject('record', 'Sample', {
        fields: { value },
      });

      const result = await runSteps(
        ['getField', { objects: chooseObjects(record), field: 'value' }],
        ['stopUnless', { value: PREVIOUS, operator, operand }],
      );

      expect(result.steps[1].status).toBe(expected);
    },
  );

  test.each([
    ['12.50', 12.5, 'ok'],
    ['5 March 2027', '2027-03-05', 'ok'],
    ['never', '2027-03-05', 'stopped'],
  ])(
    'the text %j equals the field value %j with the status %s',
    async (text, value, expected) => {
      const { createObject, runSteps } = await createAutomationContext();
      const record = await createObject('record', 'Sample', {
        fields: { value },
      });

      const result = await runSteps(
        ['composeText', { text }],
        ['getField', { objects: chooseObjects(record), field: 'value' }],
        [
          'stopUnless',
          { value: referToStep(1), operator: 'equals', operand: PREVIOUS },
        ],
      );

      expect(result.steps[2].status).toBe(expected);
    },
  );

  test('ends the run successfully and skips the later steps', async () => {
    const { runSteps } = await createAutomationContext();

    const result = await runSteps(
      ['runQuery', { query: 'SELECT task' }],
      ['stopUnless', { value: PREVIOUS }],
      ['pasteFromClipboard'],
    );

    expect(result).toMatchObject({
      status: 'ok',
      steps: [{ status: 'ok' }, { status: 'stopped' }, { status: 'skipped' }],
    });
  });

  test('passes on the value of the previous step', async () => {
    const { runSteps } = await createAutomationContext();

    const result = await runSteps(
      ['composeText', { text: 'one' }],
      ['composeText', { text: 'two' }],
      ['stopUnless', { value: referToStep(1) }],
    );

    expect(result.output).toBe('two');
  });
});
