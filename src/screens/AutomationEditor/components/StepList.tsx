import { memo, type ReactElement, type ReactNode } from 'react';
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

interface FreezeProps {
  isFrozen: boolean;
  children: ReactNode;
}

/** More cards than this are too slow to render behind a step's form on each keystroke. */
const MAX_LIVE_STEP_COUNT = 12;

/** Keeps its previous children while `isFrozen`. */
const Freeze = memo(
  ({ children }: FreezeProps) => children,
  (_previousProps, nextProps) => nextProps.isFrozen,
);

function StepListView({
  draft,
  workflow,
  openStepId,
  onChangeOpenStep,
}: StepListProps): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const viewModel = useStepListViewModel(draft, workflow, onChangeOpenStep);
  const { steps } = workflow;
  const isFormOpen = steps.some(({ id }) => id === openStepId);

  return (
    <>
      <SectionHeader
        label={t('automations.steps')}
        detail={t('automationEditor.stepsHint')}
      />
      <Freeze isFrozen={isFormOpen && steps.length > MAX_LIVE_STEP_COUNT}>
        <SortableList
          items={viewModel.renderedSteps}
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
              <StepSummary
                workflow={workflow}
                stepIndex={index}
                formatter={viewModel.formatter}
              />
            </StepCard>
          )}
        />
      </Freeze>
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

/** Memoized, so that typing the automation's name renders no step. */
export const StepList = memo(StepListView);
