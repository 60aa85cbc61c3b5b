import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import pRetry from 'p-retry';
import { z } from 'zod';
import type { ByteStream } from './files/decode-text';
import type { RequestPolicy } from './source-access';
import { getErrorMessage, SourceError, TransientSourceError } from './source-error';
import type { ReadSourceOptions } from './source-reader';

const DEFAULT_POLICY: RequestPolicy = {
  // British Columbia's gateway takes 60 s to answer 504.
  timeoutMilliseconds: 90_000,
  retryCount: 5,
  sleep: (milliseconds, signal) => sleep(milliseconds, undefined, { signal }),
};
const FIRST_RETRY_DELAY_MILLISECONDS = 2_000;
const MAX_RETRY_DELAY_MILLISECONDS = 300_000;
/** Socrata answers 202 while it prepares a result. Every 5xx status is transient too. */
const TRANSIENT_STATUSES = [202, 408, 429];
const EXCERPT_LENGTH = 300;

export interface SourceRequest {
  /** The publisher's URL. */
  url: string;
  method?: 'GET' | 'HEAD' | 'POST';
  body?: URLSearchParams;
}

export function withQuery(url: string, parameters: Record<string, string>): string {
  const result = new URL(url);
  for (const [name, value] of Object.entries(parameters)) result.searchParams.set(name, value);
  return result.href;
}

function getPolicy({ sourceAccess }: ReadSourceOptions): RequestPolicy {
  return { ...DEFAULT_POLICY, ...sourceAccess.requestPolicy };
}

/** Leaves out the query, which is long and may hold the operator's token. */
export function describeUrl(url: string): string {
  return url.replace(/\?.*/, '');
}

/** Returns the start of a reply's text, without markup. */
export function getExcerpt(body: string): string {
  const plainText = body.slice(0, 10_000).replace(/<[^<>]*>/g, ' ');
  return plainText.replace(/\s+/g, ' ').trim().slice(0, EXCERPT_LENGTH);
}

function readRetryAfterMilliseconds(headers: Headers): number | null {
  const value = headers.get('retry-after') ?? headers.get('ratelimit-reset');
  if (value === null) return null;
  const milliseconds = /^\d+$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - Date.parse(headers.get('date') ?? '');
  return Number.isNaN(milliseconds) ? null : milliseconds;
}

function createStatusError(url: string, response: Response, body: string): SourceError {
  const message = `${describeUrl(url)} answered HTTP ${response.status}: ${getExcerpt(body)}`;
  if (response.status < 500 && !TRANSIENT_STATUSES.includes(response.status))
    return new SourceError(message);
  const error = new TransientSourceError(message);
  error.retryAfterMilliseconds = readRetryAfterMilliseconds(response.headers);
  return error;
}

/** Sends `request` once, and passes a reply with status 200 to `readBody`. */
export async function requestSource<Result>(
  { url, ...init }: SourceRequest,
  options: ReadSourceOptions,
  readBody: (body: ByteStream, headers: Headers) => Promise<Result>,
): Promise<Result> {
  const resolvedUrl = options.sourceAccess.resolveUrl(url);
  const { timeoutMilliseconds } = getPolicy(options);
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(new Error(`no data for ${timeoutMilliseconds} ms`)),
    timeoutMilliseconds,
  );
  async function* streamBody(response: Response): ByteStream {
    for await (const chunk of response.body ?? []) {
      timer.refresh();
      yield chunk;
    }
  }

  try {
    const signal = AbortSignal.any([
      controller.signal,
      ...(options.signal ? [options.signal] : []),
    ]);
    const response = await fetch(resolvedUrl, { ...init, signal });
    const body = streamBody(response);
    if (response.status !== 200) throw createStatusError(url, response, await text(body));
    return await readBody(body, response.headers);
  } catch (error) {
    options.signal?.throwIfAborted();
    if (error instanceof SourceError) throw error;
    throw new TransientSourceError(
      `The request to ${describeUrl(url)} failed: ${getErrorMessage(error)}`,
    );
  } finally {
    clearTimeout(timer);
  }
}

/** Ignores `Content-Type`, because servers send JSON as `text/plain`. */
export function requestJson(request: SourceRequest, options: ReadSourceOptions): Promise<unknown> {
  return requestSource(request, options, async (body) => {
    const bodyText = await text(body);
    try {
      return JSON.parse(bodyText) as unknown;
    } catch {
      throw new TransientSourceError(
        `${describeUrl(request.url)} answered with incomplete or no JSON: ${getExcerpt(bodyText)}`,
      );
    }
  });
}

/** Servers under load answer HTTP 200 with other content, so a mismatch is transient. */
export function parseReply<Schema extends z.ZodType>(
  schema: Schema,
  reply: unknown,
  url: string,
): z.output<Schema> {
  const result = schema.safeParse(reply);
  if (result.success) return result.data;
  throw new TransientSourceError(
    `${describeUrl(url)} gave an unexpected reply (${z.prettifyError(result.error)}): ${getExcerpt(JSON.stringify(reply))}`,
  );
}

/** Repeats `attempt` after a `TransientSourceError`, with exponential backoff. It counts from 1. */
export function retryRequest<Result>(
  options: ReadSourceOptions,
  attempt: (attemptNumber: number) => Promise<Result>,
): Promise<Result> {
  const policy = getPolicy(options);
  return pRetry(attempt, {
    retries: policy.retryCount,
    // The wait is in onFailedAttempt, where the server's Retry-After is known.
    minTimeout: 0,
    shouldRetry: ({ error }) => error instanceof TransientSourceError,
    async onFailedAttempt({ error, attemptNumber, retriesLeft }) {
      if (!(error instanceof TransientSourceError) || retriesLeft === 0) return;
      const backoff = FIRST_RETRY_DELAY_MILLISECONDS * 2 ** (attemptNumber - 1);
      const delay = Math.max(backoff, error.retryAfterMilliseconds ?? 0);
      await policy.sleep(Math.min(delay, MAX_RETRY_DELAY_MILLISECONDS), options.signal);
    },
  });
}

/** Halves the page on each retry, because an oversized page fails every time. */
export function getAttemptPageSize(pageSize: number, attemptNumber: number): number {
  return Math.ceil(pageSize / 2 ** (attemptNumber - 1));
}
