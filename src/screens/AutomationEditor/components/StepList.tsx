import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getStepName } from '../../../cards/automations/labels';
import {
  ActionSheet,
  Notice,
  SectionHeader,
  useTheme,
} from '../../../components';
import { SortableList } from '../../../components/drag';
import {
  MAX_STEP_COUNT,
  type Workflow,
} from '../../../models/automations/automation';
import type { AutomationDraft } from '../../../services/automations/editing/AutomationDraft';
import { useStepListViewModel } from '../viewmodel/useStepListViewModel';
import { AddStepRow } from './AddStepRow';
import { AddStepSheet } from './AddStepSheet';
import { StepCard } from './StepCard';
import { StepSheet } from './StepSheet';
import { StepSummary } from './StepSummary';

interface StepListProps {
  draft: AutomationDraft;
  workflow: Workflow;
  openStepId: string | undefined;
  onChangeOpenStep: (stepId: string | undefined) => void;
}

export function StepList({
  draft,
  workflow,
  openStepId,
  onChangeOpenStep,
}: StepListProps): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const viewModel = useStepListViewModel(draft, workflow, onChangeOpenStep);
  // A keystroke in a step's form must not wait for the summaries of up to 200 steps.
  const deferredWorkflow = useDeferredValue(workflow);
  const { steps } = workflow;

  return (
    <>
      <SectionHeader
        label={t('automations.steps')}
        detail={t('automationEditor.stepsHint')}
      />
      <SortableList
        items={steps}
        itemSpacing={spacing.sm}
        getItemLabel={step => getStepName(step.kind)}
        onMove={viewModel.reorderStep}
        renderItem={({ item: step, index, handle }) => (
          <StepCard
            name={getStepName(step.kind)}
            stepNumber={index + 1}
            problem={viewModel.listProblems(step.id).at(0)}
            handle={handle}
            onOpen={() => onChangeOpenStep(step.id)}
            onOpenMenu={() => viewModel.openMenu(step.id)}
          >
            <StepSummary workflow={deferredWorkflow} stepId={step.id} />
          </StepCard>
        )}
      />
      {viewModel.canAddStep ? (
        <AddStepRow
          isFirst={steps.length === 0}
          onPress={() => viewModel.openAddSheet(steps.length)}
        />
      ) : (
        <Notice
          tone="info"
          title={t('steps.errors.tooManySteps', { limit: MAX_STEP_COUNT })}
        />
      )}
      <AddStepSheet {...viewModel.addSheetProps} />
      <ActionSheet {...viewModel.menuProps} />
      <StepSheet
        workflow={workflow}
        stepId={openStepId}
        problems={viewModel.listProblems(openStepId ?? '')}
        onChangeParameter={viewModel.changeParameter}
        onClose={() => onChangeOpenStep(undefined)}
      />
    </>
  );
}
