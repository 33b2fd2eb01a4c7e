import { tapButtons } from '../support/buttons';
import {
  expectPlayback,
  openEmptyBoardList,
  seekVideo,
} from '../support/tutorials';
import { defineScene } from './defineScene';

defineScene('tutorials', async ({ app, page, captureScreen }) => {
  await openEmptyBoardList(app);
  await captureScreen('hint');

  await tapButtons(page, 'New to boards');
  await expectPlayback(page);
  await captureScreen('player', { isAnimated: true });

  await seekVideo(page, 60);
  await page.getByRole('button', { name: /^Next/ }).waitFor();
  await captureScreen('player-ended', { isAnimated: true });

  await tapButtons(page, 'Close');
  await app.openTab('Settings');
  await tapButtons(page, 'Tutorials');
  await captureScreen('list');

  await app.evaluate(async ({ platform, services: { tutorialService } }) => {
    for (const { id } of await tutorialService.listTutorials()) {
      await tutorialService.markWatched(id);
    }
    platform.bundledVideos.readVideo = async () => btoa('Not a video');
  });
  await captureScreen('all-watched');

  await tapButtons(page, 'Ask with queries');
  await page.getByText('This video can’t be played').waitFor();
  await captureScreen('player-error');
});
