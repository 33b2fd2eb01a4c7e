import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createCopyName } from '../../../cards/universeMenu/createCopyName';
import { getErrorMessage, type ButtonAction } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import {
  useInlineOperation,
  type InlineOperationState,
} from '../../../hooks/useInlineOperation';
import { usePlatform } from '../../../hooks/usePlatform';
import { useServices } from '../../../hooks/useServices';
import type { PickedDocument } from '../../../platform/DocumentPicker';
import type {
  RestoreOutcome,
  RestorePlan,
} from '../../../services/backup/RestoreService';
import { validateUniverseName } from '../../../services/objects/validation';

type RestoreStep =
  | { name: 'intro' }
  | { name: 'preview'; plan: RestorePlan; document: PickedDocument }
  | { name: 'result'; objectCount: number; outcome: RestoreOutcome };

export interface RestoreViewModel extends InlineOperationState {
  step: RestoreStep;
  universeName: string;
  nameError: string | undefined;
  primaryAction: ButtonAction;
  changeName: (name: string) => void;
  chooseFile: () => void;
  goBack: () => void;
}

/** A failure is ignored, because the copy is in the cache directory. */
function deleteCopy(document: PickedDocument): void {
  document.deleteCopy().catch(() => undefined);
}

export function useRestoreViewModel(): RestoreViewModel {
  const { t } = useTranslation();
  const { documentPicker } = usePlatform();
  const { restoreService, universeService } = useServices();
  const { openScreen, goBack } = useAppNavigation();
  const { startOperation, ...operationState } = useInlineOperation();
  const [step, setStep] = useState<RestoreStep>({ name: 'intro' });
  const [universeName, setUniverseName] = useState('');
  const [nameError, setNameError] = useState<string>();

  useEffect(
    () =>
      step.name === 'preview' ? () => deleteCopy(step.document) : undefined,
    [step],
  );

  function changeName(name: string): void {
    setUniverseName(name);
    setNameError(undefined);
  }

  async function suggestName(name: string): Promise<string> {
    const universes = await universeService.listUniverses();
    const names = universes.map(universe => universe.name);
    return names.includes(name) ? createCopyName(name, names) : name;
  }

  function chooseFile(): void {
    startOperation(t('restore.checking'), async options => {
      const [document] = await documentPicker.pickDocuments({
        allowMultiple: false,
      });
      if (document === undefined) {
        return;
      }
      setStep({ name: 'intro' });
      try {
        const plan = await restoreService.planRestore(document, options);
        changeName(await suggestName(plan.contents.universe.name));
        setStep({ name: 'preview', plan, document });
      } catch (error) {
        deleteCopy(document);
        throw error;
      }
    });
  }

  function startRestore(plan: RestorePlan): void {
    try {
      validateUniverseName(universeName);
    } catch (error) {
      setNameError(getErrorMessage(error));
      return;
    }
    startOperation(t('restore.restoring'), async options => {
      const outcome = await restoreService.runRestore(
        plan,
        universeName,
        options,
      );
      setStep({
        name: 'result',
        objectCount: plan.contents.objectIds.size,
        outcome,
      });
    });
  }

  function getPrimaryAction(): ButtonAction {
    switch (step.name) {
      case 'intro':
        return { label: t('restore.chooseFile'), onPress: chooseFile };
      case 'preview':
        return {
          label: t('restore.start'),
          onPress: () => startRestore(step.plan),
        };
      case 'result':
        return {
          label: t('restore.openUniverse'),
          onPress: () => {
            // Leaving first keeps this result out of the next visit to Settings.
            goBack();
            openScreen('UniverseHome', {
              universeId: step.outcome.universe.id,
            });
          },
        };
    }
  }

  return {
    ...operationState,
    step,
    universeName,
    nameError,
    primaryAction: getPrimaryAction(),
    changeName,
    chooseFile,
    goBack,
  };
}
