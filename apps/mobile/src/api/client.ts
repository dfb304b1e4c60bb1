import { type AxiosError, type AxiosInstance, create, isAxiosError } from 'axios';

import { ApiError, type ApiFailure } from './api-error';
import type { Method, PathOf, RequestOptions, ResponseBody } from './operations';
import type { paths } from './schema';
import type { ErrorResponse } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiClient {
  /** Calls an operation of openapi.json. Rejects with an `ApiError`. */
  sendRequest: <M extends Method, P extends PathOf<M>>(
    method: M,
    pathTemplate: P,
    options?: RequestOptions<paths[P][M]>,
  ) => Promise<ResponseBody<paths[P][M]>>;
}

interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | null;
  onSessionEnded: (token: string) => Promise<void>;
}

interface UntypedRequestOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

function classifyError({ response }: AxiosError<Partial<ErrorResponse> | undefined>): ApiFailure {
  if (!response) return { kind: 'offline' };
  const error = response.data?.error;
  if (response.status >= 500 || !error?.code) return { kind: 'unavailable' };
  const retryAfterSeconds = Number(response.headers['retry-after']) || undefined;
  return { kind: 'rejected', status: response.status, retryAfterSeconds, ...error };
}

export function createApiClient({
  baseUrl,
  getToken,
  onSessionEnded,
}: ApiClientOptions): ApiClient {
  // Created at the first request, so that Welcome does not wait for axios to load.
  let instance: AxiosInstance | undefined;

  async function sendRequest(
    method: Method,
    pathTemplate: string,
    { path = {}, query, body }: UntypedRequestOptions = {},
  ): Promise<unknown> {
    const token = getToken();
    // Android reports axios's own timeout as a network error, so a signal enforces the deadline.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), REQUEST_TIMEOUT_MS);
    try {
      instance ??= create({ baseURL: baseUrl });
      const response = await instance.request<unknown>({
        method,
        url: pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
          encodeURIComponent(String(path[name])),
        ),
        params: query,
        data: body,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal: deadline.signal,
      });
      return response.data;
    } catch (error) {
      if (deadline.signal.aborted) throw new ApiError({ kind: 'timeout' });
      if (!isAxiosError<ErrorResponse>(error)) throw error;
      const failure = classifyError(error);
      if (token && failure.kind === 'rejected' && failure.code === 'unauthenticated') {
        await onSessionEnded(token);
      }
      throw new ApiError(failure);
    } finally {
      clearTimeout(timer);
    }
  }

  return { sendRequest: sendRequest as ApiClient['sendRequest'] };
}
