import { expect, test } from '../support/fixtures';
import { runQuery } from '../support/runQuery';

test('a misspelt keyword marks position 1 and shows no results', async ({
  app,
  page,
}) => {
  const resultRow = page.getByRole('button', { name: 'File VAT return' });
  await app.loadSampleData();
  await runQuery(app, "SELECT task WHERE status = 'done'");
  await resultRow.waitFor();

  await runQuery(app, 'SELEC task');

  await expect(page.getByRole('alert')).toContainText(
    'Unknown word “SELEC” at position 1',
  );
  await expect(resultRow).toHaveCount(0);
});
