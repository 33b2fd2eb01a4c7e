import { runSimulation } from '../../../bench/simulation/runSimulation';
import { createAndroidSqlDriver } from '../../../dev/node/androidSqlDriver';
import * as conflictRule from '../../../src/services/sync/conflictRule';

const { resolveConflict } = conflictRule;

afterEach(() => jest.restoreAllMocks());

test.each([1, 2, 3, 4, 5])(
  'three devices converge without a lost edit: seed %d',
  async seed => {
    const { conflictCount } = await runSimulation(seed, createAndroidSqlDriver);

    expect(conflictCount).toBeGreaterThan(0);
  },
);

test.each([
  [
    'drops every loser',
    (stored, incoming) => ({
      ...resolveConflict(stored, incoming),
      conflict: null,
    }),
    'Edit was lost',
  ],
  [
    'ignores version vectors',
    (stored, incoming) => ({
      ...resolveConflict(stored, incoming),
      conflict: resolveConflict(stored, { ...incoming, versionVector: {} })
        .conflict,
    }),
    'Sequential edit raised a conflict',
  ],
  [
    'keeps the stored record',
    (stored, incoming) => ({ winner: stored ?? incoming, conflict: null }),
    'Devices diverged',
  ],
])(
  'detects a conflict rule that %s',
  async (_description, brokenRule, expectedMessage) => {
    jest.spyOn(conflictRule, 'resolveConflict').mockImplementation(brokenRule);

    await expect(runSimulation(1, createAndroidSqlDriver)).rejects.toThrow(
      expectedMessage,
    );
  },
);
