import { z, ZodError } from 'zod';
import type { ErrorResponse, ResponseBody, User } from '../../src/api/types';
import { readCatalogue, readTutorialFile } from './content';
import { HttpError } from './HttpError';
import type { MemoryServer } from './MemoryServer';
import { purchaseRequestSchema } from './PurchaseStore';
import {
  codeRequestSchema,
  fetchRequestSchema,
  pushRequestSchema,
  shrinkRequestSchema,
  switchesSchema,
  syncRequestSchema,
  topicNameSchema,
  verifyRequestSchema,
} from './schemas';
import type { TopicStore } from './TopicStore';

const MEDIA_PATH = '/media/';
const TOPICS_PATH = '/topics/';
const TUTORIAL_FILES_PATH = '/tutorials/';

export interface ServerRequest {
  method: string;
  /** The path and the query string. */
  url: string;
  authorization: string;
  contentType: string;
  body: Buffer;
}

export interface ServerResponse {
  status: number;
  /** JSON text, the bytes of a file, or an empty string. */
  body: string | Uint8Array;
}

function parseBody<Body>(
  schema: z.ZodType<Body>,
  request: ServerRequest,
): Body {
  return schema.parse(JSON.parse(request.body.toString()));
}

async function parseFileField({
  body,
  contentType,
}: ServerRequest): Promise<Uint8Array> {
  const headers = { 'Content-Type': contentType };
  const form = await new Response(new Uint8Array(body), { headers }).formData();
  // React Native's global `FormData` type hides Node's.
  const file = (form as unknown as Map<string, Blob | string>).get('file');
  if (!file || typeof file === 'string') {
    throw new HttpError(422, 'invalid_request');
  }
  return new Uint8Array(await file.arrayBuffer());
}

function verifySignIn(
  server: MemoryServer,
  request: ServerRequest,
): ResponseBody<'/auth/verify'> {
  const email = server.signInStore.verifyRequest(
    parseBody(verifyRequestSchema, request),
  );
  return {
    user: server.getOrCreateAccount(email).user,
    token: server.createSession(email),
  };
}

function recordPurchase(
  server: MemoryServer,
  user: User,
  request: ServerRequest,
): ResponseBody<'/purchases'> {
  const response = server.purchaseStore.recordPurchase(
    user,
    parseBody(purchaseRequestSchema, request),
  );
  server.notifySockets(user.email);
  return response;
}

function routeTopicRequest(store: TopicStore, request: ServerRequest): unknown {
  const [encodedName, action] = request.url
    .slice(TOPICS_PATH.length)
    .split('/');
  const name = topicNameSchema.parse(decodeURIComponent(encodedName));
  switch (`${request.method} ${action}`) {
    case 'POST push':
      return store.pushMessage(
        name,
        parseBody(pushRequestSchema, request).value,
      );
    case 'POST fetch':
      return store.fetchMessages(
        name,
        parseBody(fetchRequestSchema, request).limit,
      );
    case 'POST shrink':
      return store.shrinkTopic(
        name,
        parseBody(shrinkRequestSchema, request).retainCount,
      );
    default:
      throw new HttpError(404, 'not_found');
  }
}

async function routeAccountRequest(
  server: MemoryServer,
  request: ServerRequest,
): Promise<unknown> {
  const { method, url, authorization } = request;
  const token = authorization.replace('Bearer ', '');
  const account = server.authenticateToken(token);
  if (url.startsWith(MEDIA_PATH)) {
    const assetKey = z.guid().parse(url.slice(MEDIA_PATH.length));
    return method === 'PUT'
      ? account.storeMedia(assetKey, await parseFileField(request))
      : account.getMedia(assetKey);
  }
  if (url.startsWith(TOPICS_PATH)) {
    return routeTopicRequest(account.topicStore, request);
  }
  switch (`${method} ${url}`) {
    case 'POST /sync':
      return account.syncRecords(parseBody(syncRequestSchema, request));
    case 'POST /purchases':
      return recordPurchase(server, account.user, request);
    case 'POST /auth/logout':
      return server.deleteSession(token);
    case 'GET /templates':
      return readCatalogue('templates');
    case 'GET /tutorials':
      return readCatalogue('tutorials');
    case 'GET /me':
      return account.user;
    case 'DELETE /me':
      return server.deleteAccount(account.user.email);
    default:
      throw new HttpError(404, 'not_found');
  }
}

/** The switches do not affect these routes. */
export function isControlUrl(url: string): boolean {
  return url === '/health' || url.startsWith('/dev/');
}

async function routeRequest(
  server: MemoryServer,
  request: ServerRequest,
): Promise<unknown> {
  const { refusalStatus } = server.getSwitches();
  if (refusalStatus !== null && !isControlUrl(request.url)) {
    throw new HttpError(refusalStatus, 'refused_by_switch');
  }
  const [path, query] = request.url.split('?');
  if (request.method === 'GET' && path.startsWith(TUTORIAL_FILES_PATH)) {
    return readTutorialFile(path);
  }
  switch (`${request.method} ${path}`) {
    case 'GET /health':
      return { status: 'ok' };
    case 'GET /dev/mail/latest':
      return server.signInStore.getLatestMail(
        new URLSearchParams(query).get('email'),
      );
    case 'GET /dev/switches':
      return server.getSwitches();
    case 'PATCH /dev/switches':
      server.setSwitches(parseBody(switchesSchema.partial(), request));
      return server.getSwitches();
    case 'POST /auth/request':
      return {
        requestId: server.signInStore.createRequest(
          parseBody(codeRequestSchema, request).email,
        ),
      };
    case 'POST /auth/verify':
      return verifySignIn(server, request);
    default:
      return routeAccountRequest(server, request);
  }
}

function createErrorResponse(
  status: number,
  { code, message }: ErrorResponse,
): ServerResponse {
  return { status, body: JSON.stringify({ code, message }) };
}

export async function handleRequest(
  server: MemoryServer,
  request: ServerRequest,
): Promise<ServerResponse> {
  try {
    const result = await routeRequest(server, request);
    if (result === undefined) {
      return { status: 204, body: '' };
    }
    return {
      status: 200,
      body: result instanceof Uint8Array ? result : JSON.stringify(result),
    };
  } catch (error) {
    if (error instanceof HttpError) {
      return createErrorResponse(error.status, error);
    }
    if (error instanceof ZodError || error instanceof SyntaxError) {
      return createErrorResponse(422, {
        code: 'invalid_request',
        message: error.message,
      });
    }
    return createErrorResponse(500, {
      code: 'internal_server_error',
      message: String(error),
    });
  }
}
