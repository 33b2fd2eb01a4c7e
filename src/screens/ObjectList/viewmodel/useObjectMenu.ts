import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../../components';
import type { SheetAction } from '../../../components/ActionSheet';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useDeleteObject } from '../../../hooks/useDeleteObject';
import { useServices } from '../../../hooks/useServices';
import type { ObjectHeader } from '../../../models/records';

export interface ObjectMenu {
  isVisible: boolean;
  title: string;
  actions: SheetAction[];
  openMenu: (object: ObjectHeader) => void;
  closeMenu: () => void;
}

export function useObjectMenu(universeName: string): ObjectMenu {
  const { t } = useTranslation();
  const { objectService } = useServices();
  const { showSnackbar } = useSnackbar();
  const deleteObject = useDeleteObject();
  const runAction = useActionRunner();
  const [selectedObject, setSelectedObject] = useState<ObjectHeader | null>(
    null,
  );

  async function setPinned(objectId: string, isPinned: boolean): Promise<void> {
    await objectService.updateObject(objectId, object => ({
      ...object,
      isPinned,
    }));
    showSnackbar({
      message: isPinned
        ? t('objectList.pinned', { universeName })
        : t('objectList.unpinned'),
    });
  }

  function listActions(object: ObjectHeader): SheetAction[] {
    return [
      {
        icon: object.isPinned ? 'pin-off-outline' : 'pin-outline',
        label: t(object.isPinned ? 'objectList.unpin' : 'objectList.pin'),
        onPress: () => runAction(() => setPinned(object.id, !object.isPinned)),
      },
      {
        icon: 'trash-can-outline',
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => deleteObject(object),
      },
    ];
  }

  return {
    isVisible: selectedObject !== null,
    title: selectedObject?.title || t('objects.untitled'),
    actions: selectedObject ? listActions(selectedObject) : [],
    openMenu: setSelectedObject,
    closeMenu: () => setSelectedObject(null),
  };
}
