import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDeferredAction,
  useOperationDialog,
  useSnackbar,
} from '../../../components';
import type { SheetAction } from '../../../components/ActionSheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useOperationRunner } from '../../../hooks/useOperationRunner';
import { usePagedItems, type PagedItems } from '../../../hooks/usePagedItems';
import { useServices } from '../../../hooks/useServices';
import type { TrashEntry } from '../../../models/trash';
import {
  useCountTrashEntriesQuery,
  useListTrashEntriesInfiniteQuery,
} from '../../../store/trashApi';

type TrashModal = 'menu' | 'deleteForever' | 'emptyTrash';

interface TrashViewModel {
  entries: PagedItems<TrashEntry>;
  entryCount: number;
  visibleModal: TrashModal | null;
  /** The entry that the menu and the Delete forever dialog act on. */
  selectedEntry: TrashEntry | null;
  selectedTitle: string;
  restoringEntryId: string | null;
  menuActions: SheetAction[];
  openMenu: (entry: TrashEntry) => void;
  openEmptyTrashDialog: () => void;
  closeModal: () => void;
  restoreEntry: (entry: TrashEntry) => void;
  confirmDeleteForever: () => void;
  confirmEmptyTrash: () => void;
  /** Call it after the confirmation has hidden, when iOS can present the progress dialog. */
  startConfirmedPurge: () => void;
  goBack: () => void;
}

export function useTrashViewModel(): TrashViewModel {
  const { t } = useTranslation();
  const { trashService } = useServices();
  const { goBack } = useAppNavigation();
  const { showSnackbar } = useSnackbar();
  const runOperation = useOperationRunner(useOperationDialog());
  const { deferAction, runDeferredAction } = useDeferredAction();
  const entries = usePagedItems(useListTrashEntriesInfiniteQuery());
  const { data: entryCount = 0 } = useCountTrashEntriesQuery();
  const [visibleModal, setVisibleModal] = useState<TrashModal | null>(null);
  const [selectedEntry, setSelectedEntry] = useState<TrashEntry | null>(null);
  const [restoringEntryId, setRestoringEntryId] = useState<string | null>(null);

  function getTitle(entry: TrashEntry | null): string {
    return entry?.title || t('objects.untitled');
  }

  function formatRestoreMessage(
    entry: TrashEntry,
    droppedDependencyCount: number,
  ): string {
    if (droppedDependencyCount > 0) {
      return t('trash.droppedDependencies', { count: droppedDependencyCount });
    }
    const title = getTitle(entry);
    return entry.kind === 'object' && entry.isUniverseDeleted
      ? t('trash.restoredWithUniverse', {
          title,
          universeName: entry.universeName,
        })
      : t('trash.restored', { title });
  }

  function restoreEntry(entry: TrashEntry): Promise<void> {
    const title = t('trash.restoring', { title: getTitle(entry) });
    return runOperation(title, async options => {
      setRestoringEntryId(entry.id);
      try {
        const result = await trashService.restoreEntry(entry, options);
        showSnackbar({
          message: formatRestoreMessage(entry, result.droppedDependencyCount),
        });
      } finally {
        setRestoringEntryId(null);
      }
    });
  }

  function listMenuActions(entry: TrashEntry): SheetAction[] {
    return [
      {
        icon: 'restore',
        label: t('trash.restore'),
        onPress: () => restoreEntry(entry),
      },
      {
        icon: 'delete-forever-outline',
        label: t('trash.deleteForever.action'),
        isDestructive: true,
        onPress: () => setVisibleModal('deleteForever'),
      },
    ];
  }

  function openMenu(entry: TrashEntry): void {
    setSelectedEntry(entry);
    setVisibleModal('menu');
  }

  async function purgeSelectedEntry(): Promise<void> {
    if (selectedEntry) {
      await runOperation(
        t('trash.deleteForever.progressTitle', {
          title: getTitle(selectedEntry),
        }),
        options => trashService.purgeEntry(selectedEntry, options),
      );
    }
  }

  function emptyTrash(): Promise<void> {
    return runOperation(t('trash.emptyTrash.progressTitle'), options =>
      trashService.emptyTrash(options),
    );
  }

  return {
    entries,
    entryCount,
    visibleModal,
    selectedEntry,
    selectedTitle: getTitle(selectedEntry),
    restoringEntryId,
    menuActions: selectedEntry ? listMenuActions(selectedEntry) : [],
    openMenu,
    openEmptyTrashDialog: () => setVisibleModal('emptyTrash'),
    closeModal: () => setVisibleModal(null),
    restoreEntry,
    confirmDeleteForever: () => deferAction(purgeSelectedEntry),
    confirmEmptyTrash: () => deferAction(emptyTrash),
    startConfirmedPurge: runDeferredAction,
    goBack,
  };
}
