import { ApiError } from '@mining-claims/core/api/api-error';
import { claimParamsSchema } from '@mining-claims/core/api/params';
import { claimSchema } from '@mining-claims/core/claims/claim';
import { toClaim } from '@mining-claims/core/claims/claim-status';
import type { Dependencies } from '../dependencies';
import type { ApiServer } from '../http/api-server';
import { findClaimRecord } from './claim-repository';

export function registerClaimRoutes(
  server: ApiServer,
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
): void {
  server.get(
    '/provinces/:province/claims/:tenureId',
    {
      config: { access: 'public' },
      schema: {
        summary: 'One claim, application, lease or patent',
        params: claimParamsSchema,
        response: { 200: claimSchema },
      },
    },
    async ({ params: { province, tenureId } }) => {
      const record = await findClaimRecord(database, province, tenureId);
      if (!record)
        throw new ApiError(
          404,
          'claim_not_found',
          `No claim has tenureId ${tenureId} in ${province}`,
        );
      return toClaim(record, clock.getNow());
    },
  );
}
