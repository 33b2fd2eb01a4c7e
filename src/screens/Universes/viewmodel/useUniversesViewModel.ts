import { useState } from 'react';
import type { QueryResult } from '../../../components';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsFreePlan } from '../../../hooks/useIsFreePlan';
import { useServices } from '../../../hooks/useServices';
import type { Universe } from '../../../models/records';
import type { UniverseSummary } from '../../../models/universes';
import { useListUniversesQuery } from '../../../store/universesApi';

interface UniversesViewModel {
  universesQuery: QueryResult<UniverseSummary[]>;
  isFreePlan: boolean;
  openUniverse: (universeId: string) => void;
  openTemplates: () => void;
  openUpgrade: () => void;
  isCreateDialogVisible: boolean;
  /** Opens Upgrade instead at the free limit. */
  openCreateDialog: () => Promise<void>;
  closeCreateDialog: () => void;
  createUniverse: (name: string) => Promise<Universe>;
  /** Stays set after the menu closes, for the dialogs that follow it. */
  menuUniverse: UniverseSummary | null;
  isMenuVisible: boolean;
  openMenu: (universe: UniverseSummary) => void;
  closeMenu: () => void;
}

export function useUniversesViewModel(): UniversesViewModel {
  const { universeService } = useServices();
  const { openScreen } = useAppNavigation();
  const runAction = useActionRunner();
  const universesQuery = useListUniversesQuery();
  const isFreePlan = useIsFreePlan();
  const [isCreateDialogVisible, setIsCreateDialogVisible] = useState(false);
  const [menuUniverse, setMenuUniverse] = useState<UniverseSummary | null>(
    null,
  );
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  async function openCreateDialog(): Promise<void> {
    const canCreate = await runAction(
      () => universeService.assertCanCreateUniverse(),
      { onUnlock: () => setIsCreateDialogVisible(true) },
    );
    setIsCreateDialogVisible(canCreate);
  }

  function openMenu(universe: UniverseSummary): void {
    setMenuUniverse(universe);
    setIsMenuVisible(true);
  }

  return {
    universesQuery,
    isFreePlan,
    openUniverse: universeId => openScreen('UniverseHome', { universeId }),
    openTemplates: () => openScreen('Templates'),
    openUpgrade: () => openScreen('Upgrade'),
    isCreateDialogVisible,
    openCreateDialog,
    closeCreateDialog: () => setIsCreateDialogVisible(false),
    createUniverse: name => universeService.createUniverse(name),
    menuUniverse,
    isMenuVisible,
    openMenu,
    closeMenu: () => setIsMenuVisible(false),
  };
}
