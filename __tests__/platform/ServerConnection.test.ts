import { createServerConnection } from '../../src/platform/ServerConnection';

/** Closes a socket while it connects, then opens it regardless, as Android does. */
function openClosedSocket() {
  const webSocket = { close: jest.fn(), onopen: () => {} };
  Object.assign(globalThis, { WebSocket: jest.fn(() => webSocket) });
  const handlers = {
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose: jest.fn(),
  };
  createServerConnection('https://api.example.com')
    .openSocket('/sync/updates', handlers)
    .close();
  webSocket.close.mockClear();
  webSocket.onopen();
  return { webSocket, handlers };
}

test('closes a socket that opens after it was closed', () => {
  const { webSocket } = openClosedSocket();

  expect(webSocket.close).toHaveBeenCalledTimes(1);
});

test('does not report the opening of a closed socket', () => {
  const { handlers } = openClosedSocket();

  expect(handlers.onOpen).not.toHaveBeenCalled();
});
