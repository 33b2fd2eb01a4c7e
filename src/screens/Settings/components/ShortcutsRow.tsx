import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TRIGGER_ICONS } from '../../../cards/automations/useTriggerDescription';
import { ListRow } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function ShortcutsRow(): ReactElement {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();

  return (
    <ListRow
      icon={TRIGGER_ICONS.shortcut}
      title={t('shortcuts.title')}
      hasChevron
      onPress={() => openScreen('Shortcuts')}
    />
  );
}
