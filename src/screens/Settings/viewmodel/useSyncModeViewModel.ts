import { useState } from 'react';
import { useAccount } from '../../../hooks/useAccount';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePlatform } from '../../../hooks/usePlatform';
import { usePreference } from '../../../hooks/usePreference';
import { useServices } from '../../../hooks/useServices';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { syncDirectoryPreference, type SyncMode } from '../../../models/sync';
import { pickWritableDirectory } from '../../../services/directories/pickWritableDirectory';

export interface SyncModeViewModel {
  /** `off` while signed out, whichever mode is stored. */
  effectiveMode: SyncMode;
  /** Null until a directory is picked. */
  directoryName: string | null;
  /** True while the picker is open or its result is tested. */
  isChoosingDirectory: boolean;
  isConfirmingCloud: boolean;
  selectMode: (mode: SyncMode) => void;
  chooseDirectory: () => void;
  confirmCloud: () => Promise<void>;
  closeCloudDialog: () => void;
}

export function useSyncModeViewModel(): SyncModeViewModel {
  const { syncService } = useServices();
  const platform = usePlatform();
  const { openScreen } = useAppNavigation();
  const runAction = useActionRunner();
  const account = useAccount();
  const status = useSyncStatus();
  const directory = usePreference(syncDirectoryPreference).value;
  const [isChoosingDirectory, setIsChoosingDirectory] = useState(false);
  const [isConfirmingCloud, setIsConfirmingCloud] = useState(false);
  const effectiveMode = status.state === 'signedOut' ? 'off' : status.mode;

  /** The mode is stored first, so that the first run goes to the chosen destination. */
  function requireSignIn(): void {
    if (account.status !== 'signedIn') {
      openScreen('SignIn');
    }
  }

  async function chooseDirectory(): Promise<void> {
    setIsChoosingDirectory(true);
    await runAction(async () => {
      const reference = await pickWritableDirectory(platform);
      if (reference !== null) {
        await syncService.setDirectory(reference);
        requireSignIn();
      }
    });
    setIsChoosingDirectory(false);
  }

  function selectMode(mode: SyncMode): void {
    if (mode === effectiveMode || isChoosingDirectory) {
      return;
    }
    if (mode === 'directory' && directory === null) {
      chooseDirectory();
    } else if (mode === 'cloud' && effectiveMode === 'directory') {
      setIsConfirmingCloud(true);
    } else {
      runAction(() => syncService.setMode(mode).then(requireSignIn));
    }
  }

  return {
    effectiveMode,
    directoryName: directory?.name ?? null,
    isChoosingDirectory,
    isConfirmingCloud,
    selectMode,
    chooseDirectory,
    confirmCloud: () => syncService.setMode('cloud'),
    closeCloudDialog: () => setIsConfirmingCloud(false),
  };
}
