import { parseStaff } from '../../dev/sampleData/parseStaff';
import { tapButtons } from '../support/buttons';
import { openSample } from '../support/containers';
import { openRecentObject, seedObject } from '../support/objectEditor';
import { ScoreDriver } from '../support/ScoreDriver';
import { defineScene } from './defineScene';

defineScene('empty', async ({ app, page, captureScreen }) => {
  await seedObject(app, { typeId: 'score', title: 'New tune' });
  await openRecentObject(app, 'New tune');
  await new ScoreDriver(page).waitForStaves();
  await captureScreen('empty');

  await tapButtons(page, 'C major');
  await captureScreen('key-signature');

  await tapButtons(page, 'Close', '4/4 time');
  await captureScreen('time-signature');
});

defineScene('minuet', async ({ app, page, captureScreen }) => {
  await app.loadSampleData();
  await openSample(app, 'Piano practice', '^Minuet in G');
  await tapButtons(page, 'Note names', 'Previous note', 'Note names');
  await new ScoreDriver(page).getPitchLabel().waitFor();
  await captureScreen('minuet');
});

defineScene('notation', async ({ app, page, captureScreen }) => {
  const notes = [
    ...parseStaff(
      'treble',
      'r/8 Eb5/16 F#5/16 G5/8. A5/16 C6/4 C4+Eb4+G4/2 r/4 B4/8 B4/8 Bb4/2.',
    ),
    ...parseStaff('bass', 'r/1 C2+G2/2. Ab2/4'),
  ];
  await seedObject(app, {
    typeId: 'score',
    title: 'Study',
    body: { keySignature: -3, timeSignature: '4/4', notes },
  });
  await openRecentObject(app, 'Study');
  await tapButtons(page, 'Note names');
  await new ScoreDriver(page).waitForStaves();
  await captureScreen('notation');
});
