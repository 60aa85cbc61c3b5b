import { ApiError } from '@mining-claims/core/api/api-error';
import { sql } from 'kysely';
import type { Dependencies } from '../dependencies';
import type { ApiServer } from './api-server';

export function registerServiceRoutes(
  server: ApiServer,
  { database }: Pick<Dependencies, 'database'>,
): void {
  server.get(
    '/health',
    { config: { access: 'public' }, schema: { summary: '200 when the database answers' } },
    async (request) => {
      try {
        await sql`select 1`.execute(database);
      } catch (error) {
        request.log.error(error);
        throw new ApiError(503, 'database_unavailable', 'The database does not answer');
      }
      return { status: 'ok' };
    },
  );

  server.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'This description' } },
    () => server.swagger(),
  );
}
