import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Chip,
  Notice,
  SectionHeader,
  useStyles,
  useSubmission,
  type ButtonAction,
} from '../../../components';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import { usePlatform } from '../../../hooks/usePlatform';
import type { RunLog } from '../../../models/automations/runs';
import type { StepValue } from '../../../models/automations/values';
import { createStyles } from '../styles/RunSheet.styles';
import { OutputObjects } from './OutputObjects';
import { OutputText } from './OutputText';

interface RunOutputProps {
  run: RunLog;
  value: StepValue;
  onOpenObject: (objectId: string) => void;
}

export function RunOutput({
  run,
  value,
  onOpenObject,
}: RunOutputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { clipboard } = usePlatform();
  const { getType } = useObjectTypes();
  const { errorMessage, submitAction } = useSubmission();
  const [isCopied, setIsCopied] = useState(false);
  const objects = value.filter(item => item.kind === 'object');
  const target = run.steps.flatMap(step => step.addedTo ?? []).at(-1);

  const copyAction: ButtonAction = {
    label: t(
      isCopied ? 'automations.result.copied' : 'automations.result.copy',
    ),
    icon: isCopied ? 'check' : 'content-copy',
    onPress: () =>
      submitAction(async () => {
        await clipboard.writeText(run.output);
        setIsCopied(true);
      }),
  };
  const targetRow = target && (
    <View style={styles.target}>
      <AppText variant="secondary" color="textSecondary">
        {t('automations.result.addedTo')}
      </AppText>
      <Chip
        label={target.title || t('objects.untitled')}
        icon={getType(target.typeId).icon}
        iconColor={getType(target.typeId).color}
        onPress={() => onOpenObject(target.id)}
        style={styles.targetChip}
      />
    </View>
  );

  return (
    <>
      <SectionHeader
        label={t('automations.result.output')}
        action={run.output === '' ? undefined : copyAction}
      />
      <View style={styles.stack}>
        {errorMessage ? <Notice tone="error" title={errorMessage} /> : null}
        {objects.length > 0 && objects.length === value.length ? (
          <>
            <OutputObjects objects={objects} onOpenObject={onOpenObject} />
            {targetRow}
          </>
        ) : (
          <View style={styles.output}>
            <OutputText text={run.output} />
            {targetRow}
          </View>
        )}
      </View>
    </>
  );
}
