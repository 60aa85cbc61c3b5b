import { PROVINCE_CODES } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import type { Dependencies } from '../dependencies';
import { findLayerVersion } from '../import/layer-versions';
import { describeUnlocatedTitles } from '../import/tenure/describe-unlocated-titles';
import { CLAIMS_LAYER_ID } from '../import/tenure/stage-layer';
import { reserveOperatorNotice, type JobOutcome } from './job-repository';
import { subtractHours } from './subtract-hours';

type NoticeDependencies = Pick<
  Dependencies,
  'database' | 'clock' | 'logger' | 'settings' | 'mailer'
>;

const MAX_CLAIM_AGE_HOURS = 36;
/** Under a day, so that a job that fails every night is reported every night. */
const REPEAT_INTERVAL_HOURS = 20;

/** Sends `subject` at most once in the repeat interval. A mail that fails does not count as sent. */
async function notifyOperator(
  { database, clock, logger, settings, mailer }: NoticeDependencies,
  subject: string,
  details: string,
): Promise<void> {
  const to = settings.operatorEmail;
  if (!to) return;
  const sentAt = clock.getNow();
  const repeatLimit = subtractHours(sentAt, REPEAT_INTERVAL_HOURS);
  const text = `${details}\n\nServer: ${settings.publicUrl}\nJob log: npm run cli -- list-job-runs\n`;
  try {
    await database.transaction().execute(async (transaction) => {
      if (await reserveOperatorNotice(transaction, { subject, sentAt, repeatLimit }))
        await mailer.sendMail({ to, subject: `Mining Claims Map: ${subject}`, text });
    });
  } catch (error) {
    logger.error({ err: error, subject }, 'The notice to the operator was not sent');
  }
}

export function reportJobFailure(
  dependencies: NoticeDependencies,
  { jobName, error }: JobOutcome,
): Promise<void> {
  return notifyOperator(dependencies, `the job ${jobName} failed`, error ?? '');
}

export async function reportStaleClaims(dependencies: NoticeDependencies): Promise<void> {
  const { database, clock, logger } = dependencies;
  const ageLimit = subtractHours(clock.getNow(), MAX_CLAIM_AGE_HOURS);
  for (const province of PROVINCE_CODES) {
    const version = await findLayerVersion(database, province, CLAIMS_LAYER_ID);
    if (!version || version.updatedAt >= ageLimit) continue;
    logger.warn({ province, updatedAt: version.updatedAt }, 'The claims are stale');
    await notifyOperator(
      dependencies,
      `${PROVINCES[province].name} claims are over ${MAX_CLAIM_AGE_HOURS} hours old`,
      `The last successful import was at ${version.updatedAt.toISOString()}.`,
    );
  }
}

export async function reportUnlocatedTitles(dependencies: NoticeDependencies): Promise<void> {
  for (const province of PROVINCE_CODES) {
    const description = await describeUnlocatedTitles(dependencies.database, province);
    const subject = `${PROVINCES[province].name} lists titles without a polygon`;
    if (description) await notifyOperator(dependencies, subject, description);
  }
}
