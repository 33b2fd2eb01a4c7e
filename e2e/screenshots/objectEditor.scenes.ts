import {
  chooseEditorAction,
  createChecklistBody,
  openRecentObject,
  seedObject,
} from '../support/objectEditor';
import { defineScene } from './defineScene';

const HANDOFF_ITEMS = [
  'Outline all type',
  'Draw one-colour versions',
  'Check contrast on kraft paper',
  'Mock up the box and mug',
  'Test the clay stamp',
  'Write a line for each route, and one for the cover of the PDF',
  'Export the PDF',
];

defineScene(
  'checklist, menu and history',
  async ({ app, page, captureScreen }) => {
    await seedObject(app, {
      typeId: 'checklist',
      title: 'Logo handoff',
      body: createChecklistBody(HANDOFF_ITEMS, 4),
    });
    await openRecentObject(app, 'Logo handoff');
    await captureScreen('checklist');

    await page.getByRole('checkbox', { name: 'Test the clay stamp' }).tap();
    await page.getByRole('button', { name: 'Hide done' }).tap();
    await page
      .getByRole('textbox', { name: 'Title' })
      .fill('Logo handoff for Kiln Ceramics and their printer');
    await page.getByRole('button', { name: 'Add item' }).tap();
    await captureScreen('checklist-editing');

    await page.getByRole('button', { name: 'More actions' }).tap();
    await captureScreen('menu');

    await page.getByRole('button', { name: 'History' }).tap();
    await page.getByRole('button', { name: 'Earliest version' }).tap();
    await page.getByRole('button', { name: 'Restore' }).waitFor();
    await captureScreen('history');
  },
);

defineScene('empty checklist', async ({ app, captureScreen }) => {
  await seedObject(app, { typeId: 'checklist' });
  await openRecentObject(app, 'Untitled');
  await captureScreen('checklist-empty');

  await chooseEditorAction(app, 'History');
  await app.page.getByText('No earlier versions yet').waitFor();
  await captureScreen('history-empty');
});

defineScene(
  'text, failed save and deleted',
  async ({ app, page, captureScreen }) => {
    const objectId = await seedObject(app, {
      typeId: 'text',
      title: 'Kiln kickoff notes',
      fields: { client: 'Kiln Ceramics', budget: 2400 },
      body: {
        text: 'They want a mark that feels made by hand and still reads when stamped in wet clay.\n\nThree logo routes by Friday.',
      },
    });
    await openRecentObject(app, 'Kiln kickoff notes');
    await captureScreen('text');

    await page
      .getByRole('textbox', { name: 'Title' })
      .fill('Kiln kickoff notes '.repeat(27));
    await page.getByRole('alert').waitFor();
    await captureScreen('save-failed');

    await page.getByRole('button', { name: 'Back' }).tap();
    await captureScreen('leave-unsaved');

    await page.getByRole('button', { name: 'Keep editing' }).tap();
    await page.getByRole('button', { name: 'Undo' }).tap();
    await app.evaluate(
      ({ services }, id) => services.trashService.deleteObjects([id]),
      objectId,
    );
    await captureScreen('deleted');
  },
);
