import { stakingHistorySchema } from '@mining-claims/core/alerts/staking-history';
import { ApiError } from '@mining-claims/core/api/api-error';
import { claimParamsSchema, provinceParamsSchema } from '@mining-claims/core/api/params';
import { z } from 'zod';
import { findClaimRecord } from '../../claims/claim-repository';
import type { Dependencies } from '../../dependencies';
import type { ApiServer } from '../../http/api-server';
import { getStakingHistory } from './history-repository';

export function registerHistoryRoutes(
  server: ApiServer,
  { database }: Pick<Dependencies, 'database'>,
): void {
  server.get(
    '/provinces/:province/claims/:tenureId/history',
    {
      config: { access: 'pro' },
      schema: {
        summary: 'The chain of title of a claim’s cells',
        params: claimParamsSchema,
        response: { 200: stakingHistorySchema },
      },
    },
    async ({ params: { province, tenureId } }) => {
      const claim = await findClaimRecord(database, province, tenureId);
      if (!claim)
        throw new ApiError(
          404,
          'claim_not_found',
          `No claim has tenureId ${tenureId} in ${province}`,
        );
      return getStakingHistory(database, province, claim.cellKeys);
    },
  );

  server.get(
    '/provinces/:province/cells/:cellKey/history',
    {
      config: { access: 'pro' },
      schema: {
        summary: 'The chain of title of one cell',
        params: provinceParamsSchema.extend({
          cellKey: z.coerce
            .number()
            .int()
            .min(0)
            .max(2 ** 31 - 1),
        }),
        response: { 200: stakingHistorySchema },
      },
    },
    ({ params: { province, cellKey } }) => getStakingHistory(database, province, [cellKey]),
  );
}
