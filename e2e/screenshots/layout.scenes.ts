import { tapButtons } from '../support/buttons';
import { openSample } from '../support/containers';
import { defineScene } from './defineScene';

defineScene('layout', async ({ app, page, touch, captureScreen }) => {
  await app.loadSampleData();
  await tapButtons(page, 'Studio', '1 layout', 'Kiln moodboard');
  await touch.tap(page.getByTestId('viewport').getByLabel('Mark sketches'));
  await captureScreen('selected');

  await tapButtons(page, 'Arrange');
  await captureScreen('arrange');

  await tapButtons(page, 'Close', /^Text$/, 'Save');
  await captureScreen('text-error');
});

defineScene('empty layout', async ({ app, page, captureScreen }) => {
  const { universeIds } = await app.loadSampleData();
  await app.evaluate(
    ({ services }, universeId) =>
      services.objectService.createObject({
        universeId,
        typeId: 'layout',
        title: 'Overview',
      }),
    universeIds['Piano practice'],
  );
  await openSample(app, 'Piano practice', 'Overview');
  await captureScreen('empty');

  await tapButtons(page, 'Add object', /existing/i);
  await page.getByRole('searchbox').fill('moodboard');
  await page.getByRole('checkbox', { name: /Kiln moodboard/ }).tap();
  await tapButtons(page, /^Add 1/, /^Text$/);
  await page
    .getByRole('textbox', { name: 'Text' })
    .fill('Everything for the spring presentation, in one place');
  await tapButtons(page, 'Save');
  await captureScreen('nested');
});

defineScene('exporting', async ({ app, page, captureScreen }) => {
  await app.loadSampleData();
  await app.evaluate(({ platform }) => {
    platform.viewCapture.capturePng = () => new Promise(() => {});
  });
  await tapButtons(page, 'Studio', '1 layout', 'Kiln moodboard');
  await page.getByTestId('viewport').getByLabel('Mark sketches').waitFor();
  await tapButtons(page, 'Export');
  await captureScreen('exporting');
});
