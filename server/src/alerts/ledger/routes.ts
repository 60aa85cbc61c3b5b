import { alertPageSchema } from '@mining-claims/core/alerts/alert';
import { groupClaimsSchema } from '@mining-claims/core/alerts/claim-lists';
import {
  getLapsedGround,
  lapsedGroundSchema,
  ledgerPageSchema,
} from '@mining-claims/core/alerts/ledger';
import { dateCursorSchema, formatDateCursor, toPage } from '@mining-claims/core/alerts/page';
import { ApiError } from '@mining-claims/core/api/api-error';
import { calendarDateSchema } from '@mining-claims/core/time/calendar-date';
import { z } from 'zod';
import { getRequestUser } from '../../accounts/access';
import type { Dependencies } from '../../dependencies';
import { createPostgisGeodataStore } from '../../features/postgis-geodata-store';
import type { ApiServer } from '../../http/api-server';
import { listGroupClaims } from '../lists/claim-group-repository';
import { findAlert, listAlerts } from './alert-repository';
import { listLedgerEntries, listLedgerRecords } from './ledger-repository';

const alertIdSchema = z.coerce.number().int().positive();

/** What has been recorded for the user: the alerts, and the open ground ledger. */
export function registerLedgerRoutes(
  server: ApiServer,
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
): void {
  server.get(
    '/alerts',
    {
      config: { access: 'account' },
      schema: {
        summary: 'The user’s alerts, the newest first',
        querystring: z.object({ cursor: alertIdSchema.optional() }),
        response: { 200: alertPageSchema },
      },
    },
    async (request) => {
      const alerts = await listAlerts(database, getRequestUser(request).id, request.query.cursor);
      return toPage(alerts, (alert) => String(alert.id));
    },
  );

  server.get(
    '/alerts/:id/claims',
    {
      config: { access: 'account' },
      schema: {
        summary: 'The claims of a reminder or a removal',
        params: z.object({ id: alertIdSchema }),
        response: { 200: groupClaimsSchema },
      },
    },
    async (request) => {
      const { id } = request.params;
      const alert = await findAlert(database, getRequestUser(request).id, id);
      if (!alert || !('tenureIds' in alert.content))
        throw new ApiError(404, 'alert_not_found', `The user has no claim alert with id ${id}`);
      return listGroupClaims(database, alert.content.province, alert.tenureIds);
    },
  );

  server.get(
    '/ledger',
    {
      config: { access: 'pro' },
      schema: {
        summary: 'What lapsed in the user’s areas, by area and date, the newest first',
        querystring: z.object({
          areaWatchId: z.uuid().optional(),
          cursor: dateCursorSchema.optional(),
        }),
        response: { 200: ledgerPageSchema },
      },
    },
    async (request) => {
      const entries = await listLedgerEntries(database, getRequestUser(request).id, request.query);
      return toPage(entries, (entry) =>
        formatDateCursor({ date: entry.lapsedAt, id: entry.areaWatchId }),
      );
    },
  );

  server.get(
    '/ledger/:areaWatchId/:lapsedAt',
    {
      config: { access: 'pro' },
      schema: {
        summary: 'The cells of one ledger entry, and what is true of them now',
        params: z.object({ areaWatchId: z.uuid(), lapsedAt: calendarDateSchema }),
        response: { 200: lapsedGroundSchema },
      },
    },
    async (request) => {
      const { params } = request;
      const records = await listLedgerRecords(database, getRequestUser(request).id, params);
      if (!records[0])
        throw new ApiError(
          404,
          'area_not_found',
          `The user has no ledger entry that matches ${JSON.stringify(params)}`,
        );
      const store = createPostgisGeodataStore(database, records[0].province);
      return getLapsedGround(store, records, params.lapsedAt, clock.getNow());
    },
  );
}
