import { tapButtons } from '../support/buttons';
import { getNode } from '../support/graph';
import { closeModal, type StateOpeners } from './scanStates';

export const UNIVERSE_STATES: StateOpeners = {
  'Universes: empty': async ({ page }) =>
    page.getByRole('button', { name: 'From template' }),
  'Universes: name dialog with an error': async ({ page }) => {
    await tapButtons(page, 'Create universe', /^Create$/);
    return page.getByRole('alert');
  },
  Templates: async ({ page }) => {
    await closeModal(page, 'Cancel');
    await tapButtons(page, 'From template');
    return page.getByRole('button', { name: 'Habit tracker' });
  },
  TemplatePreview: async ({ page }) => {
    await tapButtons(page, 'Freelance studio');
    return page.getByRole('button', { name: 'Show everything' });
  },
  Universes: async ({ app, page }) => {
    await tapButtons(page, /^Back$/, /^Back$/);
    await app.loadSampleData();
    return page.getByRole('button', { name: 'Japan trip' });
  },
  Upgrade: async ({ page }) => {
    await tapButtons(page, 'Create universe');
    return page.getByText('€24.99');
  },
  UniverseHome: async ({ page }) => {
    await tapButtons(page, 'Close', 'Studio');
    return page.getByRole('heading', { name: 'Pinned' });
  },
  'UniverseHome: new object sheet': async ({ page }) => {
    await tapButtons(page, 'New object');
    return page.getByRole('dialog').getByText('Checklist');
  },
  TypeEditor: async ({ page }) => {
    await closeModal(page);
    await tapButtons(page, 'New type');
    return page.getByRole('textbox', { name: 'Type name' });
  },
  'ObjectList: timelogs': async ({ page }) => {
    await tapButtons(page, /^Back$/, '1 timelog');
    return page.getByRole('button', { name: 'This month' });
  },
  TimelogTotals: async ({ page }) => {
    await tapButtons(page, 'This month');
    return page.getByRole('radio', { name: 'Range' });
  },
  ObjectList: async ({ page }) => {
    await tapButtons(page, /^Back$/, /^Back$/, /\d+ tasks/);
    return page.getByRole('button', { name: /^Send logo concepts/ });
  },
  ObjectEditor: async ({ page }) => {
    await tapButtons(page, 'Send logo concepts');
    return page.getByRole('button', { name: 'Logo handoff' });
  },
  'ObjectEditor: menu': async ({ page }) => {
    await tapButtons(page, 'More actions');
    return page.getByRole('button', { name: 'History' });
  },
  'ObjectEditor: history': async ({ page }) => {
    await tapButtons(page, 'History');
    return page.getByRole('dialog', { name: 'History' });
  },
  'ObjectEditor: link picker': async ({ page }) => {
    await closeModal(page);
    await tapButtons(page, 'Add link');
    return page.getByRole('radio', { name: 'depends-on' });
  },
  'ObjectEditor: link to a new object': async ({ page }) => {
    await tapButtons(page, 'New object');
    return page.getByRole('button', { name: 'Add existing' });
  },
  'ObjectEditor: date sheet': async ({ page }) => {
    await closeModal(page);
    await tapButtons(page, 'Due:');
    return page.getByRole('button', { name: /^Time/ });
  },
  Graph: async ({ app, page }) => {
    await closeModal(page);
    await tapButtons(page, 'Graph');
    return getNode(app, 'Logo handoff');
  },
};
