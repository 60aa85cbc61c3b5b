import path from 'node:path';
import { PROVINCE_CODES } from '@mining-claims/core/provinces/province-config';
import type { Logger } from 'pino';
import { SettingsError } from '../settings';
import { listSources } from './list-sources';

const URL_VARIABLE_PREFIX = 'SOURCE_URL_';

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
  /** Keeps the latest edition of each archive that several sources share. */
  downloadDirectory?: string;
}

/** `on-claims` is set by `SOURCE_URL_ON_CLAIMS`. */
export function getUrlVariableName(sourceId: string): string {
  return URL_VARIABLE_PREFIX + sourceId.toUpperCase().replaceAll('-', '_');
}

/** A misspelt ID would otherwise be ignored, and its source skipped or read from the wrong place. */
function assertKnownNames(names: string[], knownNames: string[], description: string): void {
  const unknownNames = names.filter((name) => !knownNames.includes(name));
  if (unknownNames.length > 0)
    throw new SettingsError(
      `${description} names no source: ${unknownNames.join(', ')}. The IDs are in docs/data-sources.md`,
    );
}

export function readSourceAccess(environment: NodeJS.ProcessEnv, logger: Logger): SourceAccess {
  const sources = PROVINCE_CODES.flatMap(listSources);
  const sourceIds = sources.map(({ id }) => id);
  const permittedIds = (environment.PERMITTED_SOURCE_IDS ?? '').split(/[\s,]+/).filter(Boolean);
  assertKnownNames(permittedIds, sourceIds, 'PERMITTED_SOURCE_IDS');
  assertKnownNames(
    Object.keys(environment).filter((name) => name.startsWith(URL_VARIABLE_PREFIX)),
    sourceIds.map(getUrlVariableName),
    'This variable',
  );

  const unpermittedSourceIds = sources
    .filter(({ id, needsPermission }) => needsPermission && !permittedIds.includes(id))
    .map(({ id }) => id);
  if (unpermittedSourceIds.length > 0)
    logger.warn(
      { unpermittedSourceIds },
      "These sources need the publisher's permission, and are skipped until they are in PERMITTED_SOURCE_IDS",
    );

  return {
    downloadDirectory:
      environment.DATA_DIRECTORY && path.resolve(environment.DATA_DIRECTORY, 'downloads'),
    resolveUrl: (publisherUrl) => publisherUrl,
    isPermitted: (sourceId) => permittedIds.includes(sourceId),
    getOperatorUrl: (sourceId) => environment[getUrlVariableName(sourceId)]?.trim() || undefined,
  };
}
