import { setFieldValue, type FieldValue } from '../../models/fields';
import { getOwnValue, isJsonEqual } from '../../models/json';
import { listAssetKeys } from '../../models/objectAssets';
import type { DataObject } from '../../models/records';
import type { Clock } from '../../platform/Clock';
import type { DraftWriter, WriteOperation } from './DraftWriter';
import type { EditActions, EditOptions, EditorOperation } from './EditActions';
import { mergeObjects } from './mergeObjects';
import {
  applyChange,
  recordChanges,
  saveChanges,
  type ObjectChange,
} from './objectChanges';
import { SaveScheduler } from './SaveScheduler';
import { UndoneRows } from './UndoneRows';
import { UndoStack, type UndoDirection } from './UndoStack';

export interface SessionState {
  /** The draft. Null while loading, and when the object does not exist. */
  object: DataObject | null;
  isLoading: boolean;
  isStored: boolean;
  isDirty: boolean;
  /** Why the last load or save failed, or null. */
  error: unknown;
  canUndo: boolean;
  canRedo: boolean;
}

/**
 * One visit to the editor of one object. Edits change a draft in memory.
 * Saving, undoing and receiving an external write are all three-way merges, so
 * none of them overwrites a change that it does not know about.
 */
export class EditingSession implements EditActions {
  readonly isNewObject: boolean;
  readonly undoneRows = new UndoneRows();

  private readonly writer: DraftWriter;
  private readonly clock: Clock;
  private readonly undoStack = new UndoStack();
  private readonly scheduler = new SaveScheduler(() => this.saveDraft());
  private readonly listeners = new Set<() => void>();
  private state: SessionState;
  private base: DataObject | null = null;
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(writer: DraftWriter, clock: Clock, newObject: DataObject | null) {
    this.writer = writer;
    this.clock = clock;
    this.isNewObject = newObject !== null;
    this.state = {
      object: newObject,
      isLoading: newObject === null,
      isStored: false,
      // The user typed this title on the previous screen, so it counts as an edit.
      isDirty: Boolean(newObject?.title),
      error: null,
      canUndo: false,
      canRedo: false,
    };
  }

  readonly getState = (): SessionState => this.state;

