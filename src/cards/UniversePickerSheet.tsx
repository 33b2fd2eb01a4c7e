import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModalProps } from '../components/ModalLayer';
import { OptionSheet, type SheetOption } from '../components/OptionSheet';
import { useListUniversesQuery } from '../store/universesApi';

interface UniversePickerSheetProps extends ModalProps {
  title: string;
  subtitle?: string;
  /** Choices above the universes, such as "All universes". */
  leadingOptions?: readonly SheetOption<string>[];
  /** A universe's id, or the value of one of `leadingOptions`. */
  value: string | null;
  onChange: (value: string) => void;
}

export function UniversePickerSheet({
  leadingOptions = [],
  ...sheetProps
}: UniversePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { data: universes = [] } = useListUniversesQuery();
  const universeOptions = universes.map(
    (universe): SheetOption<string> => ({
      value: universe.id,
      label: universe.name,
      icon: 'orbit',
      description: t('universes.objectCount', { count: universe.objectCount }),
    }),
  );

  return (
    <OptionSheet
      {...sheetProps}
      options={[...leadingOptions, ...universeOptions]}
    />
  );
}
