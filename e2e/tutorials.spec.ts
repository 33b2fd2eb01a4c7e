import { tapButtons } from './support/buttons';
import { expect, test } from './support/fixtures';
import { expectPlayback } from './support/tutorials';

test.beforeEach(({ app }) => app.openTab('Settings'));

test('a video plays offline and signed out', async ({ context, page }) => {
  await context.setOffline(true);

  await tapButtons(page, 'Tutorials', 'Tables and formulas');

  await expectPlayback(page);
});

test('a damaged video shows an error', async ({ app, page }) => {
  await app.evaluate(({ platform }) => {
    platform.bundledVideos.readVideo = async () => btoa('Not a video');
  });

  await tapButtons(page, 'Tutorials', 'Tables and formulas');

  await expect(page.getByText('This video can’t be played')).toBeVisible();
});
