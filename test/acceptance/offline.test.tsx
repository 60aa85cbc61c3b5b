import { containsPoint } from '@mining-claims/core/geometry/nearest-point';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createPhone,
  insertClaims,
  insertFeatures,
  launchApp,
  loadNodeModule,
  press,
  startBackend,
} from '../support/app-harness';
import { buildClaim, buildFeature, TEST_POINTS } from '../support/records';

const { randomBytes } = loadNodeModule('node:crypto');
const PACK_FILE_PATH = '/pack/files/';

async function buildPack(backend) {
  await loadNodeModule('server/src/search/build-search-index.ts').buildSearchIndex(backend, 'ON');
  await loadNodeModule('server/src/packs/build-packs.ts').buildPacks(backend, 'ON');
}

async function createProPhone() {
  const backend = await startBackend();
  await insertClaims(backend, [buildClaim()]);
  await insertFeatures(backend, [
    buildFeature(),
    buildFeature({ layerId: 'drill-holes', id: 'DH1', name: 'Hole 1' }),
  ]);
  await buildPack(backend);
  return { backend, phone: await createPhone(backend, { user: 'pro' }) };
}

/** Publishes a second pack, with claim 700001. Its tenure file has five chunks. */
async function publishNewClaims(backend) {
  const typeLabel = randomBytes(2_200_000).toString('hex');
  await insertClaims(backend, [
    buildClaim({ tenureId: '700001', point: { lat: 49, lon: -82 } }),
    buildClaim({ tenureId: '800001', point: { lat: 50, lon: -90 }, typeLabel }),
  ]);
  await buildPack(backend);
}

/** Passes each request through `intercept`, which may replace it. Returns the requests made. */
function interceptRequests(phone, intercept = (_request, send) => send()) {
  const { fetch } = phone.services;
  const requests = [];
  phone.services.fetch = (url, init) => {
    const request = { url, range: init?.headers?.range };
    requests.push(request);
    return intercept(request, () => fetch(url, init), init);
  };
  return requests;
}

async function openPacksScreen() {
  await press(/^Tools(, tab.*)?$/);
  await press(/^Offline packs/);
}

async function restartApp(phone, { isOnline }) {
  screen.unmount();
  await phone.setOnline(isOnline);
  await launchApp(phone);
}

async function createPhoneWithPack() {
  const { backend, phone } = await createProPhone();
  await launchApp(phone);
  await openPacksScreen();
  await press(/^Download Ontario/);
  await screen.findByText('Ready offline');
  return { backend, phone };
}

async function search(text) {
  await press(/^Search(, tab.*)?$/);
  fireEvent.changeText(await screen.findByPlaceholderText('Claim, place or coordinates'), text);
}

function listDrawnIds(phone, layerId) {
  return phone.map.props.content.sources[layerId].data.features.map(
    ({ properties }) => properties.id,
  );
}

/** Leaves version 1 installed, and the download of version 2 stopped after two of five chunks. */
async function stopUpdateAt40Percent() {
  const { backend, phone } = await createPhoneWithPack();
  await publishNewClaims(backend);
  const connection = { chunkLimit: 2 };
  const requests = interceptRequests(phone, ({ range }, send) =>
    range && connection.chunkLimit-- <= 0 ? Promise.reject(new TypeError('Reset')) : send(),
  );
  await restartApp(phone, { isOnline: true });
  await openPacksScreen();
  await press(/^Update claims/);
  await screen.findByText('Connection lost');
  connection.chunkLimit = Infinity;
  return { phone, requests };
}

test('acceptance 12: in airplane mode with a ready pack, searching an occurrence name gives results', async () => {
  const { phone } = await createPhoneWithPack();
  await restartApp(phone, { isOnline: false });

  await search('sample rid');

  expect(await screen.findByRole('button', { name: 'Sample Ridge' })).toBeOnTheScreen();
});

test('search says that its results are from the phone while the server fails', async () => {
  const { phone } = await createPhoneWithPack();
  interceptRequests(phone, () => Promise.reject(new TypeError('Network request failed')));
  await restartApp(phone, { isOnline: true });

  await search('sample rid');

  expect(await screen.findByText(/^Weak connection.*on this phone/)).toBeOnTheScreen();
});

