import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getStepName } from '../../../cards/automations/labels';
import { joinDetails } from '../../../cards/joinDetails';
import { BottomSheet, Button } from '../../../components';
import type { Workflow } from '../../../models/automations/automation';
import type { ParameterKey } from '../../../models/automations/ParameterDescriptor';
import type { Parameter } from '../../../models/automations/parameters';
import {
  listActiveParameters,
  type StepProblem,
} from '../../../services/automations/stepProblems';
import { findStepDefinition } from '../../../services/automations/steps';
import type { StepPosition } from '../types';
import { getStepTile } from '../viewmodel/getStepTile';
import { FormSection } from './FormSection';
import { InputHint } from './inputs/InputHint';
import { ParameterInput } from './inputs/ParameterInput';
import { ProblemLine } from './ProblemLine';

export interface StepSheetProps {
  workflow: Workflow;
  /** The sheet is visible while `workflow` has this step. */
  stepId: string | undefined;
  problems: readonly StepProblem[];
  onChangeParameter: (
    stepId: string,
    key: ParameterKey,
    parameter: Parameter | undefined,
    isTyping?: boolean,
  ) => void;
  onClose: () => void;
}

type StepFormProps = StepPosition &
  Pick<StepSheetProps, 'problems' | 'onChangeParameter'>;

function StepForm({
  workflow,
  stepIndex,
  problems,
  onChangeParameter,
}: StepFormProps): ReactElement {
  const { t } = useTranslation();
  const step = workflow.steps[stepIndex];
  const definition = findStepDefinition(step.kind);
  if (!definition?.parameters.length) {
    return (
      <InputHint
        text={t(
          definition
            ? 'automationEditor.noParameters'
            : 'steps.problems.unknownKind',
        )}
      />
    );
  }

  return (
    <>
      {listActiveParameters(definition, step).map(descriptor => {
        const { key } = descriptor;
        const label = t(`steps.parameters.${key}`);
        // An empty input needs no message while its form is open.
        const problem = problems.find(
          ({ parameterKey, kind }) =>
            parameterKey === key && kind !== 'incomplete',
        );
        return (
          <FormSection key={key} label={label}>
            <ParameterInput
              workflow={workflow}
              stepIndex={stepIndex}
              descriptor={descriptor}
              label={label}
              parameter={step.params[key]}
              onChange={(parameter, isTyping) =>
                onChangeParameter(step.id, key, parameter, isTyping)
              }
            />
            {problem && <ProblemLine problem={problem} />}
          </FormSection>
        );
      })}
    </>
  );
}

/** The form of one step, rendered from its descriptors. Each change is saved at once. */
export function StepSheet({
  stepId,
  onClose,
  ...formProps
}: StepSheetProps): ReactElement {
  const { t } = useTranslation();
  const { steps } = formProps.workflow;
  const stepIndex = steps.findIndex(({ id }) => id === stepId);
  const isVisible = stepIndex >= 0;
  const kind = isVisible ? steps[stepIndex].kind : '';
  const definition = findStepDefinition(kind);

  return (
    <BottomSheet
      isVisible={isVisible}
      title={getStepName(kind)}
      subtitle={joinDetails([
        t('automationEditor.stepNumber', { stepNumber: stepIndex + 1 }),
        definition && t(`steps.kinds.${definition.kind}.description`),
      ])}
      tile={definition && getStepTile(definition)}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {isVisible && (
        <StepForm key={stepId} {...formProps} stepIndex={stepIndex} />
      )}
    </BottomSheet>
  );
}
