import {
  CHUNK_BYTE_COUNT,
  sumByteCounts,
  type PackFileInfo,
} from '@mining-claims/core/packs/manifest';
import type { PackStorage } from '../platform/pack-storage';
import { getPackFileName } from './pack-state';

/** About 1 MB compressed. A download that stops loses the parts that were in transit. */
const CHUNKS_PER_PART = 4;

/** Consecutive gzip members of `file`. They are one range request, and one file until inflated. */
export interface PackPart {
  file: PackFileInfo;
  fileName: string;
  firstChunkIndex: number;
  chunkByteCounts: number[];
  /** The part's position and size in the compressed file. */
  offset: number;
  byteCount: number;
}

export function listParts(file: PackFileInfo): PackPart[] {
  const partCount = Math.ceil(file.chunkByteCounts.length / CHUNKS_PER_PART);
  return Array.from({ length: partCount }, (_, partIndex) => {
    const firstChunkIndex = partIndex * CHUNKS_PER_PART;
    const chunkByteCounts = file.chunkByteCounts.slice(
      firstChunkIndex,
      firstChunkIndex + CHUNKS_PER_PART,
    );
    return {
      file,
      fileName: `${getPackFileName(file)}.${partIndex}.part`,
      firstChunkIndex,
      chunkByteCounts,
      offset: sumByteCounts(file.chunkByteCounts.slice(0, firstChunkIndex)),
      byteCount: sumByteCounts(chunkByteCounts),
    };
  });
}

export function countPartBytes(parts: PackPart[]): number {
  return sumByteCounts(parts.map(({ byteCount }) => byteCount));
}

/** Returns the size that the SQLite file has once `part` and those before it are inflated. */
function getInflatedEnd({ file, firstChunkIndex }: PackPart): number {
  return Math.min(file.byteCount, (firstChunkIndex + CHUNKS_PER_PART) * CHUNK_BYTE_COUNT);
}

/** Lists, in order, the parts whose content is not yet in the SQLite files. */
export async function listUninflatedParts(
  packStorage: PackStorage,
  files: PackFileInfo[],
): Promise<PackPart[]> {
  const parts: PackPart[] = [];
  for (const file of files) {
    const savedByteCount = await packStorage.getByteCount(getPackFileName(file));
    parts.push(...listParts(file).filter((part) => getInflatedEnd(part) > savedByteCount));
  }
  return parts;
}

/** Returns those of `parts` whose file is absent or incomplete. */
export async function listMissingParts(
  packStorage: PackStorage,
  parts: PackPart[],
): Promise<PackPart[]> {
  const savedByteCounts = await Promise.all(
    parts.map(({ fileName }) => packStorage.getByteCount(fileName)),
  );
  return parts.filter(({ byteCount }, index) => savedByteCounts[index] !== byteCount);
}
