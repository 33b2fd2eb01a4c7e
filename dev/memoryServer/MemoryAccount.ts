import { randomUUID } from 'node:crypto';
import type { SyncRequest, SyncResponse, User } from '../../src/api/types';
import { UserFacingError } from '../../src/models/errors';
import { assertValidImage } from '../../src/services/assets/imageValidation';
import { HttpError } from './HttpError';
import { RecordStore } from './RecordStore';
import { TopicStore } from './TopicStore';

export class MemoryAccount {
  readonly user: User;
  readonly recordStore: RecordStore;
  readonly topicStore = new TopicStore(() => this.recordStore.isOverQuota);
  readonly media = new Map<string, Uint8Array>();

  constructor(email: string, private readonly onCommit: () => void) {
    this.user = {
      id: randomUUID(),
      email,
      entitlement: 'free',
      createdAt: new Date().toISOString(),
    };
    this.recordStore = new RecordStore(onCommit);
  }

  syncRecords(request: SyncRequest): SyncResponse {
    const page = this.recordStore.exchangeRecords(request);
    const usedKeys = new Set(
      this.recordStore.listRecords().flatMap(({ assetKeys = [] }) => assetKeys),
    );
    return {
      ...page,
      missingAssetKeys: [...usedKeys].filter(key => !this.media.has(key)),
      entitlement: this.user.entitlement,
    };
  }

  storeMedia(assetKey: string, bytes: Uint8Array): void {
    try {
      assertValidImage(bytes);
    } catch (error) {
      throw error instanceof UserFacingError &&
        error.messageKey === 'assets.imageTooLarge'
        ? new HttpError(413, 'content_too_large')
        : new HttpError(415, 'unsupported_media_type');
    }
    if (this.media.has(assetKey)) {
      return;
    }
    if (this.recordStore.isOverQuota) {
      throw new HttpError(413, 'quota_exceeded');
    }
    this.media.set(assetKey, bytes);
    this.onCommit();
  }

  getMedia(assetKey: string): Uint8Array {
    const bytes = this.media.get(assetKey);
    if (bytes === undefined) {
      throw new HttpError(404, 'not_found');
    }
    return bytes;
  }
}
