import { createContext, memo, useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../components';
import { SortableList } from '../../../components/drag';
import type { ChecklistItem } from '../../../models/objectTypes/checklist';
import type {
  ItemActions,
  ItemFocus,
} from '../viewmodel/useChecklistViewModel';
import { ChecklistRow, type ChecklistRowProps } from './ChecklistRow';

interface ChecklistItemsProps {
  items: readonly ChecklistItem[];
  focus: ItemFocus | null;
  actions: ItemActions;
}

/** The focused item bypasses the memoized list, so a keystroke renders one row. */
const FocusedItemContext = createContext<ChecklistItem | undefined>(undefined);

function CurrentRow({ item, ...rowProps }: ChecklistRowProps): ReactElement {
  const focusedItem = useContext(FocusedItemContext);
  return (
    <ChecklistRow
      {...rowProps}
      item={focusedItem?.id === item.id ? focusedItem : item}
    />
  );
}

function ItemList({
  items,
  focus,
  actions,
}: ChecklistItemsProps): ReactElement {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  return (
    <SortableList
      items={items}
      estimatedItemHeight={sizes.row}
      editingItemId={focus?.itemId}
      getItemLabel={item => item.text || t('checklist.emptyItem')}
      onMove={actions.moveItem}
      renderItem={({ item, index, handle, isLifted }) => (
        <CurrentRow
          item={item}
          position={index + 1}
          focus={!isLifted && focus?.itemId === item.id ? focus : null}
          handle={handle}
          actions={actions}
        />
      )}
    />
  );
}

function isSameExceptFocusedItem(
  previous: ChecklistItemsProps,
  next: ChecklistItemsProps,
): boolean {
  const isFocused = (item: ChecklistItem): boolean =>
    item.id === next.focus?.itemId;
  return (
    previous.focus === next.focus &&
    previous.actions === next.actions &&
    previous.items.length === next.items.length &&
    previous.items.every(
      (item, index) =>
        item === next.items[index] ||
        (isFocused(item) && isFocused(next.items[index])),
    )
  );
}

const MemoizedItemList = memo(ItemList, isSameExceptFocusedItem);

export function ChecklistItems(props: ChecklistItemsProps): ReactElement {
  const { items, focus } = props;
  return (
    <FocusedItemContext value={items.find(item => item.id === focus?.itemId)}>
      <MemoizedItemList {...props} />
    </FocusedItemContext>
  );
}
