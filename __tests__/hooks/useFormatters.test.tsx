import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useFormatters } from '../../src/hooks/useFormatters';
import { createTestContext, START_TIME } from '../support/createTestContext';
import { renderWithProviders } from '../support/renderWithProviders';

afterEach(() => jest.useRealTimers());

function RelativeTime() {
  return <Text>{useFormatters().formatRelativeTime(START_TIME)}</Text>;
}

test('updates a relative time as the clock advances', async () => {
  const context = await createTestContext();
  jest.useFakeTimers();
  await renderWithProviders(context, <RelativeTime />);

  context.clock.advanceTime(120_000);
  await act(() => jest.advanceTimersByTimeAsync(120_000));

  expect(screen.getByText('2 min ago')).toBeVisible();
});
