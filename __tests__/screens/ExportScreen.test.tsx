import { screen } from '@testing-library/react-native';
import { createTestContext } from '../support/createTestContext';
import { pressButton } from '../support/buttons';
import { renderScreen } from '../support/renderApp';

test('saves a universe in the chosen format', async () => {
  const { user } = await renderScreen(await createTestContext(), 'Export');
  await pressButton(/Studio/);
  await user.press(await screen.findByRole('radio', { name: /JSON/ }));

  await pressButton('Save to a file');

  expect(await screen.findByText('Saved as “Studio.json”')).toBeOnTheScreen();
});

test('shows the directory chosen for automatic backups', async () => {
  const context = await createTestContext();
  context.platform.externalStorage.enqueueSelection('Archive');
  await renderScreen(context, 'Export');

  await pressButton(/Folder/);

  expect(await screen.findByText('Archive')).toBeOnTheScreen();
});
