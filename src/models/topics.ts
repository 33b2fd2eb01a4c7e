import { countCharacters } from './text';

export const MAX_TOPIC_COUNT = 100;
export const MAX_TOPIC_NAME_LENGTH = 100;
export const MAX_TOPIC_MESSAGE_COUNT = 10_000;

export type TopicNameViolation =
  | 'emptyName'
  | 'longName'
  | 'controlCharacter'
  | 'dotSegment';

export function findTopicNameViolation(
  name: string,
): TopicNameViolation | null {
  if (name === '') {
    return 'emptyName';
  }
  if (countCharacters(name) > MAX_TOPIC_NAME_LENGTH) {
    return 'longName';
  }
  if (/[\p{Cc}\p{Cs}]/u.test(name)) {
    return 'controlCharacter';
  }
  // The name is part of a URL path, in which HTTP clients and proxies resolve these.
  return name.split('/').some(segment => segment === '.' || segment === '..')
    ? 'dotSegment'
    : null;
}
