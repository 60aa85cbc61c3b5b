import { ApiError } from '@mining-claims/core/api/api-error';
import { idSchema } from '@mining-claims/core/saved-items/saved-item';
import type { PhotoAddress } from '@mining-claims/core/saved-items/sync-protocol';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { ApiServer } from '../http/api-server';
import { requireOwner } from '../saved-items/require-owner';
import { MAX_PHOTO_BYTES, readPhoto, writePhoto, type MediaDependencies } from './photo-files';

const NOTE_PHOTO_URL = '/media/notes/:userId/:itemId/:photoId.jpg';
const RECEIPT_URL = '/media/receipts/:userId/:itemId.jpg';

const notePhotoSchema = {
  params: z.object({ userId: idSchema, itemId: idSchema, photoId: idSchema }),
};
const receiptSchema = {
  params: z.object({ userId: idSchema, itemId: idSchema }),
  querystring: z.object({ photoId: idSchema }),
};

// Reading needs no Pro, so that photos stay readable after it lapses.
const DOWNLOAD_OPTIONS = { config: { access: 'account' }, onRequest: requireOwner } as const;
const UPLOAD_OPTIONS = {
  config: { access: 'pro' },
  onRequest: requireOwner,
  bodyLimit: MAX_PHOTO_BYTES,
} as const;

export function registerMediaRoutes(server: ApiServer, dependencies: MediaDependencies): void {
  async function sendPhoto(address: PhotoAddress, reply: FastifyReply): Promise<FastifyReply> {
    const bytes = await readPhoto(dependencies, address);
    if (!bytes)
      throw new ApiError(404, 'photo_not_found', `No file has photoId ${address.photoId}`);
    // The app keeps its own copy, which it deletes with the account.
    return reply.type('image/jpeg').header('cache-control', 'no-store').send(bytes);
  }

  async function receivePhoto(
    address: PhotoAddress,
    body: unknown,
    reply: FastifyReply,
  ): Promise<FastifyReply> {
    if (!Buffer.isBuffer(body))
      throw new ApiError(415, 'invalid_image', 'Content-Type must be image/jpeg');
    await writePhoto(dependencies, address, body);
    return reply.status(204).send();
  }

  server.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  server.get(
    NOTE_PHOTO_URL,
    { ...DOWNLOAD_OPTIONS, schema: { summary: 'A photo of a note', ...notePhotoSchema } },
    ({ params }, reply) => sendPhoto({ ...params, kind: 'note' }, reply),
  );
  server.put(
    NOTE_PHOTO_URL,
    {
      ...UPLOAD_OPTIONS,
      schema: { summary: 'Stores a JPEG that the note lists', ...notePhotoSchema },
    },
    ({ params, body }, reply) => receivePhoto({ ...params, kind: 'note' }, body, reply),
  );
  server.get(
    RECEIPT_URL,
    { ...DOWNLOAD_OPTIONS, schema: { summary: 'The receipt of a work entry', ...receiptSchema } },
    ({ params, query }, reply) => sendPhoto({ ...params, ...query, kind: 'work-entry' }, reply),
  );
  server.put(
    RECEIPT_URL,
    {
      ...UPLOAD_OPTIONS,
      schema: { summary: 'Stores the JPEG that the work entry lists', ...receiptSchema },
    },
    ({ params, query, body }, reply) =>
      receivePhoto({ ...params, ...query, kind: 'work-entry' }, body, reply),
  );
}
