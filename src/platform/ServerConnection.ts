import type { AxiosAdapter } from 'axios';

export interface SocketHandlers {
  onOpen(): void;
  onMessage(): void;
  /** Also called when the socket fails to open. */
  onClose(): void;
}

export interface Socket {
  send(message: string): void;
  close(): void;
}

/** How the app reaches its server. */
export interface ServerConnection {
  url: string;
  /** Defaults to the runtime's HTTP stack. */
  httpAdapter?: AxiosAdapter;
  openSocket(path: string, handlers: SocketHandlers): Socket;
}

export function createServerConnection(url: string): ServerConnection {
  const socketBaseUrl = url.replace(/^http/, 'ws').replace(/\/$/, '');
  return {
    url,
    openSocket(path, { onOpen, onMessage, onClose }) {
      const socket = new WebSocket(socketBaseUrl + path);
      socket.onopen = onOpen;
      socket.onmessage = onMessage;
      socket.onclose = onClose;
      return {
        send: message => socket.send(message),
        close() {
          // React Native on Android ignores `close` while the socket connects.
          socket.onopen = () => socket.close();
          socket.close();
        },
      };
    },
  };
}
