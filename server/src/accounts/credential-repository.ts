import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../database/database';
import type { ChallengeTable, SessionTable } from './tables';

export type SessionRow = Selectable<SessionTable>;
export type ChallengeRow = Selectable<ChallengeTable>;

export function insertSession(
  database: Database,
  session: Insertable<SessionTable>,
): Promise<SessionRow> {
  return database.insertInto('sessions').values(session).returningAll().executeTakeFirstOrThrow();
}

/**
 * Moves the session to `generation + 1` and extends it to `expiresAt`. Idempotent: it also succeeds
 * when the session is there already. Returns undefined for an older `generation` or an ended session.
 */
export function rotateSession(
  database: Database,
  { id, generation, expiresAt }: Omit<SessionRow, 'userId'>,
  now: Date,
): Promise<SessionRow | undefined> {
  return database
    .updateTable('sessions')
    .set({ generation: generation + 1, expiresAt })
    .where('id', '=', id)
    .where('generation', '<=', generation + 1)
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function insertChallenge(
  database: Database,
  challenge: Insertable<ChallengeTable>,
): Promise<void> {
  await database.insertInto('challenges').values(challenge).execute();
}

/** Counts one attempt. Returns undefined when the challenge is unknown, used or expired. */
export function recordChallengeAttempt(
  database: Database,
  challengeId: string,
  now: Date,
): Promise<ChallengeRow | undefined> {
  return database
    .updateTable('challenges')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('id', '=', challengeId)
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
}

/** Deletes every challenge of `email`. Returns false when another request deleted `id` first. */
export async function consumeChallenge(
  database: Database,
  { id, email }: ChallengeRow,
): Promise<boolean> {
  const deletedRows = await database
    .deleteFrom('challenges')
    .where('email', '=', email)
    .returning('id')
    .execute();
  return deletedRows.some((row) => row.id === id);
}

/** Returns the number of requests in the current window of `key`. A new window ends at `expiresAt`. */
export async function incrementRateLimitCounter(
  database: Database,
  key: string,
  now: Date,
  expiresAt: Date,
): Promise<number> {
  const isCurrent = sql`rate_limit_counters.expires_at > ${now}`;
  const { requestCount } = await database
    .insertInto('rateLimitCounters')
    .values({ key, requestCount: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        requestCount: sql`case when ${isCurrent} then rate_limit_counters.request_count + 1 else 1 end`,
        expiresAt: sql`case when ${isCurrent} then rate_limit_counters.expires_at else excluded.expires_at end`,
      }),
    )
    .returning('requestCount')
    .executeTakeFirstOrThrow();
  return requestCount;
}

export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  for (const table of ['sessions', 'challenges', 'rateLimitCounters'] as const) {
    await database.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
}
