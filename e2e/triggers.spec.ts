import { AppDriver } from './support/AppDriver';
import { AutomationDriver } from './support/AutomationDriver';
import { tapButtons } from './support/buttons';
import { dragItem, openSample } from './support/containers';
import { openRecentObject } from './support/objectEditor';
import { seedUniverse } from './support/seedUniverse';
import { expect, test } from './support/serverFixtures';
import { chooseTrigger } from './support/triggers';

/** The board's columns set no status. Its one card is linked to a timelog. */
function seedBoard(app: AppDriver) {
  return app.evaluate(async ({ services }) => {
    const { linkService, objectService, universeService } = services;
    const { id: universeId } = await universeService.createUniverse('Studio');
    const createObject = (typeId: string, title: string, body?: object) =>
      objectService.createObject({ universeId, typeId, title, body });
    const task = await createObject('task', 'Glaze mugs');
    const timelog = await createObject('timelog', 'Kiln hours');
    await linkService.createLink(task.id, timelog.id, 'reference');
    await createObject('board', 'Client work', {
      columns: [
        { id: 'next', name: 'To do', cardIds: [task.id] },
        { id: 'doing', name: 'Doing', cardIds: [] },
      ],
    });
    return [task.id, timelog.id];
  });
}

function seedTasks(app: AppDriver) {
  return app.evaluate(async ({ services }) => {
    const { id } = await services.universeService.createUniverse('Studio');
    for (const [title, due, status] of [
      ['Chase invoice', '2020-01-01', 'open'],
      ['Order clay', '2020-01-02', 'doing'],
      ['Pay rent', '2020-01-03', 'done'],
      ['Renew lease', '2099-01-01', 'open'],
    ]) {
      await services.objectService.createObject({
        universeId: id,
        typeId: 'task',
        title,
        fields: { due, status },
      });
    }
  });
}

test('a drop on "Doing" sets the status and starts the linked timelog', async ({
  app,
  page,
  touch,
}) => {
  const objectIds = await seedBoard(app);
  const automation = new AutomationDriver(app);
  await automation.createAutomation('Start work');
  await chooseTrigger(page, 'Drop on a board', 'Client work', 'Doing');
  await automation.addStep('Set field', { Field: 'Status', Value: 'doing' });
  await automation.startStep('Get linked objects');
  await tapButtons(page, /^\d+ more$/);
  await automation.chooseOption('Type', 'Timelog');
  await automation.closeSheet();
  await automation.addStep('Start timelog');
  await automation.tapButton('Back');
  await app.openTab('Universes');
  await openRecentObject(app, 'Client work');

  await dragItem(
    touch,
    page.getByTestId('draggable-item'),
    page.getByRole('group', { name: 'Doing' }),
  );

  await automation.closeSheet();
  const objects = await app.evaluate(
    ({ services }, ids) =>
      Promise.all(ids.map(id => services.objectService.findObject(id))),
    objectIds,
  );
  expect(objects).toMatchObject([
    { fields: { status: 'doing' } },
    {
      body: {
        sessions: [expect.not.objectContaining({ end: expect.anything() })],
      },
    },
  ]);
});

test('a link that starts the app pushes overdue titles to a topic', async ({
  openDevice,
  realServer,
  uniqueEmail,
}) => {
  const device = await openDevice(realServer);
  const { app, page } = device;
  await device.signIn(uniqueEmail);
  await seedTasks(app);
  const automation = new AutomationDriver(app);
  await automation.createAutomation('Report overdue');
  await chooseTrigger(page, 'External shortcut');
  await automation.startStep('Run query');
  await automation.fillText(
    'Query',
    "SELECT task WHERE due < today AND status != 'done' ORDER BY due",
  );
  await automation.closeSheet();
  await automation.startStep('Push to topic');
  await automation.fillText('Topic', 'tasks/overdue');
  await automation.closeSheet();
  await tapButtons(page, 'Get the link', 'Copy link of Report overdue');
  await page.getByText('Link copied').waitFor();
  const link = await app.evaluate(({ platform }) =>
    platform.clipboard.readText(),
  );

  const launchedApp = await AppDriver.launchApp(
    page,
    `/?${new URLSearchParams({ link })}`,
  );

  await expect(page.getByText('1 message in topic')).toBeVisible();
  const messages = await launchedApp.evaluate(({ services }) =>
    services.topicService.fetchMessages('tasks/overdue', null),
  );
  expect(messages).toEqual(['Chase invoice\nOrder clay']);
});

test('a drop on a grid cell runs the automation made from its menu', async ({
  app,
  page,
  touch,
}) => {
  await app.loadSampleData();
  await openSample(app, 'Japan trip', 'Trip at a glance');
  const automation = new AutomationDriver(app);
  await tapButtons(
    page,
    'Book kiln tour, row 3',
    'Run an automation on drop',
    'New automation',
  );
  await automation.addStep('Copy to clipboard');
  await automation.tapButton('Back');

  await dragItem(
    touch,
    page.getByLabel('Lake cruise, row 2, column 1'),
    page.getByLabel('Book kiln tour, row 3, column 2'),
  );

  await expect(automation.getOutput()).toHaveText('Lake cruise');
});

test('a schedule that was missed runs at the next launch', async ({
  app,
  page,
}) => {
  await seedUniverse(app, 'Studio', 0);
  const automation = new AutomationDriver(app);
  await automation.createAutomation('Morning');
  await automation.startStep('Compose text');
  await automation.fillText('Text', 'Good morning');
  await automation.closeSheet();
  await chooseTrigger(page, 'Schedule', 'Weekly', 'Save');
  await page.getByText('Next run').waitFor();
  await automation.tapButton('Back');
  await app.evaluate(({ services }) =>
    services.scheduleService.runDueSchedules(),
  );

  await page.goto('about:blank');
  await page.clock.setSystemTime('2099-01-01T12:00:00Z');
  await AppDriver.launchApp(page);

  await expect(automation.getOutput()).toHaveText('Good morning');
});
