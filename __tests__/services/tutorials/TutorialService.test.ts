import { MemoryServer } from '../../../dev/memoryServer/MemoryServer';
import {
  findHintTutorial,
  tutorialEntrySchema,
} from '../../../src/models/tutorials';
import { createTestDevice } from '../../support/createSyncContext';
import { createTestContext } from '../../support/createTestContext';

test('keeps every watched tutorial across a restart', async () => {
  const device = await createTestDevice(new MemoryServer());
  await Promise.all([
    device.tutorialService.markWatched('boards'),
    device.tutorialService.markWatched('links'),
  ]);

  await device.restartApp();

  const tutorials = await device.tutorialService.listTutorials();
  expect(tutorials.filter(({ watched }) => watched)).toMatchObject([
    { id: 'boards' },
    { id: 'links' },
  ]);
});

test.each([
  ['board', 'boards'],
  ['record', 'tables'],
  ['score', undefined],
])('the hint for the type %s is %s', async (typeId, expectedId) => {
  const { tutorialService } = await createTestContext();

  const tutorials = await tutorialService.listTutorials();

  expect(findHintTutorial(tutorials, typeId)?.id).toBe(expectedId);
});

test('dismissing a hint leaves its tutorial unwatched', async () => {
  const { tutorialService } = await createTestContext();

  await tutorialService.dismissHint('first-universe');

  const [tutorial] = await tutorialService.listTutorials();
  expect(tutorial).toMatchObject({ isHintDismissed: true, watched: false });
});

test('downloads a video that is not in the app', async () => {
  const { tutorialService } = await createTestDevice(new MemoryServer());

  const base64 = await tutorialService.loadVideo('/tutorials/boards.mp4');

  expect(Buffer.from(base64, 'base64').toString('ascii', 4, 8)).toBe('ftyp');
});

test.each([
  'https://example.com/tutorials/a.mp4',
  '//example.com/a.mp4',
  '/tutorials/../me',
])('refuses the video URL %s', url => {
  expect(tutorialEntrySchema.shape.videoUrl.safeParse(url).success).toBe(false);
});
