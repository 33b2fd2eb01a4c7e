import type { ErrorEvent, Exception, StackFrame } from '@sentry/core';
import { Platform } from 'react-native';

const BUNDLE_FILE_NAMES = [
  'app:///index.android.bundle',
  'app:///main.jsbundle',
];

/** The stack parser also turns a line of the error's message into a frame, if it resembles a path. */
function sanitizeFrames(frames: StackFrame[]): StackFrame[] {
  return frames
    .filter(frame => BUNDLE_FILE_NAMES.includes(frame.filename ?? ''))
    .map(frame => ({
      filename: frame.filename,
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    }));
}

function sanitizeException({
  type,
  mechanism,
  stacktrace,
}: Exception): Exception {
  return {
    type,
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    stacktrace: stacktrace?.frames && {
      frames: sanitizeFrames(stacktrace.frames),
    },
  };
}

/** Copies only the properties that cannot hold user content, so that one added by an SDK update is omitted. */
export function sanitizeEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    fingerprint: event.fingerprint,
    tags: {
      operatingSystem: `${Platform.OS} ${Platform.Version}`,
      stepKind: event.tags?.stepKind,
    },
    exception: { values: event.exception?.values?.map(sanitizeException) },
  };
}
