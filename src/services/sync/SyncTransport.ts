import type { SyncRequest, SyncResponse } from '../../api/types';

/**
 * Every page's `missingAssetKeys` is the complete list, because it replaces the upload queue.
 * Only a transport with an account knows the entitlement.
 */
export type SyncPage = Omit<SyncResponse, 'entitlement'> &
  Partial<Pick<SyncResponse, 'entitlement'>>;

/** The destination no longer holds what the cursor says it does, as after a restore from backup. */
export class CursorResetError extends Error {
  constructor() {
    super('Sync cursor is unknown to the destination');
  }
}

/** A destination that devices exchange records and images through. */
export interface SyncTransport {
  /** Stores the request's records durably, and returns one page of the changes after its cursor. */
  exchangeRecords(request: SyncRequest, signal: AbortSignal): Promise<SyncPage>;
  uploadAsset(
    assetKey: string,
    bytes: Uint8Array,
    signal: AbortSignal,
  ): Promise<void>;
  /** Resolves to null while no device has uploaded the image. */
  downloadAsset(
    assetKey: string,
    signal: AbortSignal,
  ): Promise<Uint8Array | null>;
  /** Calls `listener` when there may be changes to pull. Returns the function that unsubscribes it. */
  subscribeToUpdates(listener: () => void): () => void;
}

/** `signal` is aborted when the account, the sync mode or the directory changes. */
export interface SyncConnection {
  transport: SyncTransport;
  signal: AbortSignal;
}
