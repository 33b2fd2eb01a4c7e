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

test('every sample automation runs', async () => {
  const { automationService, services } = await createEmptyTestContext();
  const { objectIds } = await loadSampleData(services);
  const failures = [];

  for (const { id } of await automationService.listAutomations()) {
    const result = await automationService.runAutomation(id, [
      objectIds['Send logo concepts'],
    ]);
    failures.push(result.failure);
  }

  expect(failures).toEqual([null, null, null, null, null]);
});
