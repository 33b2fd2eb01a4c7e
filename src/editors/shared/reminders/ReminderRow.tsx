import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ListRow, OptionSheet } from '../../../components';
import { ChoiceLabel } from '../fields/ChoiceLabel';
import { PermissionNotice } from './PermissionNotice';
import {
  useReminderViewModel,
  type ReminderRowProps,
} from './useReminderViewModel';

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
      {status === 'upcoming' && (
        <PermissionNotice
          {...permission}
          message={t('reminders.denied.message')}
        />
      )}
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
