import { randomUUID } from 'node:crypto';
import { MAX_CLAIM_WATCH_COUNT } from '@mining-claims/core/alerts/claim-watch';
import { expect, test } from 'vitest';
import { buildAreaPoints } from '../../../../test/support/area-points';
import { createTestBackend } from '../../../../test/support/backend';
import { insertClaims } from '../../../../test/support/insert-records';
import { buildClaim } from '../../../../test/support/records';
import { createWatcher, runDailyJobs } from '../../../../test/support/watcher';

const AREA = {
  province: 'ON',
  name: 'North Belt',
  tenureRights: ['mineral'],
  points: buildAreaPoints('ON'),
};

async function startServer() {
  const backend = await createTestBackend();
  await insertClaims(backend, [
    buildClaim({ expiresAt: '2027-03-15' }),
    buildClaim({ province: 'BC' }),
  ]);
  return { backend, watcher: await createWatcher(backend) };
}

test('keeps one watch of the claim of one province, however often it is requested', async () => {
  const { watcher } = await startServer();

  await watcher.watchClaim('612847');
  await watcher.watchClaim('612847');

  expect(await watcher.listClaimWatches()).toMatchObject([{ province: 'ON', state: 'watching' }]);
});

test('refuses new watches without Pro', async () => {
  const { watcher } = await startServer();
  await watcher.setProExpiry('2027-01-01');

  const responses = await Promise.all([
    watcher.request('PUT', '/claim-watches/ON/612847'),
    watcher.request('PUT', '/claim-watches/ON?holderName=Sample%20Minerals%20Ltd.'),
    watcher.request('PUT', `/area-watches/${randomUUID()}`, AREA),
  ]);

  expect(responses.map((response) => response.statusCode)).toEqual([403, 403, 403]);
});

test('refuses a holder with more claims than the limit, and watches none of them', async () => {
  const { backend, watcher } = await startServer();
  const claim = buildClaim();
  for (let start = 0; start < MAX_CLAIM_WATCH_COUNT; start += 2500)
    await insertClaims(
      backend,
      Array.from({ length: 2500 }, (_, index) => ({ ...claim, tenureId: String(start + index) })),
    );

  const response = await watcher.request(
    'PUT',
    '/claim-watches/ON?holderName=Sample%20Minerals%20Ltd.',
  );

  expect(response.json().code).toBe('watch_limit');
  expect(await watcher.listClaimWatches()).toEqual([]);
});

test('lists an area with its size and the claims that are due in it', async () => {
  const { watcher } = await startServer();

  await watcher.watchArea({ name: '  North Belt ' });

  expect((await watcher.get('/watches')).areas).toMatchObject([
    { name: 'North Belt', areaHectares: expect.closeTo(642, 0), dueClaimCount: 1 },
  ]);
});

test('refuses an area that crosses itself', async () => {
  const { watcher } = await startServer();
  const [a, b, c, d] = AREA.points;

  const response = await watcher.request('PUT', `/area-watches/${randomUUID()}`, {
    ...AREA,
    points: [a, c, b, d],
  });

  expect([response.statusCode, response.json().code]).toEqual([400, 'self_crossing']);
});

test('lets no other user see, replace, rename or delete a watch', async () => {
  const { backend, watcher } = await startServer();
  await watcher.watchClaim('612847');
  const areaUrl = `/area-watches/${await watcher.watchArea()}`;
  const watchesBefore = await watcher.get('/watches');
  const other = await createWatcher(backend, 'ON', watcher.server);

  await other.request('PUT', areaUrl, { ...AREA, name: 'Replaced' });
  await other.request('PATCH', areaUrl, { name: 'Renamed' });
  await other.request('DELETE', areaUrl);
  await other.request('DELETE', '/claim-watches/ON/612847');

  expect(await watcher.get('/watches')).toEqual(watchesBefore);
  expect(await other.get('/watches')).toEqual({ claims: [], areas: [] });
});

test('gives the claims of an alert only to its user', async () => {
  const { backend, watcher } = await startServer();
  await watcher.watchClaim('612847');
  await runDailyJobs(backend, '2027-01-10');
  const url = `/alerts/${(await watcher.get('/alerts')).items[0].id}/claims`;
  const other = await createWatcher(backend, 'ON', watcher.server);

  expect((await watcher.get(url)).claims).toMatchObject([{ tenureId: '612847' }]);
  expect((await other.request('GET', url)).statusCode).toBe(404);
});
