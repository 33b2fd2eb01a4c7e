import { useDeferredValue, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getStepName } from '../../../cards/automations/labels';
import {
  useDeferredAction,
  useSnackbar,
  type ActionSheet,
  type SheetAction,
} from '../../../components';
import {
  useFieldFormatter,
  type FieldFormatter,
} from '../../../hooks/useFieldFormatter';
import { usePlatform } from '../../../hooks/usePlatform';
import {
  MAX_STEP_COUNT,
  type Step,
  type Workflow,
} from '../../../models/automations/automation';
import type { ParameterDescriptor } from '../../../models/automations/ParameterDescriptor';
import {
  isEmptyParameter,
  listFixedValues,
} from '../../../models/automations/parameters';
import type { AutomationDraft } from '../../../services/automations/editing/AutomationDraft';
import {
  duplicateStep,
  insertStep,
  moveStep,
  removeStep,
  setStepParameter,
} from '../../../services/automations/editing/stepEdits';
import type { StepDefinition } from '../../../services/automations/StepDefinition';
import type { StepProblem } from '../../../services/automations/stepProblems';
import { createStep } from '../../../services/automations/stepSources';
import { useListAutomationProblemsQuery } from '../../../store/automationsApi';
import type { AddStepSheetProps } from '../components/AddStepSheet';
import type { StepSheetProps } from '../components/StepSheet';

/** Enough cards to fill a screen. */
const INITIAL_STEP_COUNT = 12;

interface StepListViewModel {
  /** A long automation opens with its first steps. A background render adds the rest. */
  renderedSteps: Step[];
  formatter: FieldFormatter;
  canAddStep: boolean;
  addSheetProps: AddStepSheetProps;
  menuProps: ComponentProps<typeof ActionSheet>;
  listProblems: (stepId: string) => StepProblem[];
  openAddSheet: (insertionIndex: number) => void;
  openMenu: (stepId: string) => void;
  reorderStep: (fromIndex: number, toIndex: number) => void;
  changeParameter: StepSheetProps['onChangeParameter'];
}

/** A new step's form opens unless each of its parameters already takes the previous value. */
function needsInput(
  step: Step,
  { key, isInput }: ParameterDescriptor,
): boolean {
  return !isInput || isEmptyParameter(step.params[key]);
}

export function useStepListViewModel(
  draft: AutomationDraft,
  workflow: Workflow,
  openStep: (stepId: string) => void,
): StepListViewModel {
  const { t } = useTranslation();
  const { idGenerator } = usePlatform();
  const { showSnackbar } = useSnackbar();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const { data: problems } = useListAutomationProblemsQuery(workflow);
  const formatter = useFieldFormatter(
    workflow.steps
      .flatMap(step => Object.values(step.params))
      .flatMap(listFixedValues),
  );
  const renderedStepCount = useDeferredValue(Infinity, INITIAL_STEP_COUNT);
  const [insertionIndex, setInsertionIndex] = useState<number | null>(null);
  const [menuStepId, setMenuStepId] = useState<string | null>(null);
  const menuStep = workflow.steps.find(({ id }) => id === menuStepId);
  const canAddStep = workflow.steps.length < MAX_STEP_COUNT;

  function editSteps(
    update: (steps: Step[]) => Step[],
    burstKey?: string,
  ): void {
    draft.applyEdit(({ steps }) => ({ steps: update(steps) }), burstKey);
  }

  function openAddSheet(index: number): void {
    Keyboard.dismiss();
    setInsertionIndex(index);
  }

  function addStep(definition: StepDefinition, index: number): void {
    const step = createStep(
      definition,
      idGenerator.createId(),
      workflow,
      index,
    );
    editSteps(steps => insertStep(steps, step, index));
    setInsertionIndex(null);
    if (
      definition.parameters.some(descriptor => needsInput(step, descriptor))
    ) {
      deferAction(() => openStep(step.id));
    }
  }

  function addStepCopy(stepId: string): void {
    const copyId = idGenerator.createId();
    editSteps(steps => duplicateStep(steps, stepId, copyId));
  }

  function deleteStep(step: Step, index: number): void {
    editSteps(steps => removeStep(steps, step.id));
    showSnackbar({
      message: t('automationEditor.stepDeleted'),
      onUndo: () => editSteps(steps => insertStep(steps, step, index)),
    });
  }

  function listMenuActions(step: Step): SheetAction[] {
    const index = workflow.steps.indexOf(step);
    const disabled = !canAddStep;
    return [
      {
        icon: 'table-row-plus-before',
        label: t('automationEditor.insertBefore'),
        disabled,
        onPress: () => openAddSheet(index),
      },
      {
        icon: 'table-row-plus-after',
        label: t('automationEditor.insertAfter'),
        disabled,
        onPress: () => openAddSheet(index + 1),
      },
      {
        icon: 'content-copy',
        label: t('common.duplicate'),
        disabled,
        onPress: () => addStepCopy(step.id),
      },
      {
        icon: 'trash-can-outline',
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => deleteStep(step, index),
      },
    ];
  }

  return {
    renderedSteps: workflow.steps.slice(0, renderedStepCount),
    formatter,
    canAddStep,
    addSheetProps: {
      isVisible: insertionIndex !== null,
      insertionIndex: insertionIndex ?? 0,
      onAddStep: addStep,
      onClose: () => setInsertionIndex(null),
      onHidden: runDeferredAction,
    },
    menuProps: {
      isVisible: menuStep !== undefined,
      title: menuStep ? getStepName(menuStep.kind) : '',
      actions: menuStep ? listMenuActions(menuStep) : [],
      onClose: () => setMenuStepId(null),
    },
    listProblems: stepId => problems?.problemsByStepId[stepId] ?? [],
    openAddSheet,
    openMenu: setMenuStepId,
    reorderStep: (fromIndex, toIndex) =>
      editSteps(steps =>
        moveStep(steps, workflow.steps[fromIndex].id, toIndex),
      ),
    changeParameter: (stepId, key, parameter, isTyping) =>
      editSteps(
        steps => setStepParameter(steps, stepId, key, parameter),
        isTyping ? `${stepId}:${key}` : undefined,
      ),
  };
}
