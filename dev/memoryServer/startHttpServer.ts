import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer as readBuffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocketServer, type WebSocket } from 'ws';
import type { MemoryServer } from './MemoryServer';
import { handleRequest, isControlUrl } from './routes';

const LOOPBACK_HOST = '127.0.0.1';
const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?$/;

export interface HttpServerHandle {
  url: string;
  stopServer(): Promise<void>;
}

async function serveRequest(
  server: MemoryServer,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { method = '', url = '', headers } = request;
  if (headers.origin && PREVIEW_ORIGIN_PATTERN.test(headers.origin)) {
    response.setHeader('Access-Control-Allow-Origin', headers.origin);
    response.setHeader('Access-Control-Allow-Methods', '*');
    response.setHeader('Access-Control-Allow-Headers', 'Authorization, *');
  }
  if (method === 'OPTIONS') {
    response.writeHead(204).end();
    return;
  }
  const switches = isControlUrl(url) ? null : server.getSwitches();
  if (switches?.isOffline) {
    response.destroy();
    return;
  }
  const { status, body } = await handleRequest(server, {
    method,
    url,
    authorization: headers.authorization ?? '',
    contentType: headers['content-type'] ?? '',
    body: await readBuffer(request),
  });
  await sleep(switches?.delayMs, undefined, { ref: false });
  const contentType =
    typeof body === 'string' ? 'application/json' : 'application/octet-stream';
  response.writeHead(status, { 'Content-Type': contentType }).end(body);
}

function serveSocket(server: MemoryServer, socket: WebSocket): void {
  socket.once('message', message => {
    try {
      server.subscribeSocket(socket, JSON.parse(String(message)).token);
    } catch {
      socket.close();
    }
  });
  socket.on('error', () => socket.terminate());
  socket.on('close', () => server.unsubscribeSocket(socket));
}

/** Serves `server` on the loopback interface. Port 0 selects an unused port. */
export async function startHttpServer(
  server: MemoryServer,
  port = 0,
): Promise<HttpServerHandle> {
  const httpServer = createServer((request, response) => {
    // Reading the body fails when the client aborts the request.
    serveRequest(server, request, response).catch(() => response.destroy());
  });
  await once(httpServer.listen(port, LOOPBACK_HOST), 'listening');
  const socketServer = new WebSocketServer({
    server: httpServer,
    path: '/sync/updates',
  });
  socketServer.on('connection', socket => serveSocket(server, socket));

  return {
    url: `http://${LOOPBACK_HOST}:${
      (httpServer.address() as AddressInfo).port
    }`,
    async stopServer() {
      socketServer.clients.forEach(socket => socket.terminate());
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
