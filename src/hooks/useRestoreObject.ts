import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components';
import { useActionRunner } from './useActionRunner';
import { useServices } from './useServices';

/** Restores an object from Trash and reports dropped dependencies. Resolves to whether it succeeded. */
export function useRestoreObject(): (objectId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { trashService } = useServices();
  const { showSnackbar } = useSnackbar();
  const runAction = useActionRunner();

  return useCallback(
    objectId =>
      runAction(async () => {
        const { droppedDependencyCount: count } =
          await trashService.restoreObjects([objectId]);
        if (count > 0) {
          showSnackbar({ message: t('trash.droppedDependencies', { count }) });
        }
      }),
    [runAction, showSnackbar, t, trashService],
  );
}
