import type { Step } from '../../../models/automations/automation';
import type {
  ParameterDescriptor,
  ParameterKey,
} from '../../../models/automations/ParameterDescriptor';
import {
  mapReferences,
  type Parameter,
  type Reference,
} from '../../../models/automations/parameters';
import { isJsonEqual } from '../../../models/json';
import { findStepDefinition } from '../steps';

export function removeStep(steps: readonly Step[], stepId: string): Step[] {
  return steps.filter(step => step.id !== stepId);
}

/** Replaces a step that has the same id. */
export function insertStep(
  steps: readonly Step[],
  step: Step,
  index: number,
): Step[] {
  const otherSteps = removeStep(steps, step.id);
  return [...otherSteps.slice(0, index), step, ...otherSteps.slice(index)];
}

export function moveStep(
  steps: readonly Step[],
  stepId: string,
  index: number,
): Step[] {
  const step = steps.find(({ id }) => id === stepId);
  return step ? insertStep(steps, step, index) : [...steps];
}

/** Inserts a copy after the step. The copy reads the same values as the step, not the step's output. */
export function duplicateStep(
  steps: readonly Step[],
  stepId: string,
  copyId: string,
): Step[] {
  const index = steps.findIndex(({ id }) => id === stepId);
  if (index < 0) {
    return [...steps];
  }

  function pinReference(reference: Reference): Reference {
    return reference.source === 'previous' && index > 0
      ? { source: 'step', stepId: steps[index - 1].id }
      : reference;
  }

  const params = Object.fromEntries(
    Object.entries(steps[index].params).map(([key, parameter]) => [
      key,
      parameter && mapReferences(parameter, pinReference),
    ]),
  );
  return insertStep(steps, { ...steps[index], id: copyId, params }, index + 1);
}

/** Whether the parameter's value was chosen from what the parameter `key` names. */
function dependsOnParameter(
  { params }: Step,
  descriptor: ParameterDescriptor,
  key: ParameterKey,
): boolean {
  switch (descriptor.kind) {
    case 'fieldValue':
      return descriptor.fieldKey === key;
    case 'cells':
    case 'column':
      return descriptor.ownerKey === key;
    case 'shapes':
      return (
        descriptor.ownerKey === key &&
        params[descriptor.key]?.source === 'fixed'
      );
    default:
      return false;
  }
}

function replaceParameter(
  step: Step,
  key: ParameterKey,
  parameter: Parameter | undefined,
): Step {
  if (isJsonEqual(step.params[key], parameter)) {
    return step;
  }
  const dependentKeys: string[] = (
    findStepDefinition(step.kind)?.parameters ?? []
  )
    .filter(descriptor => dependsOnParameter(step, descriptor, key))
    .map(descriptor => descriptor.key);
  const entries = Object.entries({ ...step.params, [key]: parameter }).filter(
    ([entryKey, value]) =>
      value !== undefined && !dependentKeys.includes(entryKey),
  );
  return { ...step, params: Object.fromEntries(entries) };
}

/** Undefined removes the parameter. A change also clears its dependents, such as the column of a board. */
export function setStepParameter(
  steps: readonly Step[],
  stepId: string,
  key: ParameterKey,
  parameter: Parameter | undefined,
): Step[] {
  return steps.map(step =>
    step.id === stepId ? replaceParameter(step, key, parameter) : step,
  );
}
