import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components';
import type { ObjectHeader } from '../models/records';
import { useActionRunner } from './useActionRunner';
import { useRestoreObject } from './useRestoreObject';
import { useServices } from './useServices';

/** Resolves to whether the object was deleted. It never rejects. */
export type DeleteObject = (
  object: Pick<ObjectHeader, 'id' | 'title'>,
) => Promise<boolean>;

/** Moves an object to Trash and offers Undo, which still works after the caller unmounts. */
export function useDeleteObject(): DeleteObject {
  const { t } = useTranslation();
  const { trashService } = useServices();
  const { showSnackbar } = useSnackbar();
  const runAction = useActionRunner();
  const restoreObject = useRestoreObject();

  return useCallback(
    ({ id, title }) =>
      runAction(async () => {
        await trashService.deleteObjects([id]);
        showSnackbar({
          message: t('trash.moved', { title: title || t('objects.untitled') }),
          onUndo: () => restoreObject(id),
        });
      }),
    [restoreObject, runAction, showSnackbar, t, trashService],
  );
}
