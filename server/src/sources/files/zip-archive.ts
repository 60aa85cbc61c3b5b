import { pipeline, type Readable } from 'node:stream';
import { promisify } from 'node:util';
import { crc32, createInflateRaw } from 'node:zlib';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import yauzl, { type Entry, type Options, type ZipFile, type ZipFileOptions } from 'yauzl';
import { getErrorMessage, SourceError } from '../source-error';
import type { ByteStream } from './decode-text';

export interface ZipMember {
  /** The path inside the archive. */
  name: string;
  /** The member's modification date, in UTC. */
  modifiedDate: CalendarDate;
  readBytes(): ByteStream;
}

export interface ZipArchive {
  members: ZipMember[];
  close(): void;
}

const openZipFile = promisify<string, Options, ZipFile>(yauzl.open);

/** Each chunk is a round trip to the thread pool, and yauzl's own inflater has chunks of 16 KB. */
const INFLATE_CHUNK_BYTES = 256 * 1024;

async function openEntry(zipFile: ZipFile, entry: Entry): Promise<Readable> {
  const openStream = promisify<Entry, ZipFileOptions, Readable>(
    zipFile.openReadStream.bind(zipFile),
  );
  const decompress = entry.isCompressed() ? false : null;
  const stream = await openStream(entry, { decompress, decrypt: null, start: null, end: null });
  if (!entry.isCompressed()) return stream;
  // An error also destroys the last stream, so it reaches the reader without the callback.
  return pipeline(stream, createInflateRaw({ chunkSize: INFLATE_CHUNK_BYTES }), () => undefined);
}

/** yauzl does not check a member's checksum. */
async function* readEntry(zipFile: ZipFile, entry: Entry): ByteStream {
  const stream = await openEntry(zipFile, entry);
  let checksum = 0;
  let byteCount = 0;
  for await (const chunk of stream as AsyncIterable<Buffer>) {
    checksum = crc32(chunk, checksum);
    byteCount += chunk.length;
    if (byteCount > entry.uncompressedSize)
      throw new SourceError(`${entry.fileName} is damaged: it exceeds its declared size`);
    yield chunk;
  }
  if (checksum !== entry.crc32)
    throw new SourceError(`${entry.fileName} is damaged: its CRC-32 does not match`);
}

function listEntries(zipFile: ZipFile): Promise<Entry[]> {
  return new Promise((resolve, reject) => {
    const entries: Entry[] = [];
    zipFile.on('entry', (entry: Entry) => {
      entries.push(entry);
      zipFile.readEntry();
    });
    zipFile.on('end', () => resolve(entries)).on('error', reject);
    zipFile.readEntry();
  });
}

/** Leaves out the resource forks that macOS adds, which have the names of real members. */
export async function openZipArchive(filePath: string): Promise<ZipArchive> {
  let zipFile: ZipFile | undefined;
  try {
    const openFile = await openZipFile(filePath, { lazyEntries: true, autoClose: false });
    zipFile = openFile;
    const members = (await listEntries(openFile))
      .filter(({ fileName }) => !fileName.startsWith('__MACOSX/'))
      .map((entry) => ({
        name: entry.fileName,
        modifiedDate: entry.getLastModDate().toISOString().slice(0, 10),
        readBytes: () => readEntry(openFile, entry),
      }));
    return { members, close: () => openFile.close() };
  } catch (error) {
    zipFile?.close();
    throw new SourceError(`The ZIP archive is truncated or damaged: ${getErrorMessage(error)}`);
  }
}
