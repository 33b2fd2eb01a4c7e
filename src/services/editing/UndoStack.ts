import { isJsonEqual } from '../../models/json';
import type { DataObject } from '../../models/records';
import { invertChange, type ObjectChange } from './objectChanges';

const MAX_STEP_COUNT = 100;
/** A longer pause in typing starts a new step. */
export const COALESCE_INTERVAL_MS = 1500;

export type UndoDirection = 'undo' | 'redo';

/** The changes that undoing, or redoing, one action applies. */
export type UndoStep = ObjectChange[];

interface LastEdit extends ObjectChange {
  coalesceKey: string;
  time: number;
}

/** A save changes only `updatedAt`. Any other difference is an external write, which no step may include. */
function isSameDraft(left: DataObject, right: DataObject): boolean {
  const keys = Object.keys(left) as (keyof DataObject)[];
  return keys.every(
    key => key === 'updatedAt' || isJsonEqual(left[key], right[key]),
  );
}

export class UndoStack {
  private readonly steps: Record<UndoDirection, UndoStep[]> = {
    undo: [],
    redo: [],
  };
  private lastEdit: LastEdit | null = null;

  peekStep(direction: UndoDirection): UndoStep | undefined {
    return this.steps[direction].at(-1);
  }

  /** Every version of an object that undoing or redoing can restore. */
  listObjects(): DataObject[] {
    return [...this.steps.undo, ...this.steps.redo]
      .flat()
      .flatMap(({ before, after }) => [before, after]);
  }

  recordChanges(changes: readonly ObjectChange[]): void {
    this.steps.undo = [...this.steps.undo, changes.map(invertChange)].slice(
      -MAX_STEP_COUNT,
    );
    this.steps.redo = [];
    this.lastEdit = null;
  }

  /** Extends the last step when it has the same `coalesceKey` and is recent. */
  recordTyping(change: ObjectChange, coalesceKey: string, time: number): void {
    const { lastEdit } = this;
    let { before } = change;
    if (
      lastEdit?.coalesceKey === coalesceKey &&
      time - lastEdit.time < COALESCE_INTERVAL_MS &&
      isSameDraft(lastEdit.after, before)
    ) {
      before = lastEdit.before;
      this.steps.undo.pop();
    }
    this.recordChanges([{ before, after: change.after }]);
    this.lastEdit = { coalesceKey, time, before, after: change.after };
  }

  /** Moves a step that has been applied to the opposite stack. */
  completeStep(direction: UndoDirection, step: UndoStep): void {
    this.steps[direction] = this.steps[direction].filter(
      candidate => candidate !== step,
    );
    this.steps[direction === 'undo' ? 'redo' : 'undo'].push(
      step.map(invertChange),
    );
    this.lastEdit = null;
  }
}
