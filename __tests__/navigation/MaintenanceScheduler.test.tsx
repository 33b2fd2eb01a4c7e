import { render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { ServicesContext } from '../../src/hooks/useServices';
import { MaintenanceScheduler } from '../../src/navigation/MaintenanceScheduler';
import { countSearchSegments } from '../support/countSearchSegments';
import { createTrashContext } from '../support/createTrashContext';

async function startAppAfterDays(dayCount: number) {
  const context = await createTrashContext({ entitlement: 'full' });
  await context.createObject('note', 'Plan');
  await context.createDeletedObject('note', 'Draft');
  context.advanceDays(dayCount);
  jest.useFakeTimers();
  render(
    <ServicesContext value={context.services}>
      <MaintenanceScheduler />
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

test('merges the search index after start-up', async () => {
  const context = await startAppAfterDays(0);

  expect(await countSearchSegments(context, 'body_search')).toBe(1);
});

test('merges the search index after 100 object writes', async () => {
  const context = await startAppAfterDays(0);
  const mergeIndexSegments = jest.spyOn(
    context.searchService,
    'mergeIndexSegments',
  );

  await context.createObjects('note', 50);
  await context.createObjects('task', 50);
  await jest.runAllTimersAsync();

  expect(mergeIndexSegments).toHaveBeenCalledTimes(1);
});
