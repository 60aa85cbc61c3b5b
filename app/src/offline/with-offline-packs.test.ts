import { ApiError } from '@mining-claims/core/api/api-error';
import { createStore } from 'jotai';
import { sessionAtom } from '../account/session';
import { NetworkError } from '../api/api-client';
import { apiAtom } from '../api/use-api';
import { connectionAtom, servicesAtom } from '../state/services';
import { openPacksAtom } from './pack-state';
import { hasSlowReplyAtom, probeServer } from './server-speed';
import { OVERDUE_REPLY_MS, withOfflinePacks } from './with-offline-packs';

const NOW = new Date('2027-01-10T17:00:00Z');
const PRO_SESSION = {
  user: { isPro: true, proExpiresAt: '2028-01-01T00:00:00Z' },
  verifiedAt: NOW.toISOString(),
  offlineEntitlementHours: 72,
};

/** The pack has a fee table and no record. `askServer` answers both of the server's methods. */
function createRepository(askServer, session = PRO_SESSION) {
  const file = { layers: [], feeTable: 'pack' };
  const store = createStore();
  store.set(servicesAtom, { clock: { getNow: () => NOW } });
  store.set(sessionAtom, session);
  store.set(openPacksAtom, { ON: { pack: { province: 'ON', tenure: file, geology: file } } });
  const geodata = withOfflinePacks({ getFeeTable: askServer, getFeature: askServer }, store);
  const requestHealth = jest.fn(() => Promise.reject(new NetworkError('timeout')));
  store.set(apiAtom, { request: requestHealth });
  return { store, geodata, requestHealth };
}

function replyLate() {
  return new Promise((resolve) => setTimeout(() => resolve('server'), 5 * OVERDUE_REPLY_MS));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('prefers a prompt reply of the server', async () => {
  const { geodata } = createRepository(async () => 'server');

  expect(await geodata.getFeeTable('ON')).toBe('server');
});

test('does not ask the server while offline', async () => {
  const { store, geodata } = createRepository(async () => 'server');
  store.set(connectionAtom, { isOnline: false, isMetered: false });

  expect(await geodata.getFeeTable('ON')).toBe('pack');
});

test('answers from the pack when the reply is overdue and the probe fails', async () => {
  const { geodata } = createRepository(() => new Promise(() => {}));

  const answer = geodata.getFeeTable('ON');
  await jest.advanceTimersByTimeAsync(OVERDUE_REPLY_MS);

  expect(await answer).toBe('pack');
});

test('waits for an overdue reply of a server that answers the probe', async () => {
  const { store, geodata, requestHealth } = createRepository(replyLate);
  requestHealth.mockResolvedValue(null);

  const answer = geodata.getFeeTable('ON');
  await jest.advanceTimersByTimeAsync(4 * OVERDUE_REPLY_MS);
  const hasSlowReply = store.get(hasSlowReplyAtom);
  await jest.advanceTimersByTimeAsync(OVERDUE_REPLY_MS);

  expect({ hasSlowReply, answer: await answer }).toEqual({ hasSlowReply: false, answer: 'server' });
});

test('returns to the server when a late reply is followed by a prompt probe', async () => {
  const { store, geodata, requestHealth } = createRepository(replyLate);
  void geodata.getFeeTable('ON');
  await jest.advanceTimersByTimeAsync(OVERDUE_REPLY_MS);

  requestHealth.mockResolvedValue(null);
  await jest.advanceTimersByTimeAsync(4 * OVERDUE_REPLY_MS);

  expect(store.get(hasSlowReplyAtom)).toBe(false);
});

test.each([
  new NetworkError('reset'),
  new ApiError(503, 'unavailable', ''),
  new ApiError(401, 'unauthorized', ''),
])('answers from the pack after %p', async (error) => {
  const { geodata } = createRepository(() => Promise.reject(error));

  expect(await geodata.getFeeTable('ON')).toBe('pack');
});

test('passes on a 404 of the server', async () => {
  const { geodata } = createRepository(() => Promise.reject(new ApiError(404, 'not_found', '')));

  await expect(geodata.getFeeTable('ON')).rejects.toMatchObject({ statusCode: 404 });
});

test('skips the server after a failure, until a probe succeeds', async () => {
  const askServer = jest.fn(async () => 'server').mockRejectedValueOnce(new NetworkError('reset'));
  const { store, geodata, requestHealth } = createRepository(askServer);
  requestHealth.mockResolvedValue(null);
  await geodata.getFeeTable('ON');

  const answerBeforeProbe = await geodata.getFeeTable('ON');
  await probeServer(store);

  expect([answerBeforeProbe, await geodata.getFeeTable('ON')]).toEqual(['pack', 'server']);
});

test('waits for a slow server when the pack lacks the record', async () => {
  const { geodata } = createRepository(replyLate);

  const answer = geodata.getFeature('ON', 'occurrences', 'new');
  await jest.advanceTimersByTimeAsync(5 * OVERDUE_REPLY_MS);

  expect(await answer).toBe('server');
});

test('does not read the pack without Pro', async () => {
  const { geodata } = createRepository(() => Promise.reject(new NetworkError('reset')), null);

  await expect(geodata.getFeeTable('ON')).rejects.toThrow(NetworkError);
});
