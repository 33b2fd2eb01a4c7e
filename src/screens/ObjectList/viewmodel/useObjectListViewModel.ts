import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconAction } from '../../../components/IconButton';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import {
  useObjectTypes,
  type ObjectTypeInfo,
} from '../../../hooks/useObjectTypes';
import { useOpenNewObject } from '../../../hooks/useOpenNewObject';
import { usePagedItems, type PagedItems } from '../../../hooks/usePagedItems';
import { usePreference } from '../../../hooks/usePreference';
import {
  createSortPreference,
  getNextSort,
  type ObjectListItem,
  type ObjectSort,
  type SortKey,
} from '../../../models/objectList';
import { useListObjectsInfiniteQuery } from '../../../store/objectListApi';
import { useListUniversesQuery } from '../../../store/universesApi';
import { useObjectMenu, type ObjectMenu } from './useObjectMenu';
import { useTutorialHint, type TutorialHint } from './useTutorialHint';

interface ObjectListViewModel {
  type: ObjectTypeInfo;
  universeName: string;
  countLabel: string;
  objects: PagedItems<ObjectListItem>;
  sort: ObjectSort;
  headerActions: IconAction[];
  menu: ObjectMenu;
  hint: TutorialHint | undefined;
  selectSortKey: (key: SortKey) => void;
  openObject: (objectId: string) => void;
  createObject: () => void;
  goBack: () => void;
}

export function useObjectListViewModel(
  universeId: string,
  typeId: string,
): ObjectListViewModel {
  const { t } = useTranslation();
  const { openScreen, goBack } = useAppNavigation();
  const openNewObject = useOpenNewObject();
  const runAction = useActionRunner();
  const type = useObjectTypes().getType(typeId);
  // Each autosave in an editor refreshes the universes, which must not render the rows beneath it.
  const { universeName, count } = useListUniversesQuery(undefined, {
    selectFromResult({ data: universes }) {
      const universe = universes?.find(({ id }) => id === universeId);
      return {
        universeName: universe?.name ?? '',
        count: universe?.typeCounts[typeId] ?? 0,
      };
    },
  });
  const isCustomType = type.group === 'custom';
  const hint = useTutorialHint(typeId);
  const menu = useObjectMenu(universeName);

  const sortPreference = useMemo(() => createSortPreference(typeId), [typeId]);
  const { value: sort, isLoading, setValue } = usePreference(sortPreference);
  const objects = usePagedItems(
    useListObjectsInfiniteQuery(
      isLoading ? skipToken : { universeId, typeId, sort },
    ),
  );

  const searchAction: IconAction = {
    icon: 'magnify',
    label: t('objectList.search', { pluralName: type.pluralName }),
    onPress: () => openScreen('Search', { universeId, typeId }),
  };
  const editTypeAction: IconAction = {
    icon: 'pencil-outline',
    label: t('objectList.editType'),
    onPress: () => openScreen('TypeEditor', { universeId, typeId }),
  };

  return {
    type,
    universeName,
    countLabel: isCustomType
      ? t('universes.objectCount', { count })
      : type.formatCount(count),
    objects,
    sort,
    headerActions: isCustomType
      ? [searchAction, editTypeAction]
      : [searchAction],
    menu,
    hint,
    selectSortKey: key => runAction(() => setValue(getNextSort(sort, key))),
    openObject: objectId => openScreen('ObjectEditor', { objectId }),
    createObject: () => openNewObject({ universeId, typeId }),
    goBack,
  };
}
