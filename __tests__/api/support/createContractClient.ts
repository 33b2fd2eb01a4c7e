import { randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';
import { ApiClient } from '../../../src/api/ApiClient';
import type { SyncRecord } from '../../../src/api/types';
import { createServerConnection } from '../../../src/platform/ServerConnection';
import { waitUntil } from '../../support/waitUntil';

// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });

export function createRecord(overrides: Partial<SyncRecord> = {}): SyncRecord {
  const { deviceId = randomUUID(), updatedAt = 100 } = overrides;
  return {
    kind: 'object',
    id: randomUUID(),
    updatedAt,
    deletedAt: null,
    revisionId: randomUUID(),
    deviceId,
    versionVector: { [deviceId]: updatedAt },
    payload: '"first"',
    ...overrides,
  };
}

/** The app's own client, with a new e-mail address. */
export function createContractClient(url: string) {
  const api = new ApiClient(createServerConnection(url));
  const email = `${randomUUID()}@example.com`;

  async function requestCode(address = email) {
    const { requestId } = await api.postJson('/auth/request', {
      email: address,
    });
    const response = await fetch(`${url}/dev/mail/latest?email=${email}`);
    const { code, linkToken } = await response.json();
    return { requestId, code, linkToken };
  }

  async function signIn(address = email) {
    const { requestId, code } = await requestCode(address);
    const { token, user } = await api.postJson('/auth/verify', {
      requestId,
      code,
    });
    const session = { token, onUnauthorized: async () => {} };

    async function openSocket() {
      const handlers = {
        onOpen: jest.fn(),
        onMessage: jest.fn(),
        onClose: jest.fn(),
      };
      api.openUpdateSocket(session, handlers);
      await waitUntil(() => handlers.onMessage.mock.calls.length === 1);
      handlers.onMessage.mockClear();
      return handlers;
    }

    function getTopic(name: string) {
      const options = { session, pathParameters: { name } };
      return {
        pushMessage: (value: string) =>
          api.postJson('/topics/{name}/push', { value }, options),
        shrinkTopic: (retainCount: number) =>
          api.postJson('/topics/{name}/shrink', { retainCount }, options),
        async fetchValues(limit?: number) {
          const { messages } = await api.postJson(
            '/topics/{name}/fetch',
            { limit },
            options,
          );
          return messages.map(({ value }) => value);
        },
      };
    }

    return {
      api,
      user,
      session,
      openSocket,
      getTopic,
      syncRecords: (records: SyncRecord[] = [], cursor: string | null = null) =>
        api.postJson('/sync', { cursor, records }, { session }),
      uploadMedia: (assetKey: string, bytes: Uint8Array) =>
        api.uploadMedia(assetKey, bytes, { session }),
      downloadMedia: async (assetKey: string) => [
        ...(await api.downloadMedia(assetKey, { session })),
      ],
    };
  }

  return { api, email, requestCode, signIn };
}
