import { test } from '../support/calendar';
import { dragItem } from '../support/containers';
import { expect } from '../support/fixtures';
import { pickDate } from '../support/itemForm';
import { UserDriver } from '../support/UserDriver';

/** The session is on the day of the fixture's clock, and ends at 09:00. */
async function createTimelog(
  user: UserDriver,
  title: string,
  startTime: string,
) {
  await user.createObject('Timelog', title);
  await user.tapButtons('Add session');
  await pickDate(user.page, 'Start time', 'time', startTime);
  await pickDate(user.page, 'End time', 'time', '09:00');
  await user.submitDialog('Save');
  await user.tapButtons('Back');
}

async function addColumn(user: UserDriver, label: string, kind: string) {
  await user.tapButtons('Column');
  await user.typeText('Column name', label);
  await user.tapRadios(kind);
  await user.submitDialog('Add');
}

async function addInvoice(
  user: UserDriver,
  title: string,
  amount: string,
  status: string,
) {
  await user.tapButtons('Add row');
  await user.typeText('Edit Name', title);
  await user.tapButtons('Next cell');
  await user.typeText('Edit Amount', amount);
  await user.tapButtons('Next cell');
  await user.tapRadios(status);
}

test("a freelancer finds this month's hours and the unpaid total", async ({
  app: { page },
  touch,
}) => {
  const user = new UserDriver(page);
  await user.createUniverse('Studio');

  await test.step('define the type Client', async () => {
    await user.tapButtons('New type');
    await user.typeText('Type name', 'Client');
    await user.tapButtons('Add field');
    await user.typeText('Field name', 'Stage');
    await user.tapRadios('Select');
    await user.submitDialog('Add');
    await user.addOptions('Lead', 'Active');
    await user.tapButtons('Done');
  });

  await test.step('add a client', async () => {
    await user.createObject('Client', 'Kiln Ceramics');
    await page.getByRole('combobox', { name: 'Stage' }).selectOption('Active');
    await user.tapButtons('Back');

    await expect(user.getButton('Client: 1')).toBeVisible();
  });

  await test.step('start a project on a board', async () => {
    const doingColumn = page.getByRole('group', { name: 'Doing' });
    await user.createObject('Board', 'Projects');
    await user.tapButtons('Add these three columns', 'Add card to To do');
    await user.typeText('New task', 'Logo\nMenu\n');
    await expect(page.getByTestId('draggable-item')).toHaveCount(2);
    await user.tapButtons('Done');
    await dragItem(
      touch,
      page.getByTestId('draggable-item').first(),
      doingColumn,
    );

    await expect(doingColumn).toContainText('Logo');
    await user.tapButtons('Back');
  });

  await test.step('log time on two projects', async () => {
    await createTimelog(user, 'Logo hours', '06:30');
    await createTimelog(user, 'Menu hours', '08:00');
  });

  await test.step("find this month's hours", async () => {
    await user.tapButtons('2 timelogs');
    await expect(user.getButton(/^This month/)).toContainText('3 h 30 min');
    await user.tapButtons(/^This month/);

    await expect(user.getButton(/%/)).toContainText([
      /Logo hours.*2\sh 30\smin/,
      /Menu hours.*1\sh/,
    ]);
    await user.tapButtons('Back');
    await user.getButton(/^This month/).waitFor();
    await user.tapButtons('Back');
  });

  await test.step('enter three invoices', async () => {
    await user.createObject('Table', 'Invoices');
    await addColumn(user, 'Amount', 'Number');
    await addColumn(user, 'Status', 'Select');
    await user.addOptions('Sent', 'Paid');
    await addInvoice(user, '27-1', '1200', 'Paid');
    await addInvoice(user, '27-2', '300', 'Sent');
    await addInvoice(user, '27-3', '450', 'Sent');
  });

  await test.step('find the unpaid total', async () => {
    await user.tapButtons('Filter');
    await user.tapRadios('is not');
    await user.dialog.getByRole('radio', { name: 'Paid' }).tap();
    await user.submitDialog('Apply filter');

    await expect(user.getButton('Total of Amount: 750')).toBeVisible();
  });
});
