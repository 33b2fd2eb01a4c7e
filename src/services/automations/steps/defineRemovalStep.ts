import { updateBodies } from '../liveObjects';
import type { StepCategory, StepDefinition, StepKind } from '../StepDefinition';
import { describeTypes, OBJECTS_INPUT, OBJECTS_OUTPUT } from './descriptors';

/** Defines a step that removes objects from containers of one type. It ignores objects that are not members. */
export function defineRemovalStep<Body>(
  kind: StepKind,
  category: StepCategory,
  typeId: 'board' | 'grid' | 'timeline',
  removeMembers: (body: Body, objectIds: readonly string[]) => Body,
): StepDefinition {
  return {
    kind,
    category,
    ...describeTypes(typeId),
    parameters: [
      OBJECTS_INPUT,
      { key: typeId, kind: 'objects', typeIds: [typeId], prefix: 'from' },
    ],
    ...OBJECTS_OUTPUT,
    async runStep(context) {
      const objectIds = context.args.listObjectIds('objects');
      await updateBodies<Body>(context, typeId, body =>
        removeMembers(body, objectIds),
      );
      return { value: context.args.listObjects('objects') };
    },
  };
}
