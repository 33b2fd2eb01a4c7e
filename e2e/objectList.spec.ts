import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, page }) => {
  await app.setEntitlement('full');
  await app.evaluate(async ({ services }) => {
    const universe = await services.universeService.createUniverse('Studio');
    const firstTask = await services.objectService.createObject({
      universeId: universe.id,
      typeId: 'task',
      title: 'Task 100',
    });
    await services.dataStore.runWrite(transaction =>
      transaction.saveObjects(
        Array.from({ length: 120 }, (_, index) => ({
          ...firstTask,
          ...transaction.createBaseRecord(),
          title: `Task ${101 + index}`,
        })),
      ),
    );
  });
  await page.getByRole('button', { name: /^Studio/ }).tap();
  await page.getByRole('button', { name: '121 tasks' }).tap();
});

test('loads further pages while the list scrolls', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Task 220' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(
      page.getByRole('checkbox', { name: 'Task 100' }),
    ).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('reorders the rows when the sort changes', async ({ page }) => {
  await page.getByRole('radio', { name: 'Title' }).tap();

  await expect(
    page.getByRole('checkbox', { name: 'Task 100' }),
  ).toBeInViewport();
});
