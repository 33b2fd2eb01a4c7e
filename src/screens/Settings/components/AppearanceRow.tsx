import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionSheet, type IconName } from '../../../components';
import type { Appearance } from '../../../models/preferences';
import { useAppearanceViewModel } from '../viewmodel/useAppearanceViewModel';

const OPTIONS: { value: Appearance; icon: IconName }[] = [
  { value: 'system', icon: 'cellphone' },
  { value: 'light', icon: 'weather-sunny' },
  { value: 'dark', icon: 'weather-night' },
];

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const {
    appearance,
    isSheetVisible,
    openSheet,
    closeSheet,
    selectAppearance,
  } = useAppearanceViewModel();

  return (
    <>
      <ListRow
        icon="theme-light-dark"
        title={t('settings.appearance.title')}
        value={t(`settings.appearance.${appearance}`)}
        hasChevron
        onPress={openSheet}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('settings.appearance.title')}
        options={OPTIONS.map(option => ({
          ...option,
          label: t(`settings.appearance.${option.value}`),
        }))}
        value={appearance}
        onChange={selectAppearance}
        onClose={closeSheet}
      />
    </>
  );
}
