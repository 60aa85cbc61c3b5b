import { claimParamsSchema } from '@mining-claims/core/api/params';
import { worksheetRequestSchema } from '@mining-claims/core/work-tracker/worksheets/worksheet-request';
import { z } from 'zod';
import { getRequestUser } from '../accounts/access';
import type { ApiServer } from '../http/api-server';
import { createWorksheet, type WorksheetDependencies } from './create-worksheet';

const WORKSHEETS_PER_MINUTE = 30;

export function registerWorkTrackerRoutes(
  server: ApiServer,
  dependencies: WorksheetDependencies,
): void {
  server.post(
    '/provinces/:province/claims/:tenureId/worksheets/:worksheetId',
    {
      config: { access: 'pro', rateLimit: { max: WORKSHEETS_PER_MINUTE, timeWindow: '1 minute' } },
      schema: {
        summary: 'A PDF worksheet of the caller’s work entries on one claim',
        params: claimParamsSchema.extend({ worksheetId: z.string().max(40) }),
        body: worksheetRequestSchema,
      },
    },
    async (request, reply) => {
      const pdf = await createWorksheet(
        dependencies,
        getRequestUser(request).id,
        request.params,
        request.body,
      );
      return reply.type('application/pdf').header('cache-control', 'no-store').send(pdf);
    },
  );
}
