import {
  hasTriggerObject,
  type Step,
  type Trigger,
  type Workflow,
} from '../../models/automations/automation';
import type {
  ParameterDescriptor,
  ParameterKey,
  ParameterKind,
} from '../../models/automations/ParameterDescriptor';
import {
  createFixedParameter,
  createTextParameter,
  listFixedObjectIds,
  listFixedStrings,
  listReferences,
  type Parameter,
  type Reference,
} from '../../models/automations/parameters';
import type {
  ObjectIdentity,
  ValueKind,
} from '../../models/automations/values';
import type { FieldKind } from '../../models/fields';
import { tokenizeQuery } from '../query/tokenizer';
import { matchesTypeId } from '../query/TypeCatalog';
import type { StepDefinition } from './StepDefinition';
import { findStepDefinition } from './steps';

/** What is known about some objects before a run. */
export interface ObjectOrigin {
  objectIds?: readonly string[];
  typeIds?: readonly string[];
  /** The type as a query names it. */
  typeName?: string;
}

interface SourceDescription extends ObjectOrigin {
  kind: ValueKind | 'any';
}

export interface SourceFilter {
  /** The kind of the field or cell that receives the value. */
  fieldKind?: FieldKind;
  /** The objects that the steps' fixed parameters name. */
  objectsById?: ReadonlyMap<string, ObjectIdentity>;
}

/** A kind without an entry accepts every value. */
const ACCEPTED_KINDS: Partial<Record<ParameterKind | FieldKind, ValueKind[]>> =
  {
    objects: ['object'],
    link: ['object'],
    shapes: ['shape'],
    number: ['number', 'duration', 'text'],
    date: ['date', 'text'],
    bool: ['bool', 'text'],
    select: ['text'],
    image: ['image'],
    type: [],
    field: [],
    column: [],
    relation: [],
    choice: [],
  };

/** Returns the index of the step that `reference` reads, or null unless that step is before `stepIndex`. */
export function findSourceIndex(
  steps: readonly Step[],
  stepIndex: number,
  reference: Reference,
): number | null {
  if (reference.source === 'trigger') {
    return null;
  }
  const index =
    reference.source === 'previous'
      ? stepIndex - 1
      : steps.findIndex(step => step.id === reference.stepId);
  return index >= 0 && index < stepIndex ? index : null;
}

function describeTrigger(trigger: Trigger): SourceDescription | null {
  switch (trigger.kind) {
    case 'objectButton':
      return { kind: 'object', objectIds: [trigger.objectId] };
    case 'typeButton':
      return { kind: 'object', typeIds: [trigger.typeId] };
    default:
      return hasTriggerObject(trigger) ? { kind: 'object' } : null;
  }
}

/** Returns null when `reference` has no value at `stepIndex`. */
export function describeSource(
  workflow: Workflow,
  stepIndex: number,
  reference: Reference,
): SourceDescription | null {
  if (reference.source === 'trigger') {
    return describeTrigger(workflow.trigger);
  }
  const index = findSourceIndex(workflow.steps, stepIndex, reference);
  if (index === null) {
    return null;
  }
  const {
    output = 'any',
    outputOriginKey,
    outputTypeIds,
  } = findStepDefinition(workflow.steps[index].kind) ?? {};
  if (output === 'previous') {
    return describeSource(workflow, index, { source: 'previous' });
  }
  return {
    typeIds: outputTypeIds,
    ...(outputOriginKey && traceObjects(workflow, index, outputOriginKey)),
    kind: output,
  };
}

/** Follows an `objects`, `type` or `query` parameter back through earlier steps. */
export function traceObjects(
  workflow: Workflow,
  stepIndex: number,
  key: ParameterKey,
): ObjectOrigin {
  const step = workflow.steps[stepIndex];
  const parameter = step.params[key];
  const descriptor = findStepDefinition(step.kind)?.parameters.find(
    candidate => candidate.key === key,
  );
  if (descriptor?.kind === 'objects') {
    const reference = listReferences(parameter).at(0);
    const origin: ObjectOrigin | null = reference
      ? describeSource(workflow, stepIndex, reference)
      : { objectIds: listFixedObjectIds(parameter) };
    return { ...origin, typeIds: descriptor.typeIds ?? origin?.typeIds };
  }
  const [text] =
    parameter?.source === 'text'
      ? parameter.parts
      : listFixedStrings(parameter);
  if (typeof text !== 'string') {
    return {};
  }
  return descriptor?.kind === 'type'
    ? { typeIds: [text] }
    : {
        typeName: tokenizeQuery(text).find(({ kind }) => kind === 'type')
          ?.value,
      };
}

