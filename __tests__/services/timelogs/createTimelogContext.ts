import { MILLISECONDS_PER_HOUR } from '../../../src/models/durations';
import { createTestContext, START_TIME } from '../../support/createTestContext';

/** A test context on 5 March, with 1 h in "Logo", 3 h in "Menu", and 2 h in "Archive" in February. */
export async function createTimelogContext() {
  const context = await createTestContext();

  /** The hours are relative to the clock. Without `endHour`, the session is open. */
  function createTimelog(title: string, startHour: number, endHour?: number) {
    const start = START_TIME + startHour * MILLISECONDS_PER_HOUR;
    const end =
      endHour === undefined
        ? undefined
        : START_TIME + endHour * MILLISECONDS_PER_HOUR;
    return context.createObject('timelog', title, {
      body: { sessions: [{ id: 'session', start, end }] },
    });
  }

  await createTimelog('Archive', -202, -200);
  await createTimelog('Logo', -2, -1);
  const menuTimelog = await createTimelog('Menu', -4, -1);
  return { ...context, createTimelog, menuTimelog };
}
