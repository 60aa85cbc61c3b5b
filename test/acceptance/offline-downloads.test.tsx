import { act, screen, waitFor } from '@testing-library/react-native';
import { insertClaims, launchApp, press } from '../support/app-harness';
import {
  buildPack,
  createPhoneWithPack,
  createProPhone,
  interceptRequests,
  openPacksScreen,
  restartApp,
  searchFor,
} from '../support/offline-phone';
import { buildClaim } from '../support/records';

/** Publishes a second pack, with claim 700001. Its tenure file has five parts. */
async function publishNewClaims(backend) {
  const typeLabel = 'x'.repeat(17_000_000);
  await insertClaims(backend, [
    buildClaim({ tenureId: '700001', point: { lat: 49, lon: -82 } }),
    buildClaim({ tenureId: '800001', point: { lat: 50, lon: -90 }, typeLabel }),
  ]);
  await buildPack(backend);
}

/** Returns a mock that makes the phone's transfers. Its default is to make them unchanged. */
function mockTransfers({ services: { packStorage } }) {
  const { downloadFile } = packStorage;
  packStorage.downloadFile = jest.fn(downloadFile);
  return { transferMock: packStorage.downloadFile, downloadFile };
}

function waitForAbort(_fileName, { signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

function getPartIndex(fileName) {
  return Number(fileName.split('.').at(-2));
}

async function startDownload(phone) {
  await launchApp(phone);
  await openPacksScreen();
  await press(/^Download Ontario/);
}

/** Starts a download whose transfers hang. Any later transfer succeeds. */
async function startStalledDownload() {
  const { phone } = await createProPhone();
  const { transferMock } = mockTransfers(phone);
  transferMock.mockImplementationOnce(waitForAbort).mockImplementationOnce(waitForAbort);
  await startDownload(phone);
  await waitFor(() => expect(transferMock).toHaveBeenCalledTimes(2));
  return phone;
}

function setMetered(phone, isMetered) {
  return act(async () => phone.services.connectivity.update({ isMetered }));
}

/** Leaves version 1 installed, and the download of version 2 stopped after two of five parts. */
async function stopUpdateAt40Percent() {
  const { backend, phone } = await createPhoneWithPack();
  await publishNewClaims(backend);
  const { transferMock, downloadFile } = mockTransfers(phone);
  transferMock.mockImplementation((fileName, request) =>
    getPartIndex(fileName) < 2
      ? downloadFile(fileName, request)
      : Promise.reject(new Error('Reset')),
  );
  await restartApp(phone, { isOnline: true });
  await openPacksScreen();
  await press(/^Update claims/);
  await screen.findByText('Connection lost');
  await restartApp(phone, { isOnline: false });
  transferMock.mockReset().mockImplementation(downloadFile);
  return { phone, transferMock };
}

test('version 1 answers after an update stopped at 40% and the app restarted offline', async () => {
  await stopUpdateAt40Percent();

  await searchFor('612847');

  expect(await screen.findByRole('button', { name: /612847/ })).toBeOnTheScreen();
});

test('a stopped update fetches its last three parts on reconnection, and replaces version 1', async () => {
  const { phone, transferMock } = await stopUpdateAt40Percent();
  await openPacksScreen();
  await screen.findByRole('button', { name: 'Resume' });

  await phone.setOnline(true);
  await waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0));
  await restartApp(phone, { isOnline: false });
  await searchFor('700001');

  expect(await screen.findByRole('button', { name: /700001/ })).toBeOnTheScreen();
  expect(transferMock.mock.calls.map(([fileName]) => getPartIndex(fileName))).toEqual([2, 3, 4]);
  expect(await phone.services.packStorage.listFileNames()).toHaveLength(2);
});

test('a download that was running when the app closed resumes at the next start', async () => {
  const phone = await startStalledDownload();

  await restartApp(phone, { isOnline: true });
  await openPacksScreen();

  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
});

