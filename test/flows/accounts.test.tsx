import { screen, waitFor } from '@testing-library/react-native';
import { enterMailedCode, openSettings, submitCredentials } from '../support/account-flows';
import {
  createPhone,
  fill,
  launchApp,
  loadNodeModule,
  press,
  startBackend,
} from '../support/app-harness';

const EMAIL = 'prospector@example.com';
const PASSWORD = 'quartz vein 42';
const EXPORT_HEADLINE = 'Take your data anywhere';

function createAccount(backend, options = {}) {
  return loadNodeModule('dev/server/create-user-session.ts').createUserSession(backend, {
    email: EMAIL,
    password: PASSWORD,
    ...options,
  });
}

async function preparePhone(accountOptions = {}) {
  const backend = await startBackend();
  const phone = await createPhone(backend, { user: await createAccount(backend, accountOptions) });
  return { backend, phone, gateway: phone.services.purchaseGateway };
}

async function launchSignedOut(phoneOptions = {}) {
  const backend = await startBackend();
  const phone = await createPhone(backend, phoneOptions);
  await launchApp(phone);
  return { backend, phone, gateway: phone.services.purchaseGateway };
}

async function readStoredSession(phone) {
  return JSON.parse(await phone.services.secureStorage.read('session'));
}

/** Replaces the response of each request whose URL ends in `path` with a network error. */
function dropResponses(phone, path, { isDelivered }) {
  const { fetch } = phone.services;
  const fault = { isActive: true, count: 0 };
  phone.services.fetch = async (url, init) => {
    if (!fault.isActive || !url.endsWith(path)) return fetch(url, init);
    if (isDelivered) await fetch(url, init);
    fault.count += 1;
    throw new TypeError('Network request failed');
  };
  return fault;
}

async function openPaywallFromExport() {
  await press('Tools');
  await press(/^Export/);
  await screen.findByText(EXPORT_HEADLINE);
}

async function openPaywallFromSettings() {
  await openSettings();
  await press(/^Get Pro/);
}

