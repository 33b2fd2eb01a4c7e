import { parseStaff } from '../dev/sampleData/parseStaff';
import type { ScoreBody } from '../src/models/score/notes';
import type { AppDriver } from './support/AppDriver';
import { tapButtons } from './support/buttons';
import { reopenSample } from './support/containers';
import { expect, test } from './support/fixtures';
import { openRecentObject, seedObject } from './support/objectEditor';
import { ScoreDriver } from './support/ScoreDriver';

async function openScore(app: AppDriver, notation = '', timeSignature = '4/4') {
  const body = {
    keySignature: 0,
    timeSignature,
    notes: parseStaff('treble', notation),
  };
  const objectId = await seedObject(app, {
    typeId: 'score',
    title: 'Tune',
    body,
  });
  await openRecentObject(app, 'Tune');
  const score = new ScoreDriver(app.page);
  await score.waitForStaves();

  async function readStoredNotes() {
    const object = await app.evaluate(
      ({ services }, id) => services.objectService.findObject(id),
      objectId,
    );
    return (object!.body as ScoreBody).notes;
  }
  return { score, readStoredNotes };
}

test('notes that are tapped and dragged are stored after a restart', async ({
  app,
  page,
  touch,
}) => {
  const { score, readStoredNotes } = await openScore(app);
  await score.tapStaff('treble', 4);
  await expect(score.getPitchLabel()).toHaveText('E4');
  const frame = (await score.getElements('.selection').boundingBox())!;
  const x = frame.x + frame.width / 2;
  const y = frame.y + frame.height / 2;
  await touch.swipe({ x, y }, { x, y: y + 28 });
  await expect(score.getPitchLabel()).toHaveText('C4');
  await score.tapStaff('treble', 3, x);
  await expect(score.getPitchLabel()).toHaveText('G4');
  await tapButtons(page, 'Sharp', 'Half');
  await score.tapStaff('bass', 2.5);
  await expect(score.getPitchLabel()).toHaveText('C3');

  await reopenSample(app, 'Studio', 'Tune');

  await expect(score.getElements('.vf-notehead')).toHaveCount(3);
  expect(await readStoredNotes()).toMatchObject([
    { clef: 'treble', pitch: 'C', octave: 4, duration: 'quarter', index: 0 },
    { clef: 'treble', pitch: 'G', octave: 4, alter: 1, index: 0 },
    { clef: 'bass', pitch: 'C', octave: 3, duration: 'half', index: 0 },
  ]);
});

for (const [clef, names] of [
  ['treble', 'F5 E5 D5 C5 B4 A4 G4 F4 E4'],
  ['bass', 'A3 G3 F3 E3 D3 C3 B2 A2 G2'],
] as const) {
  test(`each drawn line and space of the ${clef} staff gives its pitch`, async ({
    app,
    page,
  }) => {
    const { score } = await openScore(app);

    for (const [index, name] of names.split(' ').entries()) {
      await score.tapStaff(clef, index / 2);
      await expect(score.getPitchLabel()).toHaveText(name);
      await tapButtons(page, 'Delete note');
      await expect(score.getPitchLabel()).toBeHidden();
    }
  });
}

test('equal notes are spread across their bar', async ({ app }) => {
  const { score } = await openScore(app, 'G4/4 G4/4 G4/4', '3/4');

  const [first, second, third] = await score
    .getElements('.vf-notehead')
    .evaluateAll(heads => heads.map(head => head.getBoundingClientRect().left));
  const barEnd = await score
    .getElements('.vf-stave')
    .first()
    .evaluate(stave => stave.getBoundingClientRect().right);

  expect(barEnd - third).toBeCloseTo(second - first, -1);
});

test('notes are engraved in a web view without Array.prototype.at', async ({
  app,
  page,
}) => {
  // The app has already loaded, so only the score's frame runs this script.
  await page.addInitScript(() => Reflect.deleteProperty(Array.prototype, 'at'));

  const { score } = await openScore(app, 'C5/8 D5/8');

  await expect(score.getElements('.vf-notehead')).toHaveCount(2);
});

test('the page makes no network request', async ({ app, page }) => {
  const urls: string[] = [];
  page.on('request', request => {
    if (request.frame() !== page.mainFrame()) {
      urls.push(request.url());
    }
  });

  await openScore(app, 'C5/4');

  expect(urls.filter(url => !url.startsWith('data:'))).toEqual([]);
});

test('a long, irregular score engraves only the systems near the viewport', async ({
  app,
  page,
}) => {
  const notation = 'C5/16. r/8 E4+F#4/1. A5/8 '.repeat(500);
  const { score } = await openScore(app, notation, '7/8');

  await tapButtons(page, 'Note names', 'Add B');

  await expect(score.getPitchLabel()).toHaveText('B5');
  await expect(score.getElements('.selection')).toBeInViewport();
  await expect
    .poll(() => score.getElements('.system').count())
    .toBeLessThan(12);
});
