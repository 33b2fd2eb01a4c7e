import fc from 'fast-check';
import { describeUniverse } from '../../../dev/fixtures/describeUniverse';
import { loadCompleteUniverse } from '../../../dev/fixtures/loadCompleteUniverse';
import {
  createEmptyTestContext,
  createTestContext,
} from '../../support/createTestContext';
import { exportUniverse, restoreFile } from '../../support/exportFiles';
import { storeUniverse, universeArbitrary } from './universeArbitrary';

const FULL = { entitlement: 'full' };

async function describeRestoredCopy(context, universeId) {
  const otherDevice = await createEmptyTestContext(FULL);
  const { universe } = await restoreFile(
    otherDevice,
    await exportUniverse(context, 'backup', universeId),
  );
  return describeUniverse(otherDevice.services, universe.id);
}

// One test for each sample, because databases are closed only between tests.
test.each(fc.sample(universeArbitrary, { numRuns: 25, seed: 1 }))(
  'generated universe %# of every type is equal after backup and restore',
  async content => {
    const context = await createTestContext(FULL);
    const { id } = context.universe;
    await storeUniverse(context, content);

    expect(await describeRestoredCopy(context, id)).toEqual(
      await describeUniverse(context.services, id),
    );
  },
);

test('the sample data is equal after backup and restore', async () => {
  const context = await createEmptyTestContext();
  const id = await loadCompleteUniverse(context.services);

  expect(await describeRestoredCopy(context, id)).toEqual(
    await describeUniverse(context.services, id),
  );
});

test('a universe of many pages and chunks is equal after backup and restore', async () => {
  const context = await createTestContext(FULL);
  const { id } = context.universe;
  const text = fc
    .sample(fc.fullUnicode(), { numRuns: 80_000, seed: 1 })
    .join('');
  await context.createObject('text', 'Long', { body: { text } });
  await context.createObjects('task', 900);

  expect(await describeRestoredCopy(context, id)).toEqual(
    await describeUniverse(context.services, id),
  );
});
