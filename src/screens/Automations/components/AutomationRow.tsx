import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAutomationName } from '../../../cards/automations/labels';
import { RUN_STATUS_ICONS } from '../../../cards/automations/runStatus';
import { StatusLine } from '../../../cards/automations/StatusLine';
import type { TriggerDescription } from '../../../cards/automations/useTriggerDescription';
import {
  AppText,
  Button,
  IconButton,
  IconTile,
  Touchable,
  useIsTextLarge,
  useStyles,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  isSnoozed,
  type Automation,
} from '../../../models/automations/automation';
import type { RunLog } from '../../../models/automations/runs';
import { createStyles } from '../styles/AutomationRow.styles';

interface AutomationRowProps {
  automation: Automation;
  trigger: TriggerDescription;
  hasTile: boolean;
  lastRun: RunLog | undefined;
  isRunning: boolean;
  onRun: () => void;
  onEdit: () => void;
  onOpenMenu: () => void;
}

function LastRunLine({ run }: { run: RunLog | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();

  if (run === undefined) {
    return (
      <StatusLine
        icon="circle-outline"
        color="iconMuted"
        text={t('automations.neverRun')}
      />
    );
  }
  return run.status === 'failed' ? (
    <StatusLine
      {...RUN_STATUS_ICONS.failed}
      textColor="error"
      text={run.output}
    />
  ) : (
    <StatusLine
      {...RUN_STATUS_ICONS.ok}
      text={t('automations.lastRun', {
        time: formatRelativeTime(run.startedAt),
      })}
    />
  );
}

export function AutomationRow({
  automation,
  trigger,
  hasTile,
  lastRun,
  isRunning,
  onRun,
  onEdit,
  onOpenMenu,
}: AutomationRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { now, formatTime } = useFormatters();
  const isStacked = useIsTextLarge();
  const name = formatAutomationName(automation.name);
  const snoozeEnd = isSnoozed(automation, now) ? automation.snoozeUntil : null;

  return (
    <View style={!isStacked && styles.row}>
      <Touchable
        feedback="fade"
        onPress={onEdit}
        onLongPress={onOpenMenu}
        style={[styles.body, !isStacked && styles.inlineBody]}
      >
        {hasTile && (
          <IconTile
            icon={trigger.icon}
            color={trigger.isTargetDeleted ? 'error' : 'neutral'}
          />
        )}
        <View style={styles.labels}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText
            variant="secondary"
            color={trigger.isTargetDeleted ? 'error' : 'textSecondary'}
            numberOfLines={2}
          >
            {trigger.text}
          </AppText>
          <LastRunLine run={lastRun} />
          {snoozeEnd !== null && (
            <StatusLine
              icon="bell-sleep-outline"
              color="primaryStrong"
              text={t('automations.snooze.until', {
                time: formatTime(snoozeEnd),
              })}
            />
          )}
        </View>
      </Touchable>
      <View style={[styles.controls, isStacked && styles.stackedControls]}>
        <Button
          label={t('automations.run')}
          aria-label={t('automations.runNamed', { name })}
          icon="play-outline"
          variant="tinted"
          isCompact
          isLoading={isRunning}
          disabled={automation.steps.length === 0}
          onPress={onRun}
        />
        <IconButton
          icon="dots-horizontal"
          size={20}
          color="textSecondary"
          label={t('automations.actionsFor', { name })}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}
