import { z } from 'zod';
import { formatClockDuration } from '../durations';
import type { BodySummary, DataObject } from '../records';
import { formatListDate, formatListItem } from './markdownList';
import type { DateMapper, ObjectTypeDefinition } from './ObjectTypeDefinition';

// The range of an ECMAScript Date, in milliseconds from the epoch.
const MAX_TIME = 8.64e15;

const timeSchema = z.int().min(-MAX_TIME).max(MAX_TIME);

const timelogSessionSchema = z.object({
  id: z.string(),
  start: timeSchema,
  /** Absent while the session is open. */
  end: timeSchema.optional(),
  text: z.string().optional(),
});

export type TimelogSession = z.infer<typeof timelogSessionSchema>;

export interface TimelogBody {
  sessions: TimelogSession[];
}

export type Timelog = DataObject<TimelogBody>;

export function isOpenSession(session: TimelogSession): boolean {
  return session.end === undefined;
}

export function sortNewestFirst(
  sessions: readonly TimelogSession[],
): TimelogSession[] {
  return [...sessions].sort((left, right) => right.start - left.start);
}

export function findOpenSession(body: TimelogBody): TimelogSession | undefined {
  return sortNewestFirst(body.sessions.filter(isOpenSession)).at(0);
}

/** An undo or a merge can leave several sessions open. All but the newest end where the next session starts. */
export function closeExtraSessions(body: TimelogBody): TimelogBody {
  if (body.sessions.filter(isOpenSession).length <= 1) {
    return body;
  }
  const openSession = findOpenSession(body);
  const sessions = sortNewestFirst(body.sessions).map(
    (session, index, sortedSessions) =>
      isOpenSession(session) && session !== openSession
        ? { ...session, end: sortedSessions[index - 1].start }
        : session,
  );
  return { sessions: sessions.reverse() };
}

/** Never negative, although a session may have started on a device whose clock is ahead. */
export function getSessionDuration(
  { start, end }: TimelogSession,
  now: number,
): number {
  return Math.max(0, (end ?? now) - start);
}

/** In milliseconds. An open session counts until `now`. */
export function getTotalDuration(body: TimelogBody, now: number): number {
  return body.sessions.reduce(
    (total, session) => total + getSessionDuration(session, now),
    0,
  );
}

function getSummary(body: TimelogBody): BodySummary {
  const runningSince = findOpenSession(body)?.start;
  return {
    itemCount: body.sessions.length,
    durationMs: getTotalDuration(body, runningSince ?? 0),
    runningSince,
  };
}

function formatSession(session: TimelogSession): string {
  const { start, end, text } = session;
  const endText =
    end === undefined
      ? '…'
      : `${formatListDate(end)} (${formatClockDuration(
          getSessionDuration(session, end),
        )})`;
  return formatListItem(
    `${formatListDate(start)} – ${endText} ${text ?? ''}`.trimEnd(),
  );
}

function remapDates(body: TimelogBody, mapDate: DateMapper): TimelogBody {
  function mapTime(time: number): number {
    return Date.parse(mapDate(new Date(time).toISOString()));
  }

  const sessions = body.sessions.map(session => ({
    ...session,
    start: mapTime(session.start),
    end: session.end === undefined ? undefined : mapTime(session.end),
  }));
  return { sessions };
}

export const timelogType: ObjectTypeDefinition<TimelogBody> = {
  group: 'time',
  icon: 'timer-outline',
  fields: [],
  // Every write parses the body, so no stored timelog has two open sessions.
  bodySchema: z
    .object({ sessions: z.array(timelogSessionSchema) })
    .overwrite(closeExtraSessions),
  createBody: () => ({ sessions: [] }),
  getSearchText: body =>
    body.sessions.flatMap(session => session.text || []).join('\n'),
  getSummary,
  remapDates,
  convertToMarkdown: body =>
    sortNewestFirst(body.sessions).map(formatSession).join('\n'),
};
