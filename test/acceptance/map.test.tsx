import { toEpochDay } from '@mining-claims/core/time/calendar-date';
import { expression } from '@mapbox/mapbox-gl-style-spec';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPhone, launchApp, press, startBackend } from '../support/app-harness';
import { launchWithData } from '../support/map-flows';
import { buildClaim, buildFeature, TEST_POINTS } from '../support/records';

function findStyleLayer(map, layerId) {
  return map.props.content.layers.find(({ id }) => id === layerId);
}

async function selectOntarioOnFreshInstall() {
  const phone = await createPhone(await startBackend(), { province: null });
  await launchApp(phone);
  await press(/Ontario/);
  await press('Continue without account');
  return phone;
}

describe('a fresh install', () => {
  test('acceptance 1: selecting Ontario centres the map on Ontario', async () => {
    const { map } = await selectOntarioOnFreshInstall();

    expect(map.camera.centre).toEqual({
      lat: expect.closeTo(49.8, 0),
      lon: expect.closeTo(-84.75, 1),
    });
  });

  test('acceptance 1: the Layers sheet lists only Ontario’s layers and the common ones', async () => {
    await selectOntarioOnFreshInstall();

    await press('Layers');

    const isListed = (name) => screen.queryByRole('switch', { name }) !== null;
    expect(['Claims', 'Iron formations', 'Aeromagnetics', 'Notices of work'].map(isListed)).toEqual(
      [true, true, false, false],
    );
  });
});

describe('a claim', () => {
  test('acceptance 2: one that expires in 60 days opens with the expiring_90 colour and status', async () => {
    const { map } = await launchWithData({ claims: [buildClaim({ expiresAt: '2027-03-11' })] });
    const properties = {
      id: '612847',
      kind: 'claim',
      right: 'mineral',
      expiryDay: toEpochDay('2027-03-11'),
    };

    await map.press(TEST_POINTS.ON, { claims: [properties] });

    expect(await screen.findByText('Expires in 60 days')).toBeOnTheScreen();
    const fillColor = expression.createExpression(
      findStyleLayer(map, 'claims-fill').paint['fill-color'],
    ).value;
    expect(fillColor.evaluate({ zoom: 10 }, { properties })).toBe('#D1264F');
  });

  test('opens once when a tap hits its parts in two tiles', async () => {
    const { map } = await launchWithData();

    await map.press(TEST_POINTS.ON, { claims: [{ id: '612847' }, { id: '612847' }] });

    expect(await screen.findByText('Sample Minerals Ltd.')).toBeOnTheScreen();
  });

  test('is chosen from a list when it overlaps another', async () => {
    const { map } = await launchWithData({
      claims: [buildClaim(), buildClaim({ tenureId: '700001', holder: 'Sample Gold Corp.' })],
    });
    await map.press(TEST_POINTS.ON, { claims: [{ id: '612847' }, { id: '700001' }] });

    await press(/700001/);

    expect(await screen.findByText('Sample Gold Corp.')).toBeOnTheScreen();
  });

  test('says that it is still held when it is past its date', async () => {
    const { map } = await launchWithData({ claims: [buildClaim({ expiresAt: '2026-12-01' })] });

    await map.press(TEST_POINTS.ON, { claims: [{ id: '612847' }] });

    expect(await screen.findByText('Past its date, still held')).toBeOnTheScreen();
  });

  test('is shared with its registry link', async () => {
    const { map, phone } = await launchWithData();
    await map.press(TEST_POINTS.ON, { claims: [{ id: '612847' }] });

    await press('Share');

    expect(phone.services.system.shareText).toHaveBeenCalledWith(
      expect.stringContaining('claimNumber=612847'),
    );
  });

  test('is zoomed in on when an overview is tapped', async () => {
    const { map } = await launchWithData();
    await map.panTo({ lat: 49, lon: -82 }, 5);

    await map.press(TEST_POINTS.ON, { claims: [{ kind: 'claim', right: 'mineral' }] });

    expect(map.camera).toMatchObject({ centre: TEST_POINTS.ON, zoom: 7.5 });
  });
});

