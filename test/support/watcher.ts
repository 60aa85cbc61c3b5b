import { randomBytes, randomUUID } from 'node:crypto';
import { createAccessToken } from '@mining-claims/server/accounts/access';
import { deliverAlerts } from '@mining-claims/server/alerts/deliver-alerts';
import { recordReminders } from '@mining-claims/server/alerts/record-reminders';
import { createServer } from '@mining-claims/server/create-server';
import { expect, onTestFinished } from 'vitest';
import { buildAreaPoints } from './area-points';
import { createTestUser } from './backend';

/** Returns a Pro user with one registered phone, who calls the API of `backend` at any date. */
export async function createWatcher(backend, province = 'ON', sharedServer?) {
  const server = sharedServer ?? (await createServer(backend));
  if (!sharedServer) onTestFinished(() => server.close());
  const { userId } = await createTestUser(backend, { isPro: true });

  async function request(method, url, body?) {
    const authorization = `Bearer ${await createAccessToken(backend, userId)}`;
    return server.inject({ method, url, body, headers: { authorization } });
  }

  async function put(url, body?) {
    const response = await request('PUT', url, body);
    expect(response.statusCode, response.body).toBe(204);
  }

  async function get(url) {
    const response = await request('GET', url);
    expect(response.statusCode, response.body).toBe(200);
    return response.json();
  }

  async function registerPhone({
    id = randomUUID(),
    token = randomBytes(32).toString('hex'),
  } = {}) {
    await put(`/push-registrations/${id}`, { platform: 'ios', token });
    return { id, token };
  }

  const phone = await registerPhone();
  return {
    userId,
    server,
    phone,
    request,
    put,
    get,
    registerPhone,
    watchClaim: (tenureId) => put(`/claim-watches/${province}/${tenureId}`),
    listClaimWatches: async () => (await get('/watches')).claims,

    /** Watches cells 0 to 9 unless `overrides` has `points`. Returns the area's ID. */
    async watchArea(overrides = {}) {
      const id = randomUUID();
      await put(`/area-watches/${id}`, {
        province,
        name: 'North Belt',
        tenureRights: ['mineral'],
        points: buildAreaPoints(province),
        ...overrides,
      });
      return id;
    },

    /** Sends the due alerts, and returns every push that the user's phone has had. */
    async listPushes() {
      await deliverAlerts(backend);
      return backend.pushSender.sentPushes.filter((push) => push.token === phone.token);
    },

    setProExpiry: (instant) =>
      backend.database
        .updateTable('users')
        .set({ proExpiresAt: new Date(instant) })
        .where('id', '=', userId)
        .execute(),
  };
}

/** Runs the daily reminder job and the delivery at noon in Ontario on each of `dates`. */
export async function runDailyJobs(backend, ...dates) {
  for (const date of dates) {
    backend.clock.setNow(`${date}T17:00:00Z`);
    await recordReminders(backend);
    await deliverAlerts(backend);
  }
}

export function listTitles(pushes) {
  return pushes.map((push) => push.title);
}
