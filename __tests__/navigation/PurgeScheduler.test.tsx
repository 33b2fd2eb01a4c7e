import { render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { ServicesContext } from '../../src/hooks/useServices';
import { PurgeScheduler } from '../../src/navigation/PurgeScheduler';
import { createTrashContext } from '../support/createTrashContext';

async function startAppAfterDays(dayCount: number) {
  const context = await createTrashContext();
  await context.createDeletedObject('note', 'Draft');
  context.advanceDays(dayCount);
  jest.useFakeTimers();
  render(
    <ServicesContext value={context.services}>
      <PurgeScheduler />
    </ServicesContext>,
  );
  await jest.runAllTimersAsync();
  return context;
}

afterEach(() => jest.useRealTimers());

test('purges after start-up', async () => {
  const context = await startAppAfterDays(30);

  expect(await context.listTrashTitles()).toEqual([]);
});

test('purges when the app returns to the foreground', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener);
  const context = await startAppAfterDays(29);
  context.advanceDays(1);

  addEventListener.mock.lastCall?.[1]('active');
  await jest.runAllTimersAsync();

  expect(await context.listTrashTitles()).toEqual([]);
});
