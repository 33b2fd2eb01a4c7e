import { useTranslation } from 'react-i18next';
import { useOperationDialog, useSnackbar } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOperationRunner } from '../../hooks/useOperationRunner';
import { useServices } from '../../hooks/useServices';
import type { Universe } from '../../models/records';
import { createCopyName } from './createCopyName';

interface UniverseActions {
  /** Rejects for an invalid name. The other actions report their own failures. */
  renameUniverse: (name: string) => Promise<void>;
  duplicateUniverse: () => Promise<void>;
  deleteUniverse: () => Promise<void>;
}

export function useUniverseActions({ id, name }: Universe): UniverseActions {
  const { t } = useTranslation();
  const { universeService } = useServices();
  const { openScreen } = useAppNavigation();
  const { showSnackbar } = useSnackbar();
  const runOperation = useOperationRunner(useOperationDialog());

  function duplicateUniverse(): Promise<void> {
    const title = t('universes.duplicate.progressTitle', { name });
    return runOperation(title, async options => {
      const universes = await universeService.listUniverses();
      const copyName = createCopyName(
        name,
        universes.map(universe => universe.name),
      );
      const copy = await universeService.duplicateUniverse(
        id,
        copyName,
        options,
      );
      showSnackbar({
        message: t('universes.duplicate.done', { name: copy.name }),
        action: {
          label: t('universes.duplicate.open'),
          onPress: () => openScreen('UniverseHome', { universeId: copy.id }),
        },
      });
    });
  }

  function restoreUniverse(): Promise<void> {
    const title = t('trash.restoring', { title: name });
    return runOperation(title, async options => {
      const { droppedDependencyCount: count } =
        await universeService.restoreUniverse(id, options);
      showSnackbar({
        message:
          count > 0
            ? t('trash.droppedDependencies', { count })
            : t('trash.restored', { title: name }),
      });
    });
  }

  function deleteUniverse(): Promise<void> {
    const title = t('universes.delete.progressTitle', { name });
    return runOperation(title, async options => {
      await universeService.deleteUniverse(id, options);
      openScreen('Universes');
      showSnackbar({
        message: t('trash.moved', { title: name }),
        onUndo: restoreUniverse,
      });
    });
  }

  return {
    renameUniverse: newName =>
      universeService.updateUniverse(id, { name: newName }),
    duplicateUniverse,
    deleteUniverse,
  };
}
