import { i18n } from '../../../i18n';
import type { Reference } from '../../../models/automations/parameters';
import { isJsonEqual } from '../../../models/json';
import { findStepDefinition } from '../../../services/automations/steps';
import {
  findSourceIndex,
  listSources,
  type SourceFilter,
} from '../../../services/automations/stepSources';
import type {
  ChipOption,
  InputProps,
  StepPosition,
  ValueLabel,
} from '../types';

type ReferenceOptionsRequest = Omit<InputProps, 'onChange'> & {
  onChange: (reference: Reference) => void;
};

/** More would push the fixed values and the next parameter off the screen. */
const PRIMARY_STEP_REFERENCE_COUNT = 3;

/** "Duration from step 2" or "Dropped object". */
export function getReferenceLabel(
  { workflow, stepIndex }: StepPosition,
  reference: Reference,
): string {
  if (reference.source === 'trigger') {
    const isDrop =
      workflow.trigger.kind === 'boardDrop' ||
      workflow.trigger.kind === 'gridDrop';
    return i18n.t(`automationEditor.references.${isDrop ? 'drop' : 'button'}`);
  }
  const index = findSourceIndex(workflow.steps, stepIndex, reference);
  if (index === null) {
    return i18n.t('automationEditor.references.missing');
  }
  const definition = findStepDefinition(workflow.steps[index].kind);
  return i18n.t('automationEditor.references.step', {
    output: i18n.t(
      definition
        ? `steps.kinds.${definition.kind}.output`
        : 'steps.parameters.value',
    ),
    stepNumber: index + 1,
  });
}

export function describeReference(
  position: StepPosition,
  reference: Reference,
): ValueLabel {
  return {
    label: getReferenceLabel(position, reference),
    icon: 'arrow-right-bottom',
    iconColor: 'primaryStrong',
  };
}

/** Lists the earlier values that fit the parameter, nearest first. */
export function listReferenceOptions(
  request: ReferenceOptionsRequest,
  filter?: SourceFilter,
): ChipOption[] {
  const { workflow, stepIndex, descriptor, parameter, onChange } = request;
  // A move can leave a reference by id pointing at what is now the previous step.
  const isPrevious =
    parameter?.source === 'step' &&
    parameter.stepId === workflow.steps[stepIndex - 1]?.id;
  const selectedParameter = isPrevious ? { source: 'previous' } : parameter;
  return listSources(workflow, stepIndex, descriptor, filter).map(
    (reference, index) => ({
      ...describeReference(request, reference),
      id: JSON.stringify(reference),
      isSelected: isJsonEqual(reference, selectedParameter),
      isSecondary:
        reference.source === 'step' && index >= PRIMARY_STEP_REFERENCE_COUNT,
      onSelect: () => onChange(reference),
    }),
  );
}
