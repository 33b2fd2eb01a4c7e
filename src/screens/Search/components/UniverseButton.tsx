import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UniversePickerSheet } from '../../../cards/UniversePickerSheet';
import { AppBarButton, type SheetOption } from '../../../components';
import type { Universe } from '../../../models/records';

interface UniverseButtonProps {
  /** Undefined for all universes. */
  universe: Universe | undefined;
  onSelect: (universeId: string) => void;
  /** Adds the choice "All universes". */
  onSelectAll?: () => void;
}

export function UniverseButton({
  universe,
  onSelect,
  onSelectAll,
}: UniverseButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const allOption: SheetOption<string> = {
    value: 'all',
    label: t('search.universe.all'),
    icon: 'infinity',
  };
  const name = universe?.name ?? allOption.label;

  return (
    <>
      <AppBarButton
        label={name}
        aria-label={t('search.universe.button', { name })}
        icon="orbit"
        hasChevron
        onPress={() => setIsPickerVisible(true)}
      />
      <UniversePickerSheet
        isVisible={isPickerVisible}
        title={t('search.universe.pickerTitle')}
        leadingOptions={onSelectAll ? [allOption] : []}
        value={universe?.id ?? allOption.value}
        onChange={value =>
          value === allOption.value ? onSelectAll?.() : onSelect(value)
        }
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
