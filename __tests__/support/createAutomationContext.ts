import type { Trigger } from '../../src/models/automations/automation';
import { createObjectsParameter } from '../../src/models/automations/parameters';
import { buildSteps, type StepInput } from '../../dev/buildSteps';
import { createTestContext } from './createTestContext';

export const PREVIOUS = { source: 'previous' } as const;
export const TRIGGER = { source: 'trigger' } as const;

export function chooseObjects(...objects: { id: string }[]) {
  return createObjectsParameter(objects.map(({ id }) => id));
}

/** `stepNumber` counts from 1. */
export function referToStep(stepNumber: number) {
  return { source: 'step', stepId: `step-${stepNumber}` } as const;
}

/** A test context whose helpers take each step as its kind and parameters. */
export async function createAutomationContext(
  options?: Parameters<typeof createTestContext>[0],
) {
  const context = await createTestContext(options);
  const { automationService, objectService, universe } = context;

  function createWorkflow(
    inputs: StepInput[],
    trigger: Trigger = { kind: 'manual' },
  ) {
    return { universeId: universe.id, trigger, steps: buildSteps(inputs) };
  }

  function createAutomation(inputs: StepInput[], trigger?: Trigger) {
    return automationService.createAutomation({
      ...createWorkflow(inputs, trigger),
      name: 'Routine',
    });
  }

  async function runSteps(...inputs: StepInput[]) {
    const automation = await createAutomation(inputs);
    return automationService.runAutomation(automation.id);
  }

  return {
    ...context,
    createWorkflow,
    createAutomation,
    runSteps,
    readObject: ({ id }: { id: string }) => objectService.findObject(id),
  };
}
