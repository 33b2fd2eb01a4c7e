import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Toolbar } from '../../../components';
import type { LayoutViewModel } from '../viewmodel/useLayoutViewModel';

export function LayoutToolbar({
  layout,
}: {
  layout: LayoutViewModel;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <Toolbar
      items={[
        {
          icon: 'cursor-default-outline',
          label: t('layout.select'),
          isSelected: layout.mode === 'select',
          onPress: () => layout.setMode('select'),
        },
        {
          icon: 'hand-back-right-outline',
          label: t('layout.pan'),
          isSelected: layout.mode === 'pan',
          onPress: () => layout.setMode('pan'),
        },
        {
          icon: 'plus-box-outline',
          label: t('layout.addObject'),
          onPress: () => layout.openModal('addObject'),
        },
        {
          icon: 'format-text',
          label: t('layout.text'),
          onPress: layout.addText,
        },
        { ...layout.exportAction, label: t('layout.export') },
      ]}
    />
  );
}
