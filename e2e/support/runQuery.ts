import type { AppDriver } from './AppDriver';

export async function openQueryMode(app: AppDriver): Promise<void> {
  await app.openTab('Search');
  await app.page.getByRole('radio', { name: 'Query' }).tap();
}

export async function runQuery(app: AppDriver, text: string): Promise<void> {
  await openQueryMode(app);
  await app.page.getByLabel('Query text').fill(text);
  await app.page.getByRole('button', { name: 'Run', exact: true }).tap();
}
