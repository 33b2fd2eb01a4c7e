import { defineScene } from './defineScene';

const MAIN_OBJECT_TITLES = {
  'Freelance studio': ['Jobs', 'Invoices'],
  'Trip planner': ['Route', 'Start here'],
  'Music practice': ['Ode to Joy', 'Practice time'],
  'Home budget': ['This month', 'Bills'],
  'Research notes': ['Outline', 'Desk'],
  'Habit tracker': ['Habit log'],
};

defineScene('gallery', async ({ page, captureScreen }) => {
  await captureScreen('universes-empty');
  await page.getByRole('button', { name: 'From template' }).tap();
  await page.getByRole('button', { name: 'Habit tracker' }).waitFor();
  await captureScreen('gallery');
  await page.getByRole('button', { name: 'Freelance studio' }).tap();
  await page
    .getByRole('button', { name: 'Show everything' })
    .scrollIntoViewIfNeeded();
  await captureScreen('preview-cards');
  await page.getByRole('button', { name: 'Show everything' }).tap();
  await page.getByText('Due in the next 7 days').scrollIntoViewIfNeeded();
  await captureScreen('preview-end');
  await page.getByRole('button', { name: 'Use template' }).tap();
  await page.getByRole('switch', { name: 'Hide unused types' }).waitFor();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await captureScreen('universes');
});

for (const [name, titles] of Object.entries(MAIN_OBJECT_TITLES)) {
  defineScene(`template: ${name}`, async ({ page, captureScreen }) => {
    const prefix = name.toLowerCase().replace(' ', '-');
    await page.getByRole('button', { name: 'From template' }).tap();
    await page.getByRole('button', { name }).tap();
    await captureScreen(`${prefix}-preview`);
    await page.getByRole('button', { name: 'Use template' }).tap();
    await page.getByRole('switch', { name: 'Hide unused types' }).waitFor();
    await captureScreen(`${prefix}-home`);
    for (const [index, title] of titles.entries()) {
      await page.getByRole('button', { name: new RegExp(`^${title}`) }).tap();
      await captureScreen(`${prefix}-object-${index + 1}`);
      await page.getByRole('button', { name: 'Back', exact: true }).tap();
    }
  });
}
