import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePlatform } from '../../../hooks/usePlatform';
import type { Point } from '../../../models/geometry';
import type {
  LayoutBody,
  LayoutItem,
} from '../../../models/objectTypes/layout';
import type { MemberSource } from '../../../services/containers/members';
import {
  addCards,
  removeItem,
  saveText,
  type TextContent,
} from '../../../services/layouts/layoutItems';
import { restackItem } from '../../../services/layouts/stacking';
import type { EditorProps } from '../../EditorProps';
import { useItemForm, type ItemForm } from '../../shared/items/useItemForm';
import { useUndoableUpdate } from '../../shared/items/useUndoableUpdate';
import { useAddMembers } from '../../shared/members/useAddMembers';

export interface LayoutActions {
  textForm: ItemForm<TextContent>;
  addObjects: (source: MemberSource) => Promise<boolean>;
  addText: () => void;
  /** Opens a card's object, or the form of a text item. */
  openItem: (item: LayoutItem) => void;
  restackItem: (itemId: string, targetId: string) => void;
  removeItem: (itemId: string) => void;
}

export function useLayoutActions(
  props: EditorProps<LayoutBody>,
  getVisibleCenter: () => Point,
  onItemAdded: (item: LayoutItem) => void,
): LayoutActions {
  const { session } = props;
  const { t } = useTranslation();
  const { idGenerator } = usePlatform();
  const { openScreen } = useAppNavigation();
  const addMembers = useAddMembers(props);
  const updateWithUndo = useUndoableUpdate(session);
  const textForm = useItemForm({
    session,
    saveItem: saveTextItem,
    removeItem,
    deletedMessage: t('layout.removed'),
  });

  function saveTextItem(body: LayoutBody, content: TextContent): LayoutBody {
    const nextBody = saveText(body, content, getVisibleCenter());
    const addedItem = nextBody.items.at(body.items.length);
    if (addedItem) {
      onItemAdded(addedItem);
    }
    return nextBody;
  }

  async function addObjects(source: MemberSource): Promise<boolean> {
    let addedItem: LayoutItem | undefined;
    const isSaved = await addMembers(source, (body, objectIds) => {
      const nextBody = addCards(body, objectIds, getVisibleCenter(), () =>
        idGenerator.createId(),
      );
      addedItem = nextBody.items.at(body.items.length);
      return nextBody;
    });
    if (isSaved && addedItem) {
      onItemAdded(addedItem);
    }
    return isSaved;
  }

  function openItem(item: LayoutItem): void {
    if (item.kind === 'text') {
      textForm.editItem(item);
    } else {
      openScreen('ObjectEditor', { objectId: item.objId });
    }
  }

  return {
    textForm,
    addObjects,
    addText: () =>
      textForm.addItem({
        id: idGenerator.createId(),
        text: '',
        style: 'heading',
      }),
    openItem,
    restackItem: (itemId, targetId) =>
      session.updateBody(body => restackItem(body, itemId, targetId)),
    removeItem: itemId =>
      updateWithUndo(body => removeItem(body, itemId), t('layout.removed')),
  };
}
