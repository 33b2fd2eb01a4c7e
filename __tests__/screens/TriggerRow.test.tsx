import { fireEvent, screen } from '@testing-library/react-native';
import type { Trigger } from '../../src/models/automations/automation';
import { chooseOption, pressButton, pressControl } from '../support/buttons';
import { createAutomationContext } from '../support/createAutomationContext';
import { renderScreen } from '../support/renderApp';

async function openAutomation(trigger?: Trigger) {
  const context = await createAutomationContext();
  await context.createObject('grid', 'Week');
  const { id } = await context.createAutomation([], trigger);
  await renderScreen(context, 'AutomationEditor', { automationId: id });
}

test('a weekly schedule is set with taps', async () => {
  await openAutomation();

  await pressButton('Trigger: Manual');
  await chooseOption(/Schedule/);
  await chooseOption('Weekly');
  await pressControl('checkbox', 'Friday');
  await pressButton('Time · 09:00');
  fireEvent(
    screen.getByTestId('date-picker'),
    'confirm',
    new Date('2024-01-10T17:30Z'),
  );
  await pressButton('Save');

  expect(await screen.findByText('Mon, Fri at 17:30')).toBeOnTheScreen();
});

test('a grid cell is chosen with taps', async () => {
  await openAutomation();

  await pressButton('Trigger: Manual');
  await chooseOption(/Drop on a grid cell/);
  await pressButton(/Week/);
  await pressButton('Empty, row 2, column 1');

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
    await openAutomation({
      kind: 'schedule',
      weekdays: [1],
      hour: 8,
      minute: 0,
      installationId,
    });

    await pressButton(buttonName);

    expect(await screen.findByText('Monday at 08:00')).toBeOnTheScreen();
  },
);

test('a trigger whose object is missing says so', async () => {
  await openAutomation({ kind: 'objectButton', objectId: 'missing' });

  expect(
    await screen.findByText('Button on a deleted object'),
  ).toBeOnTheScreen();
});
