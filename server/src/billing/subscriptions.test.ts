import { describe, expect, test, vi } from 'vitest';
import { encodeFakePurchase } from '../../../dev/stand-ins/fake-purchase-token';
import { createTestServer, createTestUser } from '../../../test/support/backend';
import { createAccessToken } from '../accounts/access';
import { createCli } from '../create-cli';
import { SCHEDULED_JOBS } from '../jobs/job-definitions';
import { createStoreVerifiers } from './create-store-verifiers';

const FIRST_EXPIRY = '2027-02-10T17:00:00.000Z';
const SECOND_EXPIRY = '2027-03-10T17:00:00.000Z';

/** Returns a server, a user, and a monthly purchase that the server has not heard of. */
async function createBuyer({ isPro = false, hasAccountId = true } = {}) {
  const { backend, server } = await createTestServer();
  const { userId } = await createTestUser(backend, { isPro, email: 'buyer@example.com' });
  const accountId = hasAccountId ? userId : null;
  const token = encodeFakePurchase({ planId: 'pro_monthly', accountId, expiresAt: FIRST_EXPIRY });
  const getHeaders = async (id) => ({
    authorization: `Bearer ${await createAccessToken(backend, id)}`,
  });
  return {
    backend,
    server,
    submitPurchase: async (id = userId) =>
      server.inject({
        method: 'POST',
        url: '/billing/purchases',
        headers: await getHeaders(id),
        payload: { store: 'app-store', token },
      }),
    sendNotification: () =>
      server.inject({
        method: 'POST',
        url: '/billing/notifications/app-store',
        payload: { token },
      }),
    updateStore: (change) => backend.storeVerifiers.updateSubscription(token, change),
    getUser: async (id = userId) =>
      (await server.inject({ url: '/account', headers: await getHeaders(id) })).json().user,
  };
}

