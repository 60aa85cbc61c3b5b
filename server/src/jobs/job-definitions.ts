import { PROVINCE_CODES, type ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { removeExpiredCredentials } from '../accounts/remove-expired-credentials';
import { deliverAlerts } from '../alerts/deliver-alerts';
import { recordReminders } from '../alerts/record-reminders';
import { recheckAllOverdueRenewals } from '../billing/subscriptions';
import type { Dependencies } from '../dependencies';
import { importProvince } from '../import/import-province';
import { removeUnusedMedia } from '../media/remove-unused-media';
import { removeOldPacks } from '../packs/remove-old-packs';
import { removeOldTiles } from '../tiles/remove-old-tiles';
import { deleteJobRunsBefore } from './job-repository';
import { reportStaleClaims, reportUnlocatedTitles } from './operator-notices';
import type { Job } from './run-job';
import { subtractHours } from './subtract-hours';

export interface ScheduledJob extends Job {
  cron: string;
  /** The IANA zone of `cron`. The default is UTC. */
  timeZone?: string;
  /** True when the job writes alerts, which are then delivered at once. */
  recordsAlerts?: boolean;
}

const JOB_LOG_RETENTION_HOURS = 90 * 24;

export function getImportJobName(province: ProvinceCode): string {
  return `import-${province.toLowerCase()}`;
}

export const IMPORT_JOBS: ScheduledJob[] = PROVINCE_CODES.map((province) => ({
  name: getImportJobName(province),
  // After the hours that a change of daylight saving time skips or repeats.
  cron: '30 3 * * *',
  timeZone: PROVINCES[province].timeZone,
  recordsAlerts: true,
  run: (dependencies, signal) => importProvince(dependencies, province, { signal }),
}));

/** It reads only stored dates, so a registry outage does not silence it. */
const REMINDER_JOB: ScheduledJob = {
  name: 'record-reminders',
  // Morning in all three provinces.
  cron: '0 14 * * *',
  recordsAlerts: true,
  async run(dependencies) {
    await recheckAllOverdueRenewals(dependencies);
    await recordReminders(dependencies);
  },
};

export const DELIVERY_JOB: ScheduledJob = {
  name: 'deliver-alerts',
  cron: '* * * * *',
  isFrequent: true,
  run: (dependencies) => deliverAlerts(dependencies),
};

const DATA_AGE_JOB: ScheduledJob = {
  name: 'check-data-age',
  cron: '15 * * * *',
  isFrequent: true,
  async run(dependencies) {
    await reportStaleClaims(dependencies);
    await reportUnlocatedTitles(dependencies);
  },
};

function defineCleanupJob(
  name: string,
  remove: (dependencies: Dependencies) => Promise<void>,
): ScheduledJob {
  return { name, cron: '0 5 * * *', run: (dependencies) => remove(dependencies) };
}

/** In the order in which `run-nightly-jobs` runs them. */
export const SCHEDULED_JOBS: ScheduledJob[] = [
  ...IMPORT_JOBS,
  REMINDER_JOB,
  DELIVERY_JOB,
  DATA_AGE_JOB,
  defineCleanupJob('remove-old-tiles', removeOldTiles),
  defineCleanupJob('remove-old-packs', removeOldPacks),
  defineCleanupJob('remove-expired-credentials', removeExpiredCredentials),
  defineCleanupJob('remove-unused-media', removeUnusedMedia),
  defineCleanupJob('remove-old-job-runs', ({ database, clock }) =>
    deleteJobRunsBefore(database, subtractHours(clock.getNow(), JOB_LOG_RETENTION_HOURS)),
  ),
];
