import type { Locator } from '@playwright/test';
import { AutomationDriver } from '../../e2e/support/AutomationDriver';
import { openLinkedObject } from '../../e2e/support/links';
import { openRecentObject, seedObject } from '../../e2e/support/objectEditor';
import { getCell, INVOICE_COLUMNS, seedTable } from '../../e2e/support/table';
import { MILLISECONDS_PER_MINUTE } from '../../src/models/durations';
import { defineWalkthrough } from './defineWalkthrough';
import { seedBoard } from './seedBoard';

defineWalkthrough('01-first-universe', async ({ page, recorder }) => {
  const getInput = (name: string): Locator =>
    page.getByRole('textbox', { name }).last();

  await recorder.recordStep(
    'A universe holds one project or one part of your life.',
    async () => {
      await recorder.tapButton('Create universe');
      await recorder.typeText(getInput('Name'), 'Japan trip');
      await recorder.tapButton('Create');
    },
  );
  await recorder.recordStep(
    'Open it and tap + to see everything you can add.',
    async () => {
      await recorder.tapButton(/^Japan trip/);
      await recorder.tapButton('New object');
    },
  );
  await recorder.recordStep(
    'Start with a task. It saves as you type.',
    async () => {
      await recorder.tapButton('Task');
      await recorder.typeText(getInput('Title'), 'Buy rail pass');
    },
  );
  await recorder.recordStep(
    'Add a checklist for the small things.',
    async () => {
      await recorder.tapButton('Back');
      await recorder.tapButton('New object');
      await recorder.tapButton('Checklist');
      await recorder.typeText(getInput('Title'), 'Packing');
      await recorder.tapButton('Add item');
      await recorder.typeText(getInput('Item'), 'Passport\nCamera');
      await recorder.tapElement(page.getByRole('checkbox').first());
    },
  );
  await recorder.recordStep(
    'Your universe keeps it all together, sorted by type.',
    () => recorder.tapButton('Back'),
  );
});

defineWalkthrough('02-boards', async ({ app, page, recorder }) => {
  await seedBoard(app);
  await openRecentObject(app, 'Client work');
  const card = page.getByRole('group').getByText('Kiln colour palette');

  await recorder.recordStep('A board sorts your objects into columns.');
  await recorder.recordStep(
    'Hold a card, then drag it to another column.',
    () => recorder.dragItem(card, { x: 290, y: 290 }),
  );
  await recorder.recordStep(
    'Tap a card to open it. The column has set its status.',
    () => recorder.tapElement(card),
  );
  await recorder.recordStep(
    'Add a card at the foot of any column.',
    async () => {
      await recorder.tapButton('Back');
      await recorder.tapButton('Add card to To do');
      await recorder.typeText(
        page.getByRole('textbox').last(),
        'Print labels\n',
      );
    },
  );
  await recorder.recordStep('Change a column from its menu.', () =>
    recorder.tapButton(/^Actions for To do/),
  );
});

defineWalkthrough('03-links', async ({ app, page, recorder }) => {
  await openLinkedObject(app, {
    objects: {
      'Kickoff notes': 'note',
      'Logo handoff': 'checklist',
      'Invoice 27': 'record',
      'Send logo concepts': 'task',
      'Order box proofs': 'task',
    },
    links: [
      ['Send logo concepts', 'reference', 'Kickoff notes'],
      ['Send logo concepts', 'child', 'Logo handoff'],
      ['Invoice 27', 'reference', 'Send logo concepts'],
    ],
  });
  const picker = page.getByRole('dialog');

  await recorder.recordStep(
    'Any object can link to any other. Tap Add link.',
    () => recorder.tapButton('Add link'),
  );
  await recorder.recordStep(
    'Find the other object, in any universe.',
    async () => {
      await recorder.typeText(picker.getByRole('searchbox'), 'logo');
      await recorder.tapElement(
        picker.getByRole('radio', { name: 'Send logo concepts' }),
      );
    },
  );
  await recorder.recordStep('Say how the two are related.', async () => {
    await recorder.tapElement(
      picker.getByRole('radio', { name: 'depends-on' }),
    );
    await recorder.tapButton('Add link');
  });
  await recorder.recordStep(
    'Follow the link. The other end lists it under Backlinks.',
    async () => {
      await recorder.tapButton(/^Send logo concepts, depends-on/);
      await page
        .getByRole('group', { name: 'Backlinks' })
        .scrollIntoViewIfNeeded();
    },
  );
  await recorder.recordStep(
    'The graph shows how everything connects.',
    async () => {
      await recorder.tapButton('Graph');
      await page.getByTestId('viewport').getByText('Logo handoff').waitFor();
    },
  );
});

