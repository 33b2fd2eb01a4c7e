import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonAction } from '../../../components';

const PAGE_SIZE = 30;

export interface LimitedItems<Item> {
  visibleItems: Item[];
  /** Null when every item is visible. */
  showMoreAction: ButtonAction | null;
}

/**
 * Bounds the rows that a scrolling page mounts, which also keeps its Links panel in reach.
 * The item with `includedId`, such as the one just saved, is visible even beyond the limit.
 */
export function usePageLimit<Item extends { id: string }>(
  items: readonly Item[],
  includedId?: string,
): LimitedItems<Item> {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const visibleItems = items.filter(
    ({ id }, index) => index < limit || id === includedId,
  );
  const hiddenCount = items.length - visibleItems.length;

  return {
    visibleItems,
    showMoreAction:
      hiddenCount === 0
        ? null
        : {
            icon: 'chevron-down',
            label: t('members.showMore', { hiddenCount }),
            // The limit doubles, so the end of a long list is a few taps away.
            onPress: () => setLimit(2 * limit),
          },
  };
}
