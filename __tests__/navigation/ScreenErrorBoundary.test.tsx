import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createTestContext } from '../support/createTestContext';
import { renderScreen } from '../support/renderApp';
import { replaceScreen } from '../support/replaceScreen';

afterEach(() => jest.restoreAllMocks());

async function renderFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation();
  const renderContent = jest.fn().mockImplementation(() => {
    throw new Error('Render failed');
  });
  replaceScreen('Trash', () => renderContent());
  const app = await renderScreen(await createTestContext(), 'Trash');
  return { ...app, renderContent };
}

test('shows a message in place of a screen that throws', async () => {
  await renderFailingScreen();

  expect(screen.getByText('This screen stopped working')).toBeVisible();
});

test('renders the screen again on Retry', async () => {
  const { user, renderContent } = await renderFailingScreen();
  renderContent.mockReturnValue(<Text>Recovered</Text>);

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeVisible();
});

test('goes back from a screen that throws', async () => {
  const { user, getCurrentRoute } = await renderFailingScreen();

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(getCurrentRoute().name).toBe('Settings');
});
