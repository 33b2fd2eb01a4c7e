import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../../components';
import type { SheetAction } from '../../../components/ActionSheet';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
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
  restoringEntryId: string | null;
  menuActions: SheetAction[];
  openMenu: (entry: TrashEntry) => void;
  openEmptyTrashDialog: () => void;
  closeModal: () => void;
  restoreEntry: (entry: TrashEntry) => void;
  purgeSelectedEntry: () => Promise<void>;
  emptyTrash: () => Promise<void>;
  goBack: () => void;
}

export function useTrashViewModel(): TrashViewModel {
  const { t } = useTranslation();
  const { trashService } = useServices();
  const { goBack } = useAppNavigation();
  const { showSnackbar } = useSnackbar();
  const runAction = useActionRunner();
  const entries = usePagedItems(useListTrashEntriesInfiniteQuery());
  const { data: entryCount = 0 } = useCountTrashEntriesQuery();
  const [visibleModal, setVisibleModal] = useState<TrashModal | null>(null);
  const [selectedEntry, setSelectedEntry] = useState<TrashEntry | null>(null);
  const [restoringEntryId, setRestoringEntryId] = useState<string | null>(null);

  function formatRestoreMessage(
    entry: TrashEntry,
    droppedDependencyCount: number,
  ): string {
    if (droppedDependencyCount > 0) {
      return t('trash.droppedDependencies', { count: droppedDependencyCount });
    }
    const title = entry.title || t('objects.untitled');
    return entry.kind === 'object' && entry.isUniverseDeleted
      ? t('trash.restoredWithUniverse', {
          title,
          universeName: entry.universeName,
        })
      : t('trash.restored', { title });
  }

  async function restoreEntry(entry: TrashEntry): Promise<void> {
    setRestoringEntryId(entry.id);
    await runAction(async () => {
      const { droppedDependencyCount } = await trashService.restoreEntry(entry);
      showSnackbar({
        message: formatRestoreMessage(entry, droppedDependencyCount),
      });
    });
    setRestoringEntryId(null);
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
      await trashService.purgeEntry(selectedEntry);
    }
  }

  return {
    entries,
    entryCount,
    visibleModal,
    selectedEntry,
    restoringEntryId,
    menuActions: selectedEntry ? listMenuActions(selectedEntry) : [],
    openMenu,
    openEmptyTrashDialog: () => setVisibleModal('emptyTrash'),
    closeModal: () => setVisibleModal(null),
    restoreEntry,
    purgeSelectedEntry,
    emptyTrash: () => trashService.emptyTrash(),
    goBack,
  };
}
