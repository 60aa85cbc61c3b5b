import * as coordinateFormat from '@mining-claims/core/coordinates/format-coordinate';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { fill, press } from '../support/app-harness';
import { launchWithData } from '../support/map-flows';
import { buildClaim, TEST_POINTS } from '../support/records';

function openLink(url) {
  return act(async () => {
    for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url });
  });
}

beforeEach(() => Linking.addEventListener.mockClear());

test('lists the tools in the Tools tab', async () => {
  await launchWithData();

  await press('Tools');

  expect(screen.getByText('Staking calculator')).toBeOnTheScreen();
});

test('opens the claim of a deep link in its own province', async () => {
  await launchWithData({
    claims: [buildClaim(), buildClaim({ province: 'BC', tenureId: '1001' })],
  });

  await openLink('miningclaims://claims/bc/1001');

  expect(await screen.findByText('Mining claim · British Columbia')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('closes the top sheet with the back button', async () => {
    await launchWithData();
    await press('Layers');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByRole('heading', { name: 'Layers' })).toBeNull();
  });
}

describe('a screen that crashes', () => {
  /** Runs `action` while every screen that renders a coordinate throws. */
  async function crashDuring(action) {
    const spies = [
      jest.spyOn(console, 'error').mockImplementation(() => {}),
      jest.spyOn(coordinateFormat, 'formatCoordinate').mockImplementation(() => {
        throw new Error('Simulated crash');
      }),
    ];
    await action();
    await screen.findByText('This screen stopped working');
    for (const spy of spies) spy.mockRestore();
  }

  async function crashMapScreen() {
    const { map } = await launchWithData();
    await crashDuring(() => map.panTo(TEST_POINTS.ON));
  }

  test('leaves the other tabs working', async () => {
    await crashMapScreen();

    await press('Tools');

    expect(screen.getByText('Staking calculator')).toBeOnTheScreen();
  });

  test('comes back with Try again', async () => {
    await crashMapScreen();

    await press('Try again');

    expect(await screen.findByRole('button', { name: 'Layers' })).toBeOnTheScreen();
  });

  test('keeps the draft of the note that was being typed on it', async () => {
    await launchWithData();
    await press('Saved');
    await press('New note');
    await press('At the crosshair');
    await fill('Title', 'Half typed');
    await crashDuring(() => fill('Note', 'Strike 040'));

    await press('Try again');

    expect(await screen.findByDisplayValue('Strike 040')).toBeOnTheScreen();
  });
});
