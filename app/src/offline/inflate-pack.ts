import { inflateChunk } from '@mining-claims/core/packs/inflate-chunk';
import {
  CHUNK_BYTE_COUNT,
  countDownloadBytes,
  type PackFileInfo,
} from '@mining-claims/core/packs/manifest';
import type { PackStorage } from '../platform/pack-storage';
import { DownloadError, type DownloadTask } from './downloads';
import { countPartBytes, listUninflatedParts, type PackPart } from './pack-parts';
import { getPackFileName } from './pack-state';

/** Inflation is synchronous, so touches and renders are handled only between chunks. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Deletes the part's file, also when it is damaged, so that a retry downloads it again. */
async function inflatePart(packStorage: PackStorage, part: PackPart): Promise<void> {
  const { file, fileName, firstChunkIndex, chunkByteCounts } = part;
  const bytes = await packStorage.readBytes(fileName);
  let offset = 0;
  for (const [index, byteCount] of chunkByteCounts.entries()) {
    const chunkIndex = firstChunkIndex + index;
    const chunk = inflateChunk(file, chunkIndex, bytes.subarray(offset, offset + byteCount));
    if (!chunk) {
      await packStorage.deleteFile(fileName);
      throw new DownloadError('corrupt', `Chunk ${chunkIndex} in ${fileName} is damaged`);
    }
    await packStorage.writeBytes(getPackFileName(file), chunkIndex * CHUNK_BYTE_COUNT, chunk);
    offset += byteCount;
    await yieldToEventLoop();
  }
  await packStorage.deleteFile(fileName);
}

async function verifyFile(packStorage: PackStorage, file: PackFileInfo): Promise<void> {
  const fileName = getPackFileName(file);
  const md5 = await packStorage.computeMd5(fileName);
  if (md5 === file.md5) return;
  await packStorage.deleteFile(fileName);
  throw new DownloadError('corrupt', `The MD5 of ${fileName} must be ${file.md5}, received ${md5}`);
}

/** Turns the downloaded parts of `files` into verified SQLite files. Needs no connection. */
export async function inflatePack(
  packStorage: PackStorage,
  files: PackFileInfo[],
  { signal, reportProgress }: DownloadTask,
): Promise<void> {
  const totalByteCount = countDownloadBytes(files);
  const parts = await listUninflatedParts(packStorage, files);
  for (const [index, part] of parts.entries()) {
    if (signal.aborted) throw new Error(`The download was aborted before ${part.fileName}`);
    reportProgress(1 - countPartBytes(parts.slice(index)) / totalByteCount, 'installing');
    await inflatePart(packStorage, part);
  }
  reportProgress(1, 'installing');
  for (const file of files) await verifyFile(packStorage, file);
}
