import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ListRow, Notice, OptionSheet, useStyles } from '../../../components';
import type { PermissionState } from '../../../hooks/usePermission';
import { ChoiceLabel } from '../fields/ChoiceLabel';
import { createStyles } from './styles/ReminderRow.styles';
import {
  useReminderViewModel,
  type ReminderRowProps,
} from './useReminderViewModel';

function PermissionNotice({
  status,
  requestPermission,
  openSettings,
}: PermissionState): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  if (status === null || status === 'granted') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('reminders.denied.title')}
      message={t('reminders.denied.message')}
      action={
        status === 'denied'
          ? { label: t('reminders.denied.openSettings'), onPress: openSettings }
          : { label: t('reminders.denied.allow'), onPress: requestPermission }
      }
      style={styles.notice}
    />
  );
}

export function ReminderRow(props: ReminderRowProps): ReactElement {
  const { t } = useTranslation();
  const { choice, choices, label, status, permission, selectChoice } =
    useReminderViewModel(props);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasDate = props.dateText !== null;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <ListRow
        icon="bell-outline"
        title={t('reminders.title')}
        subtitle={status === 'passed' && t('reminders.passed')}
        trailing={<ChoiceLabel text={label} isSet={status === 'upcoming'} />}
        hasChevron={hasDate}
        onPress={hasDate ? openSheet : undefined}
      />
      {status === 'upcoming' && <PermissionNotice {...permission} />}
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('reminders.title')}
        options={choices}
        value={choice}
        onChange={selectChoice}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
