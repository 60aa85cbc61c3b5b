import { ApiError } from '@mining-claims/core/api/api-error';
import { claimParamsSchema, provinceParamsSchema } from '@mining-claims/core/api/params';
import { assessClaim } from '@mining-claims/core/assessment/assess-claim';
import { assessmentSchema } from '@mining-claims/core/assessment/assessment';
import { feeTableSchema } from '@mining-claims/core/staking/fee-table';
import { listTargets } from '@mining-claims/core/targets/list-targets';
import {
  hasTargets,
  targetPageSchema,
  targetRequestSchema,
} from '@mining-claims/core/targets/target';
import type { Dependencies } from '../dependencies';
import { createPostgisGeodataStore } from '../features/postgis-geodata-store';
import type { ApiServer } from '../http/api-server';
import { getFeeTable } from './fee-repository';
import { createPostgisTargetStore } from './target-repository';

export function registerProspectingRoutes(
  server: ApiServer,
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
): void {
  server.get(
    '/provinces/:province/fees',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The staking fees and the required assessment work',
        params: provinceParamsSchema,
        response: { 200: feeTableSchema },
      },
    },
    ({ params }) => getFeeTable(database, params.province),
  );

  server.get(
    '/provinces/:province/claims/:tenureId/assessment',
    {
      config: { access: 'pro' },
      schema: {
        summary: "A claim's score from 0 to 100, with the evidence of each factor",
        params: claimParamsSchema,
        response: { 200: assessmentSchema },
      },
    },
    ({ params }) =>
      assessClaim(createPostgisGeodataStore(database, params.province), params.tenureId),
  );

  // A POST, so that the ground that a user studies stays out of URLs and therefore out of logs.
  server.post(
    '/provinces/:province/targets',
    {
      config: { access: 'pro' },
      schema: {
        summary: 'A page of ranked targets, with the current state of their ground',
        params: provinceParamsSchema,
        body: targetRequestSchema,
        response: { 200: targetPageSchema },
      },
    },
    ({ params: { province }, body }) => {
      if (!hasTargets(province))
        throw new ApiError(404, 'targets_not_available', `province ${province} has no targets`);
      return listTargets(createPostgisTargetStore(database, province), body, clock.getNow());
    },
  );
}
