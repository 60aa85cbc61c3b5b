import { idSchema } from '@mining-claims/core/saved-items/saved-item';
import {
  PULL_PAGE_SIZE,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@mining-claims/core/saved-items/sync-protocol';
import { z } from 'zod';
import { getRequestUser, loadUser } from '../accounts/access';
import { getDatabaseEpoch } from '../database/database-epoch';
import type { Dependencies } from '../dependencies';
import type { ApiServer } from '../http/api-server';
import { pushRevisions } from './push-revisions';
import { requireOwner } from './require-owner';
import { listRevisionsAfter } from './saved-item-repository';

/** Holds a full batch of the longest work entries, at six bytes a character. */
const PUSH_BODY_LIMIT_BYTES = 10 * 1024 * 1024;

const paramsSchema = z.object({ userId: idSchema });

/** Changes when a backup is restored, and when an account that it lacks is created again. */
async function getSyncEpoch(
  dependencies: Pick<Dependencies, 'database'>,
  userId: string,
): Promise<string> {
  const { createdAt } = await loadUser(dependencies, userId);
  return `${await getDatabaseEpoch(dependencies.database)}.${createdAt.getTime()}`;
}

export function registerSavedItemRoutes(
  server: ApiServer,
  dependencies: Pick<Dependencies, 'database' | 'clock'>,
): void {
  server.get(
    '/users/:userId/saved-items',
    {
      config: { access: 'account' },
      onRequest: requireOwner,
      schema: {
        summary: 'The saved items that changed after a cursor',
        params: paramsSchema,
        querystring: z.object({ after: z.coerce.number().int().min(0).default(0) }),
        response: { 200: pullResponseSchema },
      },
    },
    async ({ params: { userId }, query: { after } }) => {
      const revisions = await listRevisionsAfter(
        dependencies.database,
        userId,
        after,
        PULL_PAGE_SIZE,
      );
      return {
        revisions,
        cursor: revisions.at(-1)?.sequenceNumber ?? after,
        hasMore: revisions.length === PULL_PAGE_SIZE,
        epoch: await getSyncEpoch(dependencies, userId),
      };
    },
  );

  server.post(
    '/users/:userId/saved-items',
    {
      config: { access: 'account' },
      onRequest: requireOwner,
      bodyLimit: PUSH_BODY_LIMIT_BYTES,
      schema: {
        summary: 'Stores new, edited and deleted items, in order. Safe to repeat',
        params: paramsSchema,
        body: pushRequestSchema,
        response: { 200: pushResponseSchema },
      },
    },
    async (request) => ({
      results: await pushRevisions(dependencies, getRequestUser(request), request.body.revisions),
    }),
  );
}
