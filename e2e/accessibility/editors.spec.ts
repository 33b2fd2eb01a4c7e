import { BUILT_IN_TYPE_IDS } from '../../src/models/objectTypes';
import { test } from '../support/calendar';
import { expect } from '../support/fixtures';
import { CANVAS_EDITOR_STATES, DOCUMENT_EDITOR_STATES } from './editorStates';
import { listScannedNames, scanStates } from './scanStates';

test.use({ reducedMotion: 'reduce' });
test.slow();

test('every object type has a scan', () => {
  const scannedNames = listScannedNames(
    DOCUMENT_EDITOR_STATES,
    CANVAS_EDITOR_STATES,
  );

  expect(scannedNames).toEqual([...BUILT_IN_TYPE_IDS, 'custom'].sort());
});

test('the document editors have no serious violation', async ({
  app,
  page,
}) => {
  await app.loadSampleData();

  await scanStates({ app, page }, DOCUMENT_EDITOR_STATES);
});

test('the canvas editors have no serious violation', async ({ app, page }) => {
  await app.loadSampleData();

  await scanStates({ app, page }, CANVAS_EDITOR_STATES);
});
