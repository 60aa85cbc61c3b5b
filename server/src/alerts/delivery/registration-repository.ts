import type { Database } from '../../database/database';
import type { PushRegistrationTable } from '../tables';

/** A user's older registrations are dropped beyond this many. */
const MAX_REGISTRATION_COUNT = 10;

/** Replaces whatever registration has the same ID or token, whoever it belonged to. */
export async function saveRegistration(
  database: Database,
  registration: PushRegistrationTable,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction
      .deleteFrom('pushRegistrations')
      .where('token', '=', registration.token)
      .where('id', '<>', registration.id)
      .execute();
    await transaction
      .insertInto('pushRegistrations')
      .values(registration)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(registration))
      .execute();
    const surplus = transaction
      .selectFrom('pushRegistrations')
      .select('id')
      .where('userId', '=', registration.userId)
      .where('id', '<>', registration.id)
      .orderBy('registeredAt', 'desc')
      .offset(MAX_REGISTRATION_COUNT - 1);
    await transaction.deleteFrom('pushRegistrations').where('id', 'in', surplus).execute();
  });
}

export async function deleteRegistration(database: Database, id: string): Promise<void> {
  await database.deleteFrom('pushRegistrations').where('id', '=', id).execute();
}

/** Deletes by token, so that a registration whose token has been replaced meanwhile is kept. */
export async function deleteRegistrationOfToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom('pushRegistrations').where('token', '=', token).execute();
}
