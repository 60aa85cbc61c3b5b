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
  openClaim,
  restartApp,
  saveNote,
  startNote,
} from '../support/saved-item-flows';

const { buildNote } = loadNodeModule('test/support/saved-items.ts');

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
  const { phone, listServerItems } = await launchWithItems('free', [], { hasClaim: true });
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
  await screen.findByRole('heading', { name: 'Save without limits' });
  await press('Close');

  expect(await screen.findByDisplayValue('Fourth note')).toBeOnTheScreen();
});

test('saves a fourth note with a photo while Pro is unverified', async () => {
  const { backend, phone } = await launchWithItems('pro', [buildNote(), buildNote(), buildNote()]);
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
