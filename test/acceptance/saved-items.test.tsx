import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { storeSession } from '@mining-claims/app/src/account/session';
import { createAppStore } from '@mining-claims/app/src/create-app-store';
import { deleteLocalUserData } from '@mining-claims/app/src/saved-items/delete-local-user-data';
import { FlashList } from '@shopify/flash-list';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createPhone,
  fill,
  insertClaims,
  launchApp,
  loadNodeModule,
  press,
  startBackend,
} from '../support/app-harness';

const { buildFavourite, buildNote, insertSavedItems } = loadNodeModule(
  'test/support/saved-items.ts',
);
const { buildClaim, TEST_POINTS } = loadNodeModule('test/support/records.ts');
const { listItemsOfKind } = loadNodeModule('server/src/saved-items/saved-item-repository.ts');
const { buildTiles } = loadNodeModule('server/src/tiles/build-tiles.ts');
const { createUserSession } = loadNodeModule('dev/server/create-user-session.ts');

const PAYWALL_TITLE = 'Save without limits';
const CLAIM_RECORD = { layerId: 'claims', featureId: '612847' };

/** Starts the app with `items` on the server, and waits until they are on the phone. */
async function launchWithItems(user, items = []) {
  const backend = await startBackend();
  await insertClaims(backend, [buildClaim()]);
  await buildTiles(backend, 'ON');
  const phone = await createPhone(backend, { user });
  const userId = phone.session?.user.id;
  if (items.length > 0) await insertSavedItems(backend, userId, items);
  await launchApp(phone);
  if (items.length > 0) await waitFor(() => expect(listMarkers(phone)).toHaveLength(items.length));
  return {
    backend,
    phone,
    listServerItems: (kind) => listItemsOfKind(backend.database, userId, kind),
  };
}

const listMarkers = (phone) => phone.map.props.content.sources['saved-items']?.data.features ?? [];

const openClaim = (phone) => phone.map.press(TEST_POINTS.ON, { claims: [{ id: '612847' }] });

async function restartApp(phone) {
  screen.unmount();
  await launchApp(phone);
}

async function startNote(title, placement = 'At the crosshair') {
  await press('Saved');
  await press('New note');
  await press(placement);
  await fill('Title', title);
}

async function saveNote() {
  await press('Save note');
  await waitFor(() => expect(screen.queryByLabelText('Save note')).toBeNull());
  await press('Saved');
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
    const { phone, listServerItems } = await launchWithItems('free', [
      buildFavourite(),
      buildFavourite(),
      buildFavourite(),
    ]);
    await openClaim(phone);

    await press('Favourite');

    expect(await screen.findByRole('heading', { name: PAYWALL_TITLE })).toBeOnTheScreen();
    expect(listMarkers(phone)).toHaveLength(3);
    expect(await listServerItems('favourite')).toHaveLength(3);
  });

  test('saves the fourth favourite after the purchase', async () => {
    const { phone, listServerItems } = await launchWithItems('free', [
      buildFavourite(),
      buildFavourite(),
      buildFavourite(),
    ]);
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
    const { phone } = await launchWithItems('free', [favourite]);

    await phone.map.press(favourite.point, { 'saved-items': [{ itemId: favourite.id }] });
    await press('Record');

    expect(await screen.findByRole('button', { name: 'Favourited' })).toBeOnTheScreen();
  });
});

