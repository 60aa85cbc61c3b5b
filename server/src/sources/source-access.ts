import type { Logger } from 'pino';

/** Where sources are read from, and which of them the operator may use. */
export interface SourceAccess {
  /** Maps a publisher's URL to the URL to request. Production returns it unchanged. */
  resolveUrl(publisherUrl: string): string;
  isPermitted(sourceId: string): boolean;
}

export const readSourceAccess: (
  environment: NodeJS.ProcessEnv,
  logger: Logger,
) => SourceAccess = () => ({ resolveUrl: (url) => url, isPermitted: () => false });
