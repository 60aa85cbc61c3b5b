import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { FlashList } from '@shopify/flash-list';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createPhone,
  fill,
  launchApp,
  loadNodeModule,
  press,
  startBackend,
} from '../support/app-harness';
import {
  CLAIM_RECORD,
  launchWithItems,
  listMarkers,
  openClaim,
  restartApp,
  saveNote,
  startNote,
} from '../support/saved-item-flows';

const { buildFavourite, buildNote } = loadNodeModule('test/support/saved-items.ts');

const PAYWALL_TITLE = 'Save without limits';

function launchAtFavouriteLimit() {
  const favourites = [buildFavourite(), buildFavourite(), buildFavourite()];
  return launchWithItems('free', favourites, { hasClaim: true });
}

async function exportAs(phone, format) {
  await press(new RegExp(`^${format}`));
  await press(`Export as ${format}`);
  await waitFor(() => expect(phone.services.system.shareFile).toHaveBeenCalled());
  return readFileSync(fileURLToPath(phone.services.system.shareFile.mock.calls[0][0].uri), 'utf8');
}

async function expectPhotosToLoad(expectedCount) {
  await waitFor(() =>
    expect(
      screen.getAllByTestId('thumbnail', { includeHiddenElements: true }).length,
    ).toBeGreaterThan(expectedCount),
  );
  const thumbnails = screen.getAllByTestId('thumbnail', { includeHiddenElements: true });
  const paths = new Set(thumbnails.map(({ props }) => fileURLToPath(props.source.uri)));
  expect([...paths].filter((path) => existsSync(path))).toHaveLength(expectedCount);
}

describe('favourites', () => {
  test('acceptance 3: a fourth favourite opens the Paywall, and the count stays at 3', async () => {
    const { phone, listServerItems } = await launchAtFavouriteLimit();
    await openClaim(phone);

    await press('Favourite');

    expect(await screen.findByRole('heading', { name: PAYWALL_TITLE })).toBeOnTheScreen();
    expect(listMarkers(phone)).toHaveLength(3);
    expect(await listServerItems('favourite')).toHaveLength(3);
  });

  test('saves the fourth favourite after the purchase', async () => {
    const { phone, listServerItems } = await launchAtFavouriteLimit();
    await openClaim(phone);
    await press('Favourite');

    await press('Subscribe');

    await waitFor(async () => expect(await listServerItems('favourite')).toHaveLength(4));
  });

  test('renames a favourite', async () => {
    const { listServerItems } = await launchWithItems('free', [buildFavourite()]);
    await press('Saved');
    await press('More for Sample Showing');
    await press('Rename');

    await fill('Name', 'Worth a second look');
    await press('Save name');

    await waitFor(async () =>
      expect(await listServerItems('favourite')).toMatchObject([{ label: 'Worth a second look' }]),
    );
  });

  test('opens the claim of a favourite that is tapped on the map', async () => {
    const favourite = buildFavourite({ record: CLAIM_RECORD });
    const { phone } = await launchWithItems('free', [favourite], { hasClaim: true });

    await phone.map.press(favourite.point, { 'saved-items': [{ itemId: favourite.id }] });
    await press('Record');

    expect(await screen.findByRole('button', { name: 'Favourited' })).toBeOnTheScreen();
  });
});

test('acceptance 4: a note with 2 photos is pending offline, then synced, and its photos load', async () => {
  const { backend, phone } = await launchWithItems('pro');
  await phone.setOnline(false);
  await startNote('Rusty outcrop');
  await press('Camera');
  await screen.findByLabelText('Open photo 1');
  await press('Library');
  await screen.findByLabelText('Open photo 2');
  await saveNote();
  expect(await screen.findByText('Pending')).toBeOnTheScreen();

  await phone.setOnline(true);

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  await restartApp(await createPhone(backend, { user: phone.session }));
  await press('Saved');
  await press(/^Rusty outcrop/);
  await expectPhotosToLoad(2);
});

describe('the Saved tab', () => {
  test('shows a skeleton until a new phone’s first pull ends', async () => {
    const phone = await createPhone(await startBackend(), { user: 'pro' });
    const { fetch } = phone.services;
    let resumePull;
    const pullResumption = new Promise((resolve) => (resumePull = resolve));
    phone.services.fetch = async (url, init) => {
      if (url.includes('/saved-items')) await pullResumption;
      return fetch(url, init);
    };
    await launchApp(phone);
    await press('Saved');
    await screen.findByRole('progressbar', { name: 'Loading' });

    resumePull();

    expect(await screen.findByText('Your field book starts here')).toBeOnTheScreen();
  });

  test('brings back a deleted note on Undo', async () => {
    const { listServerItems } = await launchWithItems('free', [buildNote()]);
    await press('Saved');
    await press('More for Quartz vein');
    await press('Delete');
    await screen.findByText('Your field book starts here');

    await press('Undo');

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
    expect(await listServerItems('note')).toHaveLength(1);
  });

  test('sorts by distance, and gives the distance and bearing of each item', async () => {
    await launchWithItems('pro', [
      buildNote({
        title: 'Far',
        point: { lat: 48.6, lon: -81.33 },
        createdAt: '2027-01-10T12:00:00.000Z',
      }),
      buildNote({ title: 'Near', point: { lat: 48.51, lon: -81.3 } }),
    ]);
    await press('Saved');

    await press('Nearest');

    await screen.findByText(/2\.2 km east/);
    // FlashList recycles its rows, so their order in the tree is not their order on the screen.
    expect(screen.UNSAFE_getByType(FlashList).props.data).toMatchObject([
      { title: 'Near' },
      { title: 'Far' },
    ]);
  });
});

describe('export', () => {
  test('acceptance 11: favourites export offline as a FeatureCollection with one Feature each', async () => {
    const { phone } = await launchWithItems('pro', [
      buildFavourite({ label: 'North' }),
      buildFavourite({ label: 'South' }),
      buildNote(),
    ]);
    await phone.setOnline(false);
    await press('Saved');
    await press('Export');
    await press('2 favourites, as points');

    const collection = JSON.parse(await exportAs(phone, 'GeoJSON'));

    const geometry = { type: 'Point', coordinates: [-81.33, 48.51] };
    expect(collection).toMatchObject({
      type: 'FeatureCollection',
      features: [
        { type: 'Feature', geometry, properties: { name: 'North' } },
        { type: 'Feature', geometry, properties: { name: 'South' } },
      ],
    });
  });

  test('exports the boundaries of claims, and says how many are no longer in the data', async () => {
    const { phone } = await launchWithItems(
      'pro',
      [
        buildFavourite({ record: CLAIM_RECORD }),
        buildFavourite({ record: { layerId: 'claims', featureId: '999999' } }),
      ],
      { hasClaim: true },
    );
    await press('Saved');
    await press('Export');
    await press(/^Favourite claims/);

    const content = await exportAs(phone, 'KML');

    expect(content.match(/<Polygon>/g)).toHaveLength(1);
    expect(await screen.findByText('1 record is no longer in the data.')).toBeOnTheScreen();
  });

  test('shares no partial file when a record cannot be read', async () => {
    const { phone } = await launchWithItems('pro', [buildFavourite({ record: CLAIM_RECORD })]);
    await phone.setOnline(false);
    await press('Saved');
    await press('Export');
    await press(/^Favourite claims/);

    await press('Export as KML');

    expect(await screen.findByText('Couldn’t export')).toBeOnTheScreen();
    expect(phone.services.system.shareFile).not.toHaveBeenCalled();
  });
});
