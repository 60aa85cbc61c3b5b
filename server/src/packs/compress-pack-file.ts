import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { CHUNK_BYTE_COUNT, type PackFileInfo } from '@mining-claims/core/packs/manifest';

const gzipAsync = promisify(gzip);

/** The size of libuv's thread pool, on which zlib runs. */
const GZIP_CONCURRENCY = 4;

/** Writes one gzip member for each chunk, so that a phone can inflate any range of whole chunks. */
export async function compressPackFile(
  sqlitePath: string,
  outputPath: string,
): Promise<Pick<PackFileInfo, 'byteCount' | 'md5' | 'chunkByteCounts'>> {
  const hash = createHash('md5');
  const chunkByteCounts: number[] = [];
  let byteCount = 0;

  async function* generateMembers(): AsyncGenerator<Buffer> {
    // A read of a regular file fills its buffer, so only the last chunk is short.
    const highWaterMark = GZIP_CONCURRENCY * CHUNK_BYTE_COUNT;
    for await (const block of createReadStream(sqlitePath, { highWaterMark })) {
      hash.update(block);
      byteCount += block.length;
      const members: Promise<Buffer>[] = [];
      for (let offset = 0; offset < block.length; offset += CHUNK_BYTE_COUNT)
        members.push(gzipAsync(block.subarray(offset, offset + CHUNK_BYTE_COUNT)));
      for (const member of await Promise.all(members)) {
        chunkByteCounts.push(member.length);
        yield member;
      }
    }
  }

  await writeFile(outputPath, generateMembers(), { flush: true });
  return { byteCount, md5: hash.digest('hex'), chunkByteCounts };
}
