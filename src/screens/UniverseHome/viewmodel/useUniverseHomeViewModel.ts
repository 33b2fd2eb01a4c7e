import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { QueryResult } from '../../../components';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useOpenNewObject } from '../../../hooks/useOpenNewObject';
import { useServices } from '../../../hooks/useServices';
import { currentUniversePreference } from '../../../models/preferences';
import type { ObjectHeader } from '../../../models/records';
import type { UniverseOverview } from '../../../models/universes';
import { useListRunningTimelogsQuery } from '../../../store/timelogsApi';
import { useGetUniverseOverviewQuery } from '../../../store/universesApi';

type SheetName = 'menu' | 'newObject';

interface UniverseHomeViewModel {
  /** Its data is null when the universe was deleted. */
  overviewQuery: QueryResult<UniverseOverview | null>;
  runningTimelogs: ObjectHeader[];
  visibleSheet: SheetName | null;
  openSheet: (sheetName: SheetName) => void;
  closeSheet: () => void;
  setHideUnusedTypes: (hideUnusedTypes: boolean) => void;
  openObject: (objectId: string) => void;
  openObjectList: (typeId: string) => void;
  openNewObject: (typeId: string) => void;
  openNewType: () => void;
  openSearch: () => void;
  openTrash: () => void;
  goBack: () => void;
}

export function useUniverseHomeViewModel(
  universeId: string,
): UniverseHomeViewModel {
  const { preferenceService, universeService } = useServices();
  const { openScreen, goBack } = useAppNavigation();
  const openNewObject = useOpenNewObject();
  const runAction = useActionRunner();
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);
  // Unlike `data`, `currentData` never belongs to the screen's previous params.
  const { currentData, error, refetch } =
    useGetUniverseOverviewQuery(universeId);
  const { currentData: runningTimelogs = [] } =
    useListRunningTimelogsQuery(universeId);

  useFocusEffect(
    useCallback(() => {
      runAction(() =>
        preferenceService.setPreference(currentUniversePreference, universeId),
      );
    }, [preferenceService, runAction, universeId]),
  );

  return {
    overviewQuery: { data: currentData, error, refetch },
    runningTimelogs,
    visibleSheet,
    openSheet: setVisibleSheet,
    closeSheet: () => setVisibleSheet(null),
    setHideUnusedTypes: hideUnusedTypes =>
      runAction(() =>
        universeService.updateUniverse(universeId, { hideUnusedTypes }),
      ),
    openObject: objectId => openScreen('ObjectEditor', { objectId }),
    openObjectList: typeId => openScreen('ObjectList', { universeId, typeId }),
    openNewObject: typeId => openNewObject({ universeId, typeId }),
    openNewType: () => openScreen('TypeEditor', { universeId }),
    openSearch: () => openScreen('Search', { universeId }),
    openTrash: () => openScreen('Trash'),
    goBack,
  };
}
