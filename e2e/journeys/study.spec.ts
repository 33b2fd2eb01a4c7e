import { test } from '../support/calendar';
import { expect } from '../support/fixtures';
import { UserDriver } from '../support/UserDriver';

// The fixture's clock is on 8 January 2027.
const DEADLINES_CSV = `Assignment,Course,Due
Quiz,Logic,2027-01-04
Problem set,Logic,2027-01-14
Essay on Kant,Ethics,2027-01-12
Exam,Ethics,2027-02-20
`;

const LECTURES = ['2027-01-11', '2027-01-18'].map(day => ({
  sourceId: `ethics/${day}`,
  title: 'Ethics lecture',
  start: `${day}T10:00:00.000Z`,
  end: `${day}T11:00:00.000Z`,
  location: 'Hall B',
  notes: '',
}));

async function insertLink(
  user: UserDriver,
  searchText: string,
  resultName: RegExp,
) {
  await user.typeText(user.noteText, ' [[');
  await user.typeText(user.dialog.getByRole('searchbox'), searchText);
  await user.dialog.getByRole('heading', { name: 'All universes' }).waitFor();
  await user.submitDialog(resultName);
  await expect(user.noteText).toContainText(searchText);
}

test("a student finds this week's deadlines and recovers a linked note", async ({
  app,
  page,
}) => {
  const user = new UserDriver(page);
  await app.evaluate(({ deviceCalendar }, entries) => {
    deviceCalendar.calendars[0].entries = entries;
  }, LECTURES);
  await user.createUniverse('Semester');

  await test.step("import the timetable from the device's calendar", async () => {
    await user.createObject('Calendar', 'Timetable');
    await user.tapButtons('Import', 'Allow calendar access');
    await page.getByRole('switch', { name: 'Work' }).tap();
    await user.tapButtons('Import now');
    await page.getByText('Last changes').waitFor();
    await user.tapButtons('Back');

    await expect(user.getButton(/^Monday.*, 1 event$/)).toHaveCount(2);
    await user.tapButtons('Back');
  });

  await test.step('import the deadlines from a spreadsheet', async () => {
    await user.tapButtons('More actions', 'Import files');
    const fileChooser = page.waitForEvent('filechooser');
    await user.tapButtons('Choose files');
    await (
      await fileChooser
    ).setFiles({
      name: 'Deadlines.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(DEADLINES_CSV),
    });
    await user.tapButtons('Import 1 table', 'Open universe');

    await expect(user.getButton('4 records')).toBeVisible();
  });

  await test.step('write a note that links a lecture and an assignment', async () => {
    await user.createObject('Note', 'Groundwork');
    await user.typeText(user.noteText, 'Duty before inclination.');
    await insertLink(user, 'Ethics lecture', /^Ethics lecture.*18 Jan/);
    await insertLink(user, 'Essay', /^Essay on Kant/);

    await expect(user.getButton('Links 2')).toBeVisible();
  });

  await test.step('delete the note, and restore it from Trash', async () => {
    await user.tapButtons('More actions');
    await user.submitDialog('Delete');
    await expect(user.getButton('0 notes')).toBeVisible();
    await app.openTab('Settings');
    await user.tapButtons(/^Trash/, /^Restore.*Groundwork/);

    await expect(page.getByText('Trash is empty')).toBeVisible();
  });

  await test.step("query this week's deadlines", async () => {
    await app.openTab('Search');
    await user.tapRadios('Query');
    await user.tapButtons('Due in the next 7 days');

    await expect(user.getButton(/Due:/)).toContainText([
      'Essay on Kant',
      'Problem set',
    ]);
  });

  await test.step('follow the backlink to the restored note', async () => {
    await user.tapButtons(/^Essay on Kant/, /^Groundwork/);

    await expect(user.noteText).toContainText('Duty before inclination.');
  });
});
