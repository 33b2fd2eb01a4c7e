import type { FieldValue } from '../../models/fields';
import type { DataObject } from '../../models/records';
import type { WriteTransaction } from '../objects/WriteTransaction';
import type { UndoDirection } from './UndoStack';

export interface EditOptions {
  /**
   * Names the input that is being typed in. Consecutive edits with one key are
   * one undo step, and their saves are debounced.
   */
  coalesceKey?: string;
}

export type EditorOperation<Body> = (
  transaction: WriteTransaction,
  object: DataObject<Body>,
) => Promise<unknown>;

/**
 * The part of the editing session that editors use. An update changes the draft
 * synchronously, is saved automatically and can be undone. It must not mutate
 * its argument, and returns that argument to change nothing.
 */
export interface EditActions<Body = unknown> {
  /** Whether the session began with an object that was not stored. */
  readonly isNewObject: boolean;
  updateObject(
    applyUpdate: (object: DataObject<Body>) => DataObject<Body>,
    options?: EditOptions,
  ): void;
  updateBody(applyUpdate: (body: Body) => Body, options?: EditOptions): void;
  setField(key: string, value: FieldValue, options?: EditOptions): void;
  getState(): { canRedo: boolean };
  /** Returns the function that unsubscribes. */
  readonly subscribeToState: (listener: () => void) => () => void;
  applyUndoStep(direction: UndoDirection): Promise<void>;
  /** Saves pending edits now. Resolves to whether that succeeded, and never rejects. */
  flushDraft(): Promise<boolean>;
  /** Saves pending edits, and stores a new object even if it is untouched. */
  ensureStored(): Promise<void>;
  /**
   * Runs `operation` in one transaction, after the pending edits. The objects
   * that it saves are undone as one step. If it rejects, nothing has changed.
   * `coalesceKey` joins the steps of operations that each save one object.
   */
  runTransaction(
    operation: EditorOperation<Body>,
    options?: EditOptions,
  ): Promise<void>;
}
