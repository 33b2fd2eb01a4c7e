import { expect, test } from '../support/fixtures';
import { runQuery } from '../support/runQuery';

test('a query returns the two done tasks of three', async ({ app, page }) => {
  await app.evaluate(async ({ services }) => {
    const universe = await services.universeService.createUniverse('Studio');
    for (const [index, status] of ['done', 'done', 'open'].entries()) {
      await services.objectService.createObject({
        universeId: universe.id,
        typeId: 'task',
        title: `Task ${index + 1}`,
        fields: { status },
      });
    }
  });

  await runQuery(app, "SELECT task WHERE status = 'done'");

  await expect(page.getByText('2 results in Studio')).toBeVisible();
  await expect(page.getByRole('button', { name: /Task [12]/ })).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'Task 3' })).toHaveCount(0);
});