describe('sign-in', () => {
  test('continues from the province picker to the map without an account', async () => {
    await launchSignedOut({ province: null });

    await press(/Ontario/);
    await press('Continue without account');

    expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  });

  test('creates an account and stores its session', async () => {
    const { backend, phone } = await launchSignedOut({ province: null });
    await press(/Ontario/);

    await submitCredentials(' Prospector@Example.com ', PASSWORD);
    await enterMailedCode(backend);

    expect((await readStoredSession(phone)).user.email).toBe(EMAIL);
  });

  test('signs in with a new password after a reset', async () => {
    const { backend } = await launchSignedOut();
    await createAccount(backend);
    await openSettings();
    await press(/^Sign in/);

    await press('Forgot password?');
    await submitCredentials(EMAIL, 'a new password', 'New password');
    await enterMailedCode(backend);

    expect(await screen.findByText('Signed in')).toBeOnTheScreen();
  });

  test('explains a wrong password', async () => {
    const { backend } = await launchSignedOut();
    await createAccount(backend);
    await openSettings();
    await press(/^Sign in/);

    await submitCredentials(EMAIL, 'not the password');

    expect(await screen.findByText(/email and password don’t match/)).toBeOnTheScreen();
  });

  test('keeps the typed address when the user goes back from the code', async () => {
    await launchSignedOut({ province: null });
    await press(/Ontario/);
    await submitCredentials(EMAIL, PASSWORD);

    await press('Back');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});

describe('session', () => {
  test('survives a refresh whose response was lost', async () => {
    const { backend, phone } = await preparePhone();
    backend.clock.setNow('2027-04-10T17:00:00.000Z');
    const fault = dropResponses(phone, '/auth/refresh', { isDelivered: true });
    await launchApp(phone);
    await waitFor(() => expect(fault.count).toBeGreaterThan(0));
    screen.unmount();

    fault.isActive = false;
    await launchApp(phone);

    await waitFor(async () =>
      expect(await readStoredSession(phone)).toMatchObject({
        verifiedAt: '2027-04-10T17:00:00.000Z',
        isExpired: false,
      }),
    );
  });

  test('keeps the user and prompts when the session has expired', async () => {
    const { backend, phone } = await preparePhone();
    backend.clock.setNow('2028-06-01T17:00:00Z');

    await launchApp(phone);
    await openSettings();

    expect(await screen.findByText(/Sign in again to sync/)).toBeOnTheScreen();
    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  test('signs out offline', async () => {
    const { phone } = await preparePhone();
    await phone.setOnline(false);
    await launchApp(phone);
    await openSettings();

    await press('Sign out');
    await press('Sign out');

    await screen.findByText('Signed out');
    expect(await readStoredSession(phone)).toBeNull();
  });

  test('deletes the account from the server and the phone', async () => {
    const { backend, phone } = await preparePhone();
    await launchApp(phone);
    await openSettings();
    await press('Delete account');

    await fill('Your password', PASSWORD);
    await press('Delete my account');

    await screen.findByText('Your account was deleted');
    expect(await backend.database.selectFrom('users').selectAll().execute()).toHaveLength(0);
    expect(await readStoredSession(phone)).toBeNull();
  });
});

describe('offline entitlement', () => {
  async function launchOffline(instant) {
    const { backend, phone } = await preparePhone({ isPro: true });
    backend.clock.setNow(instant);
    await phone.setOnline(false);
    await launchApp(phone);
    return phone;
  }

  test('is Pro, with a warning, on a cold start 71 hours after verification', async () => {
    await launchOffline('2027-01-13T16:00:00Z');

    await openSettings();

    expect(screen.getByText('Ends 9 Jan 2030')).toBeOnTheScreen();
    expect(screen.getByText(/Connect within 1 hour to keep your Pro tools/)).toBeOnTheScreen();
  });

  test('locks Pro tools after 72 hours and offers nothing to buy', async () => {
    await launchOffline('2027-01-13T17:00:00Z');

    await press('Tools');
    await press(/^Export/);

    expect(await screen.findByText('Connect to confirm Pro')).toBeOnTheScreen();
    expect(screen.queryByText('Subscribe')).toBeNull();
  });

  test('unlocks Pro when the server answers again', async () => {
    const phone = await launchOffline('2027-01-20T17:00:00Z');
    await openSettings();

    await phone.setOnline(true);

    expect(await screen.findByText('Ends 9 Jan 2030')).toBeOnTheScreen();
  });
});

describe('paywall', () => {
  test('signs up, subscribes and then finishes the gated action', async () => {
    const { backend } = await launchSignedOut();
    await openPaywallFromExport();

    await press('Subscribe');
    await submitCredentials(EMAIL, PASSWORD);
    await enterMailedCode(backend);

    expect(await screen.findByRole('heading', { name: 'Export' })).toBeOnTheScreen();
  });

  test('does not charge a user who signs in to a Pro account', async () => {
    const { backend, gateway } = await launchSignedOut();
    await createAccount(backend, { isPro: true });
    await openPaywallFromSettings();

    await press('Subscribe');
    await press('Sign in');
    await submitCredentials(EMAIL, PASSWORD);
    await enterMailedCode(backend);

    await screen.findByText('Ends 9 Jan 2030');
    expect(gateway.purchases).toEqual([]);
  });

  test('buys the selected plan', async () => {
    await launchApp((await preparePhone()).phone);
    await openPaywallFromSettings();

    await press(/Monthly/);
    await press('Subscribe');

    expect(await screen.findByText('Renews 9 Feb 2027')).toBeOnTheScreen();
  });

  test.each([
    ['pending', 'Payment pending'],
    ['expired', 'No active subscription'],
    ['failed', 'The store couldn’t finish that'],
  ])('stays open and explains a purchase that is %s', async (outcome, expectedTitle) => {
    const { phone, gateway } = await preparePhone();
    gateway.outcome = outcome;
    await launchApp(phone);
    await openPaywallFromExport();

    await press('Subscribe');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('offers the plans again after a cancelled purchase', async () => {
    const { phone, gateway } = await preparePhone();
    gateway.outcome = 'cancelled';
    const purchasePlan = jest.spyOn(gateway, 'purchasePlan');
    await launchApp(phone);
    await openPaywallFromExport();

    await press('Subscribe');

    await waitFor(() => expect(purchasePlan).toHaveBeenCalled());
    expect(
      await screen.findByRole('button', { name: 'Subscribe', disabled: false }),
    ).toBeOnTheScreen();
  });

  test('loads the plans on Retry after the server was unreachable', async () => {
    const { phone } = await preparePhone();
    const fault = dropResponses(phone, '/billing/stores', { isDelivered: false });
    await launchApp(phone);
    await openPaywallFromExport();
    await screen.findByText('No connection');

    fault.isActive = false;
    await press('Retry');

    expect(await screen.findByText('$119.99')).toBeOnTheScreen();
  });

  test('finishes a transaction only after the server has it', async () => {
    const { phone, gateway } = await preparePhone();
    const fault = dropResponses(phone, '/billing/purchases', { isDelivered: false });
    await launchApp(phone);
    await openPaywallFromSettings();
    await press('Subscribe');
    await screen.findByText('Your purchase is safe');
    expect(gateway.purchases).toMatchObject([{ isFinished: false }]);

    fault.isActive = false;
    await press('Retry');

    await waitFor(() => expect(gateway.purchases).toMatchObject([{ isFinished: true }]));
  });

  test('does not charge again while an earlier purchase is unconfirmed', async () => {
    const { phone, gateway } = await preparePhone();
    dropResponses(phone, '/billing/purchases', { isDelivered: false });
    await gateway.purchasePlan('pro_monthly', phone.session.user.id);
    await launchApp(phone);
    await openPaywallFromSettings();

    await press('Subscribe');

    await screen.findByText('Your purchase is safe');
    expect(gateway.purchases).toHaveLength(1);
  });

  test('delivers at the next start a purchase that was paid when the app was killed', async () => {
    const { phone, gateway } = await preparePhone();
    await gateway.purchasePlan('pro_annual', phone.session.user.id);

    await launchApp(phone);
    await openSettings();

    expect(await screen.findByText('Pro · Annual')).toBeOnTheScreen();
  });

  test('restores a purchase', async () => {
    const { phone, gateway } = await preparePhone();
    await (await gateway.purchasePlan('pro_annual', phone.session.user.id)).purchase.finish();
    await launchApp(phone);
    await openPaywallFromSettings();

    await press('Restore purchases');

    expect(await screen.findByText('Pro · Annual')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test.each([
    [/^Province/, /British Columbia/, 'current-province', 'BC'],
    [/^Units/, /^Imperial/, 'units', 'imperial'],
    [/^Coordinates/, /^Decimal degrees/, 'coordinate-format', 'decimal'],
  ])('stores the choice of %s', async (row, option, key, expected) => {
    const { phone } = await launchSignedOut();
    await openSettings();

    await press(row);
    await press(option);

    expect(JSON.parse(await phone.services.settingsStorage.read(key))).toBe(expected);
  });

  test('opens the phone’s settings for a denied permission', async () => {
    const { phone } = await launchSignedOut();
    phone.services.calendar.permission = 'denied';
    await openSettings();

    await press('Calendar');

    expect(phone.services.system.openAppSettings).toHaveBeenCalled();
  });

  test('links to the licence of a data source', async () => {
    const { phone } = await launchSignedOut();
    await openSettings();

    await press('Data sources and licences');
    await press(/^Open Government Licence – Ontario/);

    expect(phone.services.system.openUrl).toHaveBeenCalledWith(
      'https://www.ontario.ca/page/open-government-licence-ontario',
    );
  });
});
