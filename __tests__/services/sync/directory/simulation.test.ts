import { runSimulation } from '../../../../bench/simulation/runSimulation';
import { createAndroidSqlDriver } from '../../../../dev/node/androidSqlDriver';

test.each([1, 2, 3, 4, 5])(
  'three devices converge through late, truncated and missing files: seed %d',
  async seed => {
    const result = await runSimulation(
      seed,
      createAndroidSqlDriver,
      'directory',
    );

    expect(result.conflictCount).toBeGreaterThan(0);
  },
);
