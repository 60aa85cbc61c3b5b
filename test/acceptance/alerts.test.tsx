import { act, screen, waitFor } from '@testing-library/react-native';
import {
  AREA_POINTS,
  buildRow,
  drawShape,
  openClaim,
  startAlertFlow,
  startWatchingArea,
  startWatchingClaim,
  tapPush,
  waitForRegistrations,
  watchClaim,
} from '../support/alert-flows';
import { createPhone, fill, launchApp, press } from '../support/app-harness';

async function restartApp(phone) {
  screen.unmount();
  await launchApp(phone);
}

function waitForEventDates(phone, expectedDates) {
  return waitFor(() =>
    expect(phone.services.calendar.events.map((event) => event.date)).toEqual(expectedDates),
  );
}

test('acceptance 5: a claim with 30 days left makes one reminder, and a rerun no duplicate', async () => {
  const { runNight, pushes } = await startWatchingClaim();

  await runNight([buildRow()]);
  await runNight([buildRow()]);

  expect(pushes.map((push) => push.title)).toEqual(['Claim 612847 expires in 30 days']);
  await press('Alerts');
  expect(await screen.findByText('Claim 612847 expires in 30 days')).toBeOnTheScreen();
});

test('acceptance 6: a claim removed before its expiry makes an alert and is removed_early', async () => {
  const { backend, phone, runNight, pushes } = await startWatchingClaim();

  await runNight([]);

  expect(pushes.map((push) => push.title)).toEqual(['Claim 612847 left the registry early']);
  await press('Alerts');
  expect(await screen.findByText(/Left the registry early, 10 Jan/)).toBeOnTheScreen();
  const response = await phone.services.fetch(`${backend.settings.publicUrl}/watches`, {
    headers: { authorization: `Bearer ${phone.session.accessToken}` },
  });
  expect((await response.json()).claims).toMatchObject([{ state: 'removed_early' }]);
});

test('acceptance 7: a lapse in a watched area makes a push, and the ledger lists its cells', async () => {
  const { phone, runNight, pushes } = await startWatchingArea([
    buildRow({ dueDate: '2027-01-09' }),
  ]);

  await runNight([]);
  await tapPush(phone, pushes[0]);

  expect(pushes.map((push) => push.title)).toEqual(['2 cells lapsed in North Belt']);
  expect(await screen.findByText('42A11C387, 42A11C388')).toBeOnTheScreen();
  expect(screen.getByText('12 Jan at 10:00')).toBeOnTheScreen();
  expect(phone.map.props.content.sources['lapsed-cells'].data.features).toHaveLength(2);
});

test('"Price these cells" opens the calculator on the lapsed cells', async () => {
  const { runNight } = await startWatchingArea();
  await runNight([]);
  await press('Alerts');

  await press('Price these cells');

  expect(await screen.findByText('$100')).toBeOnTheScreen();
});

describe('a push', () => {
  test('opens its claim from a cold start', async () => {
    const { phone, runNight, pushes } = await startWatchingClaim();
    await runNight([buildRow()]);
    screen.unmount();

    await tapPush(phone, pushes[0]);
    await launchApp(phone);

    expect(await screen.findByText('Expires in 30 days')).toBeOnTheScreen();
  });

  test('is displayed for the user who is signed in', async () => {
    const { phone } = await startAlertFlow();

    await waitFor(() => expect(phone.services.push.recipientId).toBe(phone.session.user.id));
  });

  test('goes to the new token after the phone has replaced it', async () => {
    const { backend, phone } = await startWatchingClaim();

    await act(async () => phone.services.push.rotateToken());

    await waitFor(async () =>
      expect(
        await backend.database.selectFrom('pushRegistrations').select('token').execute(),
      ).toEqual([{ token: phone.services.push.token.token }]),
    );
  });
});

describe('a sign-out without a signal', () => {
  async function signOutOffline() {
    const flow = await startWatchingClaim();
    await waitForEventDates(flow.phone, ['2027-02-09']);
    await flow.phone.setOnline(false);
    await press('Tools');
    await press(/^Settings/);
    await press(/^Sign out/);
    await press('Sign out');
    return flow;
  }

  test('unregisters the phone at its next start with a signal', async () => {
    const { backend, phone, runNight, pushes } = await signOutOffline();
    screen.unmount();

    await phone.setOnline(true);
    await launchApp(phone);

    await waitForRegistrations(backend, 0);
    await runNight([buildRow()]);
    expect(pushes).toEqual([]);
  });

  test('stops the phone from displaying the user’s pushes at once', async () => {
    const { phone } = await signOutOffline();

    await waitFor(() => expect(phone.services.push.recipientId).toBeNull());
  });

  test('removes the calendar events at once', async () => {
    const { phone } = await signOutOffline();

    await waitForEventDates(phone, []);
  });
});

