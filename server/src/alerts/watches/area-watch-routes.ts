import {
  areaDetailsSchema,
  findAreaProblem,
  MAX_AREA_HECTARES,
  MAX_AREA_POINT_COUNT,
  MIN_AREA_HECTARES,
  newAreaWatchSchema,
  type AreaProblem,
  type NewAreaWatch,
} from '@mining-claims/core/alerts/area-watch';
import { ApiError } from '@mining-claims/core/api/api-error';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { z } from 'zod';
import { getRequestUser } from '../../accounts/access';
import type { Dependencies } from '../../dependencies';
import type { ApiServer } from '../../http/api-server';
import { deleteAreaWatch, renameAreaWatch, saveAreaWatch } from './area-watch-repository';

const areaParamsSchema = z.object({ id: z.uuid() });

const PROBLEM_MESSAGES: Record<AreaProblem, string> = {
  too_few_points: 'points must have at least 3 distinct positions',
  too_many_points: `points must have at most ${MAX_AREA_POINT_COUNT} positions`,
  self_crossing: 'The polygon through points must not cross itself',
  too_large: `The polygon through points must cover at most ${MAX_AREA_HECTARES} ha`,
  too_small: `The polygon through points must cover at least ${MIN_AREA_HECTARES} ha`,
  outside_province: 'The polygon through points must be in province',
};

function assertWatchable({ province, points, tenureRights }: NewAreaWatch): void {
  const problem = findAreaProblem(province, points);
  if (problem) throw new ApiError(400, problem, PROBLEM_MESSAGES[problem]);
  const allowedRights = PROVINCES[province].tenureRights;
  if (tenureRights.some((right) => !allowedRights.includes(right)))
    throw new ApiError(
      400,
      'invalid_request',
      `tenureRights in ${province} must be among ${allowedRights.join(', ')}, received ${tenureRights.join(', ')}`,
    );
}

function createNotFoundError(id: string): ApiError {
  return new ApiError(404, 'area_not_found', `The user has no area watch with id ${id}`);
}

export function registerAreaWatchRoutes(
  server: ApiServer,
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
): void {
  // The phone generates the ID, so that a repeat after a lost response makes no second area.
  server.put(
    '/area-watches/:id',
    {
      config: { access: 'pro' },
      schema: { summary: 'Watch an area', params: areaParamsSchema, body: newAreaWatchSchema },
    },
    async (request, reply) => {
      assertWatchable(request.body);
      const key = { userId: getRequestUser(request).id, id: request.params.id };
      const isSaved = await saveAreaWatch(database, key, request.body, clock.getNow());
      if (!isSaved) throw createNotFoundError(key.id);
      return reply.status(204).send();
    },
  );

  server.patch(
    '/area-watches/:id',
    {
      config: { access: 'account' },
      schema: { summary: 'Rename an area', params: areaParamsSchema, body: areaDetailsSchema },
    },
    async (request, reply) => {
      const key = { userId: getRequestUser(request).id, id: request.params.id };
      const isRenamed = await renameAreaWatch(database, key, request.body.name);
      if (!isRenamed) throw createNotFoundError(key.id);
      return reply.status(204).send();
    },
  );

  server.delete(
    '/area-watches/:id',
    {
      config: { access: 'account' },
      schema: { summary: 'Delete an area and its ledger', params: areaParamsSchema },
    },
    async (request, reply) => {
      const key = { userId: getRequestUser(request).id, id: request.params.id };
      await deleteAreaWatch(database, key);
      return reply.status(204).send();
    },
  );
}