  readonly subscribeToState = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Merges the stored object into the draft. A failure is reported in the state. */
  loadObject(): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.isNewObject && this.base === null) {
        return;
      }
      const stored = await this.writer.readObject();
      if (stored === null) {
        this.setState({
          object: null,
          isLoading: false,
          isDirty: false,
          error: null,
        });
      } else {
        const { isDirty, error } = this.state;
        this.rebaseDraft(this.base, stored, { error: isDirty ? error : null });
      }
    }).catch(error => this.setState({ isLoading: false, error }));
  }

  updateObject(
    applyUpdate: (object: DataObject) => DataObject,
    { coalesceKey }: EditOptions = {},
  ): void {
    const before = this.getDraft();
    const after = applyUpdate(before);
    if (after === before) {
      return;
    }
    this.recordUndoStep([{ before, after }], coalesceKey);
    this.setState({ object: after, isDirty: true });
    this.scheduler.scheduleSave(coalesceKey);
  }

  updateBody(
    applyUpdate: (body: unknown) => unknown,
    options?: EditOptions,
  ): void {
    this.updateObject(object => {
      const body = applyUpdate(object.body);
      return body === object.body ? object : { ...object, body };
    }, options);
  }

  setField(key: string, value: FieldValue, options?: EditOptions): void {
    this.updateObject(
      object =>
        isJsonEqual(getOwnValue(object.fields, key), value)
          ? object
          : { ...object, fields: setFieldValue(object.fields, key, value) },
      options,
    );
  }

  flushDraft(): Promise<boolean> {
    this.scheduler.cancelSave();
    return this.saveDraft();
  }

  ensureStored(): Promise<void> {
    return this.enqueueTask(() => this.commitDraft());
  }

  runTransaction(
    operation: EditorOperation<unknown>,
    { coalesceKey }: EditOptions = {},
  ): Promise<void> {
    return this.enqueueTask(async () => {
      let changes: ObjectChange[] = [];
      await this.commitDraft(async transaction => {
        const object = await transaction.getLiveObject(this.getDraft().id);
        changes = await recordChanges(transaction, () =>
          operation(transaction, object),
        );
      });
      if (changes.length > 0) {
        this.recordUndoStep(changes, coalesceKey);
        this.setState({});
      }
    });
  }

  /** Rejects, and keeps the step, when it cannot be stored, as at a free limit. */
  applyUndoStep(direction: UndoDirection): Promise<void> {
    return this.enqueueTask(async () => {
      const step = this.undoStack.peekStep(direction);
      if (step === undefined) {
        return;
      }
      const draft = this.getDraft();
      if (step.length === 1 && step[0].after.id === draft.id) {
        // This needs no database, so it also undoes an edit that cannot be saved.
        this.setState({ object: applyChange(draft, step[0]), isDirty: true });
        this.scheduler.scheduleSave();
      } else {
        await this.commitDraft(transaction => saveChanges(transaction, step));
        this.undoneRows.recordStep(direction, step);
      }
      this.undoStack.completeStep(direction, step);
      this.setState({});
    });
  }

  /** The images of the draft and of the undo history, including those of queued edits. */
  async listAssetKeys(): Promise<string[]> {
    await this.queueTail;
    return this.undoStack
      .listObjects()
      .concat(this.state.object ?? [])
      .flatMap(listAssetKeys);
  }

  /** Abandons the edits that are not stored. */
  discardDraft(): void {
    this.setState({
      object: this.base ?? this.state.object,
      isDirty: false,
      error: null,
    });
  }

  private recordUndoStep(changes: ObjectChange[], coalesceKey?: string): void {
    if (coalesceKey !== undefined && changes.length === 1) {
      this.undoStack.recordTyping(
        changes[0],
        coalesceKey,
        this.clock.getTime(),
      );
    } else {
      this.undoStack.recordChanges(changes);
    }
  }

  private async saveDraft(): Promise<boolean> {
    try {
      await this.enqueueTask(async () => {
        if (this.state.isDirty) {
          await this.commitDraft();
        }
      });
      return true;
    } catch (error) {
      this.setState({ error });
      return false;
    }
  }

  private async commitDraft(operation?: WriteOperation): Promise<void> {
    const object = this.getDraft();
    const stored = await this.writer.commitDraft(
      { base: this.base, object, isDirty: this.state.isDirty },
      operation,
    );
    // The user may have typed more while the transaction ran.
    this.rebaseDraft(object, stored, {
      isDirty: this.state.object !== object,
      error: null,
    });
  }

  private rebaseDraft(
    ancestor: DataObject | null,
    stored: DataObject,
    update: Partial<SessionState>,
  ): void {
    const draft = this.state.object;
    const object =
      ancestor && draft ? mergeObjects(ancestor, draft, stored) : stored;
    this.base = stored;
    this.setState({ ...update, object, isLoading: false, isStored: true });
  }

  private getDraft(): DataObject {
    if (this.state.object === null) {
      throw new Error(
        `Session has no object: isLoading=${this.state.isLoading}`,
      );
    }
    return this.state.object;
  }

  /** Loads and commits run one at a time, because each replaces `base`. */
  private enqueueTask(task: () => Promise<void>): Promise<void> {
    const result = this.queueTail.then(task);
    this.queueTail = result.catch(() => undefined);
    return result;
  }

  /** An unchanged state is not published, so that editing another object does not render the screen. */
  private setState(update: Partial<SessionState>): void {
    const state = {
      ...this.state,
      ...update,
      canUndo: this.undoStack.peekStep('undo') !== undefined,
      canRedo: this.undoStack.peekStep('redo') !== undefined,
    };
    const keys = Object.keys(state) as (keyof SessionState)[];
    if (keys.some(key => state[key] !== this.state[key])) {
      this.state = state;
      this.listeners.forEach(listener => listener());
    }
  }
}
