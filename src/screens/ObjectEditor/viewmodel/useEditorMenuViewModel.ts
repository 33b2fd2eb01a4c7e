import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../../components';
import type { SheetAction } from '../../../components/ActionSheet';
import { useRedoAction } from '../../../editors/shared/useRedoAction';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDeleteObject } from '../../../hooks/useDeleteObject';
import { useServices } from '../../../hooks/useServices';
import { MAX_TITLE_LENGTH } from '../../../models/limits';
import type { DataObject } from '../../../models/records';
import { countCharacters } from '../../../models/text';
import type { EditingSession } from '../../../services/editing/EditingSession';
import { useListUniversesQuery } from '../../../store/universesApi';

export interface EditorMenuInput {
  object: DataObject;
  session: EditingSession;
  /** The action that the type's editor adds with `useMenuAction`. */
  editorAction: SheetAction | null;
  onOpenHistory: () => void;
}

type MenuSheet = 'move' | 'export' | null;

interface EditorMenuViewModel {
  actions: SheetAction[];
  visibleSheet: MenuSheet;
  closeSheet: () => void;
  moveObject: (universeId: string) => void;
}

export function useEditorMenuViewModel({
  object,
  session,
  editorAction,
  onOpenHistory,
}: EditorMenuInput): EditorMenuViewModel {
  const { t } = useTranslation();
  const { objectTransferService } = useServices();
  const { openScreen, goBack } = useAppNavigation();
  const { showSnackbar } = useSnackbar();
  const { data: universes = [] } = useListUniversesQuery();
  const runAction = useActionRunner();
  const deleteObject = useDeleteObject();
  const redoAction = useRedoAction(session);
  const [visibleSheet, setVisibleSheet] = useState<MenuSheet>(null);
  const hasOtherUniverse = universes.length > 1;

  function togglePinned(): void {
    const isPinned = !object.isPinned;
    session.updateObject(current => ({ ...current, isPinned }));
    showSnackbar({
      message: t(isPinned ? 'editor.pinned' : 'editor.unpinned'),
    });
  }

  async function duplicateObject(): Promise<void> {
    await session.ensureStored();
    const title = t('editor.copyTitle', {
      title: object.title || t('objects.untitled'),
    });
    const copy = await objectTransferService.duplicateObject(
      object.id,
      countCharacters(title) > MAX_TITLE_LENGTH ? object.title : title,
    );
    openScreen('ObjectEditor', { objectId: copy.id });
    showSnackbar({ message: t('editor.duplicated') });
  }

  async function moveObject(universeId: string): Promise<void> {
    const universe = universes.find(({ id }) => id === universeId);
    if (universe === undefined || universeId === object.universeId) {
      return;
    }
    await session.ensureStored();
    await objectTransferService.moveObject(object.id, universeId);
    showSnackbar({
      message: t('editor.moved', { universeName: universe.name }),
    });
  }

  async function openExportSheet(): Promise<void> {
    await session.ensureStored();
    setVisibleSheet('export');
  }

  async function leaveAndDelete(): Promise<void> {
    if (!(await session.flushDraft())) {
      session.discardDraft();
    }
    goBack();
    // An editor can queue a last write as it closes, which must precede the deletion.
    await session.flushDraft();
    if (session.getState().isStored) {
      await deleteObject(object);
    }
  }

  function runResumableAction(action: () => Promise<void>): Promise<boolean> {
    return runAction(action, { onUnlock: () => runAction(action) });
  }

  return {
    actions: [
      redoAction,
      {
        icon: object.isPinned ? 'pin-off-outline' : 'pin-outline',
        label: t(object.isPinned ? 'editor.menu.unpin' : 'editor.menu.pin'),
        onPress: togglePinned,
      },
      {
        icon: 'content-copy',
        label: t('common.duplicate'),
        onPress: () => runResumableAction(duplicateObject),
      },
      {
        icon: 'orbit',
        label: t('editor.menu.move'),
        description: hasOtherUniverse
          ? undefined
          : t('editor.menu.moveUnavailable'),
        disabled: !hasOtherUniverse,
        onPress: () => setVisibleSheet('move'),
      },
      {
        icon: 'history',
        label: t('history.title'),
        onPress: onOpenHistory,
      },
      {
        icon: 'tray-arrow-up',
        label: t('fileExport.objectAction'),
        onPress: () => runAction(openExportSheet),
      },
      ...(editorAction ? [editorAction] : []),
      {
        icon: 'trash-can-outline',
        label: t('common.delete'),
        isDestructive: true,
        onPress: leaveAndDelete,
      },
    ],
    visibleSheet,
    closeSheet: () => setVisibleSheet(null),
    moveObject: universeId => runResumableAction(() => moveObject(universeId)),
  };
}
