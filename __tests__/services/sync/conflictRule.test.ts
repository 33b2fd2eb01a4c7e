import { readFileSync } from 'node:fs';
import { resolveConflict } from '../../../src/services/sync/conflictRule';

const CASES = JSON.parse(
  readFileSync('server/tests/sync/conflict_cases.json', 'utf8'),
);

test.each(CASES)('$name', ({ stored, incoming, expected }) => {
  const { winner, conflict } = resolveConflict(stored, incoming);

  expect(winner).toBe({ stored, incoming }[expected.winner]);
  expect(conflict).toEqual(expected.conflict);
});
