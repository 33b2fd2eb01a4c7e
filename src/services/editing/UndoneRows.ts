import { getTableId } from '../../models/objectTypes/table';
import type { DataObject } from '../../models/records';
import { hasSameContent } from '../../models/versions';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import type { DataStore } from '../objects/DataStore';
import { purgeRecords } from '../trash/purge';
import type { UndoDirection, UndoStep } from './UndoStack';

/**
 * The table rows whose creation a session has undone. Redo needs them in Trash
 * until the session closes. After that, one undone paste would leave thousands there.
 */
export class UndoneRows {
  private readonly createdRowsById = new Map<string, DataObject>();

  recordStep(direction: UndoDirection, step: UndoStep): void {
    for (const { before, after } of step) {
      const isDeletion = before.deletedAt === null && after.deletedAt !== null;
      if (direction === 'undo' && isDeletion && getTableId(before) !== null) {
        this.createdRowsById.set(before.id, before);
      } else if (after.deletedAt === null) {
        this.createdRowsById.delete(before.id);
      }
    }
  }

  /** A row that was edited outside the session stays in Trash. */
  async purgeRows(dataStore: DataStore): Promise<void> {
    const createdRowsById = new Map(this.createdRowsById);
    this.createdRowsById.clear();
    if (createdRowsById.size === 0) {
      return;
    }
    await dataStore.runWrite(async transaction => {
      const storedRows = await new ObjectRepository(transaction.sql).findByIds([
        ...createdRowsById.keys(),
      ]);
      const unchangedIds = storedRows
        .filter(row => {
          const createdRow = createdRowsById.get(row.id);
          return createdRow !== undefined && hasSameContent(createdRow, row);
        })
        .map(row => row.id);
      await purgeRecords(transaction, 'object', unchangedIds, 'allDevices');
    });
  }
}
