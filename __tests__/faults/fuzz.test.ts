import { runFuzzer } from '../../bench/faults/fuzz/runFuzzer';
import { FUZZ_TARGETS } from '../../bench/faults/fuzz/targets';
import { createTestSqlDriver } from '../support/createTestSqlDriver';

test.each(Object.keys(FUZZ_TARGETS))(
  '%s survives 300 seeded inputs',
  async name => {
    const target = await FUZZ_TARGETS[name](createTestSqlDriver());

    const result = await runFuzzer(target, { seed: 2, count: 300 });

    expect(result.failures).toEqual([]);
    expect(result.acceptedCount).toBeGreaterThan(20);
    expect(result.rejectedCount).toBeGreaterThan(20);
  },
);