describe('the calendar event', () => {
  test('moves with a renewal', async () => {
    const { phone, runNight } = await startWatchingClaim();
    await waitForEventDates(phone, ['2027-02-09']);

    await runNight([buildRow({ dueDate: '2028-02-09' })]);
    await restartApp(phone);

    await waitForEventDates(phone, ['2028-02-09']);
  });

  test('is left alone by a signed-out phone that shares the calendar', async () => {
    const { backend, phone } = await startWatchingClaim();
    await waitForEventDates(phone, ['2027-02-09']);
    const signedOutPhone = await createPhone(backend);
    signedOutPhone.services.calendar = phone.services.calendar;

    await restartApp(signedOutPhone);
    await press('Alerts');

    expect(phone.services.calendar.events).toHaveLength(1);
  });

  test('is removed when the watch was stopped on another phone', async () => {
    const { backend, phone } = await startWatchingClaim();
    await waitForEventDates(phone, ['2027-02-09']);
    const otherPhone = await createPhone(backend, { user: phone.session });
    await restartApp(otherPhone);
    await openClaim(otherPhone);
    await press('Watching');
    await screen.findByText('Stopped watching claim 612847.');

    await restartApp(phone);

    await waitForEventDates(phone, []);
  });
});

test('a watch works with both permissions denied, and says what is off', async () => {
  const { phone } = await startAlertFlow(undefined, ({ services }) => {
    services.push.permission = 'denied';
    services.calendar.permission = 'denied';
  });

  await watchClaim(phone);
  await press('Alerts');

  expect(await screen.findByText('9 Feb · Sample Minerals Ltd.')).toBeOnTheScreen();
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(screen.getByText('Calendar events are off')).toBeOnTheScreen();
});

test('the last known watches show after a start without a signal', async () => {
  const { phone } = await startWatchingClaim();
  await phone.setOnline(false);

  await restartApp(phone);
  await press('Alerts');

  expect(await screen.findByText(/as this phone last saw them/)).toBeOnTheScreen();
  expect(screen.getByText('9 Feb · Sample Minerals Ltd.')).toBeOnTheScreen();
});

describe('an area', () => {
  test('cannot be finished while its shape crosses itself', async () => {
    const { phone } = await startAlertFlow();
    const [a, b, c, d] = AREA_POINTS;

    await drawShape(phone, [a, c, b, d]);

    expect(screen.getByText(/The shape crosses itself/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
  });

  test('that was closed while it was drawn comes back with Undo', async () => {
    const { phone } = await startAlertFlow();
    await drawShape(phone, AREA_POINTS);
    await press('Close');
    await screen.findByText('4 drawn points cleared');

    await press('Undo');

    expect(await screen.findByRole('button', { name: 'Finish' })).toBeEnabled();
  });

  test('that was saved is not offered again as a drawing', async () => {
    const { phone } = await startWatchingArea();

    await drawShape(phone, []);

    expect(screen.getByText(/^Put the crosshair on each corner/)).toBeOnTheScreen();
  });

  test('can be renamed', async () => {
    await startWatchingArea();
    await press('Alerts');
    await press(/^North Belt/);

    await press('Rename');
    await fill('Name', 'South Belt');
    await press('Save');

    expect(await screen.findByRole('heading', { name: 'South Belt' })).toBeOnTheScreen();
  });

  test('leaves the map when it is deleted', async () => {
    const { phone } = await startWatchingArea();
    expect(phone.map.props.content.sources).toHaveProperty('area-watches');
    await press('Alerts');
    await press(/^North Belt/);

    await press('Delete');
    await press('Delete area');

    await screen.findByText('Deleted North Belt.');
    expect(phone.map.props.content.sources).not.toHaveProperty('area-watches');
  });
});

test('a row of adjoining expiring claims opens them on the map', async () => {
  await startAlertFlow([
    buildRow(),
    buildRow({ tenureId: '612848', point: { lat: 48.506, lon: -81.328 } }),
  ]);
  await press('Alerts');
  await press('Expiring');

  await press(/2 adjoining claims/);

  expect(await screen.findByText('612848')).toBeOnTheScreen();
});

test('"Watch all" watches every claim of a holder', async () => {
  const { phone } = await startAlertFlow();
  await openClaim(phone);
  await press(/^Holder/);

  await press('Watch all');

  expect(await screen.findByText('You watch 41 claims of this holder.')).toBeOnTheScreen();
});

test('staking history lists the former claim and says from when it is known', async () => {
  const { phone, runNight } = await startAlertFlow([buildRow({ tenureId: '500001' })]);
  await runNight([buildRow()]);
  await openClaim(phone);

  await press(/Staking history/);

  expect(await screen.findByText('500001')).toBeOnTheScreen();
  expect(screen.getByText('History is known from 10 Jan 2027')).toBeOnTheScreen();
});
