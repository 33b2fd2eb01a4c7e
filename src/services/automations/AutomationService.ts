import type { SqlExecutor } from '../../database/SqlExecutor';
import { i18n } from '../../i18n';
import { indexById } from '../../models/arrays';
import {
  isSnoozed,
  SNOOZE_DURATION_MS,
  type Automation,
  type Workflow,
} from '../../models/automations/automation';
import type {
  RunFailure,
  RunLog,
  RunLogPage,
  RunResult,
  StepFailureReport,
} from '../../models/automations/runs';
import { RecordNotFoundError } from '../../models/errors';
import type { IdGenerator } from '../../platform/IdGenerator';
import { AutomationRepository } from '../../repositories/AutomationRepository';
import { RunLogRepository } from '../../repositories/RunLogRepository';
import { UniverseRepository } from '../../repositories/UniverseRepository';
import type { DataStore } from '../objects/DataStore';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { getVisibleUniverse } from '../universes/universeRecords';
import { AutomationRun, type RunDependencies } from './AutomationRun';
import {
  listFieldOptions,
  type FieldOption,
  type FieldOptionsRequest,
} from './fieldOptions';
import {
  completeStepResults,
  createRunFailure,
  getErrorType,
  truncateOutput,
} from './runReports';
import { listWorkflowProblems, type WorkflowProblems } from './stepProblems';
import { loadTargetCatalog } from './TargetCatalog';

export type AutomationInput = Workflow & Pick<Automation, 'name'>;

type Dependencies = RunDependencies & { idGenerator: IdGenerator };
type Listener<Event> = (event: Event) => void;

const RUN_PAGE_SIZE = 25;

async function getLiveAutomation(
  sql: SqlExecutor,
  id: string,
): Promise<Automation> {
  const automation = await new AutomationRepository(sql).findById(id);
  if (automation === null || automation.deletedAt !== null) {
    throw new RecordNotFoundError('automation', id);
  }
  return automation;
}

async function saveAutomation(
  transaction: WriteTransaction,
  automation: Automation,
): Promise<Automation> {
  await getVisibleUniverse(transaction.sql, automation.universeId);
  const [storedAutomation] = await transaction.saveAutomations([automation]);
  return storedAutomation;
}

