import { useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import { usePlatform } from '../../../hooks/usePlatform';
import {
  getProgress,
  listOrderedItems,
  type ChecklistBody,
  type ChecklistItem,
} from '../../../models/objectTypes/checklist';
import {
  appendItems,
  hasLineBreak,
  removeItem,
  reorderItem,
  replaceItem,
  splitItem,
  updateItem,
  type ItemCursor,
} from '../../../services/checklists/checklistItems';
import type { EditorProps } from '../../EditorProps';

/** The item that is being edited. `index` is set until its input has taken the focus. */
export type ItemFocus = Pick<ItemCursor, 'itemId'> & Partial<ItemCursor>;

export interface ItemActions {
  changeText: (item: ChecklistItem, text: string) => void;
  setDone: (itemId: string, done: boolean) => void;
  deleteItem: (itemId: string) => void;
  /** Deletes the item and continues at the end of its neighbour. */
  deleteBackward: (itemId: string) => void;
  moveItem: (fromIndex: number, toIndex: number) => void;
  focusItem: (itemId: string) => void;
  blurItem: () => void;
}

interface ChecklistViewModel {
  visibleItems: ChecklistItem[];
  itemCount: number;
  doneCount: number;
  isDoneHidden: boolean;
  focus: ItemFocus | null;
  /** Keeps its identity, so that rows can be memoized. */
  actions: ItemActions;
  addItem: () => void;
  toggleDoneHidden: () => void;
}

export function useChecklistViewModel({
  object,
  session,
}: EditorProps<ChecklistBody>): ChecklistViewModel {
  const { idGenerator } = usePlatform();
  const [isDoneHidden, setIsDoneHidden] = useState(false);
  const [focus, setFocus] = useState<ItemFocus | null>(null);
  const visibleItems = listOrderedItems(object.body).filter(
    item => !(isDoneHidden && item.done),
  );

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      setFocus(null),
    );
    return () => subscription.remove();
  }, []);

  function addItem(): void {
    const lastItem = visibleItems.at(-1);
    if (lastItem?.text === '') {
      setFocus({ itemId: lastItem.id, index: 0 });
      return;
    }
    const item = { id: idGenerator.createId(), text: '', done: false };
    session.updateBody(body => appendItems(body, [item]));
    setFocus({ itemId: item.id, index: 0 });
  }

  const deleteItem = useLatestCallback((itemId: string) =>
    session.updateBody(body => removeItem(body, itemId)),
  );

  const changeText = useLatestCallback((item: ChecklistItem, text: string) => {
    if (!hasLineBreak(text)) {
      session.updateBody(body => updateItem(body, item.id, { text }), {
        coalesceKey: item.id,
      });
    } else if (item.text === '' && text.trim() === '') {
      // Return on an empty item ends the list.
      deleteItem(item.id);
    } else {
      const { items, cursor } = splitItem(item, text, () =>
        idGenerator.createId(),
      );
      session.updateBody(body => replaceItem(body, item.id, items));
      setFocus(cursor);
    }
  });

  const deleteBackward = useLatestCallback((itemId: string) => {
    const index = visibleItems.findIndex(item => item.id === itemId);
    const neighbor = visibleItems.at(index > 0 ? index - 1 : 1);
    deleteItem(itemId);
    setFocus(
      neighbor ? { itemId: neighbor.id, index: neighbor.text.length } : null,
    );
  });

  const moveItem = useLatestCallback((fromIndex: number, toIndex: number) =>
    session.updateBody(body =>
      reorderItem(body, visibleItems[fromIndex].id, visibleItems[toIndex].id),
    ),
  );

  const actions = useMemo<ItemActions>(
    () => ({
      changeText,
      deleteItem,
      deleteBackward,
      moveItem,
      setDone: (itemId, done) =>
        session.updateBody(body => updateItem(body, itemId, { done })),
      focusItem: itemId => setFocus({ itemId }),
      blurItem: () => {
        session.flushDraft();
        // A new `focus` renders the list again, which gives the drag handle the typed text as its label.
        setFocus(current => current && { ...current });
      },
    }),
    [changeText, deleteBackward, deleteItem, moveItem, session],
  );

  return {
    ...getProgress(object.body),
    visibleItems,
    isDoneHidden,
    focus,
    actions,
    addItem,
    toggleDoneHidden: () => setIsDoneHidden(!isDoneHidden),
  };
}
