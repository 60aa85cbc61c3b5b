import { retrySync } from '@mining-claims/app/src/saved-items/run-sync';
import { savedItemsAtom } from '@mining-claims/app/src/saved-items/saved-item-state';
import {
  saveClaimSettings,
  saveHolder,
} from '@mining-claims/app/src/work-tracker/edit-work-settings';
import {
  getClaimSettings,
  getHolder,
  selectTrackedClaims,
} from '@mining-claims/core/work-tracker/work-settings';
import { describe, expect, test } from 'vitest';
import { createTestServer, createTestUser } from '../support/backend';
import { createHeadlessApp } from '../support/headless-app';

const CLAIM_KEY = { province: 'ON', tenureId: '612847' };
const CONTACT_DETAILS = { name: 'Sample Minerals Ltd.', address: '', phone: '', email: '' };

async function setUpPhones({ isPro = true } = {}) {
  const api = await createTestServer();
  const { session } = await createTestUser(api.backend, { isPro });
  const phone = await createHeadlessApp(api, session);
  const otherPhone = await createHeadlessApp(api, session);
  async function syncPhones() {
    for (const syncingPhone of [phone, otherPhone, phone]) await syncingPhone.sync();
  }
  return { backend: api.backend, phone, otherPhone, syncPhones };
}

const adjustClaim = (phone, changes) =>
  saveClaimSettings(phone.context, phone.userId, CLAIM_KEY, changes);

const readSettings = async (phone) =>
  getClaimSettings(selectTrackedClaims(await phone.listItems(), CLAIM_KEY));

async function readHolder(phone, province) {
  const items = await phone.listItems();
  const holderDetails = items.filter(({ kind }) => kind === 'holder');
  return getHolder(holderDetails, province);
}

describe('claim settings', () => {
  test.each([
    ['with Pro', true],
    ['after Pro has lapsed', false],
  ])('reach the other phone %s', async (_description, isPro) => {
    const { phone, otherPhone, syncPhones } = await setUpPhones({ isPro });
    await adjustClaim(phone, { requiredCents: 0 });

    await syncPhones();

    expect((await readSettings(otherPhone)).requiredCents).toBe(0);
  });

  test('keep an override when the other phone adds the same claim later', async () => {
    const { backend, phone, otherPhone, syncPhones } = await setUpPhones();
    await adjustClaim(phone, { requiredCents: 100_000 });
    backend.clock.setNow('2027-01-10T17:01:00Z');
    await adjustClaim(otherPhone, {});

    await syncPhones();

    expect((await readSettings(otherPhone)).requiredCents).toBe(100_000);
  });

  test('take the later of two conflicting amounts', async () => {
    const { backend, phone, otherPhone, syncPhones } = await setUpPhones();
    await adjustClaim(phone, {});
    await syncPhones();
    await adjustClaim(otherPhone, { requiredCents: 100 });
    backend.clock.setNow('2027-01-10T17:01:00Z');
    await adjustClaim(phone, { requiredCents: 200 });

    await syncPhones();

    expect((await readSettings(otherPhone)).requiredCents).toBe(200);
  });

  test('are reset on both phones after each added the claim', async () => {
    const { phone, otherPhone, syncPhones } = await setUpPhones();
    await adjustClaim(phone, { requiredCents: 100 });
    await adjustClaim(otherPhone, { requiredCents: 200 });
    await syncPhones();

    await adjustClaim(phone, { requiredCents: null });
    await syncPhones();

    expect((await readSettings(otherPhone)).requiredCents).toBeNull();
  });

  test('keep the earlier of two reviewed due dates, so that a review is not skipped', async () => {
    const { backend, phone, otherPhone, syncPhones } = await setUpPhones();
    await adjustClaim(phone, { reviewedDueDate: '2027-03-11' });
    backend.clock.setNow('2027-01-10T17:01:00Z');
    await adjustClaim(otherPhone, { reviewedDueDate: '2028-03-11' });

    await syncPhones();

    expect((await readSettings(otherPhone)).reviewedDueDate).toBe('2027-03-11');
  });
});

test.each([
  ['ON', '400123'],
  ['BC', ''],
])(
  'gives the other phone the holder for %s, with client number %j',
  async (province, clientNumber) => {
    const { phone, otherPhone, syncPhones } = await setUpPhones();
    await saveHolder(phone.context, phone.userId, 'ON', {
      ...CONTACT_DETAILS,
      clientNumber: '400123',
    });

    await syncPhones();

    expect(await readHolder(otherPhone, province)).toEqual({ ...CONTACT_DETAILS, clientNumber });
  },
);

describe('legacy settings', () => {
  const OVERRIDES = { requiredCents: 100_000, periodStart: '2025-06-01' };

  function writeLegacySetting(phone, key, value, userId = phone.userId) {
    return phone.services.settingsStorage.write(key, JSON.stringify({ [userId]: value }));
  }

  test('of a claim reach the other phone', async () => {
    const { phone, otherPhone } = await setUpPhones();
    await writeLegacySetting(phone, 'work-claims', [
      { ...CLAIM_KEY, ...OVERRIDES, facts: null, previousDueDate: '2026-03-11' },
    ]);

    await retrySync(await phone.startApp());
    await otherPhone.sync();

    expect(await readSettings(otherPhone)).toEqual({ ...OVERRIDES, reviewedDueDate: '2026-03-11' });
  });

  test('of the holder reach the other phone', async () => {
    const { phone, otherPhone } = await setUpPhones();
    const clientNumbers = { NS: '17', ON: '400123' };
    await writeLegacySetting(phone, 'work-holder', { ...CONTACT_DETAILS, clientNumbers });

    await retrySync(await phone.startApp());
    await otherPhone.sync();

    expect(await readHolder(otherPhone, 'NS')).toEqual({ ...CONTACT_DETAILS, clientNumber: '17' });
  });

  test('do not overwrite a later edit at the next start', async () => {
    const { phone } = await setUpPhones();
    await writeLegacySetting(phone, 'work-claims', [
      { ...CLAIM_KEY, ...OVERRIDES, facts: null, previousDueDate: null },
    ]);
    await phone.startApp();
    phone.restart();
    await adjustClaim(phone, { requiredCents: 500 });

    const store = await phone.startApp();

    expect(store.get(savedItemsAtom)).toMatchObject([{ requiredCents: 500 }]);
  });

  test('of another user are not shown to the current one', async () => {
    const { phone } = await setUpPhones();
    const holder = { ...CONTACT_DETAILS, clientNumbers: { ON: '400123' } };
    await writeLegacySetting(phone, 'work-holder', holder, crypto.randomUUID());

    const store = await phone.startApp();

    expect(store.get(savedItemsAtom)).toEqual([]);
  });
});
