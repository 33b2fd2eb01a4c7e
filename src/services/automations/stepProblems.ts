import { i18n } from '../../i18n';
import type { Step, Workflow } from '../../models/automations/automation';
import type {
  ParameterDescriptor,
  ParameterKey,
} from '../../models/automations/ParameterDescriptor';
import {
  isEmptyParameter,
  listFixedObjectIds,
  listFixedStrings,
  listReferences,
} from '../../models/automations/parameters';
import { UserFacingError } from '../../models/errors';
import type { StepDefinition } from './StepDefinition';
import { findStepDefinition } from './steps';
import { acceptsSource, describeSource } from './stepSources';
import type { TargetCatalog } from './TargetCatalog';

export interface StepProblem {
  kind:
    | 'incomplete'
    | 'deletedTarget'
    | 'invalidReference'
    | 'missingTriggerObject'
    | 'incompatibleSource'
    | 'unknownKind';
  /** Null for a problem of the whole step. */
  parameterKey: ParameterKey | null;
}

export interface WorkflowProblems {
  problemsByStepId: Partial<Record<string, StepProblem[]>>;
}

function getLabel({ parameterKey }: StepProblem): string {
  return parameterKey ? i18n.t(`steps.parameters.${parameterKey}`) : '';
}

export function describeProblem(problem: StepProblem): string {
  return i18n.t(`steps.problems.${problem.kind}`, { label: getLabel(problem) });
}

export class StepProblemError extends UserFacingError {
  constructor(problem: StepProblem) {
    super(
      `Step cannot run: problem=${problem.kind}, parameterKey=${problem.parameterKey}`,
      `steps.problems.${problem.kind}`,
      { label: getLabel(problem) },
    );
  }
}

/** Omits the parameters whose `condition` does not hold. */
export function listActiveParameters(
  definition: StepDefinition,
  step: Step,
): ParameterDescriptor[] {
  return definition.parameters.filter(
    ({ condition }) =>
      !condition ||
      listFixedStrings(step.params[condition.key]).some(value =>
        condition.values.includes(value),
      ),
  );
}

function hasLiveTargets(
  { params }: Step,
  descriptor: ParameterDescriptor,
  targets: TargetCatalog,
): boolean {
  const parameter = params[descriptor.key];
  if (!listFixedObjectIds(parameter).every(id => targets.objectsById.has(id))) {
    return false;
  }
  const ids =
    parameter?.source === 'cells'
      ? Object.keys(parameter.cells)
      : listFixedStrings(parameter);
  switch (descriptor.kind) {
    case 'type':
      return ids.every(id => targets.schemas.hasType(id));
    case 'field':
      return ids.every(key => targets.schemas.hasField(key));
    case 'column':
    case 'shapes':
    case 'cells': {
      // A deleted owner is a problem of its own parameter.
      const ownerIds = listFixedObjectIds(params[descriptor.ownerKey]).filter(
        id => targets.objectsById.has(id),
      );
      return (
        ownerIds.length === 0 ||
        ids.every(id =>
          ownerIds.some(ownerId => targets.hasElement(ownerId, id)),
        )
      );
    }
    default:
      return true;
  }
}

function findProblemKind(
  workflow: Workflow,
  stepIndex: number,
  descriptor: ParameterDescriptor,
  targets: TargetCatalog,
): StepProblem['kind'] | null {
  const step = workflow.steps[stepIndex];
  const parameter = step.params[descriptor.key];
  if (isEmptyParameter(parameter)) {
    const clearsField =
      descriptor.kind === 'fieldValue' && parameter !== undefined;
    return descriptor.placeholder || clearsField ? null : 'incomplete';
  }
  for (const reference of listReferences(parameter)) {
    const source = describeSource(workflow, stepIndex, reference);
    if (source === null) {
      return reference.source === 'trigger'
        ? 'missingTriggerObject'
        : 'invalidReference';
    }
    if (
      !acceptsSource(descriptor, source, { objectsById: targets.objectsById })
    ) {
      return 'incompatibleSource';
    }
  }
  if (descriptor.kind === 'choice') {
    const [choice] = listFixedStrings(parameter);
    return descriptor.options.some(({ value }) => value === choice)
      ? null
      : 'unknownKind';
  }
  return hasLiveTargets(step, descriptor, targets) ? null : 'deletedTarget';
}

/** Lists what keeps a step from running, with at most one problem per parameter. */
export function listStepProblems(
  workflow: Workflow,
  stepIndex: number,
  targets: TargetCatalog,
): StepProblem[] {
  const step = workflow.steps[stepIndex];
  const definition = findStepDefinition(step.kind);
  if (definition === undefined) {
    return [{ kind: 'unknownKind', parameterKey: null }];
  }
  return listActiveParameters(definition, step).flatMap(descriptor => {
    const kind = findProblemKind(workflow, stepIndex, descriptor, targets);
    return kind === null ? [] : { kind, parameterKey: descriptor.key };
  });
}

export function listWorkflowProblems(
  workflow: Workflow,
  targets: TargetCatalog,
): WorkflowProblems {
  return {
    problemsByStepId: Object.fromEntries(
      workflow.steps.map((step, index) => [
        step.id,
        listStepProblems(workflow, index, targets),
      ]),
    ),
  };
}
