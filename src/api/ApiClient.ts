import type { CatalogueName } from '../models/catalogues';
import { isJsonObject } from '../models/json';
import type {
  ServerConnection,
  Socket,
  SocketHandlers,
} from '../platform/ServerConnection';
import { ApiError } from './ApiError';
import { HttpClient, type RequestOptions, type Session } from './HttpClient';
import { encodeFileField } from './multipart';
import type { paths } from './schema';
import type { CatalogueResponse, RequestBody, ResponseBody } from './types';

interface JsonRequestOptions extends RequestOptions {
  /** The values of the path's `{placeholders}`. */
  pathParameters?: Record<string, string>;
}

/** The server's routes. A failed request rejects with `ApiError`. */
export class ApiClient {
  private readonly httpClient: HttpClient;

  constructor(private readonly connection: ServerConnection) {
    this.httpClient = new HttpClient(connection);
  }

  async postJson<Path extends keyof paths>(
    path: Path,
    body: RequestBody<Path>,
    { pathParameters = {}, ...options }: JsonRequestOptions = {},
  ): Promise<ResponseBody<Path>> {
    const url = path.replace(/\{(\w+)\}/g, (_placeholder, key: string) =>
      encodeURIComponent(pathParameters[key]),
    );
    const responseBody = await this.httpClient.sendRequest<ResponseBody<Path>>(
      { method: 'POST', url, data: body },
      options,
    );
    // A proxy's page or a truncated body can arrive with status 200.
    if (!isJsonObject(responseBody)) {
      throw new ApiError('server');
    }
    return responseBody;
  }

  async deleteSession(session: Session): Promise<void> {
    await this.httpClient.sendRequest(
      { method: 'POST', url: '/auth/logout' satisfies keyof paths },
      { session },
    );
  }

  async deleteUser(session: Session): Promise<void> {
    await this.httpClient.sendRequest(
      { method: 'DELETE', url: '/me' satisfies keyof paths },
      { session },
    );
  }

  async uploadMedia(
    assetKey: string,
    bytes: Uint8Array,
    options: RequestOptions,
  ): Promise<void> {
    // The key is random and was created after the image, so the image cannot contain it.
    const { contentType, data } = encodeFileField(bytes, assetKey);
    await this.httpClient.sendRequest(
      {
        method: 'PUT',
        url: `/media/${assetKey}`,
        headers: { 'Content-Type': contentType },
        data,
      },
      options,
    );
  }

  downloadMedia(
    assetKey: string,
    options: RequestOptions,
  ): Promise<Uint8Array> {
    return this.downloadFile(`/media/${assetKey}`, options);
  }

  async downloadFile(
    path: string,
    options: RequestOptions = {},
  ): Promise<Uint8Array> {
    const buffer = await this.httpClient.sendRequest<ArrayBuffer>(
      { method: 'GET', url: path, responseType: 'arraybuffer' },
      options,
    );
    return new Uint8Array(buffer);
  }

  async getCatalogue(
    name: CatalogueName,
    session: Session,
  ): Promise<unknown[]> {
    const body = await this.httpClient.sendRequest<CatalogueResponse | null>(
      { method: 'GET', url: `/${name}` satisfies keyof paths },
      { session },
    );
    if (!Array.isArray(body?.entries)) {
      throw new ApiError('server');
    }
    return body.entries;
  }

  /** The server sends a message after each commit. The token is not in the URL, which proxies log. */
  openUpdateSocket({ token }: Session, handlers: SocketHandlers): Socket {
    const socket = this.connection.openSocket('/sync/updates', {
      ...handlers,
      onOpen() {
        socket.send(JSON.stringify({ token }));
        handlers.onOpen();
      },
    });
    return socket;
  }
}
