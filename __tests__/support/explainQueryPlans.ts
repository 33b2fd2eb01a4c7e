import { SqlExecutor } from '../../src/database/SqlExecutor';
import type { TestContext } from './createTestContext';

/** Runs `read`, and returns the query plan of each statement that it executed. */
export async function explainQueryPlans(
  context: TestContext,
  read: () => Promise<unknown>,
) {
  const selectRows = jest.spyOn(SqlExecutor.prototype, 'selectRows');
  await read();
  const calls = [...selectRows.mock.calls];
  selectRows.mockRestore();

  return Promise.all(
    calls.map(async ([statement, parameters]) => {
      const steps = await context.dataStore.runRead(sql =>
        sql.selectRows<{ detail: string }>(
          `EXPLAIN QUERY PLAN ${statement}`,
          parameters,
        ),
      );
      return steps.map(step => step.detail).join('\n');
    }),
  );
}