defineWalkthrough('04-tables', async ({ app, page, recorder }) => {
  const rows = [
    ['Lowtide logo', 24, 80],
    ['Fernway site', 32, 80],
    ['Marlow tags', 9, 90],
    ['Kiln boxes', 14, 85],
  ];
  await seedTable(app, rows, INVOICE_COLUMNS.slice(0, 3));
  await openRecentObject(app, 'Invoices');
  const sheet = page.getByRole('dialog');

  await recorder.recordStep('A table holds records, one in each row.');
  await recorder.recordStep(
    'To calculate, add a column and choose Formula.',
    async () => {
      await recorder.tapButton('Column');
      await sheet.getByLabel('Column name').clear();
      await recorder.typeText(sheet.getByLabel('Column name'), 'Amount');
      await recorder.tapElement(sheet.getByRole('radio', { name: 'Formula' }));
    },
  );
  await recorder.recordStep(
    'Build the formula from your other columns.',
    async () => {
      for (const token of ['Hours', '*', 'Rate']) {
        await recorder.tapElement(
          sheet.getByText(token, { exact: true }).last(),
        );
      }
    },
  );
  await recorder.recordStep('Every row gets its result.', () =>
    recorder.tapButton('Add'),
  );
  await recorder.recordStep(
    'Change a cell. Formulas and totals follow.',
    async () => {
      const input = page.getByRole('textbox', { name: 'Edit Hours' });
      await recorder.tapElement(getCell(page, 'Hours', 3));
      await recorder.tapElement(getCell(page, 'Hours', 3));
      await input.selectText();
      await recorder.typeText(input, '40');
      await recorder.tapButton('Done');
    },
  );
  await recorder.recordStep(
    'Open a row to edit or link it like any other object.',
    async () => {
      await recorder.tapButton('Open row');
      await page.getByRole('textbox', { name: 'Hours' }).waitFor();
    },
  );
});

defineWalkthrough('05-queries', async ({ app, page, recorder }) => {
  await seedBoard(app);
  await app.openTab('Search');
  const input = page.getByLabel('Query text');

  await recorder.recordStep(
    'In Search, switch to Query to ask a precise question.',
    () => recorder.tapElement(page.getByRole('radio', { name: 'Query' })),
  );
  await recorder.recordStep('SELECT chooses a type of object.', async () => {
    await recorder.typeText(input, 'SELECT task');
    await recorder.tapButton('Run');
  });
  await recorder.recordStep(
    'WHERE filters the results, and ORDER BY sorts them.',
    async () => {
      await recorder.typeText(input, " WHERE status = 'open' ORDER BY due");
      await recorder.tapButton('Run');
    },
  );
  await recorder.recordStep(
    'Save the query to ask again with one tap.',
    async () => {
      const nameInput = page.getByRole('textbox', { name: 'Name' });
      await recorder.tapButton('Save query');
      await nameInput.clear();
      await recorder.typeText(nameInput, 'Up next');
      await recorder.tapButton('Save');
    },
  );
});

defineWalkthrough('06-automations', async ({ app, page, recorder }) => {
  const start = Date.now() - 84 * MILLISECONDS_PER_MINUTE;
  await seedObject(app, {
    typeId: 'timelog',
    title: 'Kiln hours',
    body: { sessions: [{ id: 'running', start }] },
  });
  await app.openTab('Automations');
  const automations = new AutomationDriver(app);
  const { sheet } = automations;

  async function addStep(searchText: string, stepName: string): Promise<void> {
    await recorder.tapButton('Add step');
    await recorder.typeText(sheet.getByRole('searchbox'), searchText);
    await recorder.tapElement(sheet.getByText(stepName, { exact: true }));
  }

  await recorder.recordStep(
    'An automation runs several steps with one tap.',
    async () => {
      const nameInput = page.getByRole('textbox', { name: 'Name' });
      await recorder.tapButton('New automation');
      await nameInput.clear();
      await recorder.typeText(nameInput, 'Clock out');
    },
  );
  await recorder.recordStep(
    'Add a step, and choose what it works on.',
    async () => {
      await addStep('stop', 'Stop timelog');
      await recorder.tapElement(
        sheet.getByRole('radio', { name: 'Kiln hours' }),
      );
      await recorder.tapButton('Done');
    },
  );
  await recorder.recordStep(
    'Each step passes its value to the next.',
    async () => {
      await addStep('duration', 'Get timelog duration');
      await recorder.tapButton('Done');
    },
  );
  await recorder.recordStep(
    'Run it. The timelog stops, and you see the total.',
    async () => {
      await recorder.tapButton('Run');
      await automations.getOutput().waitFor();
    },
  );
});
