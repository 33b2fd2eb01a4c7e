import { i18n } from '../../i18n';
import { indexById } from '../../models/arrays';
import type { Workflow } from '../../models/automations/automation';
import {
  listReferences,
  type Reference,
} from '../../models/automations/parameters';
import type { StepResult } from '../../models/automations/runs';
import {
  createObjectItem,
  type StepValue,
} from '../../models/automations/values';
import type { DataObject } from '../../models/records';
import { createExcerpt } from '../../models/text';
import { hasSameContent } from '../../models/versions';
import type { Clock } from '../../platform/Clock';
import type { DeviceLocale } from '../../platform/DeviceLocale';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import type { EditingService } from '../editing/EditingService';
import { snapshotVersions } from '../history/versions';
import type { DataStore } from '../objects/DataStore';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { getLiveHeaders } from './liveObjects';
import { RunDeadline } from './RunDeadline';
import { StepArguments } from './StepArguments';
import type {
  StepDefinition,
  StepOutcome,
  StepServices,
} from './StepDefinition';
import {
  listActiveParameters,
  listStepProblems,
  StepProblemError,
} from './stepProblems';
import { findStepDefinition } from './steps';
import { findSourceIndex } from './stepSources';
import { loadTargetCatalog } from './TargetCatalog';
import { ValueConverter } from './ValueConverter';

export interface RunDependencies {
  clock: Clock;
  dataStore: DataStore;
  deviceLocale: DeviceLocale;
  editingService: EditingService;
  stepServices: StepServices;
}

async function snapshotReplacedVersions(
  transaction: WriteTransaction,
  objects: readonly DataObject[],
): Promise<void> {
  const objectsById = indexById(objects);
  const storedObjects = await new ObjectRepository(transaction.sql).findByIds([
    ...objectsById.keys(),
  ]);
  const replacedObjects = storedObjects.filter(
    stored => !hasSameContent(stored, objectsById.get(stored.id) ?? stored),
  );
  await snapshotVersions(transaction, replacedObjects, 'automation');
}

/** One run of an automation's steps. Concurrent runs share nothing but the database. */
export class AutomationRun {
  /** One for each completed step. After a failure, its length is the index of the failed step. */
  readonly stepResults: StepResult[] = [];

  private readonly dependencies: RunDependencies;
  private readonly workflow: Workflow;
  private readonly converter: ValueConverter;
  private readonly deadline: RunDeadline;
  private readonly values: StepValue[] = [];
  private triggerValue: StepValue = [];
  private isStepCommitting = false;

  constructor(dependencies: RunDependencies, workflow: Workflow) {
    const { clock, deviceLocale } = dependencies;
    this.dependencies = dependencies;
    this.workflow = workflow;
    this.converter = new ValueConverter(deviceLocale, clock);
    this.deadline = new RunDeadline(clock);
  }

  getLastValue(): StepValue {
    return this.values.at(-1) ?? [];
  }

  formatLastValue(): string {
    return this.converter.formatLines(this.getLastValue());
  }

  /** Rejects with the error of the first step that fails. */
  async runSteps(triggerObjectIds: readonly string[]): Promise<void> {
    try {
      await this.deadline.waitFor(this.prepareRun(triggerObjectIds));
      for (const stepIndex of this.workflow.steps.keys()) {
        const result = await this.runStep(stepIndex);
        this.stepResults.push(result);
        if (result.status === 'stopped') {
          break;
        }
      }
      this.clearUnrelatedTargets();
    } finally {
      this.deadline.cancelTimer();
    }
  }

  private clearUnrelatedTargets(): void {
    const output = this.formatLastValue();
    for (const [index, result] of this.stepResults.entries()) {
      if (
        result.addedTo &&
        this.converter.formatLines(this.values[index]) !== output
      ) {
        result.addedTo = undefined;
      }
    }
  }

  private async prepareRun(triggerObjectIds: readonly string[]): Promise<void> {
    const { dataStore, editingService } = this.dependencies;
    await editingService.flushPendingWrites();
    const headers = await dataStore.runRead(sql =>
      getLiveHeaders(sql, triggerObjectIds),
    );
    this.triggerValue = headers.map(createObjectItem);
  }

