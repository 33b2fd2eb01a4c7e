import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { UserFacingError } from '../../../models/errors';
import { isJsonEqual } from '../../../models/json';
import type { EditActions } from '../../../services/editing/EditActions';
import { useUndoableUpdate } from './useUndoableUpdate';

interface ItemFormOptions<Body, Item> {
  session: EditActions<Body>;
  /** Throws `UserFacingError` for invalid input. */
  saveItem: (body: Body, item: Item) => Body;
  removeItem: (body: Body, itemId: string) => Body;
  deletedMessage: string;
  onSaved?: (item: Item) => void;
}

interface FormState<Item> {
  initialItem: Item;
  draft: Item;
  isNew: boolean;
  error?: UserFacingError;
  isConfirmingDiscard?: boolean;
}

export interface ItemForm<Item> {
  /** Null while the form is closed. */
  state: FormState<Item> | null;
  addItem: (item: Item) => void;
  /** Keeps its identity, so that rows can be memoized. */
  editItem: (item: Item) => void;
  changeDraft: (changes: Partial<Item>) => void;
  saveDraft: () => void;
  deleteItem: () => void;
  /** Closes the form, or asks first when it has unsaved changes. */
  requestClose: () => void;
  cancelClose: () => void;
  discardDraft: () => void;
}

/** Edits a copy of one element of a body. The body changes only when valid input is saved. */
export function useItemForm<Body, Item extends { id: string }>({
  session,
  saveItem,
  removeItem,
  deletedMessage,
  onSaved,
}: ItemFormOptions<Body, Item>): ItemForm<Item> {
  const updateWithUndo = useUndoableUpdate(session);
  const [state, setState] = useState<FormState<Item> | null>(null);
  const isDirty = !isJsonEqual(state?.initialItem, state?.draft);

  const openForm = useCallback((item: Item, isNew: boolean = false) => {
    Keyboard.dismiss();
    setState({ initialItem: item, draft: item, isNew });
  }, []);

  function updateState(changes: Partial<FormState<Item>>): void {
    setState(current => current && { ...current, ...changes });
  }

  function changeDraft(changes: Partial<Item>): void {
    setState(
      current =>
        current && {
          initialItem: current.initialItem,
          isNew: current.isNew,
          draft: { ...current.draft, ...changes },
        },
    );
  }

  function saveDraft(): void {
    try {
      if (state !== null && (state.isNew || isDirty)) {
        session.updateBody(body => saveItem(body, state.draft));
        onSaved?.(state.draft);
      }
      setState(null);
    } catch (error) {
      if (!(error instanceof UserFacingError)) {
        throw error;
      }
      updateState({ error });
    }
  }

  function deleteItem(): void {
    if (state !== null) {
      updateWithUndo(body => removeItem(body, state.draft.id), deletedMessage);
      setState(null);
    }
  }

  return {
    state,
    addItem: item => openForm(item, true),
    editItem: openForm,
    changeDraft,
    saveDraft,
    deleteItem,
    requestClose: () =>
      isDirty ? updateState({ isConfirmingDiscard: true }) : setState(null),
    cancelClose: () => updateState({ isConfirmingDiscard: false }),
    discardDraft: () => setState(null),
  };
}
