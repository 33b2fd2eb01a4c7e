import type { TimelogBody } from '../../src/models/objectTypes/timelog';
import type { AppDriver } from '../support/AppDriver';
import { AutomationDriver } from '../support/AutomationDriver';
import { expect, test } from '../support/fixtures';
import { seedObject } from '../support/objectEditor';

/** Stops only the app's clock. The browser's keeps running, because animations depend on it. */
function setAppTime(app: AppDriver, instant: string) {
  return app.evaluate(({ platform }, time) => {
    platform.clock.getTime = () => time;
  }, Date.parse(instant));
}

test('starting a timelog and stopping it 5 s later leaves one closed session of 5 s', async ({
  app,
  page,
}) => {
  const timelogId = await seedObject(app, {
    typeId: 'timelog',
    title: 'Hours',
  });
  const automations = new AutomationDriver(app);
  await automations.createAutomation('Clock in');
  await automations.addStep('Start timelog', { Timelog: 'Hours' });
  await automations.addStep('Get timelog duration', {});
  await automations.tapButton('Back');
  await automations.createAutomation('Clock out');
  await automations.addStep('Stop timelog', { Timelog: 'Hours' });
  await automations.addStep('Get timelog duration', {});
  await automations.tapButton('Back');

  await setAppTime(app, '2027-03-05T12:00:00Z');
  await automations.tapButton('Run Clock in');
  await automations.closeSheet();
  await setAppTime(app, '2027-03-05T12:00:05Z');
  await automations.tapButton('Run Clock out');

  await expect(automations.getOutput()).toHaveText(/^5\ss$/);
  await expect(page.getByText(/^Session 5\ss$/)).toBeVisible();
  const timelog = await app.evaluate(
    ({ services }, id) => services.objectService.findObject(id),
    timelogId,
  );
  expect((timelog?.body as TimelogBody).sessions).toMatchObject([
    {
      start: Date.parse('2027-03-05T12:00:00Z'),
      end: Date.parse('2027-03-05T12:00:05Z'),
    },
  ]);
});
