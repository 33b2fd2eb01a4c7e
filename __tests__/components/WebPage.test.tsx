import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { z } from 'zod';
import { WebPage } from '../../src/components/WebPage';
import { useWebPage } from '../../src/hooks/useWebPage';
import { connectTestPage } from '../support/connectTestPage';
import { createTestContext } from '../support/createTestContext';
import { renderWithProviders } from '../support/renderWithProviders';

const schema = z.object({ count: z.number() });
const protocol = { hostMessageSchema: schema, pageMessageSchema: schema };

function CounterPage(handlers) {
  const { connection } = useWebPage(protocol, handlers);
  return (
    <WebPage
      connection={connection}
      html=""
      label="Counter"
      placeholder={<Text>Loading</Text>}
    />
  );
}

async function renderPage() {
  const handlers = { onReady: jest.fn(), onMessage: jest.fn() };
  await renderWithProviders(
    await createTestContext(),
    <CounterPage {...handlers} />,
  );
  return handlers;
}

afterEach(() => jest.useRealTimers());

test('sends the theme and the font scale to a page that is ready', async () => {
  await renderPage();

  const page = await connectTestPage();

  expect(page.listEnvelopes().at(-1).theme).toMatchObject({
    colorScheme: 'light',
    fontScale: 1,
    variables: { '--color-surface': '#ffffff', '--spacing-gutter': '16px' },
  });
});

test('reports every load of the page', async () => {
  const { onReady } = await renderPage();
  const page = await connectTestPage();

  await page.reloadPage();

  expect(onReady).toHaveBeenCalledTimes(2);
});

test('delivers only the messages that match the protocol', async () => {
  const { onMessage } = await renderPage();
  const page = await connectTestPage();
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await page.sendMessage({ count: 'one' });
  await page.sendMessage({ count: 2 });

  expect(onMessage.mock.calls).toEqual([[{ count: 2 }]]);
});

test('offers Retry when the page does not start', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  await renderPage();

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