  private async runStep(stepIndex: number): Promise<StepResult> {
    const { id, kind } = this.workflow.steps[stepIndex];
    const definition = findStepDefinition(kind);
    if (definition === undefined) {
      throw new StepProblemError({ kind: 'unknownKind', parameterKey: null });
    }
    this.isStepCommitting = false;
    const pendingOutcome = this.startStep(definition, stepIndex);
    const outcome = await this.deadline.waitFor(pendingOutcome).catch(error =>
      // A commit that began before the timeout cannot be withdrawn, so its step completes.
      this.isStepCommitting ? pendingOutcome : Promise.reject(error),
    );
    this.values.push(outcome.value);
    return {
      stepId: id,
      kind,
      status: outcome.shouldStop ? 'stopped' : 'ok',
      summary: createExcerpt(
        outcome.summary ?? this.describeOutcome(definition, outcome),
      ),
      addedTo:
        outcome.addedTo?.length === 1 && outcome.value.length > 0
          ? outcome.addedTo[0]
          : undefined,
    };
  }

  private async startStep(
    definition: StepDefinition,
    stepIndex: number,
  ): Promise<StepOutcome> {
    const { clock, dataStore, stepServices } = this.dependencies;
    const args = await this.loadArguments(definition, stepIndex);
    this.deadline.assertNotExpired();
    return definition.runStep({
      ...stepServices,
      args,
      converter: this.converter,
      universeId: this.workflow.universeId,
      currentTime: clock.getTime(),
      previousValue: this.getLastValue(),
      signal: this.deadline.signal,
      runRead: operation => dataStore.runRead(operation),
      runWrite: operation => this.runWrite(operation),
    });
  }

  private async loadArguments(
    definition: StepDefinition,
    stepIndex: number,
  ): Promise<StepArguments> {
    const step = this.workflow.steps[stepIndex];
    const targets = await this.dependencies.dataStore.runRead(sql =>
      loadTargetCatalog(sql, [step]),
    );
    const problem = listStepProblems(this.workflow, stepIndex, targets).at(0);
    if (problem !== undefined) {
      throw new StepProblemError(problem);
    }
    const descriptors = listActiveParameters(definition, step);
    const triggerDescriptor = descriptors.find(({ key }) =>
      listReferences(step.params[key]).some(
        ({ source }) => source === 'trigger',
      ),
    );
    if (triggerDescriptor && this.triggerValue.length === 0) {
      throw new StepProblemError({
        kind: 'missingTriggerObject',
        parameterKey: triggerDescriptor.key,
      });
    }
    return new StepArguments({
      params: step.params,
      descriptors,
      objectsById: targets.objectsById,
      resolveReference: reference =>
        this.resolveReference(stepIndex, reference),
      converter: this.converter,
    });
  }

  private resolveReference(stepIndex: number, reference: Reference): StepValue {
    const index = findSourceIndex(this.workflow.steps, stepIndex, reference);
    return index === null ? this.triggerValue : this.values[index];
  }

  private runWrite<Result>(
    operation: (transaction: WriteTransaction) => Promise<Result>,
  ): Promise<Result> {
    return this.dependencies.dataStore.runWrite(async transaction => {
      transaction.observeObjectWrites(objects => {
        this.deadline.assertNotExpired();
        return snapshotReplacedVersions(transaction, objects);
      });
      const result = await operation(transaction);
      this.deadline.assertNotExpired();
      this.isStepCommitting = true;
      return result;
    });
  }

  private describeOutcome(
    { output }: StepDefinition,
    { value, addedTo }: StepOutcome,
  ): string {
    const items = addedTo ?? value;
    if ((addedTo || output === 'object') && items.length !== 1) {
      return i18n.t('steps.summaries.objectCount', { count: items.length });
    }
    return (
      this.converter.formatInline(items) || i18n.t('steps.summaries.empty')
    );
  }
}
