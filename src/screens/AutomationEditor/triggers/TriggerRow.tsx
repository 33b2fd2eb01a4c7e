import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useTriggerDescription } from '../../../cards/automations/useTriggerDescription';
import {
  AppText,
  ListRow,
  RowGroup,
  useIsTextLarge,
  useStyles,
} from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { ScheduleStatus } from './ScheduleStatus';
import { createStyles } from './styles/Triggers.styles';
import { TriggerSheets } from './TriggerSheets';
import {
  useTriggerViewModel,
  type TriggerRowProps,
} from './useTriggerViewModel';

export function TriggerRow(props: TriggerRowProps): ReactElement {
  const { trigger } = props.automation;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isStacked = useIsTextLarge();
  const { openScreen } = useAppNavigation();
  const { text, icon, isTargetDeleted } = useTriggerDescription(trigger);
  const viewModel = useTriggerViewModel(props);

  function openSheet(): void {
    Keyboard.dismiss();
    viewModel.openModal('kind');
  }

  return (
    <>
      <RowGroup inset="icon">
        <ListRow
          icon={isTargetDeleted ? 'alert-circle-outline' : icon}
          title={t('triggers.title')}
          titleColor={isTargetDeleted ? 'error' : undefined}
          aria-label={t('fields.labelAndValue', {
            label: t('triggers.title'),
            value: text,
          })}
          trailing={
            <AppText
              variant="bodyMedium"
              color={isTargetDeleted ? 'error' : 'text'}
              numberOfLines={3}
              style={[styles.value, !isStacked && styles.inlineValue]}
            >
              {text}
            </AppText>
          }
          hasChevron
          onPress={openSheet}
        />
        {trigger.kind === 'shortcut' && (
          <ListRow
            icon="link-variant"
            title={t('shortcuts.open')}
            hasChevron
            onPress={() => openScreen('Shortcuts')}
          />
        )}
        {trigger.kind === 'schedule' && (
          <ScheduleStatus schedule={trigger} viewModel={viewModel} />
        )}
      </RowGroup>
      <TriggerSheets {...props} viewModel={viewModel} />
    </>
  );
}
