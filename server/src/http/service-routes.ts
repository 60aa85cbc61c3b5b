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
    async () => {
      await sql`select 1`.execute(database);
      return { status: 'ok' };
    },
  );

  server.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'This description' } },
    () => server.swagger(),
  );
}