/** False only when the objects' types are known and `typeId` is not one of them. */
function canHaveType(
  { typeIds, typeName, objectIds = [] }: ObjectOrigin,
  typeId: string,
  objectsById: SourceFilter['objectsById'],
): boolean {
  if (typeIds !== undefined) {
    return typeIds.includes(typeId);
  }
  if (typeName !== undefined) {
    return matchesTypeId(typeName, typeId);
  }
  const objects = objectIds.flatMap(id => objectsById?.get(id) ?? []);
  return (
    objects.length === 0 || objects.some(object => object.typeId === typeId)
  );
}

export function acceptsSource(
  descriptor: ParameterDescriptor,
  { kind, ...origin }: SourceDescription,
  { fieldKind, objectsById }: SourceFilter = {},
): boolean {
  if (descriptor.kind === 'objects') {
    const hasOtherType = descriptor.typeIds?.every(
      typeId => !canHaveType(origin, typeId, objectsById),
    );
    if (descriptor.isFixed || hasOtherType) {
      return false;
    }
  }
  const acceptedKinds = ACCEPTED_KINDS[fieldKind ?? descriptor.kind];
  return (
    acceptedKinds?.some(accepted => kind === 'any' || kind === accepted) ?? true
  );
}

/** Lists the references that fit a parameter: the previous step, the steps before it, nearest first, then the trigger. */
export function listSources(
  workflow: Workflow,
  stepIndex: number,
  descriptor: ParameterDescriptor,
  filter?: SourceFilter,
): Reference[] {
  const earlierSteps = workflow.steps
    .slice(0, Math.max(stepIndex - 1, 0))
    .reverse();
  const references: Reference[] = [
    { source: 'previous' },
    ...earlierSteps.map(
      ({ id }): Reference => ({ source: 'step', stepId: id }),
    ),
    { source: 'trigger' },
  ];
  return references.filter(reference => {
    const source = describeSource(workflow, stepIndex, reference);
    return source !== null && acceptsSource(descriptor, source, filter);
  });
}

function createDefaultParameter(
  workflow: Workflow,
  stepIndex: number,
  descriptor: ParameterDescriptor,
): Parameter | null {
  if (descriptor.defaultValue !== undefined) {
    return createFixedParameter(descriptor.defaultValue);
  }
  const reference: Reference = {
    source: stepIndex === 0 ? 'trigger' : 'previous',
  };
  const source = describeSource(workflow, stepIndex, reference);
  if (!descriptor.isInput || !source || !acceptsSource(descriptor, source)) {
    return null;
  }
  // Objects of an unknown type can be chosen, but are no default.
  if (descriptor.kind === 'objects' && descriptor.typeIds && !source.typeIds) {
    return null;
  }
  return descriptor.kind === 'text'
    ? createTextParameter(reference)
    : reference;
}

/** Returns a step with its defaults, to be inserted in `workflow` at `stepIndex`. */
export function createStep(
  definition: StepDefinition,
  id: string,
  workflow: Workflow,
  stepIndex: number = workflow.steps.length,
): Step {
  const params: Step['params'] = {};
  for (const descriptor of definition.parameters) {
    const parameter = createDefaultParameter(workflow, stepIndex, descriptor);
    if (parameter !== null) {
      params[descriptor.key] = parameter;
    }
    // The previous step's shapes are in the diagram that it read.
    if (descriptor.kind === 'shapes' && parameter?.source === 'previous') {
      const owner = workflow.steps[stepIndex - 1].params[descriptor.ownerKey];
      if (owner !== undefined && owner.source !== 'previous') {
        params[descriptor.ownerKey] = owner;
      }
    }
  }
  return { id, kind: definition.kind, category: definition.category, params };
}
