import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getRowDefinition, isObjectDone } from '../../../cards/rows';
import type { QueryResult } from '../../../components';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import {
  listLiveMembers,
  useMembers,
  type MembersById,
} from '../../../hooks/useMembers';
import type { ListBody } from '../../../models/objectTypes/list';
import type { ObjectHeader } from '../../../models/records';
import {
  appendMemberIds,
  findPreviousId,
  insertMemberIds,
  removeMemberIds,
} from '../../../services/containers/memberIds';
import type { MemberSource } from '../../../services/containers/members';
import type { EditorProps } from '../../EditorProps';
import { useUndoableUpdate } from '../../shared/items/useUndoableUpdate';
import { useAddMembers } from '../../shared/members/useAddMembers';
import { useMemberPaging } from '../../shared/members/useMemberPaging';

const PAGE_SIZE = 50;

export interface ListViewModel {
  query: QueryResult<MembersById>;
  shownItems: ObjectHeader[];
  itemCount: number;
  doneCount: number;
  /** Whether the rows show their remove buttons. */
  isEditing: boolean;
  toggleEditing: () => void;
  showMore: () => void;
  addItems: (source: MemberSource) => Promise<boolean>;
  moveItem: (fromIndex: number, toIndex: number) => void;
  removeItem: (itemId: string) => void;
  openItem: (itemId: string) => void;
  setItemDone: (itemId: string, isDone: boolean) => void;
}

export function useListViewModel(props: EditorProps<ListBody>): ListViewModel {
  const { object, session } = props;
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const runAction = useActionRunner();
  const addMembers = useAddMembers(props);
  const updateWithUndo = useUndoableUpdate(session);
  const [isEditing, setIsEditing] = useState(false);
  const query = useMembers(object.body.itemIds);
  const items = listLiveMembers(object.body.itemIds, query.data);
  const paging = useMemberPaging(
    [items],
    PAGE_SIZE,
    query.data ? 'loaded' : 'loading',
  );
  const shownItems = items.filter(paging.isShown);

  function moveItem(fromIndex: number, toIndex: number): void {
    const { id } = shownItems[fromIndex];
    const previousId = findPreviousId(shownItems, id, toIndex);
    session.updateBody(({ itemIds }) => ({
      itemIds: insertMemberIds(itemIds, [id], previousId),
    }));
  }

  function setItemDone(itemId: string, isDone: boolean): void {
    runAction(() =>
      session.runTransaction(async transaction => {
        const item = await transaction.getLiveObject(itemId);
        const { completion } = getRowDefinition(item.typeId);
        if (completion) {
          await transaction.saveObjects([completion.setDone(item, isDone)]);
        }
      }),
    );
  }

  return {
    query,
    shownItems,
    itemCount: items.length,
    doneCount: items.filter(isObjectDone).length,
    isEditing,
    toggleEditing: () => setIsEditing(!isEditing),
    showMore: () => paging.showMore(items),
    addItems: source =>
      addMembers(source, ({ itemIds }, addedIds) => ({
        itemIds: appendMemberIds(itemIds, addedIds),
      })),
    moveItem,
    removeItem: itemId =>
      updateWithUndo(
        ({ itemIds }) => ({ itemIds: removeMemberIds(itemIds, [itemId]) }),
        t('list.removed'),
      ),
    openItem: objectId => openScreen('ObjectEditor', { objectId }),
    setItemDone,
  };
}
