import { ObservableValue } from '../../../models/ObservableValue';
import { SaveScheduler } from '../../editing/SaveScheduler';
import type { AutomationInput, AutomationService } from '../AutomationService';

/** It runs again on each newer stored version, so it must be pure and find steps by id. */
export type AutomationEdit = (
  content: AutomationInput,
) => Partial<AutomationInput>;

export type DraftTarget =
  | { automationId: string }
  | { content: AutomationInput };

export interface DraftState {
  /** Null until a new automation is stored. */
  automationId: string | null;
  /** Null while it loads. */
  content: AutomationInput | null;
  isDirty: boolean;
  isDeleted: boolean;
  /** Why the last load or save failed, or null. */
  error: unknown;
}

function applyEdits(
  base: AutomationInput,
  edits: readonly AutomationEdit[],
): AutomationInput {
  const { universeId, name, trigger, steps } = base;
  return edits.reduce<AutomationInput>(
    (content, edit) => ({ ...content, ...edit(content) }),
    { universeId, name, trigger, steps },
  );
}

/**
 * The stored automation plus the edits that are not saved yet. A save replays the edits on
 * the stored version, which keeps changes made by sync. The first edit stores a new automation.
 */
export class AutomationDraft {
  readonly state: ObservableValue<DraftState>;

  private readonly service: AutomationService;
  private readonly scheduler = new SaveScheduler(() => this.flushDraft());
  private base: AutomationInput | null;
  private edits: AutomationEdit[] = [];
  private lastOperation = Promise.resolve(true);

  constructor(service: AutomationService, target: DraftTarget) {
    this.service = service;
    this.base = 'content' in target ? target.content : null;
    this.state = new ObservableValue<DraftState>({
      automationId: 'automationId' in target ? target.automationId : null,
      content: this.base,
      isDirty: false,
      isDeleted: false,
      error: null,
    });
  }

  /** Edits with the same `burstKey` are keystrokes, whose saves are debounced. */
  applyEdit(edit: AutomationEdit, burstKey?: string): void {
    this.edits = [...this.edits, edit];
    this.publishState();
    this.scheduler.scheduleSave(burstKey);
  }

  /** Reads the stored version. Resolves to whether that succeeded. */
  loadAutomation(): Promise<boolean> {
    return this.enqueueOperation(async ({ automationId, error }) => {
      if (automationId !== null) {
        const stored = await this.service.findAutomation(automationId);
        this.base = stored ?? this.base;
        this.publishState({
          isDeleted: stored === null,
          error: this.edits.length > 0 ? error : null,
        });
      }
    });
  }

  /** Resolves to whether the edits are stored. After a failure they stay pending. */
  flushDraft(): Promise<boolean> {
    return this.enqueueOperation(async ({ automationId }) => {
      const { base, edits } = this;
      if (base === null || edits.length === 0) {
        return;
      }
      const stored = await (automationId === null
        ? this.service.createAutomation(applyEdits(base, edits))
        : this.service.updateAutomation(automationId, current =>
            applyEdits(current, edits),
          ));
      this.base = stored;
      this.edits = this.edits.slice(edits.length);
      this.publishState({
        automationId: stored.id,
        isDeleted: false,
        error: null,
      });
    });
  }

  discardDraft(): void {
    this.edits = [];
    this.publishState({ error: null });
  }

  closeDraft(): Promise<boolean> {
    this.scheduler.cancelSave();
    return this.flushDraft();
  }

  /** Operations run one at a time, so a load never returns a version that holds pending edits. */
  private enqueueOperation(
    operation: (state: DraftState) => Promise<void>,
  ): Promise<boolean> {
    this.lastOperation = this.lastOperation.then(async () => {
      try {
        await operation(this.state.getValue());
        return true;
      } catch (error) {
        this.publishState({ error });
        return false;
      }
    });
    return this.lastOperation;
  }

  private publishState(changes: Partial<DraftState> = {}): void {
    this.state.setValue({
      ...this.state.getValue(),
      ...changes,
      content: this.base && applyEdits(this.base, this.edits),
      isDirty: this.edits.length > 0,
    });
  }
}