describe('the map', () => {
  test('has the same province and camera after a restart', async () => {
    const { phone, map } = await launchWithData();
    await press('Province: Ontario');
    await press(/British Columbia/);
    await map.panTo(TEST_POINTS.BC, 11);

    screen.unmount();
    await launchApp(phone);

    expect(map.props.initialCamera).toMatchObject({ centre: TEST_POINTS.BC, zoom: 11 });
  });

  test('draws only placer titles when British Columbia is filtered to placer', async () => {
    const { map } = await launchWithData({
      province: 'BC',
      claims: [buildClaim({ province: 'BC' })],
    });

    await press('Placer');

    expect(findStyleLayer(map, 'claims-fill').filter).toContainEqual([
      'match',
      ['get', 'right'],
      ['placer'],
      true,
      false,
    ]);
  });

  test('says that map data is unavailable without a signal', async () => {
    const { phone } = await launchWithData();

    await phone.setOnline(false);

    expect(screen.getByText('Map data unavailable')).toBeOnTheScreen();
  });

  test('says that a part is missing when a tile fails while the server answers', async () => {
    const { map } = await launchWithData();

    await act(async () => map.props.onLoadError());

    expect(screen.getByText('Part of the map didn’t load')).toBeOnTheScreen();
  });

  test('stops warning of a failed tile once a layer is turned off', async () => {
    const { map } = await launchWithData({ features: [buildFeature()] });
    await act(async () => map.props.onLoadError());

    await press('Layers');
    await press('Mineral occurrences');

    expect(screen.queryByText('Part of the map didn’t load')).toBeNull();
  });

  test('loads the tiles that failed without a signal once the signal is back', async () => {
    const { phone, map } = await launchWithData();
    const failedMap = screen.getByTestId('map');
    await phone.setOnline(false);
    await act(async () => map.props.onLoadError());

    await phone.setOnline(true);

    await waitFor(() => expect(screen.getByTestId('map') === failedMap).toBe(false));
    expect(screen.queryByText('Part of the map didn’t load')).toBeNull();
  });

  test('keeps the open tool when it is reloaded after a failed tile', async () => {
    const { map } = await launchWithData();
    await press('Measure');
    await press('Area');
    await act(async () => map.props.onLoadError());

    await press('Retry');

    expect(screen.getByRole('radio', { name: 'Area' })).toBeChecked();
  });

  test('says that it is still loading while tiles are outstanding', async () => {
    const { map } = await launchWithData();

    await map.panWithoutIdle(TEST_POINTS.ON);

    expect(await screen.findByText('Still loading')).toBeOnTheScreen();
  });

  test('says that claims are not loaded in a province without an import', async () => {
    await launchApp(await createPhone(await startBackend()));

    expect(await screen.findByText('Claims not loaded')).toBeOnTheScreen();
  });

  test('says that claims are out of date after 36 hours', async () => {
    await launchWithData({ prepare: (backend) => backend.clock.setNow('2027-01-12T06:00:00Z') });

    expect(screen.getByText('Claims are out of date')).toBeOnTheScreen();
  });

  test('tilts over raised terrain when a Pro user turns on 3D', async () => {
    const { map } = await launchWithData({ user: 'pro' });

    await press('3D view');

    expect([map.props.content.terrainSourceId, map.camera.pitch]).toEqual(['terrain-3d', 60]);
  });

  test('opens an occurrence with its labelled values', async () => {
    const { map } = await launchWithData({
      features: [buildFeature({ commodities: ['Gold', 'Silver'] })],
    });

    await map.press(TEST_POINTS.ON, { occurrences: [{ id: 'MDI000000000001', category: 'gold' }] });

    expect(await screen.findByText('Gold, Silver')).toBeOnTheScreen();
  });
});

describe('the Layers sheet', () => {
  test('remembers a layer that was turned off', async () => {
    const { phone, map } = await launchWithData({ features: [buildFeature()] });
    await press('Layers');
    await press('Mineral occurrences');

    screen.unmount();
    await launchApp(phone);

    await waitFor(() =>
      expect(Object.keys(map.props.content.sources)).toEqual(['claims', 'staking-grid']),
    );
  });

  test('turns on the layers of a preset', async () => {
    await launchWithData();
    await press('Layers');

    await press('Geology view');

    expect(screen.getByRole('switch', { name: /^Bedrock/ })).toBeChecked();
  });

  test('applies a layer’s opacity to the map', async () => {
    const { map } = await launchWithData();
    await press('Layers');
    await press('Claims legend');

    fireEvent(screen.getByLabelText('Claims opacity'), 'valueChange', 50);

    await waitFor(() =>
      expect(findStyleLayer(map, 'claims-outline').paint['line-opacity']).toBe(0.5),
    );
  });

  test('opens the Paywall for a Pro layer', async () => {
    await launchWithData({ user: 'free' });
    await press('Layers');

    await press('Expired claims, Pro');

    expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  });

  test('says that a streamed layer needs a connection when offline', async () => {
    const { phone } = await launchWithData({
      province: 'NS',
      claims: [buildClaim({ province: 'NS' })],
    });
    await phone.setOnline(false);

    await press('Layers');

    expect(screen.getByRole('button', { name: 'Aeromagnetics legend' })).toHaveTextContent(
      /Needs connection/,
    );
  });
});
