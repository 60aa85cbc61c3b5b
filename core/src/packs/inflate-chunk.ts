import { gunzipSync } from 'fflate';
import { CHUNK_BYTE_COUNT, type PackFileInfo } from './manifest';

/** Returns null when `bytes` is not a gzip member of the size that `file` gives for `chunkIndex`. */
export function inflateChunk(
  file: PackFileInfo,
  chunkIndex: number,
  bytes: Uint8Array,
): Uint8Array | null {
  if (bytes.length !== file.chunkByteCounts[chunkIndex]) return null;
  const byteCount = Math.min(CHUNK_BYTE_COUNT, file.byteCount - chunkIndex * CHUNK_BYTE_COUNT);
  try {
    // Without `out`, fflate allocates whatever size a damaged trailer states.
    const chunk = gunzipSync(bytes, { out: new Uint8Array(byteCount) });
    return chunk.length === byteCount ? chunk : null;
  } catch {
    return null;
  }
}
