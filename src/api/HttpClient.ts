import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { OperationCancelledError } from '../models/operations';
import type { ServerConnection } from '../platform/ServerConnection';
import { ApiError, convertToApiError } from './ApiError';

/** It counts time without progress, so that a large transfer can finish on a slow network. */
export const REQUEST_TIMEOUT_MS = 20_000;

export interface Session {
  token: string;
  /** Called when the server refuses `token`, before the request rejects. */
  onUnauthorized(): Promise<void>;
}

export interface RequestOptions {
  session?: Session;
  signal?: AbortSignal;
}

export class HttpClient {
  private readonly client: AxiosInstance;

  constructor({ url, httpAdapter }: ServerConnection) {
    this.client = axios.create({
      baseURL: url,
      adapter: httpAdapter,
      transitional: { clarifyTimeoutError: true },
    });
  }

  /** Rejects with `ApiError`, or with `OperationCancelledError` once `signal` is aborted. */
  async sendRequest<Body>(
    config: AxiosRequestConfig,
    { session, signal }: RequestOptions,
  ): Promise<Body> {
    const authorization = session && {
      Authorization: `Bearer ${session.token}`,
    };
    try {
      return await this.sendWithTimeout<Body>(
        { ...config, headers: { ...config.headers, ...authorization } },
        signal,
      );
    } catch (error) {
      if (signal?.aborted) {
        throw new OperationCancelledError();
      }
      if (axios.isCancel(error)) {
        throw new ApiError('timeout');
      }
      if (!axios.isAxiosError(error)) {
        throw error;
      }
      const apiError = convertToApiError(error);
      if (apiError.kind === 'unauthorized') {
        await session?.onUnauthorized();
      }
      throw apiError;
    }
  }

  private async sendWithTimeout<Body>(
    config: AxiosRequestConfig,
    signal?: AbortSignal,
  ): Promise<Body> {
    if (signal?.aborted) {
      throw new OperationCancelledError();
    }
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isSettled = false;

    // axios throttles progress events, so one can arrive after the response.
    function restartTimer(): void {
      clearTimeout(timer);
      if (!isSettled) {
        timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
      }
    }

    restartTimer();
    signal?.addEventListener('abort', abortRequest);
    try {
      const response = await this.client.request<Body>({
        ...config,
        signal: controller.signal,
        onUploadProgress: restartTimer,
        onDownloadProgress: restartTimer,
      });
      return response.data;
    } finally {
      isSettled = true;
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }
}
