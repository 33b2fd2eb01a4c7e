import { screen, waitFor } from '@testing-library/react-native';
import {
  createMemoryDocument,
  MemoryDocumentPicker,
} from '../../../dev/node/MemoryDocumentPicker';
import type { PickedDocument } from '../../../src/platform/DocumentPicker';
import { pressButton, pressButtons } from '../../support/buttons';
import { createTestContext } from '../../support/createTestContext';
import { createNoteFiles, createZipDocument } from '../../support/importFiles';
import { renderScreen } from '../../support/renderApp';

async function chooseDocument(document: PickedDocument) {
  const documentPicker = new MemoryDocumentPicker();
  documentPicker.enqueueSelection([document]);
  const context = await createTestContext({ platform: { documentPicker } });
  const app = await renderScreen(context, 'Import');

  await pressButton('Choose files');
  return app;
}

test('imports into a new universe named after the zip', async () => {
  await chooseDocument(createZipDocument(createNoteFiles(2)));

  await pressButton('Import 2 notes');

  expect(await screen.findByText('2 notes are now in “Vault”.')).toBeVisible();
});

test('imports a directory into a new universe named after it', async () => {
  const context = await createTestContext();
  const { externalStorage } = context.platform;
  externalStorage.files.set('Pottery/Kiln.md', new Uint8Array());
  externalStorage.enqueueSelection('Pottery');
  await renderScreen(context, 'Import');
  await pressButton('Choose folder');

  await pressButton('Import 1 note');

  expect(await screen.findByText('1 note is now in “Pottery”.')).toBeVisible();
});

test('imports into the chosen universe', async () => {
  const { user } = await chooseDocument(createMemoryDocument('A.md', ''));
  await pressButton('New universe');
  await user.press(await screen.findByRole('radio', { name: /Studio/ }));

  await pressButton('Import 1 note');

  expect(await screen.findByText('1 note is now in “Studio”.')).toBeVisible();
});

test('asks for a universe name when it is empty', async () => {
  const { user } = await chooseDocument(createMemoryDocument('A.md', ''));
  await user.clear(await screen.findByLabelText('Universe name'));

  await pressButton('Import 1 note');

  expect(screen.getByText('Enter a name of 1 to 60 characters.')).toBeVisible();
});

test('opens Upgrade with the count when the notes pass the free limit', async () => {
  const { getCurrentRoute } = await chooseDocument(
    createZipDocument(createNoteFiles(51)),
  );

  await pressButton('Import 51 notes');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'Upgrade',
      params: { violation: { requiredCount: 51 } },
    }),
  );
});

test('names a damaged zip', async () => {
  await chooseDocument(createMemoryDocument('Vault.zip', 'text'));

  expect(await screen.findByText(/“Vault.zip” is damaged/)).toBeVisible();
});

test('deletes the temporary copy after the import', async () => {
  const deleteCopy = jest.fn(async () => {});
  await chooseDocument({
    ...createMemoryDocument('A.md', ''),
    deleteCopy,
  });

  await pressButton('Import 1 note');

  await waitFor(() => expect(deleteCopy).toHaveBeenCalledTimes(1));
});

test('returns to the start when reading is cancelled', async () => {
  let completeRead = (_bytes: Uint8Array) => {};
  await chooseDocument({
    ...createMemoryDocument('A.md', ''),
    readRange: () => new Promise(resolve => (completeRead = resolve)),
  });

  await pressButton('Cancel');
  completeRead(new Uint8Array());

  expect(
    await screen.findByRole('button', { name: 'Choose files' }),
  ).toBeVisible();
});

test('imports a table with an ambiguous date only after the answer', async () => {
  const { user } = await chooseDocument(
    createMemoryDocument('Pots.csv', 'Name,Fired\nBowl,03/04/2027'),
  );
  expect(
    await screen.findByRole('button', { name: 'Answer 1 question to import' }),
  ).toBeDisabled();

  await user.press(screen.getByRole('radio', { name: /3 April 2027/ }));
  await pressButton('Import 1 table');

  expect(await screen.findByText('1 table is now in “Pots”.')).toBeVisible();
});

test('previews a column in its chosen kind', async () => {
  const { user } = await chooseDocument(
    createMemoryDocument('Pots.csv', 'Name,Version\nBowl,1.10'),
  );

  await pressButton('Version, Number');
  await user.press(await screen.findByRole('radio', { name: 'Text' }));

  expect(await screen.findByText('1.10')).toBeVisible();
});

test('previews the table below the chosen header row', async () => {
  const { user } = await chooseDocument(
    createMemoryDocument('Pots.csv', 'Spring,Studio\nName,Glaze\nBowl,Tenmoku'),
  );

  await user.press(await screen.findByRole('button', { name: /Header row/ }));
  await user.press(await screen.findByRole('radio', { name: /Line 2/ }));

  expect(
    await screen.findByRole('button', { name: 'Glaze, Text' }),
  ).toBeVisible();
});

test("a universe's menu imports into that universe", async () => {
  const documentPicker = new MemoryDocumentPicker();
  documentPicker.enqueueSelection([createMemoryDocument('A.md', '')]);
  const context = await createTestContext({ platform: { documentPicker } });
  await renderScreen(context, 'UniverseHome', {
    universeId: context.universe.id,
  });

  await pressButtons(
    'More actions',
    'Import files',
    'Choose files',
    'Import 1 note',
  );

  expect(await screen.findByText('1 note is now in “Studio”.')).toBeVisible();
});