describe('purchase', () => {
  test('gives the same proExpiresAt when it is restored twice', async () => {
    const { backend, submitPurchase } = await createBuyer();

    const first = await submitPurchase();
    backend.clock.setNow('2027-01-11T17:00:00Z');
    const second = await submitPurchase();

    expect(first.json().user).toMatchObject({ isPro: true, proExpiresAt: FIRST_EXPIRY });
    expect(second.json().user).toEqual(first.json().user);
  });

  test('lapses at its expiry', async () => {
    const { backend, submitPurchase, getUser } = await createBuyer();
    await submitPurchase();

    backend.clock.setNow(FIRST_EXPIRY);

    expect((await getUser()).isPro).toBe(false);
  });

  test('is refused for an account that it was not bought for', async () => {
    const { backend, submitPurchase, getUser } = await createBuyer();
    const other = await createTestUser(backend);

    expect((await submitPurchase(other.userId)).json().code).toBe('purchase_bound');
    expect((await getUser(other.userId)).isPro).toBe(false);
  });

  test('without an account ID goes to only one of two concurrent claimants', async () => {
    const { backend, submitPurchase } = await createBuyer({ hasAccountId: false });
    const other = await createTestUser(backend);

    const responses = await Promise.all([submitPurchase(), submitPurchase(other.userId)]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });

  test('can be restored to a new account after its own was deleted', async () => {
    const { backend, submitPurchase } = await createBuyer();
    await submitPurchase();
    await backend.database.deleteFrom('users').execute();

    const response = await submitPurchase((await createTestUser(backend)).userId);

    expect(response.json().user.isPro).toBe(true);
  });

  test('leaves its account when the store says that it was bought again for another', async () => {
    const { backend, submitPurchase, updateStore, getUser } = await createBuyer();
    await submitPurchase();
    const other = await createTestUser(backend);

    updateStore({ accountId: other.userId });
    await submitPurchase(other.userId);

    expect([(await getUser()).isPro, (await getUser(other.userId)).isPro]).toEqual([false, true]);
  });

  test('answers 503 on a production server without store credentials', async () => {
    const { backend, submitPurchase } = await createBuyer();
    backend.storeVerifiers = createStoreVerifiers({}, backend.logger);

    expect((await submitPurchase()).statusCode).toBe(503);
  });
});

describe('notification', () => {
  test('delivers a purchase that the phone never sent', async () => {
    const { sendNotification, getUser } = await createBuyer();

    await sendNotification();

    expect((await getUser()).isPro).toBe(true);
  });

  test('extends Pro once for a renewal that is notified twice', async () => {
    const { submitPurchase, sendNotification, updateStore, getUser } = await createBuyer();
    await submitPurchase();

    updateStore({ expiresAt: new Date(SECOND_EXPIRY) });
    await sendNotification();
    await sendNotification();

    expect((await getUser()).proExpiresAt).toBe(SECOND_EXPIRY);
  });

  test('of a refund ends Pro, and the old purchase does not bring it back', async () => {
    const { submitPurchase, sendNotification, updateStore, getUser } = await createBuyer();
    await submitPurchase();

    updateStore({ expiresAt: null });
    await sendNotification();

    expect((await getUser()).isPro).toBe(false);
    expect((await submitPurchase()).json().user.isPro).toBe(false);
  });

  test('that is overtaken by a later one does not undo it', async () => {
    const { backend, sendNotification, updateStore, getUser } = await createBuyer();
    const verifier = backend.storeVerifiers['app-store'];
    vi.spyOn(verifier, 'fetchSubscription').mockImplementationOnce(async (subscriptionId) => {
      const stateBeforeRefund = await verifier.fetchSubscription(subscriptionId);
      backend.clock.setNow('2027-01-10T17:00:01Z');
      updateStore({ expiresAt: null });
      await sendNotification();
      return stateBeforeRefund;
    });

    await sendNotification();

    expect((await getUser()).isPro).toBe(false);
  });

  test('answers 503 while the store fails, so that it is sent again', async () => {
    const { backend, sendNotification } = await createBuyer();
    backend.storeVerifiers['app-store'].fetchSubscription = () =>
      Promise.reject(new Error('timeout'));

    expect((await sendNotification()).statusCode).toBe(503);
  });

  test('is not needed for a renewal: reading the account asks the store', async () => {
    const { backend, submitPurchase, updateStore, getUser } = await createBuyer();
    await submitPurchase();

    updateStore({ expiresAt: new Date(SECOND_EXPIRY) });
    backend.clock.setNow('2027-02-11T17:00:00Z');

    expect((await getUser()).proExpiresAt).toBe(SECOND_EXPIRY);
  });

  test('is not needed for a renewal: the reminder job asks the store', async () => {
    const { backend, submitPurchase, updateStore } = await createBuyer();
    await submitPurchase();
    updateStore({ expiresAt: new Date(SECOND_EXPIRY) });
    backend.clock.setNow('2027-02-11T17:00:00Z');

    await SCHEDULED_JOBS.find(({ name }) => name === 'record-reminders').run(backend);

    const user = await backend.database
      .selectFrom('users')
      .select('proExpiresAt')
      .executeTakeFirst();
    expect(user.proExpiresAt.toISOString()).toBe(SECOND_EXPIRY);
  });
});

describe('grant-pro', () => {
  async function runGrantPro(backend, email, days) {
    const log = vi.spyOn(console, 'log').mockImplementation(() => {});
    try {
      await createCli(backend).parseAsync(['grant-pro', '--email', email, '--days', days], {
        from: 'user',
      });
      return JSON.parse(log.mock.calls[0][0]);
    } finally {
      log.mockRestore();
    }
  }

  test('gives Pro for the number of days', async () => {
    const { backend } = await createBuyer();

    expect(await runGrantPro(backend, 'Buyer@example.com', '10')).toMatchObject({
      isPro: true,
      proExpiresAt: '2027-01-20T17:00:00.000Z',
    });
  });

  test('with 0 days leaves a paid subscription in place', async () => {
    const { backend, submitPurchase } = await createBuyer({ isPro: true });
    await submitPurchase();

    expect((await runGrantPro(backend, 'buyer@example.com', '0')).proExpiresAt).toBe(FIRST_EXPIRY);
  });

  test('names an address that has no account', async () => {
    const { backend } = await createBuyer();

    await expect(runGrantPro(backend, 'other@example.com', '10')).rejects.toThrow(
      'No account has the address other@example.com',
    );
  });
});
