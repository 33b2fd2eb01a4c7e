import { addToGroup } from '../../../models/arrays';
import { getStoredRange } from '../../../models/eventRange';
import type { ObjectHeader } from '../../../models/records';
import type { EntryContent } from '../../../repositories/ImportedEventRepository';
import { getContentKey } from './listDifferences';

/** The events of the target calendar that have no mapping here, such as those that another device imported. */
export class UnmappedEvents {
  private readonly idsByContentKey = new Map<string, string[]>();

  constructor(events: readonly ObjectHeader[]) {
    for (const { id, title, fields } of events) {
      const range = getStoredRange(fields);
      if (range !== null) {
        const key = getContentKey({ title, ...range });
        addToGroup(this.idsByContentKey, key, id);
      }
    }
  }

  /** Returns the id of an event with the title and dates of `content`. No id is returned twice. */
  takeMatchingId(content: EntryContent): string | undefined {
    return this.idsByContentKey.get(getContentKey(content))?.shift();
  }
}
