import { screen } from '@testing-library/react-native';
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
import { fill, launchApp, loadNodeModule, press } from '../support/app-harness';

const { deleteUser } = loadNodeModule('server/src/accounts/user-repository.ts');
const { buildNote, insertSavedItems } = loadNodeModule('test/support/saved-items.ts');

async function readStoredSession(phone) {
  return JSON.parse(await phone.services.secureStorage.read('session'));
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

  test('deletes the notes of an account that was deleted on another phone', async () => {
    const { backend, phone } = await preparePhone();
    await insertSavedItems(backend, phone.session.user.id, [buildNote()]);
    await launchApp(phone);
    await press('Saved');
    await screen.findByText('Quartz vein');
    await phone.setOnline(false);
    await deleteUser(backend.database, phone.session.user);

    await phone.setOnline(true);

    await screen.findByText('Your account was deleted');
    const database = await phone.services.sqlite.openDatabase('saved-items.db');
    expect(await database.selectRows('select id from records')).toHaveLength(0);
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
