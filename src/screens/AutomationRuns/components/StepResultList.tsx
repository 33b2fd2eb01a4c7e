import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getStepName } from '../../../cards/automations/labels';
import { Icon, ListRow, RowGroup, SectionHeader } from '../../../components';
import type { StepResult } from '../../../models/automations/runs';

const STATUS_ICONS = {
  ok: { name: 'check', color: 'success' },
  stopped: { name: 'stop-circle-outline', color: 'warning' },
  failed: { name: 'alert-circle-outline', color: 'error' },
  skipped: { name: 'minus', color: 'iconMuted' },
} as const;

/** A longer summary goes under the step's name. */
const MAX_INLINE_SUMMARY_LENGTH = 20;

export function StepResultList({
  steps,
}: {
  steps: readonly StepResult[];
}): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader label={t('automations.steps')} />
      <RowGroup inset="icon">
        {steps.map(({ stepId, kind, status, summary }) => {
          const isInline = summary.length <= MAX_INLINE_SUMMARY_LENGTH;
          return (
            <ListRow
              key={stepId}
              leading={<Icon {...STATUS_ICONS[status]} size={24} />}
              title={getStepName(kind)}
              titleColor={status === 'skipped' ? 'textSecondary' : undefined}
              subtitle={isInline ? undefined : summary}
              value={isInline ? summary : undefined}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
