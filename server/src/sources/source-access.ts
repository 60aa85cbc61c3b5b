import type { Logger } from 'pino';

export interface RequestPolicy {
  /** The longest wait for a reply's headers, or for the next part of its body. */
  timeoutMilliseconds: number;
  retryCount: number;
  /** Waits before a retry. */
  sleep(milliseconds: number, signal?: AbortSignal): Promise<void>;
}

/** Where sources are read from, and which of them the operator may use. */
export interface SourceAccess {
  /** Maps a publisher's URL to the URL to request. Production returns it unchanged. */
  resolveUrl(publisherUrl: string): string;
  isPermitted(sourceId: string): boolean;
  /** The URL or path that the operator gave for a source, in place of the publisher's. */
  getOperatorUrl?(sourceId: string): string | undefined;
  requestPolicy?: Partial<RequestPolicy>;
}

export const readSourceAccess: (
  environment: NodeJS.ProcessEnv,
  logger: Logger,
) => SourceAccess = () => ({ resolveUrl: (url) => url, isPermitted: () => false });
