import type { IconName } from '../components';
import type { Duration } from '../models/score/notes';

export function getNoteIcon(duration: Duration, isRest: boolean): IconName {
  const name = duration === '16th' ? 'sixteenth' : duration;
  return `music-${isRest ? 'rest' : 'note'}-${name}`;
}