test('a download that the user paused does not resume at the next start', async () => {
  const phone = await startStalledDownload();
  await press('Pause');

  await restartApp(phone, { isOnline: true });
  await openPacksScreen();

  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

test('a pack that arrived before the app closed is installed without a connection', async () => {
  const { phone } = await createProPhone();
  jest.spyOn(phone.services.packStorage, 'readBytes').mockReturnValueOnce(new Promise(() => {}));
  await startDownload(phone);
  await screen.findByText(/^Installing/);

  await restartApp(phone, { isOnline: false });
  await openPacksScreen();

  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
});

test('a download refreshes an access token that has expired', async () => {
  const { backend, phone } = await createProPhone();
  await launchApp(phone);
  await openPacksScreen();
  backend.clock.setNow('2027-01-10T18:00:00Z');

  await press(/^Download Ontario/);

  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
});

test('the screen is kept on for as long as a download runs', async () => {
  const phone = await startStalledDownload();

  await press('Pause');

  await waitFor(() =>
    expect(phone.services.system.setScreenKeptOn.mock.calls).toEqual([[true], [false]]),
  );
});

test.each([
  ['is short', (bytes) => bytes.slice(0, -1)],
  ['has one byte changed', (bytes) => bytes.map((byte, index) => (index === 900 ? ~byte : byte))],
])('a download that %s fails, and Delete leaves no file', async (_description, damage) => {
  const { phone } = await createProPhone();
  const { packStorage } = phone.services;
  const { transferMock, downloadFile } = mockTransfers(phone);
  transferMock.mockImplementation(async (fileName, request) => {
    await downloadFile(fileName, request);
    await packStorage.writeBytes(fileName, 0, damage(await packStorage.readBytes(fileName)));
  });

  await startDownload(phone);

  expect(await screen.findByText('The download was damaged')).toBeOnTheScreen();
  expect(screen.queryByText('Ready offline')).toBeNull();
  await press('Delete Ontario pack');
  await press('Delete from phone');
  await screen.findByRole('button', { name: /^Download Ontario/ });
  expect(await phone.services.packStorage.listFileNames()).toEqual([]);
});

test('Delete removes the files of an installed pack', async () => {
  const { phone } = await createPhoneWithPack();

  await press('Delete Ontario pack');
  await press('Delete from phone');

  await waitFor(async () => expect(await phone.services.packStorage.listFileNames()).toEqual([]));
});

test('on mobile data, nothing is downloaded until the user agrees', async () => {
  const { phone } = await createProPhone();
  const { transferMock } = mockTransfers(phone);
  await setMetered(phone, true);

  await startDownload(phone);
  await screen.findByText('Download on mobile data?');
  expect(transferMock).not.toHaveBeenCalled();
  await press('Use mobile data');

  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
});

test('a download pauses when the phone leaves Wi-Fi', async () => {
  const phone = await startStalledDownload();

  await setMetered(phone, true);

  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(screen.getByText('Paused on mobile data')).toBeOnTheScreen();
});

test('a download resumes when the phone returns to Wi-Fi', async () => {
  const phone = await startStalledDownload();
  await setMetered(phone, true);
  await screen.findByRole('button', { name: 'Resume' });

  await setMetered(phone, false);

  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
});

test('a full disk says how much space to free', async () => {
  const { phone } = await createProPhone();
  phone.services.packStorage.getFreeByteCount = async () => 20_400_000;

  await startDownload(phone);

  expect(await screen.findByText(/^Free up 80 MB on this phone/)).toBeOnTheScreen();
});

test('a pack of a newer format asks for an update of the app', async () => {
  const { phone } = await createProPhone();
  interceptRequests(phone, (url, send) =>
    url.endsWith('/ON/pack') ? { status: 200, text: async () => '{"formatVersion":2}' } : send(),
  );
  await launchApp(phone);

  await openPacksScreen();

  expect(await screen.findByText('Update the app')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Download Ontario/ })).toBeNull();
});