export class AutomationService {
  private readonly dependencies: Dependencies;
  private readonly dataStore: DataStore;
  private readonly resultListeners = new Set<Listener<RunResult>>();
  private readonly failureListeners = new Set<Listener<StepFailureReport>>();

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    this.dataStore = dependencies.dataStore;
  }

  /** Returns the automations of every visible universe, oldest first. */
  listAutomations(): Promise<Automation[]> {
    return this.dataStore.runRead(async sql => {
      const universesById = indexById(
        await new UniverseRepository(sql).listVisibleUniverses(),
      );
      const automations = await new AutomationRepository(
        sql,
      ).listLiveAutomations();
      return automations.filter(({ universeId }) =>
        universesById.has(universeId),
      );
    });
  }

  /** Returns null for a deleted automation. */
  async findAutomation(id: string): Promise<Automation | null> {
    const automation = await this.dataStore.runRead(sql =>
      new AutomationRepository(sql).findById(id),
    );
    return automation?.deletedAt === null ? automation : null;
  }

  createAutomation(input: AutomationInput): Promise<Automation> {
    return this.dataStore.runWrite(transaction =>
      saveAutomation(transaction, {
        ...input,
        ...transaction.createBaseRecord(),
        snoozeUntil: null,
      }),
    );
  }

  /** Reads and writes in one transaction, so `getChanges` always sees the current version. */
  updateAutomation(
    id: string,
    getChanges: (stored: Automation) => Partial<AutomationInput>,
  ): Promise<Automation> {
    return this.updateRecord(id, (_currentTime, stored) => getChanges(stored));
  }

  /** The copy is manual, so that no drop or schedule runs the steps twice. */
  async duplicateAutomation(id: string): Promise<Automation> {
    const source = await this.dataStore.runRead(sql =>
      getLiveAutomation(sql, id),
    );
    return this.createAutomation({
      ...source,
      name: source.name && i18n.t('steps.copyName', { name: source.name }),
      trigger: { kind: 'manual' },
    });
  }

  deleteAutomation(id: string): Promise<Automation> {
    return this.updateRecord(id, currentTime => ({ deletedAt: currentTime }));
  }

  restoreAutomation(id: string): Promise<Automation> {
    return this.dataStore.runWrite(async transaction => {
      const automation = await new AutomationRepository(
        transaction.sql,
      ).findById(id);
      if (automation === null) {
        throw new RecordNotFoundError('automation', id);
      }
      return saveAutomation(transaction, { ...automation, deletedAt: null });
    });
  }

  snoozeAutomation(id: string): Promise<Automation> {
    return this.updateRecord(id, currentTime => ({
      snoozeUntil: currentTime + SNOOZE_DURATION_MS,
    }));
  }

  endSnooze(id: string): Promise<Automation> {
    return this.updateRecord(id, () => ({ snoozeUntil: null }));
  }

  listProblems(workflow: Workflow): Promise<WorkflowProblems> {
    return this.dataStore.runRead(async sql =>
      listWorkflowProblems(
        workflow,
        await loadTargetCatalog(sql, workflow.steps),
      ),
    );
  }

  listFieldOptions(request: FieldOptionsRequest): Promise<FieldOption[]> {
    return this.dataStore.runRead(sql => listFieldOptions(sql, request));
  }

  /** The newest run of each automation that has run on this device. */
  listLatestRuns(): Promise<RunLog[]> {
    return this.dataStore.runRead(sql =>
      new RunLogRepository(sql).listLatestLogs(),
    );
  }

  /** Newest first. */
  listRunPage(
    automationId: string,
    cursor: number | null = null,
  ): Promise<RunLogPage> {
    return this.dataStore.runRead(sql =>
      new RunLogRepository(sql).listPage(automationId, cursor, RUN_PAGE_SIZE),
    );
  }

  /**
   * A failed step is part of the result, not a rejection. `triggerObjectIds` has the
   * object that holds the button, or the objects that were dropped together.
   */
  async runAutomation(
    id: string,
    triggerObjectIds: readonly string[] = [],
  ): Promise<RunResult> {
    const automation = await this.dataStore.runRead(sql =>
      getLiveAutomation(sql, id),
    );
    const startedAt = this.dependencies.clock.getTime();
    const run = new AutomationRun(this.dependencies, automation);
    let failure: RunFailure | null = null;
    try {
      await run.runSteps(triggerObjectIds);
    } catch (error) {
      const stepIndex = run.stepResults.length;
      failure = createRunFailure(error, stepIndex);
      const report = {
        stepKind: automation.steps.at(stepIndex)?.kind ?? '',
        errorType: getErrorType(error),
      };
      this.failureListeners.forEach(listener => listener(report));
    }
    const result = await this.storeRun(automation, run, startedAt, failure);
    this.resultListeners.forEach(listener => listener(result));
    return result;
  }

  /** Calls `listener` after every run, whatever started it. Returns the function that unsubscribes it. */
  subscribeToResults(listener: Listener<RunResult>): () => void {
    this.resultListeners.add(listener);
    return () => this.resultListeners.delete(listener);
  }

  /** Returns the function that unsubscribes `listener`. */
  subscribeToStepFailures(listener: Listener<StepFailureReport>): () => void {
    this.failureListeners.add(listener);
    return () => this.failureListeners.delete(listener);
  }

  private async storeRun(
    automation: Automation,
    run: AutomationRun,
    startedAt: number,
    failure: RunFailure | null,
  ): Promise<RunResult> {
    const { clock, idGenerator } = this.dependencies;
    const currentTime = clock.getTime();
    const output = failure
      ? i18n.t('steps.failure', { ...failure })
      : run.formatLastValue();
    const log: RunLog = {
      id: idGenerator.createId(),
      automationId: automation.id,
      startedAt,
      status: failure ? 'failed' : 'ok',
      output: truncateOutput(output),
      durationMs: Math.max(currentTime - startedAt, 0),
      steps: completeStepResults(automation.steps, run.stepResults, failure),
      failure,
    };
    // The user must learn which steps ran, even when the disk has no space for the log.
    const current = await this.storeLog(log).catch(error => {
      console.warn('Storing the run log failed', error);
      return null;
    });
    return {
      ...log,
      output,
      automationName: automation.name,
      value: run.getLastValue(),
      shouldShowResult:
        failure !== null || !isSnoozed(current ?? automation, currentTime),
    };
  }

  /** Returns the current automation, which may have been snoozed, purged or erased during the run. */
  private storeLog(log: RunLog): Promise<Automation | null> {
    return this.dataStore.runWrite(async ({ sql, changes }) => {
      const current = await new AutomationRepository(sql).findById(
        log.automationId,
      );
      if (current !== null) {
        await new RunLogRepository(sql).insertLog(log);
        changes.logs.add('runs');
      }
      return current;
    });
  }

  private updateRecord(
    id: string,
    getChanges: (
      currentTime: number,
      stored: Automation,
    ) => Partial<Automation>,
  ): Promise<Automation> {
    return this.dataStore.runWrite(async transaction => {
      const stored = await getLiveAutomation(transaction.sql, id);
      return saveAutomation(transaction, {
        ...stored,
        ...getChanges(transaction.currentTime, stored),
      });
    });
  }
}
