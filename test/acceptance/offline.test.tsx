import { containsPoint } from '@mining-claims/core/geometry/nearest-point';
import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, loadNodeModule, press } from '../support/app-harness';
import {
  createPhoneWithPack,
  createProPhone,
  interceptRequests,
  openPacksScreen,
  restartApp,
  searchFor,
} from '../support/offline-phone';
import { TEST_POINTS } from '../support/records';

function listDrawnIds(phone, layerId) {
  return phone.map.props.content.sources[layerId].data.features.map(
    ({ properties }) => properties.id,
  );
}

test('acceptance 12: in airplane mode with a ready pack, searching an occurrence name gives results', async () => {
  const { phone } = await createPhoneWithPack();
  await restartApp(phone, { isOnline: false });

  await searchFor('sample rid');

  expect(await screen.findByRole('button', { name: 'Sample Ridge' })).toBeOnTheScreen();
});

test('search says that its results are from the phone while the server fails', async () => {
  const { phone } = await createPhoneWithPack();
  interceptRequests(phone, () => Promise.reject(new TypeError('Network request failed')));
  await restartApp(phone, { isOnline: true });

  await searchFor('sample rid');

  expect(
    await screen.findByText('Weak connection. These results are from the 10 Jan pack.'),
  ).toBeOnTheScreen();
});

test('a cold start with every request failing draws the map and opens a claim', async () => {
  const { phone } = await createPhoneWithPack();
  interceptRequests(phone, () => Promise.reject(new TypeError('Network request failed')));
  await restartApp(phone, { isOnline: true });

  await phone.map.panTo(TEST_POINTS.ON, 13);
  await waitFor(() => expect(listDrawnIds(phone, 'claims')).toEqual(['612847']));
  expect(screen.getByText(/pack from 10 Jan/i)).toBeOnTheScreen();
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

test('a cell that is not held is dated by the pack, not by the day', async () => {
  const { backend, phone } = await createPhoneWithPack();
  backend.clock.setNow('2027-01-12T17:00:00Z');
  await restartApp(phone, { isOnline: false });

  await phone.map.longPress({ lat: 49, lon: -82 });

  expect(await screen.findByText('No title or restriction as of 10 Jan 2027.')).toBeOnTheScreen();
});

test('the pack stays readable when Pro is unverified', async () => {
  const { backend, phone } = await createPhoneWithPack();
  backend.clock.setNow('2027-01-15T17:00:00Z');
  await restartApp(phone, { isOnline: false });

  await searchFor('612847');

  expect(await screen.findByRole('button', { name: /612847/ })).toBeOnTheScreen();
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
