import { i18n } from '../../../i18n';
import type { RunLog } from '../../../models/automations/runs';
import { MILLISECONDS_PER_SECOND } from '../../../models/durations';

const MIN_SHOWN_SECONDS = 0.1;

/** "4 steps in 0.3 s". Skipped steps do not count. */
export function describeRun({ steps, durationMs }: RunLog): string {
  return i18n.t('automations.result.stepsAndDuration', {
    count: steps.filter(step => step.status !== 'skipped').length,
    seconds: Math.max(
      Number((durationMs / MILLISECONDS_PER_SECOND).toFixed(1)),
      MIN_SHOWN_SECONDS,
    ),
  });
}
