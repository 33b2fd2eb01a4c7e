import { chooseBackup, shareExport } from '../support/backups';
import { tapButtons } from '../support/buttons';
import { expectPlayback } from '../support/tutorials';
import { closeModal, type StateOpeners } from './scanStates';

const CSV_FILE = {
  name: 'Orders.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from('Item,Ordered\nSieve,03/04/2027\nCones,05/04/2027\n'),
};

export const SETTINGS_STATES: StateOpeners = {
  Settings: async ({ app, page }) => {
    const { objectIds } = await app.loadSampleData();
    await app.evaluate(
      ({ services }, id) => services.trashService.deleteObjects([id]),
      objectIds['Order box proofs'],
    );
    await app.openTab('Settings');
    return page.getByRole('button', { name: 'Appearance' });
  },
  'Settings: option sheet': async ({ page }) => {
    await tapButtons(page, 'Appearance');
    return page.getByRole('radio', { name: 'Dark' });
  },
  Trash: async ({ page }) => {
    await closeModal(page);
    await tapButtons(page, 'Trash');
    return page.getByRole('button', { name: /^Order box proofs/ });
  },
  'Trash: confirmation dialog': async ({ page }) => {
    await tapButtons(page, 'Empty Trash');
    return page.getByRole('button', { name: 'Delete all' });
  },
  Export: async ({ page }) => {
    await closeModal(page, 'Cancel');
    await tapButtons(page, /^Back$/, 'Export');
    return page.getByRole('button', { name: 'Japan trip' });
  },
  'Export: format sheet': async ({ page }) => {
    await tapButtons(page, 'Piano practice');
    return page.getByRole('button', { name: /^Share$/ });
  },
  'Restore: preview': async ({ page }) => {
    const { buffer } = await shareExport(page);
    await closeModal(page);
    await tapButtons(page, /^Back$/, 'Restore from backup');
    await chooseBackup(page, buffer);
    return page.getByText('In this file');
  },
  Import: async ({ page }) => {
    await tapButtons(page, /^Back$/, /^Import$/);
    return page.getByRole('button', { name: 'Choose files' });
  },
  'Import: preview': async ({ page }) => {
    const fileChooser = page.waitForEvent('filechooser');
    await tapButtons(page, 'Choose files');
    await (await fileChooser).setFiles(CSV_FILE);
    return page.getByRole('radio', { name: 'Day first' });
  },
  'CalendarImport: permission': async ({ page }) => {
    await tapButtons(page, /^Back$/, 'Calendar import');
    return page.getByRole('button', { name: 'Allow calendar access' });
  },
  CalendarImport: async ({ page }) => {
    await tapButtons(page, 'Allow calendar access');
    return page.getByRole('switch', { name: 'Work' });
  },
  Shortcuts: async ({ page }) => {
    await tapButtons(page, /^Back$/, 'Shortcuts');
    return page.getByRole('button', { name: 'Copy link' });
  },
  Tutorials: async ({ page }) => {
    await tapButtons(page, /^Back$/, 'Tutorials');
    return page.getByRole('button', { name: 'Ask with queries' });
  },
  TutorialPlayer: async ({ page }) => {
    await tapButtons(page, 'Ask with queries');
    await expectPlayback(page);
    return page.locator('iframe');
  },
};
