import { tapButtons } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { expectPlayback, openEmptyBoardList } from '../support/tutorials';

test('an empty board list shows the tutorial banner until the video is watched', async ({
  app,
  page,
}) => {
  const banner = page.getByText('New to boards?');
  await openEmptyBoardList(app);
  await expect(banner).toBeVisible();

  await banner.tap();
  await expectPlayback(page);
  await tapButtons(page, 'Close');

  await expect(page.getByText('No boards in Japan trip yet')).toBeVisible();
  await expect(banner).toHaveCount(0);
});
