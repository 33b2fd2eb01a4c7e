import { tapButtons } from '../support/buttons';
import {
  createImageFile,
  liftItem,
  openSample,
  pickImage,
} from '../support/containers';
import { submitSheet } from '../support/itemForm';
import { openRecentObject, seedObject } from '../support/objectEditor';
import { defineScene } from './defineScene';

defineScene('board', async ({ app, page, captureScreen }) => {
  await app.loadSampleData();
  await openSample(app, 'Studio', 'Client work');
  await captureScreen('board');

  await tapButtons(page, 'Actions for Order box');
  await captureScreen('board-card-menu');

  await tapButtons(page, 'Close', 'Actions for Doing');
  await captureScreen('board-column-menu');

  await tapButtons(page, 'Close', 'Filter');
  await page.getByRole('searchbox').fill('book');
  await captureScreen('board-filter');

  await tapButtons(page, 'Add card to Doing');
  await page.keyboard.type(
    'Ask the printer about uncoated stock for the gift boxes\nCall',
  );
  await captureScreen('board-entry');

  await tapButtons(page, 'Another type');
  await captureScreen('add-member');
});

defineScene('list', async ({ app, page, captureScreen }) => {
  await app.loadSampleData();
  await openSample(app, 'Japan trip', 'Before we go');
  await captureScreen('list');

  await tapButtons(page, 'Edit');
  await captureScreen('list-editing');
});

defineScene('grid', async ({ app, page, captureScreen }) => {
  await app.loadSampleData();
  await openSample(app, 'Japan trip', 'Trip at a glance');
  await tapButtons(page, 'Hakone', 'Row 1', 'Insert row below');
  await pickImage(page, 'Empty, row 2, column 1', 'Add image');
  await page.getByRole('button', { name: 'Image, row 2' }).waitFor();
  await captureScreen('grid');

  await tapButtons(page, 'Cost: 4500');
  await captureScreen('grid-editing');

  await tapButtons(page, 'Lake cruise');
  await captureScreen('grid-cell-menu');

  await tapButtons(page, 'Choose fields');
  await page.getByRole('switch', { name: 'Cost' }).waitFor();
  await captureScreen('grid-fields');

  await tapButtons(page, 'Close', 'Lake cruise', 'Move to…');
  await page.getByRole('button', { name: 'Move to Hakone' }).waitFor();
  await captureScreen('grid-move');

  await app.evaluate(handle => handle.setPhotoAccess(false));
  await tapButtons(page, 'Close', 'Image$');
  await page.getByText('Allow photo access').waitFor();
  await captureScreen('photo-access');
});

defineScene('board sheets', async ({ app, page, touch, captureScreen }) => {
  await app.loadSampleData();
  await openSample(app, 'Studio', 'Client work');
  await tapButtons(page, 'Actions for Order box', 'Move to…');
  await page.getByRole('radio', { name: 'Doing' }).waitFor();
  await captureScreen('board-move');

  await submitSheet(page, 'Close');
  await tapButtons(page, 'Actions for To do', 'Sets status');
  await page.getByRole('radio', { name: 'Doing' }).waitFor();
  await captureScreen('board-status');

  await submitSheet(page, 'Close');
  await tapButtons(page, 'Add column');
  await captureScreen('board-new-column');

  await submitSheet(page, 'Cancel');
  await tapButtons(page, 'Actions for Order box', 'Remove from board');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen('board-removed');

  await liftItem(touch, page.getByRole('group').getByText('Chase Fernway'));
  await touch.moveTo({ x: 240, y: 360 });
  await captureScreen('board-dragging');
});

defineScene('grid sheets', async ({ app, page, captureScreen }) => {
  await seedObject(app, { typeId: 'grid', title: 'Week' });
  await openRecentObject(app, 'Week');
  await tapButtons(page, 'Empty, row 1, column 1');
  await captureScreen('grid-empty-cell-menu');

  await tapButtons(page, 'Column 1');
  await page.getByRole('button', { name: 'Insert column left' }).waitFor();
  await captureScreen('grid-column-menu');

  await submitSheet(page, 'Close');
  await tapButtons(page, 'Header');
  await captureScreen('grid-header');
});

defineScene('grid of photos', async ({ app, page, captureScreen }) => {
  await seedObject(app, { typeId: 'grid', title: 'Photos' });
  await openRecentObject(app, 'Photos');
  const file = await createImageFile(page);
  const fileChooser = page.waitForEvent('filechooser');
  await tapButtons(page, 'Image$');
  await (await fileChooser).setFiles([file, file, file, file, file]);
  await page.getByRole('button', { name: 'Image, row 1, column 1' }).waitFor();
  await captureScreen('grid-photos');
});

for (const typeId of ['board', 'list', 'grid']) {
  defineScene(`empty ${typeId}`, async ({ app, captureScreen }) => {
    await seedObject(app, { typeId });
    await openRecentObject(app, 'Untitled');
    await captureScreen(`${typeId}-empty`);
  });
}

defineScene('board prompts', async ({ app, page, captureScreen }) => {
  await app.loadSampleData();
  await openSample(app, 'Studio', 'Client work');
  await tapButtons(page, 'Actions for To do', 'Rename');
  await page.getByRole('textbox', { name: 'Column name' }).waitFor();
  await captureScreen('board-rename-column');
});

defineScene('member sheets', async ({ app, page, captureScreen }) => {
  await seedObject(app, { typeId: 'grid', title: 'Week' });
  await openRecentObject(app, 'Week');
  await tapButtons(page, 'Object$', 'Add existing');
  await page.getByRole('searchbox').waitFor();
  await captureScreen('existing-member');

  await submitSheet(page, 'Close');
  await tapButtons(page, 'Object$', 'Task');
  await page.getByRole('textbox', { name: 'Name' }).fill('Pack');
  await captureScreen('new-member');

  await submitSheet(page, 'Add');
  await tapButtons(page, 'Status');
  await captureScreen('grid-status');
});
