import { expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/backend';
import { insertClaims } from '../../../test/support/insert-records';
import { buildClaim } from '../../../test/support/records';
import { createWatcher, listTitles } from '../../../test/support/watcher';
import { deliverAlerts } from './deliver-alerts';
import { recordReminders } from './record-reminders';

/** Leaves one unsent "30 days" reminder in the outbox. */
async function recordAlert() {
  const backend = await createTestBackend();
  await insertClaims(backend, [buildClaim({ expiresAt: '2027-02-09' })]);
  const watcher = await createWatcher(backend);
  await watcher.watchClaim('612847');
  await recordReminders(backend);
  return { backend, watcher, sink: backend.pushSender };
}

function listTokens(sink) {
  return sink.sentPushes.map((push) => push.token);
}

test('retries only the phone that failed, with the same collapse ID', async () => {
  const { backend, watcher, sink } = await recordAlert();
  const secondPhone = await watcher.registerPhone();
  sink.failingTokens.add(secondPhone.token);
  await deliverAlerts(backend);

  sink.failingTokens.clear();
  backend.clock.setNow('2027-01-10T17:05:00Z');
  await deliverAlerts(backend);

  expect(listTokens(sink)).toEqual([watcher.phone.token, secondPhone.token]);
  expect(sink.sentPushes[1].collapseId).toBe(sink.sentPushes[0].collapseId);
});

test('counts the days from the time of delivery after an outage', async () => {
  const { backend, watcher, sink } = await recordAlert();
  sink.failingTokens.add(watcher.phone.token);
  await deliverAlerts(backend);

  sink.failingTokens.clear();
  backend.clock.setNow('2027-01-12T17:00:00Z');

  expect(listTitles(await watcher.listPushes())).toEqual(['Claim 612847 expires in 28 days']);
});

test('sends each alert once when two workers run together', async () => {
  const { backend, watcher, sink } = await recordAlert();
  const now = backend.clock.getNow();
  const alert = { userId: watcher.userId, content: { kind: 'paused' }, createdAt: now };
  await backend.database
    .insertInto('alerts')
    .values(Array.from({ length: 999 }, () => ({ ...alert, nextAttemptAt: now })))
    .execute();

  await Promise.all([deliverAlerts(backend), deliverAlerts(backend)]);

  expect(sink.sentPushes).toHaveLength(1000);
  expect(new Set(sink.sentPushes.map((push) => push.collapseId)).size).toBe(1000);
});

test('removes a token that the push service calls unregistered', async () => {
  const { backend, watcher, sink } = await recordAlert();
  sink.unregisteredTokens.add(watcher.phone.token);

  await deliverAlerts(backend);

  expect(await backend.database.selectFrom('pushRegistrations').select('id').execute()).toEqual([]);
});

test('still sends to the other phone after one has signed out', async () => {
  const { backend, watcher, sink } = await recordAlert();
  const secondPhone = await watcher.registerPhone();
  await watcher.server.inject({ method: 'DELETE', url: `/push-registrations/${watcher.phone.id}` });

  await deliverAlerts(backend);

  expect(listTokens(sink)).toEqual([secondPhone.token]);
});

test('sends nothing to a phone that another user has registered since', async () => {
  const { backend, watcher } = await recordAlert();
  const nextUser = await createWatcher(backend, 'ON', watcher.server);

  await nextUser.registerPhone({ token: watcher.phone.token });

  expect(await watcher.listPushes()).toEqual([]);
});