describe('notes', () => {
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

  test('shows a failed upload, and syncs it on Retry', async () => {
    const { phone } = await launchWithItems('pro');
    const { fileStorage } = phone.services;
    jest.spyOn(fileStorage, 'readFile').mockResolvedValueOnce(Buffer.from('not a JPEG'));
    await startNote('Rusty outcrop');
    await press('Camera');
    await screen.findByLabelText('Open photo 1');
    await saveNote();
    expect(await screen.findByText('Sync failed')).toBeOnTheScreen();

    await press('Retry');

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });

  test('keeps the GPS position and accuracy of a note whose title is edited 5 km away', async () => {
    const { phone, listServerItems } = await launchWithItems('free');
    await startNote('Outcrop', 'At my position');
    await saveNote();
    phone.services.location.position = { lat: 48.555, lon: -81.33, accuracyMetres: 20 };

    await press('More for Outcrop');
    await press('Edit');
    await fill('Title', 'Rusty outcrop');
    await saveNote();

    await waitFor(async () =>
      expect(await listServerItems('note')).toMatchObject([
        { title: 'Rusty outcrop', point: { lat: 48.51, lon: -81.33 }, accuracyMetres: 5 },
      ]),
    );
  });

  test('links a note to the claim that it was started from', async () => {
    const { phone, listServerItems } = await launchWithItems('free');
    await openClaim(phone);

    await press('Note');
    await press('Save note');

    await waitFor(async () =>
      expect(await listServerItems('note')).toMatchObject([
        { title: 'Mining claim 612847', record: CLAIM_RECORD },
      ]),
    );
  });

  test('disables Save while a photo is being added', async () => {
    const { phone } = await launchWithItems('pro');
    phone.services.photoPicker.pickPhotos = () => new Promise(() => {});
    await startNote('Trench');

    await press('Camera');

    expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();
  });

  test('leaves no draft once a note is saved', async () => {
    const { phone } = await launchWithItems(null);
    await startNote('Outcrop');

    await saveNote();

    expect(await screen.findByText('On this phone')).toBeOnTheScreen();
    expect(await phone.services.settingsStorage.read('note-drafts')).toBe('[]');
  });

  test('restores a draft and the photo that was being taken when the app was killed', async () => {
    const { phone } = await launchWithItems('pro');
    await startNote('Half typed');
    await fill('Note', 'Strike 040, dip');
    phone.services.photoPicker.recoveredCount = 1;

    await restartApp(phone);
    await press('Saved');
    await press(/^Half typed/);

    expect(await screen.findByDisplayValue('Strike 040, dip')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Open photo 1')).toBeOnTheScreen();
  });

  test('keeps the typed text of a fourth note that the free limit blocks', async () => {
    await launchWithItems('free', [buildNote(), buildNote(), buildNote()]);
    await startNote('Fourth note');

    await press('Save note');
    await screen.findByRole('heading', { name: PAYWALL_TITLE });
    await press('Close');

    expect(await screen.findByDisplayValue('Fourth note')).toBeOnTheScreen();
  });

  test('saves a fourth note with a photo while Pro is unverified', async () => {
    const { backend, phone } = await launchWithItems('pro', [
      buildNote(),
      buildNote(),
      buildNote(),
    ]);
    await phone.setOnline(false);
    backend.clock.setNow('2027-01-15T17:00:00Z');
    await restartApp(phone);
    await startNote('Day five');
    await press('Camera');
    await screen.findByLabelText('Open photo 1');

    await saveNote();

    expect(await screen.findByRole('button', { name: 'Day five' })).toHaveTextContent(/Pending/);
  });

  test('stays in the editor and says so when the phone cannot store a note', async () => {
    const backend = await startBackend();
    const phone = await createPhone(backend);
    const database = await phone.services.sqlite.openDatabase('saved-items.db');
    database.runStatement = () => Promise.reject(new Error('database or disk is full'));
    phone.services.sqlite.openDatabase = async () => database;
    await launchApp(phone);
    await startNote('Rusty outcrop');

    await press('Save note');

    expect(await screen.findByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Rusty outcrop')).toBeOnTheScreen();
  });
});

describe('the Saved tab', () => {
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

  test('gives signed-out notes to the account that signs in, and hides them from the next', async () => {
    const { backend, phone } = await launchWithItems(null);
    const signIn = async (session) => {
      await storeSession(phone.services.secureStorage, session, backend.clock.getNow());
      await restartApp(phone);
      await press('Saved');
    };
    const [firstSession, secondSession] = [
      await createUserSession(backend),
      await createUserSession(backend),
    ];
    await phone.setOnline(false);
    await startNote('Secret showing');
    await saveNote();
    await signIn(firstSession);
    await screen.findByText('Pending');

    await signIn(secondSession);
    await phone.setOnline(true);
    expect(await screen.findByText('Your field book starts here')).toBeOnTheScreen();

    await signIn(firstSession);
    expect(await screen.findByText('Synced')).toBeOnTheScreen();
    expect(screen.getByText('Secret showing')).toBeOnTheScreen();
  });
});

test('deletes the notes, drafts and photos of a deleted account from the phone', async () => {
  const { phone } = await launchWithItems('pro', [buildNote()]);
  await startNote('Half typed');
  await press('Camera');
  await screen.findByLabelText('Open photo 1');
  screen.unmount();
  const { sqlite, settingsStorage, fileStorage } = phone.services;

  await deleteLocalUserData(await createAppStore(phone.services), phone.session.user.id);

  expect(
    await (await sqlite.openDatabase('saved-items.db')).selectRows('select id from records'),
  ).toHaveLength(0);
  expect(await settingsStorage.read('note-drafts')).toBe('[]');
  expect(await fileStorage.listFiles('photos')).toHaveLength(0);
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
    const { phone } = await launchWithItems('pro', [
      buildFavourite({ record: CLAIM_RECORD }),
      buildFavourite({ record: { layerId: 'claims', featureId: '999999' } }),
    ]);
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
