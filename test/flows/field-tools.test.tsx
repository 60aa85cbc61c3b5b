import { screen, waitFor } from '@testing-library/react-native';
import { markLayerLoaded, press } from '../support/app-harness';
import { launchWithData } from '../support/map-flows';
import { TEST_POINTS } from '../support/records';

describe('the field tools', () => {
  async function locateAt(position) {
    const context = await launchWithData({
      prepare: (backend) => markLayerLoaded(backend, 'ON', 'patents-leases'),
    });
    context.phone.services.location.position = position;
    await press('Show my position');
    return context;
  }

  test('name the claim and holder under the GPS position', async () => {
    await locateAt({ ...TEST_POINTS.ON, accuracyMetres: 5 });

    expect(await screen.findByText('Mining claim 612847 · Sample Minerals Ltd.')).toBeOnTheScreen();
  });

  test('cannot tell when the boundary is closer than the GPS accuracy', async () => {
    await locateAt({ lat: 48.5001, lon: -81.328, accuracyMetres: 20 });

    expect(await screen.findByText('Can’t tell whose ground this is')).toBeOnTheScreen();
  });

  test('stop reading the location when the map leaves the screen', async () => {
    const { phone } = await locateAt({ ...TEST_POINTS.ON, accuracyMetres: 5 });
    await screen.findByText(/GPS ±5 m/);

    await press('Tools');

    await waitFor(() => expect(phone.services.location.countWatchers()).toBe(0));
  });

  test('turn the map with the compass on a second press of the GPS button', async () => {
    const { map } = await locateAt({ ...TEST_POINTS.ON, accuracyMetres: 5 });

    await press('Turn the map with me');

    await waitFor(() => expect(map.camera).toMatchObject({ centre: TEST_POINTS.ON, heading: 30 }));
  });

  test('explain a denied location permission', async () => {
    const { phone } = await launchWithData();
    phone.services.location.permission = 'denied';

    await press('Show my position');

    expect(await screen.findByText('Location is off')).toBeOnTheScreen();
  });

  test('copy the position in UTM', async () => {
    const { phone } = await locateAt({ lat: 48.51, lon: -81.33, accuracyMetres: 5 });

    await press(/^Copy your position/);

    expect(phone.services.system.copyText).toHaveBeenCalledWith('17U 475627 5373040');
  });

  test('measure a line to the crosshair', async () => {
    const { map } = await launchWithData();
    await press('Measure');
    await map.panTo({ lat: 48.51, lon: -81.33 }, 12);
    await press('Add point');

    await map.panTo({ lat: 48.51, lon: -81.3 });

    expect(screen.getByText('2.2 km')).toBeOnTheScreen();
  });
});
