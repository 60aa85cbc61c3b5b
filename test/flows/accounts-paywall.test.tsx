import { screen, waitFor } from '@testing-library/react-native';
import {
  createAccount,
  EMAIL,
  enterMailedCode,
  launchSignedOut,
  openSettings,
  PASSWORD,
  preparePhone,
  submitCredentials,
} from '../support/account-flows';
import { launchApp, press } from '../support/app-harness';

/** Fails each request whose URL ends in `path` while the result's `isActive` is true. */
function dropRequests(phone, path) {
  const { fetch } = phone.services;
  const fault = { isActive: true };
  phone.services.fetch = (url, init) =>
    fault.isActive && url.endsWith(path)
      ? Promise.reject(new TypeError('Network request failed'))
      : fetch(url, init);
  return fault;
}

async function openPaywallFromExport() {
  await press('Tools');
  await press(/^Export/);
  await screen.findByText('Take your data anywhere');
}

async function openPaywallFromSettings() {
  await openSettings();
  await press(/^Get Pro/);
}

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

  test('stays open and explains a pending payment', async () => {
    const { phone, gateway } = await preparePhone();
    gateway.outcome = 'pending';
    await launchApp(phone);
    await openPaywallFromExport();

    await press('Subscribe');

    expect(await screen.findByText('Payment pending')).toBeOnTheScreen();
  });

  test('loads the plans on Retry after the server was unreachable', async () => {
    const { phone } = await preparePhone();
    const fault = dropRequests(phone, '/billing/stores');
    await launchApp(phone);
    await openPaywallFromExport();
    await screen.findByText('No connection');

    fault.isActive = false;
    await press('Retry');

    expect(await screen.findByText('$119.99')).toBeOnTheScreen();
  });

  test('finishes an unconfirmed transaction on Retry', async () => {
    const { phone, gateway } = await preparePhone();
    const fault = dropRequests(phone, '/billing/purchases');
    await launchApp(phone);
    await openPaywallFromSettings();
    await press('Subscribe');
    await screen.findByText('Your purchase is safe');

    fault.isActive = false;
    await press('Retry');

    await waitFor(() => expect(gateway.purchases).toMatchObject([{ isFinished: true }]));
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
