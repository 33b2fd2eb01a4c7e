import { useCallback } from 'react';
import type { NewObjectParams } from '../navigation/types';
import { useActionRunner } from './useActionRunner';
import { useAppNavigation } from './useAppNavigation';
import { useServices } from './useServices';

export type OpenNewObject = (newObject: NewObjectParams) => Promise<void>;

/** Opens the editor on a new object, or Upgrade when its universe is full. */
export function useOpenNewObject(): OpenNewObject {
  const { objectService } = useServices();
  const { openScreen } = useAppNavigation();
  const runAction = useActionRunner();

  return useCallback(
    async newObject => {
      const openEditor = (): void => openScreen('ObjectEditor', { newObject });
      const canCreate = await runAction(
        () => objectService.assertCanCreateObject(newObject.universeId),
        { onUnlock: openEditor },
      );
      if (canCreate) {
        openEditor();
      }
    },
    [objectService, openScreen, runAction],
  );
}
