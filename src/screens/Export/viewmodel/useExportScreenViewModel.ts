import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeferredAction, type QueryResult } from '../../../components';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePlatform } from '../../../hooks/usePlatform';
import { usePreference } from '../../../hooks/usePreference';
import {
  exportDirectoryPreference,
  type ExportSubject,
} from '../../../models/exports';
import type { ObjectHeader } from '../../../models/records';
import type { UniverseSummary } from '../../../models/universes';
import { pickWritableDirectory } from '../../../services/directories/pickWritableDirectory';
import { useListUniversesQuery } from '../../../store/universesApi';

interface Selection {
  subject: ExportSubject;
  name: string;
}

interface ExportScreenViewModel {
  universes: QueryResult<UniverseSummary[]>;
  /** What the export sheet shows. Null while it is hidden. */
  selection: Selection | null;
  isPickerVisible: boolean;
  directoryName: string | undefined;
  setIsPickerVisible: (isVisible: boolean) => void;
  selectUniverse: (universe: UniverseSummary) => void;
  /** Takes effect on `showPickedObject`, because iOS presents one modal at a time. */
  pickObject: (objects: ObjectHeader[]) => void;
  showPickedObject: () => void;
  clearSelection: () => void;
  chooseDirectory: () => void;
  openUniverses: () => void;
  goBack: () => void;
}

export function useExportScreenViewModel(): ExportScreenViewModel {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { openScreen, goBack } = useAppNavigation();
  const runAction = useActionRunner();
  const directory = usePreference(exportDirectoryPreference);
  const { deferAction, runDeferredAction } = useDeferredAction();
  const [selection, setSelection] = useState<Selection | null>(null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  async function chooseDirectory(): Promise<void> {
    const reference = await pickWritableDirectory(platform);
    if (reference !== null) {
      await directory.setValue(reference);
    }
  }

  return {
    universes: useListUniversesQuery(),
    selection,
    isPickerVisible,
    directoryName: directory.value?.name,
    setIsPickerVisible,
    selectUniverse: ({ id, name }) =>
      setSelection({ subject: { kind: 'universe', universeId: id }, name }),
    pickObject: ([{ id, title }]) =>
      deferAction(() =>
        setSelection({
          subject: { kind: 'object', objectId: id },
          name: title || t('objects.untitled'),
        }),
      ),
    showPickedObject: runDeferredAction,
    clearSelection: () => setSelection(null),
    chooseDirectory: () => runAction(chooseDirectory),
    openUniverses: () => openScreen('Universes'),
    goBack,
  };
}
