import { fireEvent, screen } from '@testing-library/react-native';
import type { Trigger } from '../../src/models/automations/automation';
import { createAutomationContext } from '../support/createAutomationContext';
import { renderScreen } from '../support/renderApp';

async function openAutomation(trigger?: Trigger) {
  const context = await createAutomationContext();
  await context.createObject('grid', 'Week');
  const { id } = await context.createAutomation([], trigger);
  const { user } = await renderScreen(context, 'AutomationEditor', {
    automationId: id,
  });
  return async (name: string | RegExp, role = 'button') =>
    user.press(await screen.findByRole(role, { name }));
}

test('a weekly schedule is set with taps', async () => {
  const pressControl = await openAutomation();

  await pressControl('Trigger: Manual');
  await pressControl(/Schedule/, 'radio');
  await pressControl('Weekly', 'radio');
  await pressControl('Friday', 'checkbox');
  await pressControl('Time · 09:00');
  fireEvent(
    screen.getByTestId('date-picker'),
    'confirm',
    new Date('2024-01-10T17:30Z'),
  );
  await pressControl('Save');

  expect(await screen.findByText('Mon, Fri at 17:30')).toBeOnTheScreen();
});

test('a grid cell is chosen with taps', async () => {
  const pressControl = await openAutomation();

  await pressControl('Trigger: Manual');
  await pressControl(/Drop on a grid cell/, 'radio');
  await pressControl(/Week/);
  await pressControl('Empty, row 2, column 1');

  expect(
    await screen.findByText('Drop on Week, row 2, column 1'),
  ).toBeOnTheScreen();
});

test.each([
  ['other', 'Move here'],
  ['', 'Turn on'],
])(
  'this device takes the schedule of installation %j with "%s"',
  async (installationId, buttonName) => {
    const pressControl = await openAutomation({
      kind: 'schedule',
      weekdays: [1],
      hour: 8,
      minute: 0,
      installationId,
    });

    await pressControl(buttonName);

    expect(await screen.findByText('Monday at 08:00')).toBeOnTheScreen();
  },
);

test('a trigger whose object is missing says so', async () => {
  await openAutomation({ kind: 'objectButton', objectId: 'missing' });

  expect(
    await screen.findByText('Button on a deleted object'),
  ).toBeOnTheScreen();
});
