import { mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { describeUrl, requestSource, retryRequest } from '../request-source';
import type { SourceLocation, SourceRow } from '../source-definition';
import { getErrorMessage, SourceError, TransientSourceError } from '../source-error';
import type { ReadSourceOptions, SourceReader } from '../source-reader';
import { openDownloadCache } from './download-cache';
import { detectFormat, readFileRows, type FileOptions } from './read-file';

type FileLocation = Extract<SourceLocation, { protocol: 'file' }>;

function isHttpUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

async function getLocalFingerprint(filePath: string): Promise<string> {
  const stats = await stat(filePath).catch((error: unknown) => {
    throw new SourceError(`Cannot read ${filePath}: ${getErrorMessage(error)}`);
  });
  if (!stats.isFile()) throw new SourceError(`${filePath} is not a file`);
  return `${stats.mtimeMs} ${stats.size}`;
}

/** Null also when the host refuses HEAD: the download then reports any real failure. */
async function getRemoteFingerprint(
  url: string,
  options: ReadSourceOptions,
): Promise<string | null> {
  try {
    return await requestSource(
      { url, method: 'HEAD' },
      options,
      async (_body, headers) => headers.get('etag') ?? headers.get('last-modified'),
    );
  } catch (error) {
    if (error instanceof SourceError) return null;
    throw error;
  }
}

/** Downloads before parsing, so that a lost connection is retried without repeating rows. */
async function downloadFile(
  url: string,
  directory: string,
  options: ReadSourceOptions,
): Promise<string> {
  const filePath = path.join(directory, 'download');
  await retryRequest(options, async () => {
    await requestSource({ url }, options, (body) => writeFile(filePath, body));
    if (['markup', 'empty'].includes(await detectFormat(filePath)))
      throw new TransientSourceError(`${describeUrl(url)} answered with a web page or no data`);
  });
  return filePath;
}

async function* readBatches(
  { url, memberPattern, encoding }: FileLocation,
  fingerprint: string | null,
  options: ReadSourceOptions,
  onMember: FileOptions['onMember'],
): AsyncGenerator<SourceRow[]> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'mining-claims-source-'));
  const { isTable } = options;
  const fileOptions = { memberPattern, encoding, isTable, temporaryDirectory, onMember };
  const { downloadDirectory } = options.sourceAccess;
  // Several sources are members of one large archive, which is downloaded once for all of them.
  const cache =
    isHttpUrl(url) && memberPattern && downloadDirectory && fingerprint
      ? openDownloadCache(downloadDirectory, url, fingerprint)
      : null;
  try {
    const startDownload = (): Promise<string> => downloadFile(url, temporaryDirectory, options);
    const filePath = isHttpUrl(url)
      ? await (cache?.getFile(startDownload) ?? startDownload())
      : url;
    yield* readFileRows(filePath, fileOptions);
  } catch (error) {
    await cache?.clear();
    options.signal?.throwIfAborted();
    if (error instanceof SourceError) throw error;
    throw new SourceError(
      `${describeUrl(url)} cannot be read, and may be truncated or damaged: ${getErrorMessage(error)}`,
      { cause: error },
    );
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

export async function openFile(
  location: FileLocation,
  options: ReadSourceOptions,
): Promise<SourceReader> {
  const { url } = location;
  const fingerprint = isHttpUrl(url)
    ? await getRemoteFingerprint(url, options)
    : await getLocalFingerprint(url);
  let archiveDate: CalendarDate | null = null;
  return {
    rowCount: null,
    fields: null,
    fingerprint,
    readBatches: () =>
      readBatches(location, fingerprint, options, (member) => {
        archiveDate = member.modifiedDate;
      }),
    getArchiveDate: () => archiveDate,
  };
}
