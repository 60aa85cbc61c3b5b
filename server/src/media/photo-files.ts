import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '@mining-claims/core/api/api-error';
import { getMediaKey, type PhotoAddress } from '@mining-claims/core/saved-items/sync-protocol';
import sharp from 'sharp';
import writeFileAtomic from 'write-file-atomic';
import type { Dependencies } from '../dependencies';
import { findRevisions, withUserLock } from '../saved-items/saved-item-repository';
import { hasMediaFile, storeMediaFile, sumMediaBytes } from './media-repository';

export const MAX_PHOTO_BYTES = 8 * 1024 * 1024;
const MEDIA_QUOTA_BYTES = 10 * 1024 ** 3;
const MAX_PHOTO_PIXELS = 4096 * 4096;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

export type MediaDependencies = Pick<Dependencies, 'database' | 'settings'>;

export function resolveMediaPath(dataDirectory: string, key: string): string {
  return path.join(dataDirectory, 'media', key);
}

async function isCompleteJpeg(bytes: Buffer): Promise<boolean> {
  // The signature keeps every other decoder away from uploaded bytes.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) return false;
  // Only decoding finds a truncated file, and decoding at a reduced size is the fastest.
  return sharp(bytes, { limitInputPixels: MAX_PHOTO_PIXELS, failOn: 'truncated' })
    .resize(64, 64, { fit: 'fill' })
    .raw()
    .toBuffer()
    .then(
      () => true,
      () => false,
    );
}

/** Stores a photo that the user's item already lists. Throws an `ApiError` when it is refused. */
export async function writePhoto(
  { database, settings }: MediaDependencies,
  address: PhotoAddress,
  bytes: Buffer,
): Promise<void> {
  if (!(await isCompleteJpeg(bytes)))
    throw new ApiError(
      415,
      'invalid_image',
      `The body must be a complete JPEG of at most ${MAX_PHOTO_PIXELS} pixels`,
    );

  const { userId, kind, itemId, photoId } = address;
  const key = getMediaKey(address);
  await withUserLock(database, userId, async (transaction) => {
    const [revision] = await findRevisions(transaction, userId, [itemId]);
    if (revision?.item?.kind !== kind || !revision.item.photoIds.includes(photoId))
      throw new ApiError(404, 'photo_not_listed', `No ${kind} ${itemId} lists photoId ${photoId}`);
    if ((await sumMediaBytes(transaction, userId, key)) + bytes.length > MEDIA_QUOTA_BYTES)
      throw new ApiError(
        413,
        'quota_exceeded',
        `An account holds at most ${MEDIA_QUOTA_BYTES} bytes of photos`,
      );

    await storeMediaFile(transaction, { userId, itemId, photoId, key, sizeBytes: bytes.length });
    const filePath = resolveMediaPath(settings.dataDirectory, key);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFileAtomic(filePath, bytes);
  });
}

/** Returns null when the photo is not uploaded, even if an earlier receipt has the same key. */
export async function readPhoto(
  { database, settings }: MediaDependencies,
  address: PhotoAddress,
): Promise<Buffer | null> {
  const key = getMediaKey(address);
  if (!(await hasMediaFile(database, key, address.photoId))) return null;
  return readFile(resolveMediaPath(settings.dataDirectory, key));
}
