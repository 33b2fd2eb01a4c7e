import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Toolbar } from '../../../components';
import type { HierarchyViewModel } from '../viewmodel/useHierarchyViewModel';

export function HierarchyToolbar({
  viewModel: { actions, openAddSheet, openModal },
}: {
  viewModel: HierarchyViewModel;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <Toolbar
      items={[
        {
          icon: 'subdirectory-arrow-right',
          label: t('hierarchy.addChild'),
          onPress: () => openAddSheet('addChild'),
        },
        {
          icon: 'plus',
          label: t('hierarchy.addPeer'),
          onPress: () => openAddSheet('addPeer'),
        },
        {
          icon: 'vector-polyline',
          label: t('links.relation'),
          disabled: !actions.saveEdgeKind,
          onPress: () => openModal('edge'),
        },
        {
          icon: 'format-indent-decrease',
          label: t('hierarchy.outdent'),
          disabled: !actions.outdentRow,
          onPress: () => actions.outdentRow?.(),
        },
        {
          icon: 'format-indent-increase',
          label: t('hierarchy.indent'),
          disabled: !actions.indentRow,
          onPress: () => actions.indentRow?.(),
        },
        {
          icon: 'dots-horizontal',
          label: t('hierarchy.more'),
          onPress: () => openModal('menu'),
        },
      ]}
    />
  );
}
