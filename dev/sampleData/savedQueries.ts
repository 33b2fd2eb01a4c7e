import type { SampleWriter } from './SampleWriter';

const SAVED_QUERIES = [
  { name: 'Open tasks', text: "SELECT task WHERE status = 'open'" },
  { name: 'Late invoices', text: "SELECT record WHERE status = 'Late'" },
  { name: 'Active clients', text: "SELECT client WHERE stage = 'Active'" },
  { name: 'Notes A to Z', text: 'SELECT note ORDER BY title' },
];

export async function addSavedQueries({
  transaction,
  ids,
}: SampleWriter): Promise<void> {
  await transaction.saveSavedQueries(
    SAVED_QUERIES.map((savedQuery, index) => ({
      ...transaction.createBaseRecord(),
      ...savedQuery,
      createdAt: transaction.currentTime - SAVED_QUERIES.length + index,
      universeId: ids.universeIds.Studio,
      scope: 'universe',
    })),
  );
}
