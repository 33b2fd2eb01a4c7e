import type { components, paths } from './schema';

type JsonContent<Body> = { content: { 'application/json': Body } };

export type RequestBody<Path extends keyof paths> = paths[Path] extends {
  post: { requestBody: JsonContent<infer Body> };
}
  ? Body
  : never;

export type ResponseBody<Path extends keyof paths> = paths[Path] extends {
  post: { responses: { 200: JsonContent<infer Body> } };
}
  ? Body
  : never;

export type TopicPath = Extract<keyof paths, `/topics/${string}`>;

export type CatalogueResponse = components['schemas']['CatalogueResponse'];
export type ErrorResponse = components['schemas']['ErrorResponse'];
export type SignInResult = ResponseBody<'/auth/verify'>;
export type User = SignInResult['user'];
export type SyncRequest = RequestBody<'/sync'>;
export type SyncResponse = ResponseBody<'/sync'>;
export type SyncRecord = SyncRequest['records'][number];
export type RejectedRecord = SyncResponse['rejectedRecords'][number];
