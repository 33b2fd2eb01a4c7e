import { screen } from '@testing-library/react-native';
import { AppText, QueryBoundary } from '../../src/components';
import { advanceTime, pressButton, renderComponent } from './renderComponent';

const error = { messageKey: 'storage.notFound', messageValues: {} };

function renderQuery(query: object) {
  renderComponent(
    <QueryBoundary query={{ refetch: jest.fn(), ...query }}>
      {data => <AppText>{`Data: ${data}`}</AppText>}
    </QueryBoundary>,
  );
}

test('shows nothing during the first 150 ms of loading', async () => {
  renderQuery({});

  await advanceTime(149);

  expect(screen.queryByLabelText('Loading')).toBeNull();
  expect(screen.queryByText(/Data/)).toBeNull();
});

test('shows the skeleton after 150 ms of loading', async () => {
  renderQuery({});

  await advanceTime(150);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test.each([
  [0, 'Data: 0'],
  [null, 'Data: null'],
])('treats %p as loaded data', (data, expectedText) => {
  renderQuery({ data });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the message of a failed read', () => {
  renderQuery({ error });

  expect(screen.getByText('This item has been deleted.')).toBeOnTheScreen();
});

test('shows a general message for an unexpected error', () => {
  renderQuery({ error: { message: 'SQLITE_IOERR' } });

  expect(
    screen.getByText('Something went wrong. Try again.'),
  ).toBeOnTheScreen();
});

test('refetches on Retry', async () => {
  const refetch = jest.fn();
  renderQuery({ error, refetch });

  await pressButton('Retry');

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('keeps stale data under a warning when a refetch fails', () => {
  renderQuery({ data: 'Studio', error });

  expect(screen.getByText('Data: Studio')).toBeOnTheScreen();
  expect(screen.getByText('This may be out of date')).toBeOnTheScreen();
});
