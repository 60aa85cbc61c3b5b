import { getWatchState } from '@mining-claims/core/alerts/claim-watch';
import { watchesSchema } from '@mining-claims/core/alerts/watches';
import { ApiError } from '@mining-claims/core/api/api-error';
import {
  claimParamsSchema,
  provinceParamsSchema,
  textSchema,
} from '@mining-claims/core/api/params';
import { getProvinceDate } from '@mining-claims/core/provinces/provinces';
import { z } from 'zod';
import { getRequestUser } from '../../accounts/access';
import type { Dependencies } from '../../dependencies';
import type { ApiServer } from '../../http/api-server';
import { listAreaWatches } from './area-watch-repository';
import {
  deleteClaimWatches,
  insertClaimWatches,
  listClaimWatches,
  type ClaimSelector,
} from './claim-watch-repository';

const holderQuerySchema = z.object({ holderName: textSchema.min(1).max(500) });

/** Listing and removing need no Pro, so that a user whose Pro has lapsed still controls the watches. */
export function registerClaimWatchRoutes(
  server: ApiServer,
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
): void {
  async function watchClaims(userId: string, selector: ClaimSelector): Promise<void> {
    const claimCount = await insertClaimWatches(database, userId, selector, clock.getNow());
    if (claimCount === 0)
      throw new ApiError(
        404,
        'claim_not_found',
        `No listed claim matches ${JSON.stringify(selector)}`,
      );
  }

  server.get(
    '/watches',
    {
      config: { access: 'account' },
      schema: { summary: 'The user’s watched claims and areas', response: { 200: watchesSchema } },
    },
    async (request) => {
      const userId = getRequestUser(request).id;
      const now = clock.getNow();
      const [claims, areas] = await Promise.all([
        listClaimWatches(database, userId),
        listAreaWatches(database, userId, now),
      ]);
      return {
        claims: claims.map((watch) => ({
          ...watch,
          state: getWatchState(watch, getProvinceDate(watch.province, now)),
        })),
        areas,
      };
    },
  );

  server.put(
    '/claim-watches/:province/:tenureId',
    { config: { access: 'pro' }, schema: { summary: 'Watch a claim', params: claimParamsSchema } },
    async (request, reply) => {
      await watchClaims(getRequestUser(request).id, request.params);
      return reply.status(204).send();
    },
  );

  server.delete(
    '/claim-watches/:province/:tenureId',
    {
      config: { access: 'account' },
      schema: { summary: 'Stop watching a claim', params: claimParamsSchema },
    },
    async (request, reply) => {
      await deleteClaimWatches(database, getRequestUser(request).id, request.params);
      return reply.status(204).send();
    },
  );

  server.put(
    '/claim-watches/:province',
    {
      config: { access: 'pro' },
      schema: {
        summary: 'Watch every claim that a holder has now',
        params: provinceParamsSchema,
        querystring: holderQuerySchema,
      },
    },
    async (request, reply) => {
      await watchClaims(getRequestUser(request).id, { ...request.params, ...request.query });
      return reply.status(204).send();
    },
  );

  server.delete(
    '/claim-watches/:province',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Stop watching a holder’s claims',
        params: provinceParamsSchema,
        querystring: holderQuerySchema,
      },
    },
    async (request, reply) => {
      const selector = { ...request.params, ...request.query };
      await deleteClaimWatches(database, getRequestUser(request).id, selector);
      return reply.status(204).send();
    },
  );
}
