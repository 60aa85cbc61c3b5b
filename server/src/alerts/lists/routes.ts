import {
  claimGroupPageSchema,
  claimListQuerySchema,
  groupClaimsSchema,
  RELEASED_DAYS,
  releasePageSchema,
} from '@mining-claims/core/alerts/claim-lists';
import { getLapsedGround, lapsedGroundSchema } from '@mining-claims/core/alerts/ledger';
import { formatDateCursor, toPage } from '@mining-claims/core/alerts/page';
import { ApiError } from '@mining-claims/core/api/api-error';
import { claimParamsSchema, provinceParamsSchema } from '@mining-claims/core/api/params';
import { measureCellsHectares } from '@mining-claims/core/grids/staking-grid';
import { getProvinceDate, PROVINCES } from '@mining-claims/core/provinces/provinces';
import { addDays, calendarDateSchema } from '@mining-claims/core/time/calendar-date';
import type { Dependencies } from '../../dependencies';
import { createPostgisGeodataStore } from '../../features/postgis-geodata-store';
import type { ApiServer } from '../../http/api-server';
import { ensureClaimGroups } from './claim-group-builder';
import {
  findGroupTenureIds,
  listClaimGroups,
  listGroupClaims,
  type ClaimGroupListName,
} from './claim-group-repository';
import { listReleaseRecords, listReleases } from './release-repository';

const LIST_SUMMARIES: [ClaimGroupListName, string][] = [
  ['expiring', 'Claims by due date, from today on'],
  ['overdue', 'Claims that are past their date and still held, the most recent first'],
];

/** The province-wide lists of the Alerts tab. */
export function registerClaimListRoutes(
  server: ApiServer,
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
): void {
  for (const [name, summary] of LIST_SUMMARIES)
    server.get(
      `/provinces/:province/${name}`,
      {
        config: { access: 'pro' },
        schema: {
          summary,
          params: provinceParamsSchema,
          querystring: claimListQuerySchema,
          response: { 200: claimGroupPageSchema },
        },
      },
      async ({ params: { province }, query }) => {
        await ensureClaimGroups(database, province);
        const today = getProvinceDate(province, clock.getNow());
        const groups = await listClaimGroups(database, { name, province, today }, query);
        return toPage(groups, (group) =>
          formatDateCursor({ date: group.expiresAt, id: group.tenureId }),
        );
      },
    );

  server.get(
    '/provinces/:province/claim-groups/:expiresAt/:tenureId',
    {
      config: { access: 'pro' },
      schema: {
        summary: 'The claims of one row of the expiring or overdue list',
        params: claimParamsSchema.extend({ expiresAt: calendarDateSchema }),
        response: { 200: groupClaimsSchema },
      },
    },
    async ({ params }) => {
      const tenureIds = await findGroupTenureIds(database, params);
      if (!tenureIds)
        throw new ApiError(404, 'group_not_found', `No group matches ${JSON.stringify(params)}`);
      return listGroupClaims(database, params.province, tenureIds);
    },
  );

  server.get(
    '/provinces/:province/released',
    {
      config: { access: 'pro' },
      schema: {
        summary: `Ground that became unheld in the last ${RELEASED_DAYS} days, the newest first`,
        params: provinceParamsSchema,
        querystring: claimListQuerySchema,
        response: { 200: releasePageSchema },
      },
    },
    async ({ params: { province }, query }) => {
      const since = addDays(getProvinceDate(province, clock.getNow()), -RELEASED_DAYS);
      const rows = await listReleases(database, province, since, query);
      const releases = rows.map(({ cellKeys, ...release }) => ({
        ...release,
        cellCount: cellKeys.length,
        areaHectares: measureCellsHectares(PROVINCES[province].grid, cellKeys),
      }));
      return toPage(releases, (release) =>
        formatDateCursor({ date: release.lapsedAt, id: release.tenureId }),
      );
    },
  );

  server.get(
    '/provinces/:province/released/:lapsedAt/:tenureId',
    {
      config: { access: 'pro' },
      schema: {
        summary: 'The cells of one release, and what is true of them now',
        params: claimParamsSchema.extend({ lapsedAt: calendarDateSchema }),
        response: { 200: lapsedGroundSchema },
      },
    },
    async ({ params }) => {
      const records = await listReleaseRecords(database, params);
      if (records.length === 0)
        throw new ApiError(
          404,
          'release_not_found',
          `No release matches ${JSON.stringify(params)}`,
        );
      const store = createPostgisGeodataStore(database, params.province);
      return getLapsedGround(store, records, params.lapsedAt, clock.getNow());
    },
  );
}
