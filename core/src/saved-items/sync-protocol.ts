import { z } from 'zod';
import { revisionSchema } from './revision';
import { idSchema, type SavedItem } from './saved-item';

export const PUSH_BATCH_SIZE = 100;
export const PULL_PAGE_SIZE = 250;

export const pushRequestSchema = z.object({
  revisions: z
    .array(
      revisionSchema.refine(
        ({ id, item }) => item === null || item.id === id,
        'item.id must equal id',
      ),
    )
    .max(PUSH_BATCH_SIZE)
    .refine(
      (revisions) => new Set(revisions.map(({ id }) => id)).size === revisions.length,
      'each id must occur once',
    ),
});

const pushResultSchema = z.discriminatedUnion('status', [
  z.object({
    /** The server holds the pushed revision. */
    status: z.literal('stored'),
    id: idSchema,
    /** The photos that the item lists and the server has no file for. */
    missingPhotoIds: z.array(idSchema),
  }),
  z.object({
    /** The server's `revision` is not the pushed one, nor one of its ancestors. */
    status: z.literal('outdated'),
    id: idSchema,
    revision: revisionSchema,
  }),
  z.object({
    status: z.literal('refused'),
    id: idSchema,
    reason: z.enum(['limit_reached', 'pro_required', 'quota_exceeded']),
  }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushResponseSchema = z.object({ results: z.array(pushResultSchema) });

export const pullResponseSchema = z.object({
  revisions: z.array(revisionSchema),
  /** Pass it as `after` to get the next changes. */
  cursor: z.int(),
  hasMore: z.boolean(),
  /** Changes when the server may have lost revisions. A cursor of another epoch is invalid. */
  epoch: z.string(),
});

export interface PhotoAddress {
  userId: string;
  kind: SavedItem['kind'];
  itemId: string;
  photoId: string;
}

/** The path of a photo's file under the server's media directory, and of its URL under `/media`. */
export function getMediaKey({ userId, kind, itemId, photoId }: PhotoAddress): string {
  return kind === 'work-entry'
    ? `receipts/${userId}/${itemId}.jpg`
    : `notes/${userId}/${itemId}/${photoId}.jpg`;
}

/** A replaced receipt keeps its key, so its URL also names the photo. */
export function getMediaUrlPath(address: PhotoAddress): string {
  const query = address.kind === 'work-entry' ? `?photoId=${address.photoId}` : '';
  return `/media/${getMediaKey(address)}${query}`;
}
