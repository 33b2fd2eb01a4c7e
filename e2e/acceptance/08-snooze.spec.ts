import { AutomationDriver } from '../support/AutomationDriver';
import { expect, test } from '../support/fixtures';
import { seedObject } from '../support/objectEditor';

test('a snoozed automation shows no Result sheet and logs its run', async ({
  app,
  page,
}) => {
  await seedObject(app, { typeId: 'timelog', title: 'Hours' });
  const automations = new AutomationDriver(app);
  await automations.createAutomation('Toggle');
  await automations.addStep('Toggle timelog', { Timelog: 'Hours' });
  await automations.tapButton('Run');
  await automations.closeSheet('Snooze for 1 hour');

  await automations.tapButton('Run');

  await expect(page.getByText('“Toggle” finished')).toBeVisible();
  await expect(automations.sheet).toHaveCount(0);
  await automations.tapButton('Run history');
  await expect(
    page.getByRole('button', { name: /\d\d:\d\d Hours/ }),
  ).toHaveCount(2);
});
