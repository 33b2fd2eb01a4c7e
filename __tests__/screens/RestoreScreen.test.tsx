import { screen } from '@testing-library/react-native';
import { createMemoryDocument } from '../../dev/node/MemoryDocumentPicker';
import { createTestContext } from '../support/createTestContext';
import { exportUniverse } from '../support/exportFiles';
import { pressButton } from '../support/buttons';
import { renderScreen } from '../support/renderApp';

async function chooseFile(context, content) {
  context.platform.documentPicker.enqueueSelection([
    createMemoryDocument('Backup.zip', content),
  ]);
  await renderScreen(context, 'Restore');
  await pressButton('Choose file');
}

test('restores a backup beside its original under another name', async () => {
  const context = await createTestContext();
  await context.createObject('task', 'Fire');
  await chooseFile(context, await exportUniverse(context, 'backup'));

  await pressButton('Restore');

  expect(
    await screen.findByText('1 object is now in “Studio copy”.'),
  ).toBeOnTheScreen();
});

test('names the cause when the file is not a backup', async () => {
  await chooseFile(await createTestContext(), 'name,price');

  expect(
    await screen.findByText(/This isn’t an Asterism backup/),
  ).toBeOnTheScreen();
});
