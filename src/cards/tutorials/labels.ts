import { i18n } from '../../i18n';
import type { Tutorial } from '../../models/tutorials';

/** "0:24" */
export function formatTutorialDuration({ durationSeconds }: Tutorial): string {
  const seconds = String(durationSeconds % 60).padStart(2, '0');
  return `${Math.floor(durationSeconds / 60)}:${seconds}`;
}

export function formatWatchedCount(tutorials: readonly Tutorial[]): string {
  return i18n.t('tutorials.progress', {
    watchedCount: tutorials.filter(({ watched }) => watched).length,
    totalCount: tutorials.length,
  });
}
