import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RUN_STATUS_ICONS } from '../../../cards/automations/runStatus';
import { joinDetails } from '../../../cards/joinDetails';
import {
  BottomSheet,
  useDeferredAction,
  type ModalProps,
} from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import type { RunLog } from '../../../models/automations/runs';
import type { StepValue } from '../../../models/automations/values';
import type { ScreenArguments } from '../../../navigation/types';
import { describeRun } from '../viewmodel/describeRun';
import { useOpenStep } from '../viewmodel/useOpenStep';
import { FailureNotice } from './FailureNotice';
import { RunOutput } from './RunOutput';
import { StepResultList } from './StepResultList';

interface RunSheetProps extends ModalProps {
  title: string;
  run: RunLog;
  /** A stored run has only the text of its value. */
  value?: StepValue;
  footer?: ReactNode;
}

export function RunSheet({
  run,
  value = [],
  onHidden,
  ...sheetProps
}: RunSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { openScreen } = useAppNavigation();
  const openStep = useOpenStep();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const failedStep = run.steps.find(step => step.status === 'failed');

  function leaveSheet(navigate: () => void): void {
    deferAction(navigate);
    sheetProps.onClose();
  }

  function leaveToScreen(...screen: ScreenArguments): void {
    leaveSheet(() => openScreen(...screen));
  }

  return (
    <BottomSheet
      {...sheetProps}
      tile={RUN_STATUS_ICONS[run.status]}
      subtitle={joinDetails([
        t(`automations.result.endTime.${run.status}`, {
          time: formatTime(run.startedAt + run.durationMs),
        }),
        describeRun(run),
      ])}
      onHidden={() => {
        runDeferredAction();
        onHidden?.();
      }}
    >
      {run.failure ? (
        <FailureNotice
          failure={run.failure}
          onEditStep={
            failedStep &&
            (() =>
              leaveSheet(() => openStep(run.automationId, failedStep.stepId)))
          }
          onOpenScreen={leaveToScreen}
        />
      ) : (
        <RunOutput
          run={run}
          value={value}
          onOpenObject={objectId => leaveToScreen('ObjectEditor', { objectId })}
        />
      )}
      {run.steps.length > 0 && <StepResultList steps={run.steps} />}
    </BottomSheet>
  );
}