test('a cold start with every request failing draws the map and opens a claim', async () => {
  const { phone } = await createPhoneWithPack();
  interceptRequests(phone, () => Promise.reject(new TypeError('Network request failed')));
  await restartApp(phone, { isOnline: true });

  await phone.map.panTo(TEST_POINTS.ON, 13);
  await waitFor(() => expect(listDrawnIds(phone, 'claims')).toEqual(['612847']));
  expect(screen.getByText('No server · using Ontario pack from 10 Jan')).toBeOnTheScreen();
  await phone.map.press(TEST_POINTS.ON, { claims: [{ id: '612847' }] });

  expect(await screen.findByText('Sample Minerals Ltd.')).toBeOnTheScreen();
});

test('shades the ground beyond what has been read from the pack', async () => {
  const { phone } = await createPhoneWithPack();
  await restartApp(phone, { isOnline: false });
  await phone.map.panTo(TEST_POINTS.ON, 13);
  await waitFor(() => expect(listDrawnIds(phone, 'claims')).toEqual(['612847']));

  const isShaded = (point) =>
    containsPoint(phone.map.props.content.sources['unloaded-ground'].data.geometry, point);

  await waitFor(() =>
    expect([TEST_POINTS.ON, { lat: 49, lon: -82 }].map(isShaded)).toEqual([false, true]),
  );
});

test('a layer first turned on offline is drawn by a style without a remote URL', async () => {
  const { phone } = await createPhoneWithPack();
  await restartApp(phone, { isOnline: false });
  await phone.map.panTo(TEST_POINTS.ON, 13);

  await press('Layers');
  await press(/^Drill holes/);

  await waitFor(() => expect(listDrawnIds(phone, 'drill-holes')).toEqual(['DH1']));
  expect(phone.map.props.baseStyleUrl).toBeNull();
  expect(JSON.stringify(phone.map.props.content)).not.toMatch(/(https?|mapbox):\/\//);
});

test('the pack stays readable when Pro is unverified', async () => {
  const { backend, phone } = await createPhoneWithPack();
  backend.clock.setNow('2027-01-15T17:00:00Z');
  await restartApp(phone, { isOnline: false });

  await search('612847');

  expect(await screen.findByRole('button', { name: /612847/ })).toBeOnTheScreen();
});

test('version 1 answers after an update stopped at 40% and the app restarted offline', async () => {
  const { phone } = await stopUpdateAt40Percent();
  await restartApp(phone, { isOnline: false });

  await search('612847');

  expect(await screen.findByRole('button', { name: /612847/ })).toBeOnTheScreen();
});

test('a stopped update resumes at its third chunk, and then replaces version 1', async () => {
  const { phone, requests } = await stopUpdateAt40Percent();
  const stoppedRequest = requests.findLast(({ range }) => range);
  await restartApp(phone, { isOnline: true });
  await openPacksScreen();
  requests.length = 0;

  await press('Resume');
  await waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0));
  await restartApp(phone, { isOnline: false });
  await search('700001');

  expect(await screen.findByRole('button', { name: /700001/ })).toBeOnTheScreen();
  const chunkRequests = requests.filter(({ range }) => range);
  expect(chunkRequests[0]).toEqual(stoppedRequest);
  expect(chunkRequests.map(({ url }) => url)).toEqual(Array(3).fill(stoppedRequest.url));
  expect(await phone.services.packStorage.listFileNames()).toHaveLength(2);
});

