import { screen, waitFor } from '@testing-library/react-native';
import { findButton } from '../../support/buttons';
import { connectTestPage } from '../../support/connectTestPage';
import { createTestContext } from '../../support/createTestContext';
import { renderScreen } from '../../support/renderApp';

function createContext(readVideo = async () => 'AAAA') {
  return createTestContext({ platform: { bundledVideos: { readVideo } } });
}

async function renderPlayer(readVideo?: () => Promise<string>) {
  return renderScreen(await createContext(readVideo), 'TutorialPlayer', {
    tutorialId: 'first-universe',
  });
}

test.each([
  ['playing', '1 of 6 watched'],
  ['error', '0 of 6 watched'],
])('after the page reports %s, the list shows %s', async (type, expected) => {
  const { user } = await renderScreen(await createContext(), 'Tutorials');
  await user.press(await findButton('Play Your first universe'));
  const page = await connectTestPage();

  await page.sendMessage({ type });
  await user.press(await findButton('Close'));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('offers the next unwatched tutorial at the end', async () => {
  const { user } = await renderPlayer();
  const page = await connectTestPage();
  await page.sendMessage({ type: 'playing' });
  await page.sendMessage({ type: 'ended' });

  await user.press(await findButton('Next: Plan with boards'));

  const nextPage = await connectTestPage();
  expect(nextPage.findLastMessage('play').label).toBe('Plan with boards');
});

test('plays a video on retry after reading it failed', async () => {
  const { user } = await renderPlayer(
    jest.fn().mockResolvedValueOnce(null).mockResolvedValue('BBBB'),
  );
  await screen.findByText('This video can’t be played');

  await user.press(await findButton('Retry'));

  const page = await connectTestPage();
  expect(page.findLastMessage('play').base64).toBe('BBBB');
});

test('dismissing the hint removes it from the empty list', async () => {
  const context = await createContext();
  const { user } = await renderScreen(context, 'ObjectList', {
    universeId: context.universe.id,
    typeId: 'board',
  });
  await screen.findByText('New to boards?');

  await user.press(await findButton('Dismiss hint'));

  await waitFor(() =>
    expect(screen.queryAllByText('New to boards?').length).toBe(0),
  );
});
