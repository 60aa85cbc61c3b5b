import type { Selectable } from 'kysely';
import type { Database } from '../database/database';
import type { JobRunTable } from './tables';

export type JobRun = Selectable<JobRunTable>;
export type JobOutcome = Pick<JobRun, 'jobName' | 'status' | 'results' | 'error'>;

/** The caller holds the job's lock, so a run that is still marked `running` has been killed. */
export async function insertJobRun(
  database: Database,
  jobName: string,
  startedAt: Date,
): Promise<number> {
  await database
    .updateTable('jobRuns')
    .set({ status: 'interrupted' })
    .where('jobName', '=', jobName)
    .where('status', '=', 'running')
    .execute();
  const { id } = await database
    .insertInto('jobRuns')
    .values({ jobName, status: 'running', startedAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function finishJobRun(
  database: Database,
  id: number,
  { status, results, error, finishedAt }: JobOutcome & { finishedAt: Date },
): Promise<void> {
  await database
    .updateTable('jobRuns')
    .set({ status, error, finishedAt, results: JSON.stringify(results) })
    .where('id', '=', id)
    .execute();
}

/** Deletes the job's successful runs other than `retainedId`. */
export async function deleteOtherSuccessfulRuns(
  database: Database,
  jobName: string,
  retainedId: number,
): Promise<void> {
  await database
    .deleteFrom('jobRuns')
    .where('jobName', '=', jobName)
    .where('status', '=', 'succeeded')
    .where('id', '<>', retainedId)
    .execute();
}

export async function deleteJobRunsBefore(database: Database, instant: Date): Promise<void> {
  await database.deleteFrom('jobRuns').where('startedAt', '<', instant).execute();
}

/** Returns the newest runs first. */
export function listJobRuns(
  database: Database,
  { limit, jobName }: { limit: number; jobName?: string },
): Promise<JobRun[]> {
  const query = database.selectFrom('jobRuns').selectAll().orderBy('id', 'desc').limit(limit);
  return (jobName ? query.where('jobName', '=', jobName) : query).execute();
}

/** Records that `subject` is sent at `sentAt`. Returns false if it was sent after `repeatLimit`. */
export async function reserveOperatorNotice(
  database: Database,
  { subject, sentAt, repeatLimit }: { subject: string; sentAt: Date; repeatLimit: Date },
): Promise<boolean> {
  const row = await database
    .insertInto('operatorNotices')
    .values({ subject, sentAt })
    .onConflict((conflict) =>
      conflict
        .column('subject')
        .doUpdateSet({ sentAt })
        .where('operatorNotices.sentAt', '<=', repeatLimit),
    )
    .returning('subject')
    .executeTakeFirst();
  return row !== undefined;
}