test.each([
  ['is short', (bytes) => bytes.slice(0, -1)],
  ['has one byte changed', (bytes) => bytes.map((byte, index) => (index === 900 ? ~byte : byte))],
])('a download that %s fails, and Delete leaves no file', async (_description, damage) => {
  const { phone } = await createProPhone();
  interceptRequests(phone, async ({ url }, send) => {
    const response = await send();
    if (!url.includes(PACK_FILE_PATH)) return response;
    const bytes = damage(new Uint8Array(await response.arrayBuffer()));
    return { status: response.status, headers: new Map(), arrayBuffer: async () => bytes.buffer };
  });
  await launchApp(phone);
  await openPacksScreen();

  await press(/^Download Ontario/);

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
  const requests = interceptRequests(phone);
  phone.services.connectivity.update({ isMetered: true });
  await launchApp(phone);
  await openPacksScreen();

  await press(/^Download Ontario/);
  await screen.findByText('Download on mobile data?');
  expect(requests.filter(({ range }) => range)).toEqual([]);
  await press('Use mobile data');

  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
});

test('a download pauses when the phone leaves Wi-Fi', async () => {
  const { phone } = await createProPhone();
  interceptRequests(phone, ({ range }, send, { signal }) =>
    range ? new Promise((_resolve, reject) => signal.addEventListener('abort', reject)) : send(),
  );
  await launchApp(phone);
  await openPacksScreen();
  await press(/^Download Ontario/);
  await screen.findByRole('button', { name: 'Pause' });

  await act(async () => phone.services.connectivity.update({ isMetered: true }));

  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(screen.getByText('Paused on mobile data')).toBeOnTheScreen();
});

test('a full disk says how much space to free', async () => {
  const { phone } = await createProPhone();
  phone.services.packStorage.getFreeByteCount = async () => 20_400_000;
  await launchApp(phone);
  await openPacksScreen();

  await press(/^Download Ontario/);

  expect(await screen.findByText(/^Free up 80 MB on this phone/)).toBeOnTheScreen();
});

test('a pack of a newer format asks for an update of the app', async () => {
  const { phone } = await createProPhone();
  interceptRequests(phone, ({ url }, send) =>
    url.endsWith('/ON/pack') ? { status: 200, text: async () => '{"formatVersion":2}' } : send(),
  );
  await launchApp(phone);

  await openPacksScreen();

  expect(await screen.findByText('Update the app')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Download Ontario/ })).toBeNull();
});

test('a pack whose file has gone is reported, and the app starts', async () => {
  const { phone } = await createPhoneWithPack();
  const [fileName] = await phone.services.packStorage.listFileNames();
  await phone.services.packStorage.deleteFile(fileName);

  await restartApp(phone, { isOnline: true });
  await openPacksScreen();

  expect(await screen.findByText('Can’t be opened')).toBeOnTheScreen();
});

describe('a LiDAR area', () => {
  let registries;
  afterEach(() => registries.close());

  async function downloadArea() {
    const { backend, phone } = await createProPhone();
    registries = await loadNodeModule('dev/registries/fake-registries.ts').startFakeRegistries();
    Object.assign(backend.sourceAccess, registries.sourceAccess);
    await launchApp(phone);
    await phone.map.panTo(TEST_POINTS.ON, 16);
    await openPacksScreen();
    await press(/^Add a LiDAR area/);
    await press('Download this area');
    await screen.findByRole('button', { name: 'Show on map' });
    return phone;
  }

  test('is drawn offline from files, over the downloaded Mapbox style', async () => {
    const phone = await downloadArea();
    await phone.setOnline(false);

    await press('Show on map');

    const directoryUri = phone.services.packStorage.getDirectoryUri();
    await waitFor(() =>
      expect(phone.map.props.content.sources['lidar-hillshade'].tiles).toEqual([
        `${directoryUri}/lidar-ON-{z}-{x}-{y}.png`,
      ]),
    );
    expect(await phone.services.packStorage.listFileNames()).toContain('lidar-ON-10-280-353.png');
    const regions = [...phone.services.offlineMaps.regionsByName.values()];
    expect(regions.map(({ styleUrl }) => styleUrl)).toContain(phone.map.props.baseStyleUrl);
  });

  test('leaves no file and no Mapbox region when it is deleted', async () => {
    const phone = await downloadArea();

    await press(/^Delete .*(area|Near)/);
    await press('Delete from phone');

    await waitFor(() => expect(phone.services.offlineMaps.regionsByName.size).toBe(0));
    expect(await phone.services.packStorage.listFileNames()).toEqual([]);
  });
});
