import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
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

const FAR_POINT = { lat: 49.7, lon: -86.9 };

async function launchWithData(options = {}) {
  const backend = await startBackend();
  await insertClaims(backend, [
    buildClaim({ expiresAt: '2027-03-11' }),
    buildClaim({ tenureId: '700001', point: FAR_POINT }),
  ]);
  await insertFeatures(backend, [
    buildFeature(),
    buildFeature({
      layerId: 'drill-holes',
      id: 'far',
      name: 'Sample Ridge hole',
      commodities: ['Copper'],
      geometry: { type: 'Point', coordinates: [FAR_POINT.lon, FAR_POINT.lat] },
    }),
  ]);
  await loadNodeModule('server/src/search/build-search-index.ts').buildSearchIndex(backend, 'ON');
  const phone = await createPhone(backend, options);
  await launchApp(phone);
  return phone;
}

async function openSearchTab() {
  await press(/^Search(, tab.*)?$/);
}

async function searchFor(text) {
  await openSearchTab();
  fireEvent.changeText(await screen.findByPlaceholderText('Claim, place or coordinates'), text);
}

test('acceptance 10: Near me explains a denied location permission and disables the radius', async () => {
  const phone = await launchWithData({ user: 'pro' });
  phone.services.location.permission = 'denied';
  await openSearchTab();

  await press('Near me');
  await press('Open settings');

  expect(screen.getByText(/Near me uses your position/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Radius').props.disabled).toBe(true);
  expect(phone.services.system.openAppSettings).toHaveBeenCalled();
});

test('Near me lists what is in range with its distance', async () => {
  await launchWithData({ user: 'pro' });
  await openSearchTab();

  await press('Near me');

  expect(await screen.findByRole('button', { name: 'Sample Ridge' })).toHaveTextContent(
    /902 m.*south/,
  );
  expect(screen.queryByText('Sample Ridge hole')).toBeNull();
});

test('Near me does not ask a free user for a location', async () => {
  const phone = await launchWithData({ user: 'free' });
  await openSearchTab();

  await press('Near me');

  expect(phone.services.location.permission).toBe('undetermined');
});

test('a result centres the map, turns its layer on and opens its record', async () => {
  const phone = await launchWithData();
  await searchFor('ridge hole');

  await press(/^Sample Ridge hole/);

  expect(await screen.findByRole('heading', { name: 'Sample Ridge hole' })).toBeOnTheScreen();
  await waitFor(() => expect(phone.map.camera.centre.lon).toBeCloseTo(FAR_POINT.lon));
  expect((await phone.services.settingsStorage.readAll())['layer-choices']).toContain(
    '"drill-holes":{"isVisible":true}',
  );
});

test('an opened search is offered again after a restart', async () => {
  const phone = await launchWithData();
  await searchFor('6128');
  await press(/^612847/);
  screen.unmount();
  await launchApp(phone);
  await openSearchTab();

  await press('6128');

  expect(await screen.findByText('Expires in 60 days')).toBeOnTheScreen();
});

test('clearing a filter that matches nothing brings the results back', async () => {
  await launchWithData();
  await searchFor('sample ridge');
  await press('Commodity');
  await press('Lithium');
  await screen.findByText('No places found');

  await press('Clear filters');

  expect(await screen.findByText('2 results')).toBeOnTheScreen();
});

test('coordinates with 61 minutes get a message that names the minutes', async () => {
  await launchWithData();

  await searchFor("48°61'N 81°W");

  expect(await screen.findByText('The minutes must be under 60, not 61.')).toBeOnTheScreen();
});

test('a search without a connection or a pack says what it needs', async () => {
  const phone = await launchWithData();
  await phone.setOnline(false);

  await searchFor('sample');

  expect(await screen.findByText(/Search needs a signal/)).toBeOnTheScreen();
});

test('a holder result lists the titles and outlines them on the map', async () => {
  const phone = await launchWithData();
  await searchFor('sample minerals');

  await press(/^Sample Minerals Ltd/);

  expect(await screen.findByRole('button', { name: /^700001/ })).toBeOnTheScreen();
  expect(phone.map.props.content.sources.selection.data.geometry.coordinates).toHaveLength(2);
});

test('a long-press shows the holder of the cell and what is nearby', async () => {
  const phone = await launchWithData({ user: 'pro' });

  await phone.map.longPress({ ...TEST_POINTS.ON, lat: 48.503 });

  expect(await screen.findByText('Held')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sample Ridge' })).toHaveTextContent(/111 m.*south/);
});

test('a long-press gives a free user the coordinates but no report', async () => {
  const phone = await launchWithData();
  await phone.map.longPress({ lat: 48.51, lon: -81.33 });

  await press('Copy');

  expect(phone.services.system.copyText).toHaveBeenCalledWith('17U 475627 5373040');
  expect(screen.queryByText('Staking history')).toBeNull();
});

test('the map’s search bar puts the cursor in the field', async () => {
  await launchWithData();
  TextInput.prototype.focus.mockClear();

  await press('Claim, place or coordinates');

  await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1));
});

test('results go to the Export screen', async () => {
  await launchWithData({ user: 'pro' });
  await searchFor('sample ridge');

  await press('Export results');

  expect(await screen.findByText(/Search results/)).toBeOnTheScreen();
});
