import { ApiError } from '@mining-claims/core/api/api-error';
import { provinceParamsSchema, textSchema } from '@mining-claims/core/api/params';
import { normalizeCommodity } from '@mining-claims/core/features/commodities';
import {
  getHolderPage,
  getHolderSummary,
  HOLDER_PAGE_SIZE,
  holderPageSchema,
  holderSummarySchema,
  MAX_HOLDER_PAGE_SIZE,
} from '@mining-claims/core/nearby/holder-claims';
import { getPointReport, pointReportSchema } from '@mining-claims/core/nearby/what-is-here';
import { PROVINCE_CODES } from '@mining-claims/core/provinces/province-config';
import { listSearchableLayers } from '@mining-claims/core/search/search-layers';
import { placeSchema, searchPlaces } from '@mining-claims/core/search/search-places';
import { searchProvince } from '@mining-claims/core/search/search-province';
import {
  DEFAULT_RESULT_LIMIT,
  MAX_RADIUS_KM,
  MAX_RESULT_LIMIT,
  MIN_RADIUS_KM,
  queryTextSchema,
  searchResponseSchema,
} from '@mining-claims/core/search/search-request';
import { z } from 'zod';
import { authorizeRequest } from '../accounts/access';
import type { Dependencies } from '../dependencies';
import { createPostgisGeodataStore } from '../features/postgis-geodata-store';
import type { ApiServer } from '../http/api-server';
import { createPostgresHolderStore } from './postgres-holder-store';
import { createPostgresSearchStore } from './postgres-search-store';

/** `z.coerce.number()` would read an empty parameter as 0. */
function createNumberSchema(min: number, max: number): z.ZodType<number, string> {
  return z.string().trim().min(1).max(30).transform(Number).pipe(z.number().min(min).max(max));
}

const latSchema = createNumberSchema(-90, 90);
const lonSchema = createNumberSchema(-180, 180);
const limitSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(MAX_RESULT_LIMIT)
  .default(DEFAULT_RESULT_LIMIT);

const searchQuerySchema = z
  .object({
    q: queryTextSchema.default(''),
    layerId: textSchema.min(1).max(60).optional(),
    commodity: textSchema.max(60).optional(),
    lat: latSchema.optional(),
    lon: lonSchema.optional(),
    radiusKm: createNumberSchema(MIN_RADIUS_KM, MAX_RADIUS_KM).optional(),
    limit: limitSchema,
  })
  .refine(
    ({ lat, lon, radiusKm }) =>
      new Set([lat, lon, radiusKm].map((value) => typeof value)).size === 1,
    'lat, lon and radiusKm must be given together',
  );

const holderQuerySchema = z.object({ name: textSchema.min(1).max(500) });

function registerTextSearchRoutes(server: ApiServer, dependencies: Dependencies): void {
  const { database } = dependencies;

  server.get(
    '/provinces/:province/search',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Search every layer. Pro layers and Near me (lat, lon, radiusKm) require Pro',
        params: provinceParamsSchema,
        querystring: searchQuerySchema,
        response: { 200: searchResponseSchema },
      },
    },
    async (request) => {
      const { province } = request.params;
      const { q: text, layerId, commodity = '', lat, lon, radiusKm, limit } = request.query;
      const layer = listSearchableLayers(province).find(({ id }) => id === layerId);
      if (layerId !== undefined && !layer)
        throw new ApiError(
          404,
          'layer_not_found',
          `No searchable layer has layerId ${layerId} in ${province}`,
        );
      const near =
        lat === undefined || lon === undefined || radiusKm === undefined
          ? undefined
          : { lat, lon, radiusKm };
      const requiresPro = near !== undefined || layer?.isPro === true;
      const user =
        requiresPro || request.headers.authorization
          ? await authorizeRequest(dependencies, request, requiresPro ? 'pro' : 'account')
          : null;
      return searchProvince(createPostgresSearchStore(database, province), {
        text,
        layerId,
        commodity: normalizeCommodity(commodity) ?? undefined,
        near,
        limit,
        includesProLayers: user?.isPro ?? false,
      });
    },
  );

  server.get(
    '/places',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Search the place names of the three provinces',
        querystring: z.object({ q: queryTextSchema, limit: limitSchema }),
        response: { 200: z.array(placeSchema) },
      },
    },
    ({ query: { q, limit } }) =>
      searchPlaces(
        PROVINCE_CODES.map((province) => createPostgresSearchStore(database, province)),
        q,
        limit,
      ),
  );
}

function registerHolderRoutes(server: ApiServer, { database }: Dependencies): void {
  server.get(
    '/provinces/:province/holder',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The totals and the outline of the titles of one holder',
        params: provinceParamsSchema,
        querystring: holderQuerySchema,
        response: { 200: holderSummarySchema },
      },
    },
    ({ params: { province }, query: { name } }) =>
      getHolderSummary(createPostgresHolderStore(database, province), name),
  );

  server.get(
    '/provinces/:province/holder/claims',
    {
      config: { access: 'public' },
      schema: {
        summary: 'A page of the titles of one holder, the next due first',
        params: provinceParamsSchema,
        querystring: holderQuerySchema.extend({
          offset: z.coerce.number().int().min(0).max(1_000_000).default(0),
          limit: z.coerce.number().int().min(1).max(MAX_HOLDER_PAGE_SIZE).default(HOLDER_PAGE_SIZE),
        }),
        response: { 200: holderPageSchema },
      },
    },
    ({ params: { province }, query: { name, offset, limit } }) =>
      getHolderPage(createPostgresHolderStore(database, province), name, offset, limit),
  );
}

export function registerSearchRoutes(server: ApiServer, dependencies: Dependencies): void {
  const { database, clock } = dependencies;
  registerTextSearchRoutes(server, dependencies);
  registerHolderRoutes(server, dependencies);

  server.get(
    '/provinces/:province/what-is-here',
    {
      config: { access: 'pro' },
      schema: {
        summary: 'The cell, the geology and the features within 500 m of a point',
        params: provinceParamsSchema,
        querystring: z.object({ lat: latSchema, lon: lonSchema }),
        response: { 200: pointReportSchema },
      },
    },
    ({ params: { province }, query: point }) =>
      getPointReport(createPostgisGeodataStore(database, province), point, clock.getNow()),
  );
}
