import { act, screen } from '@testing-library/react-native';
import {
  useActionRunner,
  type RunAction,
} from '../../src/hooks/useActionRunner';
import { FreeLimitError, UserFacingError } from '../../src/models/errors';
import { createTestContext } from '../support/createTestContext';
import { renderApp } from '../support/renderApp';
import { replaceScreen } from '../support/replaceScreen';

afterEach(() => jest.restoreAllMocks());

const userFacingError = new UserFacingError('Stopped', 'common.progress', {
  completedCount: 2,
  totalCount: 3,
});

async function runActionInApp(action: () => Promise<unknown>) {
  let runAction: RunAction;
  replaceScreen('Upgrade', () => null);
  replaceScreen('Universes', function ActionProbe() {
    runAction = useActionRunner();
    return null;
  });
  const { getCurrentRoute } = await renderApp(await createTestContext());
  const isSuccessful = await act(() => runAction(action));
  return { isSuccessful, route: getCurrentRoute() };
}

test('resolves to true when the action succeeds', async () => {
  const { isSuccessful } = await runActionInApp(() => Promise.resolve());

  expect(isSuccessful).toBe(true);
});

test('resolves to false when the action fails', async () => {
  const { isSuccessful } = await runActionInApp(() =>
    Promise.reject(userFacingError),
  );

  expect(isSuccessful).toBe(false);
});

test('opens Upgrade with the violation of a free limit', async () => {
  const violation = {
    resource: 'universes',
    requiredCount: 4,
    limit: 3,
  } as const;

  const { route } = await runActionInApp(() =>
    Promise.reject(new FreeLimitError(violation)),
  );

  expect(route).toMatchObject({ name: 'Upgrade', params: { violation } });
});

test('shows the message of a user-facing error', async () => {
  await runActionInApp(() => Promise.reject(userFacingError));

  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
});

test('shows a general message for an unexpected error', async () => {
  jest.spyOn(console, 'error').mockImplementation();

  await runActionInApp(() => Promise.reject(new Error('disk I/O error')));

  expect(
    await screen.findByText('Something went wrong. Try again.'),
  ).toBeOnTheScreen();
});
