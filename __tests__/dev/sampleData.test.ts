import { loadSampleData } from '../../dev/sampleData/loadSampleData';
import { createEmptyTestContext } from '../support/createTestContext';

test('the sample data loads within the free limits', async () => {
  const { services, selectRows } = await createEmptyTestContext({
    entitlement: 'free',
  });

  await loadSampleData(services);

  expect(
    await selectRows('SELECT name FROM universes ORDER BY created_at'),
  ).toEqual([
    { name: 'Studio' },
    { name: 'Japan trip' },
    { name: 'Piano practice' },
  ]);
});
