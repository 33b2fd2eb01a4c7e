import type { ApiClient } from '../../api/ApiClient';
import { isApiError } from '../../api/ApiError';
import type { Session } from '../../api/HttpClient';
import type { SyncRequest } from '../../api/types';
import { yieldToEventLoop } from '../../models/operations';
import type { Socket } from '../../platform/ServerConnection';
import { getRetryDelay } from './backoff';
import {
  CursorResetError,
  type SyncPage,
  type SyncTransport,
} from './SyncTransport';

const MAX_RECONNECT_DELAY_MS = 60_000;

interface Prefetch {
  cursor: string;
  page: Promise<SyncPage>;
}

export class CloudTransport implements SyncTransport {
  private prefetch: Prefetch | null = null;

  constructor(
    private readonly apiClient: ApiClient,
    private readonly session: Session,
  ) {}

  async exchangeRecords(
    request: SyncRequest,
    signal: AbortSignal,
  ): Promise<SyncPage> {
    const { prefetch } = this;
    this.prefetch = null;
    if (request.records.length > 0) {
      return this.requestPage(request, signal);
    }
    const isPrefetched = prefetch?.cursor === request.cursor;
    const page = await (isPrefetched
      ? prefetch.page
      : this.requestPage(request, signal));
    if (page.hasMore) {
      await this.prefetchPage(page.cursor, signal);
    }
    // The server may have changed since a prefetch, so a run never ends with one.
    return { ...page, hasMore: page.hasMore || isPrefetched };
  }

  uploadAsset(
    assetKey: string,
    bytes: Uint8Array,
    signal: AbortSignal,
  ): Promise<void> {
    const { apiClient, session } = this;
    return apiClient.uploadMedia(assetKey, bytes, { session, signal });
  }

  async downloadAsset(
    assetKey: string,
    signal: AbortSignal,
  ): Promise<Uint8Array | null> {
    const { apiClient, session } = this;
    try {
      return await apiClient.downloadMedia(assetKey, { session, signal });
    } catch (error) {
      if (isApiError(error, 'notFound')) {
        return null;
      }
      throw error;
    }
  }

  subscribeToUpdates(listener: () => void): () => void {
    let socket: Socket;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;
    let isSubscribed = true;

    const openSocket = (): void => {
      socket = this.apiClient.openUpdateSocket(this.session, {
        // Commits made while the socket was closed sent no message.
        onOpen: listener,
        onMessage() {
          failureCount = 0;
          listener();
        },
        onClose() {
          if (isSubscribed) {
            failureCount += 1;
            const delayMs = getRetryDelay(failureCount, MAX_RECONNECT_DELAY_MS);
            timer = setTimeout(openSocket, delayMs);
          }
        },
      });
    };

    openSocket();
    return () => {
      isSubscribed = false;
      clearTimeout(timer);
      socket.close();
    };
  }

  /** Downloads the page after `cursor` while the caller stores the previous one. */
  private async prefetchPage(
    cursor: string,
    signal: AbortSignal,
  ): Promise<void> {
    const page = this.requestPage({ cursor, records: [] }, signal);
    // The exchange that uses the page reports its failure.
    page.catch(() => {});
    this.prefetch = { cursor, page };
    // Sends the request before the caller occupies the thread.
    await yieldToEventLoop();
  }

  private async requestPage(
    request: SyncRequest,
    signal: AbortSignal,
  ): Promise<SyncPage> {
    const { apiClient, session } = this;
    try {
      return await apiClient.postJson('/sync', request, { session, signal });
    } catch (error) {
      const isCursorReset =
        isApiError(error, 'conflict') &&
        error.code === 'cursor_reset' &&
        request.cursor !== null;
      throw isCursorReset ? new CursorResetError() : error;
    }
  }
}
