import { describe, expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/backend';
import { insertClaims } from '../../../test/support/insert-records';
import { buildClaim } from '../../../test/support/records';
import { buildTitleRow, createTenureRegistry } from '../../../test/support/tenure-registry';
import { createWatcher, listTitles, runDailyJobs } from '../../../test/support/watcher';
import { recordReminders } from './record-reminders';

/** Returns a user who watches claim 612847, which is due on 2027-03-15. */
async function watchClaim() {
  const backend = await createTestBackend();
  await insertClaims(backend, [buildClaim({ expiresAt: '2027-03-15' })]);
  const watcher = await createWatcher(backend);
  await watcher.watchClaim('612847');
  return { backend, watcher };
}

describe('reminders', () => {
  test('are sent at 90, 30, 7 and 1 days, and not on the days around them', async () => {
    const { backend, watcher } = await watchClaim();

    await runDailyJobs(backend, '2026-12-14', '2026-12-15', '2026-12-16', '2027-02-12');
    await runDailyJobs(backend, '2027-02-13', '2027-03-07', '2027-03-08', '2027-03-13');
    await runDailyJobs(backend, '2027-03-14', '2027-03-15', '2027-03-16');

    expect(listTitles(await watcher.listPushes())).toEqual([
      'Claim 612847 expires in 90 days',
      'Claim 612847 expires in 30 days',
      'Claim 612847 expires in 7 days',
      'Claim 612847 expires in 1 day',
    ]);
    expect(await watcher.listClaimWatches()).toMatchObject([
      { remindersSent: [90, 30, 7, 1], state: 'expired' },
    ]);
  });

  test('make one push when a token is registered three times and the job runs twice', async () => {
    const { backend, watcher } = await watchClaim();
    await watcher.registerPhone(watcher.phone);
    await watcher.registerPhone({ token: watcher.phone.token });

    await runDailyJobs(backend, '2027-02-13', '2027-02-13');

    expect(listTitles(await watcher.listPushes())).toEqual(['Claim 612847 expires in 30 days']);
  });

  test('are sent late with the true number of days after a missed night', async () => {
    const { backend, watcher } = await watchClaim();

    await runDailyJobs(backend, '2027-02-14');

    expect(listTitles(await watcher.listPushes())).toEqual(['Claim 612847 expires in 29 days']);
    expect(await watcher.listClaimWatches()).toMatchObject([{ remindersSent: [30] }]);
  });

  test('are only the nearest one for a watch that starts with 20 days left', async () => {
    const { backend, watcher } = await watchClaim();

    await runDailyJobs(backend, '2027-02-23', '2027-02-24');

    expect(listTitles(await watcher.listPushes())).toEqual(['Claim 612847 expires in 20 days']);
  });

  test('are recorded once when two jobs run together', async () => {
    const { backend, watcher } = await watchClaim();

    await Promise.all([recordReminders(backend), recordReminders(backend)]);

    expect(await watcher.listPushes()).toHaveLength(1);
  });

  test('share one push for a holder’s claims that are due on one day', async () => {
    const backend = await createTestBackend();
    await insertClaims(backend, [
      ...['1', '2', '3', '4'].map((tenureId) => buildClaim({ tenureId, expiresAt: '2027-02-09' })),
      buildClaim({ tenureId: '5', expiresAt: '2027-02-09', holder: 'Sample Gold Corp.' }),
    ]);
    const watcher = await createWatcher(backend);
    await watcher.put('/claim-watches/ON?holderName=Sample%20Minerals%20Ltd.');

    await runDailyJobs(backend, '2027-01-10');

    expect(await watcher.listPushes()).toMatchObject([
      {
        title: '4 claims expire in 30 days',
        body: 'Ontario claims 1, 2, 3 and 1 more · due 9 Feb 2027.',
        data: { target: { type: 'claims' } },
      },
    ]);
  });
});

describe('a renewal', () => {
  async function remindThenChange(fields) {
    const registry = await createTenureRegistry('NS');
    registry.publishClaims([buildTitleRow('NS', '1', { EXPIRY_DATE: Date.parse('2027-02-01') })]);
    await registry.importNight();
    const watcher = await createWatcher(registry.backend, 'NS');
    await watcher.watchClaim('1');
    await recordReminders(registry.backend);
    registry.publishClaims([buildTitleRow('NS', '1', fields)]);
    await registry.importNight();
    await recordReminders(registry.backend);
    return watcher;
  }

  test('resets the reminders and moves the due date', async () => {
    const watcher = await remindThenChange({ EXPIRY_DATE: Date.parse('2029-02-01') });

    expect(await watcher.listClaimWatches()).toMatchObject([
      { remindersSent: [], dueDate: '2029-02-01' },
    ]);
  });

  test('that is only applied for changes neither', async () => {
    const watcher = await remindThenChange({
      EXPIRY_DATE: Date.parse('2027-03-01'),
      MINERAL_TENURE_STATUS_CODE: 'APPL_RNWL',
    });

    expect(await watcher.listClaimWatches()).toMatchObject([
      { remindersSent: [30], dueDate: '2027-02-01', expiresAt: '2027-03-01' },
    ]);
  });
});

describe('lapsed Pro', () => {
  test('pauses the reminders, says so once and keeps the watch', async () => {
    const { backend, watcher } = await watchClaim();
    await watcher.setProExpiry('2027-02-01');

    await runDailyJobs(backend, '2027-02-13', '2027-02-14');

    expect(listTitles(await watcher.listPushes())).toEqual(['Your alerts are paused']);
    expect(await watcher.listClaimWatches()).toHaveLength(1);
  });

  test('sends the missed reminder once it is renewed', async () => {
    const { backend, watcher } = await watchClaim();
    await watcher.setProExpiry('2027-02-01');
    await runDailyJobs(backend, '2027-02-13');

    await watcher.setProExpiry('2028-02-01');
    await runDailyJobs(backend, '2027-02-20');

    expect((await watcher.listPushes()).at(-1).title).toBe('Claim 612847 expires in 23 days');
  });
});
