import { upsertById } from '../../models/arrays';
import {
  MILLISECONDS_PER_HOUR,
  MILLISECONDS_PER_MINUTE,
  truncateToMinute,
} from '../../models/durations';
import { UserFacingError } from '../../models/errors';
import {
  closeExtraSessions,
  isOpenSession,
  sortNewestFirst,
  type TimelogBody,
  type TimelogSession,
} from '../../models/objectTypes/timelog';

const SUGGESTED_DURATION_MS = MILLISECONDS_PER_HOUR;

export class SessionOverlapError extends UserFacingError {
  readonly otherSession: TimelogSession;

  constructor(otherSession: TimelogSession) {
    super(
      `Session overlaps another: otherSessionId=${otherSession.id}`,
      'timelog.errors.overlap',
    );
    this.otherSession = otherSession;
  }
}

export function isRunning(body: TimelogBody): boolean {
  return body.sessions.some(isOpenSession);
}

/** Returns `body` itself when the timelog is running. */
export function startSession(
  body: TimelogBody,
  now: number,
  sessionId: string,
): TimelogBody {
  return isRunning(body)
    ? body
    : { sessions: [...body.sessions, { id: sessionId, start: now }] };
}

/** Returns `body` itself when the timelog is not running. */
export function stopSession(body: TimelogBody, now: number): TimelogBody {
  if (!isRunning(body)) {
    return body;
  }
  return {
    sessions: closeExtraSessions(body).sessions.map(session =>
      isOpenSession(session)
        ? { ...session, end: Math.max(session.start, now) }
        : session,
    ),
  };
}

export function toggleSession(
  body: TimelogBody,
  now: number,
  sessionId: string,
): TimelogBody {
  return isRunning(body)
    ? stopSession(body, now)
    : startSession(body, now, sessionId);
}

function hasOverlap(left: TimelogSession, right: TimelogSession): boolean {
  return (
    left.start < (right.end ?? Infinity) && right.start < (left.end ?? Infinity)
  );
}

/** The time picker has no seconds, so a start of 10:40 may follow an end of 10:40:30. */
function alignStart(
  start: number,
  otherSessions: readonly TimelogSession[],
): number {
  const previousSession = otherSessions.find(
    ({ start: otherStart, end = Infinity }) =>
      otherStart <= start &&
      start < end &&
      end < start + MILLISECONDS_PER_MINUTE,
  );
  return previousSession?.end ?? start;
}

function validateTimes(
  input: TimelogSession,
  otherSessions: readonly TimelogSession[],
  now: number,
): TimelogSession {
  const session = { ...input, start: alignStart(input.start, otherSessions) };
  const { start, end } = session;
  if (end !== undefined && end <= start) {
    throw new UserFacingError(
      `Session must end after it starts: start=${start}, end=${end}`,
      'timelog.errors.endBeforeStart',
    );
  }
  if ((end ?? start) > now) {
    throw new UserFacingError(
      `Session is in the future: start=${start}, end=${end}, now=${now}`,
      'timelog.errors.future',
    );
  }
  const otherSession = otherSessions.find(other => hasOverlap(session, other));
  if (otherSession !== undefined) {
    throw new SessionOverlapError(otherSession);
  }
  return session;
}

/** Adds or updates a session. It never reopens one. Throws `UserFacingError` for invalid times. */
export function saveSession(
  body: TimelogBody,
  input: TimelogSession,
  now: number,
): TimelogBody {
  const stored = body.sessions.find(({ id }) => id === input.id);
  const updated = { ...stored, ...input };
  const hasSameTimes =
    stored?.start === updated.start && stored.end === updated.end;
  const session = hasSameTimes
    ? updated
    : validateTimes(updated, removeSession(body, input.id).sessions, now);
  return { sessions: upsertById(body.sessions, session) };
}

export function removeSession(
  body: TimelogBody,
  sessionId: string,
): TimelogBody {
  return { sessions: body.sessions.filter(({ id }) => id !== sessionId) };
}

/** Returns the last hour before `latestEnd` that overlaps no session. */
export function suggestSession(
  body: TimelogBody,
  latestEnd: number,
  sessionId: string,
): TimelogSession {
  function createSessionBefore(time: number): TimelogSession {
    const end = truncateToMinute(time);
    return { id: sessionId, start: end - SUGGESTED_DURATION_MS, end };
  }

  let suggestion = createSessionBefore(latestEnd);
  for (const session of sortNewestFirst(body.sessions)) {
    if (hasOverlap(suggestion, session)) {
      suggestion = createSessionBefore(session.start);
    }
  }
  return suggestion;
}

/** Keeps the duration of a closed session. */
export function moveSession(
  session: TimelogSession,
  start: number,
): TimelogSession {
  return session.end === undefined
    ? { ...session, start }
    : { ...session, start, end: start + session.end - session.start };
}
