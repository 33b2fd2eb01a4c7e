import type { TestContext } from './createTestContext';

/** Counts the segments of the index of whole words. FTS4 numbers the levels of prefix indexes from 1024. */
export async function countSearchSegments(
  { dataStore }: TestContext,
  table: string,
) {
  const segments = await dataStore.runRead(sql =>
    sql.selectRows(`SELECT idx FROM ${table}_segdir WHERE level < 1024`),
  );
  return segments.length;
}
