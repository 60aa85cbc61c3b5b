import { ApiError, apiErrorBodySchema } from '@mining-claims/core/api/api-error';
import type { z } from 'zod';
import type { PlatformServices } from '../platform/platform-services';

const DEFAULT_TIMEOUT_MS = 15_000;

/** The server was not reached, did not answer in time, or answered with something other than JSON. */
export class NetworkError extends Error {}

export interface Authenticator {
  getAccessToken(): string | null;
  /** Called once after a 401 for `rejectedToken`. Returns null when the user must sign in again. */
  refreshAccessToken(rejectedToken: string): Promise<string | null>;
}

export interface RequestOptions {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
  /** Sent in place of a JSON `body`. */
  file?: { bytes: Uint8Array; mimeType: string };
  headers?: Record<string, string>;
  /** Aborting it rejects the request with a `NetworkError`. */
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Sends no token and never refreshes one. */
  isAnonymous?: boolean;
}

export interface ApiClient {
  /** Throws `ApiError` or `NetworkError`. An empty response is parsed as `null`. */
  request<Result>(
    path: string,
    responseSchema: z.ZodType<Result>,
    options?: RequestOptions,
  ): Promise<Result>;
  /** Like `request`, for a response that is a file. */
  requestBytes(path: string, options?: RequestOptions): Promise<Uint8Array>;
}

type ContentReader = (response: Response) => Promise<unknown>;

async function readJson(response: Response): Promise<unknown> {
  const text = await response.text();
  return text === '' ? null : JSON.parse(text);
}

/** On Android, Expo's `fetch` resolves with a partial body after a dropped connection or an abort. */
async function readBytes(response: Response): Promise<Uint8Array> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const contentLength = Number(response.headers.get('content-length'));
  if (!response.headers.has('content-encoding') && bytes.length < contentLength)
    throw new Error(`Received ${bytes.length} of ${contentLength} bytes`);
  return bytes;
}

function buildQueryString(query: RequestOptions['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined || value === null ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

export function createApiClient(
  { apiUrl, fetch }: Pick<PlatformServices, 'apiUrl' | 'fetch'>,
  authenticator: Authenticator,
): ApiClient {
  async function sendRequest(
    path: string,
    options: RequestOptions,
    token: string | null,
    readContent: ContentReader,
  ): Promise<{ status: number; content: unknown }> {
    const { method = 'GET', query, body, file, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timeout = setTimeout(abortRequest, timeoutMs);
    if (signal?.aborted) abortRequest();
    signal?.addEventListener('abort', abortRequest);
    const headers = { ...options.headers };
    if (token !== null) headers.authorization = `Bearer ${token}`;
    if (body !== undefined) headers['content-type'] = 'application/json';
    if (file) headers['content-type'] = file.mimeType;
    try {
      const response = await fetch(apiUrl + path + buildQueryString(query), {
        method,
        headers,
        body: file ? (file.bytes as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
        signal: controller.signal,
      });
      const { status } = response;
      return { status, content: await (status < 400 ? readContent : readJson)(response) };
    } catch (cause) {
      throw new NetworkError(`${method} ${path} got no readable response`, { cause });
    } finally {
      clearTimeout(timeout);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  async function requestContent(
    path: string,
    options: RequestOptions,
    readContent: ContentReader,
  ): Promise<unknown> {
    const token = options.isAnonymous ? null : authenticator.getAccessToken();
    let response = await sendRequest(path, options, token, readContent);
    if (response.status === 401 && token !== null) {
      const refreshedToken = await authenticator.refreshAccessToken(token);
      if (refreshedToken !== null)
        response = await sendRequest(path, options, refreshedToken, readContent);
    }
    if (response.status >= 400) {
      const { code, message } = apiErrorBodySchema
        .catch({ code: 'http_error', message: `${path} answered ${response.status}` })
        .parse(response.content);
      throw new ApiError(response.status, code, message);
    }
    return response.content;
  }

  return {
    request: async (path, responseSchema, options = {}) =>
      responseSchema.parse(await requestContent(path, options, readJson)),
    requestBytes: async (path, options = {}) =>
      (await requestContent(path, options, readBytes)) as Uint8Array,
  };
}
