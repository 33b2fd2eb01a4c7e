import {
  AxiosError,
  CanceledError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { REQUEST_TIMEOUT_MS } from '../../src/api/HttpClient';
import type {
  ServerConnection,
  Socket,
  SocketHandlers,
} from '../../src/platform/ServerConnection';
import type { MemoryServer } from './MemoryServer';
import { handleRequest } from './routes';

function waitForDelay(
  delayMs: number,
  { signal }: InternalAxiosRequestConfig,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener?.('abort', () => {
      clearTimeout(timer);
      reject(new CanceledError());
    });
  });
}

async function sendRequest(
  server: MemoryServer,
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  const { delayMs, isOffline } = server.getSwitches();
  if (isOffline) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  }
  const { status, body } = await handleRequest(server, {
    method: String(config.method).toUpperCase(),
    url: String(config.url),
    authorization: String(config.headers.get('Authorization')),
    contentType: String(config.headers.get('Content-Type')),
    body: Buffer.from(config.data ?? ''),
  });
  // A test of a timeout does not have to wait for it.
  if (delayMs >= REQUEST_TIMEOUT_MS) {
    throw new AxiosError('Timeout', AxiosError.ETIMEDOUT);
  }
  if (delayMs > 0) {
    await waitForDelay(delayMs, config);
  }
  const response = { status, statusText: '', headers: {}, config, data: body };
  if (status >= 400) {
    throw new AxiosError('Refused', undefined, config, undefined, response);
  }
  return response;
}

function openSocket(server: MemoryServer, handlers: SocketHandlers): Socket {
  const serverSocket: Socket = {
    send: handlers.onMessage,
    close: handlers.onClose,
  };
  let isClosed = false;
  Promise.resolve().then(() => {
    if (server.getSwitches().isOffline || isClosed) {
      handlers.onClose();
    } else {
      handlers.onOpen();
    }
  });
  return {
    send: message =>
      server.subscribeSocket(serverSocket, JSON.parse(message).token),
    close() {
      isClosed = true;
      server.unsubscribeSocket(serverSocket);
    },
  };
}

/** A connection that calls `server` directly, without a port. */
export function connectInProcess(
  server: MemoryServer,
): Required<ServerConnection> {
  return {
    url: 'http://server.invalid',
    httpAdapter: config => sendRequest(server, config),
    openSocket: (_path, handlers) => openSocket(server, handlers),
  };
}
