import { ReadGate } from '../../src/store/ReadGate';

function createCoveredGate() {
  const gate = new ReadGate();
  gate.setSubscriber('first', { queryCacheKey: 'tasks', screenKey: 'list' });
  gate.setScreenCovered('list', true);
  return gate;
}

test('covers a read that only a covered screen uses', () => {
  expect(createCoveredGate().isReadCovered('tasks')).toBe(true);
});

test('does not cover a read without subscribers', () => {
  expect(createCoveredGate().isReadCovered('notes')).toBe(false);
});

test('resumes a read when its screen is uncovered', async () => {
  const gate = createCoveredGate();
  const resumption = gate.waitUntilUncovered('tasks');

  gate.setScreenCovered('list', false);

  await expect(resumption).resolves.toBeUndefined();
});

test.each(['editor', null])(
  'resumes a read for a new subscriber with screenKey %s',
  async screenKey => {
    const gate = createCoveredGate();
    const resumption = gate.waitUntilUncovered('tasks');

    gate.setSubscriber('second', { queryCacheKey: 'tasks', screenKey });

    await expect(resumption).resolves.toBeUndefined();
  },
);

test('resumes a read when its last subscriber unmounts', async () => {
  const gate = createCoveredGate();
  const resumption = gate.waitUntilUncovered('tasks');

  gate.deleteSubscriber('first');

  await expect(resumption).resolves.toBeUndefined();
});
