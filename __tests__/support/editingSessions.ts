import type { SessionTarget } from '../../src/services/editing/EditingService';
import type { EditingSession } from '../../src/services/editing/EditingSession';
import type { TestContext } from './createTestContext';

export async function openSession(context: TestContext, target: SessionTarget) {
  const handle = context.editingService.createSession(target);
  const closeSession = handle.openSession();
  await waitUntilIdle(handle.session);
  return { session: handle.session, closeSession };
}

/** Waits for the loads and saves that have started, without flushing debounced edits. */
export async function waitUntilIdle(session: EditingSession) {
  // The test driver is synchronous, so its work completes within one macrotask.
  await new Promise(resolve =>
    jest.requireActual('node:timers').setImmediate(resolve),
  );
  return session.getState();
}

export function typeTitle(session: EditingSession, title: string) {
  session.updateObject(object => ({ ...object, title }), {
    coalesceKey: 'title',
  });
}

export function typeText(session: EditingSession, text: string) {
  session.updateBody(() => ({ text }), { coalesceKey: 'text' });
}
