import { screen, waitFor } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { AccessibilityInfo } from 'react-native';
import { MINUET } from '../../dev/sampleData/scores';
import { ObjectCard } from '../../src/cards/ObjectCard';
import { pressButtons } from '../support/buttons';
import { connectTestPage } from '../support/connectTestPage';
import { createTestContext } from '../support/createTestContext';
import { renderScreen } from '../support/renderApp';
import { renderWithProviders } from '../support/renderWithProviders';
import { createScore, formatStaff } from '../support/scores';

async function renderScore(notation: string) {
  const context = await createTestContext();
  const { id } = await context.createObject('score', 'Tune', {
    body: createScore(notation),
  });
  const { user } = await renderScreen(context, 'ObjectEditor', {
    objectId: id,
  });
  const page = await connectTestPage();

  return {
    context,
    user,
    page,
    getBody: () => page.findLastMessage('show').body,
  };
}

test.each([
  ['Half', 'C5/2'],
  ['Flat', 'Cb5/4'],
  ['Dotted', 'C5/4.'],
  ['Move up', 'D5/4'],
  ['Move down', 'B4/4'],
  ['Delete note', ''],
])('%s edits the selected note', async (name, expected) => {
  const { page, getBody } = await renderScore('C5/4');
  await page.sendMessage({ type: 'select', noteId: 'treble-0-0' });

  await pressButtons(name);

  expect(formatStaff(getBody())).toBe(expected);
});

test('a length chosen after placing a note applies to the next one', async () => {
  const { getBody } = await renderScore('');

  await pressButtons('Note names', 'Add G', 'Half', 'Rest', 'Add rest');

  expect(formatStaff(getBody())).toBe('G4/4 r/2');
});

test('the selected note is announced', async () => {
  await renderScore('C5/1 F#4/8.');

  await pressButtons('Note names', 'Next note', 'Next note');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'F♯4, Dotted, Eighth, Treble, Bar 2',
  );
});

test.each([
  ['C major', /^D major/, { keySignature: 2 }],
  ['4/4 time', /^6\/8/, { timeSignature: '6/8' }],
])('the %s chip changes its signature', async (chipName, name, expected) => {
  const { user, getBody } = await renderScore('');
  await pressButtons(chipName);

  await user.press(await screen.findByRole('radio', { name }));

  expect(getBody()).toMatchObject(expected);
});

test('the menu exports MusicXML', async () => {
  const { context } = await renderScore('D5/4');

  await pressButtons('More actions', 'Export as MusicXML');

  const bytes = await waitFor(() =>
    context.platform.fileStorage.readFile('cache/shared/Tune.musicxml'),
  );
  expect(strFromU8(bytes)).toContain('<step>D</step>');
});

test('the card names the key, the time and the length', async () => {
  const context = await createTestContext();
  const object = await context.createObject('score', 'Minuet', {
    body: MINUET,
  });

  await renderWithProviders(context, <ObjectCard object={object} />);

  expect(await screen.findByText('G major · 3/4 · 4 bars')).toBeOnTheScreen();
});
