import { rm } from 'node:fs/promises';
import { resolveMediaPath } from './photo-files';

/** Deletes every photo and receipt file of `userId`. Their rows cascade from `users`. */
export async function removeUserMedia(dataDirectory: string, userId: string): Promise<void> {
  for (const directory of [`notes/${userId}`, `receipts/${userId}`])
    await rm(resolveMediaPath(dataDirectory, directory), { recursive: true, force: true });
}
