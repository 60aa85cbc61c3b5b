import { rm } from 'node:fs/promises';
import path from 'node:path';

/** Deletes every photo and receipt file of `userId`. Their rows cascade from `users`. */
export async function removeUserMedia(dataDirectory: string, userId: string): Promise<void> {
  for (const directory of ['notes', 'receipts'])
    await rm(path.join(dataDirectory, 'media', directory, userId), {
      recursive: true,
      force: true,
    });
}
