import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  type IconName,
  type SheetAction,
} from '../../../components';
import type { LayoutItem } from '../../../models/objectTypes/layout';
import {
  getStackingTargets,
  STACKING_MOVES,
  type StackingMove,
} from '../../../services/layouts/stacking';
import type { LayoutViewModel } from '../viewmodel/useLayoutViewModel';

const MOVE_ICONS: Record<StackingMove, IconName> = {
  front: 'arrange-bring-to-front',
  forward: 'arrange-bring-forward',
  backward: 'arrange-send-backward',
  back: 'arrange-send-to-back',
};

export function ArrangeMenu({
  layout,
}: {
  layout: LayoutViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const { items, selectedItem } = layout;

  function listActions(item: LayoutItem): SheetAction[] {
    const targets = getStackingTargets(items, item);
    return STACKING_MOVES.map(move => {
      const target = targets[move];
      return {
        icon: MOVE_ICONS[move],
        label: t(`layout.moves.${move}`),
        disabled: target === undefined,
        onPress: () => target && layout.restackItem(item.id, target.id),
      };
    });
  }

  return (
    <ActionSheet
      {...layout.getModalProps('arrange')}
      title={t('layout.arrange')}
      actions={selectedItem ? listActions(selectedItem) : []}
    />
  );
}
