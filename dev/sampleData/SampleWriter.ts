import { addDays, getLocalDay } from '../../src/models/dates';
import type { MarkdownBody } from '../../src/models/objectTypes/markdownBody';
import { listInlineLinks } from '../../src/models/inlineLinks';
import type { StoreImage } from '../../src/services/assets/AssetService';
import {
  buildObject,
  type NewObjectInput,
} from '../../src/services/objects/recordFactory';
import type { WriteTransaction } from '../../src/services/objects/WriteTransaction';

export type SampleUniverseName = 'Studio' | 'Japan trip' | 'Piano practice';

export interface SampleIds {
  universeIds: Record<SampleUniverseName, string>;
  /** By title. Sample titles are unique. */
  objectIds: Record<string, string>;
}

interface SampleObject extends Omit<NewObjectInput, 'universeId' | 'typeId'> {
  title: string;
  isPinned?: boolean;
}

/** Writes the samples of all areas in one transaction. Areas refer to earlier objects by title. */
export class SampleWriter {
  readonly transaction: WriteTransaction;
  readonly ids: SampleIds;
  readonly storeImage: StoreImage;

  constructor(
    transaction: WriteTransaction,
    universeIds: SampleIds['universeIds'],
    storeImage: StoreImage,
  ) {
    this.storeImage = storeImage;
    this.transaction = transaction;
    this.ids = { universeIds, objectIds: {} };
  }

  async addObjects(
    universeName: SampleUniverseName,
    typeId: string,
    samples: readonly SampleObject[],
  ): Promise<void> {
    const universeId = this.ids.universeIds[universeName];
    const objects = await this.transaction.saveObjects(
      samples.map(({ isPinned = false, ...input }) => ({
        ...buildObject(this.transaction.createBaseRecord(), {
          ...input,
          universeId,
          typeId,
        }),
        isPinned,
      })),
    );
    for (const { title, id } of objects) {
      this.ids.objectIds[title] = id;
    }
  }

  getObjectId(title: string): string {
    const objectId = this.ids.objectIds[title];
    if (objectId === undefined) {
      throw new Error(`Sample object not found: title=${title}`);
    }
    return objectId;
  }

  /** Returns the local calendar day `dayOffset` days from today. */
  getDay(dayOffset: number): string {
    return addDays(getLocalDay(this.transaction.currentTime), dayOffset);
  }

  /** `localTime` has the form `14:00`. */
  getInstant(dayOffset: number, localTime: string): string {
    return new Date(`${this.getDay(dayOffset)}T${localTime}`).toISOString();
  }

  /** Binds each `[[Title]]` to the sample object of that title. */
  createMarkdownBody(...lines: string[]): MarkdownBody {
    const text = lines.join('\n');
    const links = listInlineLinks(text).map(({ target }) => ({
      target,
      objectId: this.getObjectId(target),
    }));
    return { text, links, images: [] };
  }
}
