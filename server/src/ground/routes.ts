import { provinceParamsSchema } from '@mining-claims/core/api/params';
import { tenureRightSchema } from '@mining-claims/core/claims/claim';
import { latLonSchema } from '@mining-claims/core/geometry/types';
import {
  cellConditionsSchema,
  getCellConditions,
} from '@mining-claims/core/ground/cell-conditions';
import { getGroundStatus, groundStatusSchema } from '@mining-claims/core/ground/ground-status';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { createPostgisGeodataStore } from '../features/postgis-geodata-store';
import type { ApiServer } from '../http/api-server';

const MAX_CELL_COUNT = 100;
/** The keys of 40° N and of 61° N on the finest grid. */
const cellKeySchema = z
  .int()
  .min(40 * 240 * 32_768)
  .max(61 * 288 * 32_768);

export function registerGroundRoutes(
  server: ApiServer,
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
): void {
  // A POST, so that the user's position stays out of URLs and therefore out of logs.
  server.post(
    '/provinces/:province/ground-status',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The titles and restrictions at a point',
        params: provinceParamsSchema,
        body: latLonSchema,
        response: { 200: groundStatusSchema },
      },
    },
    ({ params, body }) =>
      getGroundStatus(createPostgisGeodataStore(database, params.province), body),
  );

  server.post(
    '/provinces/:province/cell-conditions',
    {
      config: { access: 'pro' },
      schema: {
        summary: 'Whether cells are held, restricted or recently lapsed',
        params: provinceParamsSchema,
        body: z.object({
          cellKeys: z.array(cellKeySchema).max(MAX_CELL_COUNT),
          tenureRight: tenureRightSchema,
        }),
        response: { 200: cellConditionsSchema },
      },
    },
    ({ params, body }) =>
      getCellConditions(
        createPostgisGeodataStore(database, params.province),
        body.cellKeys,
        body.tenureRight,
        clock.getNow(),
      ),
  );
}
