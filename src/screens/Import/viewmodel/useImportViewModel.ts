import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import {
  useInlineOperation,
  type InlineOperationState,
} from '../../../hooks/useInlineOperation';
import { usePlatform } from '../../../hooks/usePlatform';
import { useServices } from '../../../hooks/useServices';
import type { Universe } from '../../../models/records';
import type { PickedDocument } from '../../../platform/DocumentPicker';
import type {
  ImportPlan,
  PlannedTable,
} from '../../../services/import/ImportPlan';
import {
  countObjects,
  listOpenQuestions,
} from '../../../services/import/planSummary';
import { describeContents } from './describeContents';
import { useDestinationForm, type DestinationForm } from './useDestinationForm';
import { useTableChoices, type TableChoices } from './useTableChoices';

interface ImportAction {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  isLoading?: boolean;
}

type ImportStep =
  | { name: 'intro' }
  | {
      name: 'preview';
      plan: ImportPlan;
      /** Null for a directory. */
      documents: PickedDocument[] | null;
    }
  | { name: 'result'; plan: ImportPlan; universe: Universe };

export interface ImportViewModel extends InlineOperationState {
  step: ImportStep;
  destinationForm: DestinationForm;
  tableChoices: TableChoices;
  primaryAction: ImportAction;
  secondaryAction: ImportAction | null;
  /** Opens the picker that the previewed files came from. */
  changeAction: ImportAction;
  goBack: () => void;
}

/** A failure is ignored, because the copies are in the cache directory. */
async function deleteCopies(
  documents: readonly PickedDocument[],
): Promise<void> {
  await Promise.allSettled(documents.map(document => document.deleteCopy()));
}

export function useImportViewModel(
  initialUniverseId: string | undefined,
): ImportViewModel {
  const { t } = useTranslation();
  const { documentPicker, externalStorage } = usePlatform();
  const { importService } = useServices();
  const { openScreen, goBack } = useAppNavigation();
  const { progress, errorMessage, setErrorMessage, startOperation } =
    useInlineOperation();
  const destinationForm = useDestinationForm(initialUniverseId);
  const [step, setStep] = useState<ImportStep>({ name: 'intro' });
  const tableChoices = useTableChoices({
    onReplace: replaceTable,
    onError: setErrorMessage,
  });

  const pickedDocuments = step.name === 'preview' ? step.documents : null;
  useEffect(
    () => () => {
      deleteCopies(pickedDocuments ?? []);
    },
    [pickedDocuments],
  );

  function replaceTable(previous: PlannedTable, next: PlannedTable): void {
    setStep(current => {
      if (current.name !== 'preview') {
        return current;
      }
      const tables = current.plan.tables.map(table =>
        table === previous ? next : table,
      );
      return { ...current, plan: { ...current.plan, tables } };
    });
  }

  function showPreview(
    plan: ImportPlan,
    documents: PickedDocument[] | null,
  ): void {
    destinationForm.changeName(
      plan.suggestedUniverseName || t('fileImport.defaultUniverseName'),
    );
    tableChoices.expandInitialTable(plan.tables);
    setStep({ name: 'preview', plan, documents });
  }

  function chooseFiles(): void {
    startOperation(t('fileImport.reading'), async options => {
      const documents = await documentPicker.pickDocuments({
        allowMultiple: true,
      });
      if (documents.length === 0) {
        return;
      }
      try {
        const plan = await importService.planImport(documents, options);
        showPreview(plan, documents);
      } catch (error) {
        await deleteCopies(documents);
        throw error;
      }
    });
  }

  function chooseDirectory(): void {
    startOperation(t('fileImport.reading'), async options => {
      const reference = await externalStorage.pickDirectory();
      if (reference === null) {
        return;
      }
      const plan = await importService.planDirectoryImport(reference, options);
      showPreview(plan, null);
    });
  }

  function startImport(plan: ImportPlan): void {
    const destination = destinationForm.validateDestination();
    if (destination === null) {
      return;
    }
    startOperation(t('fileImport.importing'), async options => {
      const universe = await importService.runImport(
        plan,
        destination,
        options,
      );
      setStep({ name: 'result', plan, universe });
    });
  }

  function openUniverse(universeId: string): void {
    // Otherwise the Settings tab would still show this result on the next visit.
    goBack();
    openScreen('UniverseHome', { universeId });
  }

  function getPrimaryAction(): ImportAction {
    if (step.name === 'intro') {
      return { label: t('fileImport.chooseFiles'), onPress: chooseFiles };
    }
    if (step.name === 'result') {
      return {
        label: t('fileImport.openUniverse'),
        onPress: () => openUniverse(step.universe.id),
      };
    }
    const { count, contents } = describeContents(step.plan, t);
    if (count === 0) {
      return { label: t('fileImport.chooseOtherFiles'), onPress: chooseFiles };
    }
    const questionCount = step.plan.tables.flatMap(listOpenQuestions).length;
    return {
      label:
        questionCount > 0
          ? t('fileImport.questions.remaining', { count: questionCount })
          : t('fileImport.start', { contents }),
      disabled: questionCount > 0,
      isLoading: tableChoices.isUpdating,
      onPress: () => startImport(step.plan),
    };
  }

  const needsFiles = step.name === 'intro' || countObjects(step.plan) === 0;

  return {
    step,
    progress,
    errorMessage,
    destinationForm,
    tableChoices,
    primaryAction: getPrimaryAction(),
    secondaryAction: needsFiles
      ? { label: t('fileImport.chooseDirectory'), onPress: chooseDirectory }
      : null,
    changeAction:
      pickedDocuments === null
        ? { label: t('fileImport.changeDirectory'), onPress: chooseDirectory }
        : { label: t('fileImport.changeFiles'), onPress: chooseFiles },
    goBack,
  };
}
