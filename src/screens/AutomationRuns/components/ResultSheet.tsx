import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAutomationName } from '../../../cards/automations/labels';
import {
  AppText,
  Button,
  Notice,
  useStyles,
  useSubmission,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { SNOOZE_DURATION_MS } from '../../../models/automations/automation';
import type { RunResult } from '../../../models/automations/runs';
import type { ObservableValue } from '../../../models/ObservableValue';
import { createStyles } from '../styles/RunSheet.styles';
import { RunSheet } from './RunSheet';

interface ResultSheetProps {
  result: RunResult;
  /** The number of other open modals. The sheet waits for them to close. */
  modalCount: ObservableValue<number>;
  /** Called when the user has closed the sheet and it has hidden. */
  onDismissed: (isSnoozed: boolean) => void;
}

/** Shows the run that has just ended. Mount one for each result. */
export function ResultSheet({
  result,
  modalCount,
  onDismissed,
}: ResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { now, formatTime } = useFormatters();
  const { automationService } = useServices();
  const { errorMessage, submitAction } = useSubmission();
  const otherModalCount = useSyncExternalStore(
    modalCount.subscribeToValue,
    modalCount.getValue,
  );
  const [isClosed, setIsClosed] = useState(false);
  const [isSnoozed, setIsSnoozed] = useState(false);

  function snoozeAutomation(): Promise<void> {
    return submitAction(async () => {
      await automationService.snoozeAutomation(result.automationId);
      setIsSnoozed(true);
      setIsClosed(true);
    });
  }

  return (
    <RunSheet
      isVisible={!isClosed && otherModalCount === 0}
      title={formatAutomationName(result.automationName)}
      run={result}
      value={result.value}
      onClose={() => setIsClosed(true)}
      onHidden={isClosed ? () => onDismissed(isSnoozed) : undefined}
      footer={
        <>
          {errorMessage ? <Notice tone="error" title={errorMessage} /> : null}
          <Button label={t('common.done')} onPress={() => setIsClosed(true)} />
          {result.status === 'ok' && (
            <>
              <Button
                label={t('automations.snooze.start')}
                icon="bell-sleep-outline"
                variant="outlined"
                onPress={snoozeAutomation}
              />
              <AppText
                variant="caption"
                color="textSecondary"
                style={styles.hint}
              >
                {t('automations.snooze.hint', {
                  time: formatTime(now + SNOOZE_DURATION_MS),
                })}
              </AppText>
            </>
          )}
        </>
      }
    />
  );
}
