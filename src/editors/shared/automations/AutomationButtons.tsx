import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatAutomationName } from '../../../cards/automations/labels';
import { Button, ChipRow, useStyles } from '../../../components';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useRunAutomation } from '../../../hooks/useRunAutomation';
import { hasButtonOn } from '../../../models/automations/triggers';
import { abbreviateText } from '../../../models/text';
import { useListAutomationsQuery } from '../../../store/automationsApi';
import type { EditorProps } from '../../EditorProps';
import { createStyles } from './styles/Automations.styles';

interface AutomationButtonsProps extends EditorProps {
  /** One scrolling row, instead of a stack of wide buttons. */
  isCompact?: boolean;
}

export function AutomationButtons({
  object,
  session,
  isCompact,
}: AutomationButtonsProps): ReactElement | null {
  const styles = useStyles(createStyles);
  const runAction = useActionRunner();
  const { runAutomation, isRunning } = useRunAutomation();
  const { data: automations = [] } = useListAutomationsQuery();

  function runOnObject(automationId: string): void {
    runAction(async () => {
      await session.ensureStored();
      await runAutomation(automationId, [object.id]);
    });
  }

  const buttons = automations
    .filter(automation => hasButtonOn(automation, object))
    .map(({ id, name }) => (
      <Button
        key={id}
        variant="tinted"
        icon="lightning-bolt-outline"
        label={abbreviateText(formatAutomationName(name))}
        isCompact={isCompact}
        isLoading={isRunning(id)}
        onPress={() => runOnObject(id)}
      />
    ));

  if (buttons.length === 0) {
    return null;
  }
  return isCompact ? (
    <ChipRow>{buttons}</ChipRow>
  ) : (
    <View style={styles.buttons}>{buttons}</View>
  );
}
