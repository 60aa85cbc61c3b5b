import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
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
import { buildClaim } from '../support/records';

const { buildTrackedClaim, buildWorkEntry, insertSavedItems } = loadNodeModule(
  'test/support/saved-items.ts',
);
const { listWorkEntries } = loadNodeModule('server/src/saved-items/work-entries.ts');
const { listItemsOfKind } = loadNodeModule('server/src/saved-items/saved-item-repository.ts');

/** One Ontario cell in its eighth year: $400 is due by 11 March, and work counts from 12 March 2026. */
const CLAIM = { issuedAt: '2019-03-11', expiresAt: '2027-03-11' };

async function openTracker(phone) {
  await launchApp(phone);
  await press(/Tools/);
  await press(/Work tracker/);
}

async function openRecord(phone) {
  await openTracker(phone);
  await press(/Claim 612847/);
  await screen.findByRole('button', { name: 'Adjust' });
}

async function restartAtRecord(phone) {
  screen.unmount();
  await openRecord(phone);
}

/** Stores claim 612847, and an entry of $250 for each item of `entryFields`. */
async function setUpPhone(entryFields = [{}], user = 'pro') {
  const backend = await startBackend();
  await insertClaims(backend, [buildClaim(CLAIM)]);
  const phone = await createPhone(backend, { user });
  const userId = phone.session.user.id;
  await insertSavedItems(
    backend,
    userId,
    entryFields.map((fields) => buildWorkEntry(fields)),
  );
  return {
    backend,
    phone,
    readServerEntries: () => listWorkEntries(backend.database, userId),
    readServerItems: (kind) => listItemsOfKind(backend.database, userId, kind),
  };
}

async function addEntry(cost) {
  await press('Add entry');
  await fill('Cost', cost);
  await press('Save entry');
  await screen.findByText('Entry saved');
}

async function openCostSummary() {
  await press('Forms');
  await press(/Cost summary/);
}

describe('the list of claims', () => {
  test('adds a claim by its number, and shows the work that it needs', async () => {
    const { phone } = await setUpPhone([]);
    await openTracker(phone);
    await press('Add a claim');
    await fill('Claim number', ' #612 847');
    await press('Add claim');
    await screen.findByText(/Estimate: 1 cell × \$400/);
    expect(screen.getByText('$400 to go')).toBeOnTheScreen();
  });

  test('adds a number that the data lacks only when the user confirms it', async () => {
    const { phone } = await setUpPhone([]);
    await openTracker(phone);
    await press('Add a claim');
    await fill('Claim number', '999999');
    await press('Add claim');
    await press('Add 999999 anyway');
    expect(await screen.findByText(/its due date is unknown/)).toBeOnTheScreen();
  });

  test('removes a claim that has no entry', async () => {
    const { phone } = await setUpPhone([]);
    await openTracker(phone);
    await press('Add a claim');
    await fill('Claim number', '612847');
    await press('Add claim');
    await screen.findByText(/Estimate: 1 cell/);
    await press('Remove from the work tracker');
    expect(await screen.findByText('Keep your claims in good standing')).toBeOnTheScreen();
  });

  test('is locked for a free user without entries', async () => {
    const { phone } = await setUpPhone([], 'free');
    await openTracker(phone);
    expect(await screen.findByRole('button', { name: 'See Pro' })).toBeOnTheScreen();
    expect(screen.queryByText('Add a claim')).toBeNull();
  });
});

describe('the entry editor', () => {
  test('saves every field offline, and syncs it later', async () => {
    const { phone, readServerEntries } = await setUpPhone();
    await openRecord(phone);
    await phone.setOnline(false);
    await press('Add entry');
    await press(/^Date/);
    await press('9 Jan 2027');
    await press(/^Category/);
    await press('Exploratory drilling');
    await fill('Cost', '1 234,50');
    await fill('Quantity', '2');
    await press('holes');
    await fill('Samples', 'R-101');
    await press('Save entry');
    await screen.findByText('Pending');

    await phone.setOnline(true);
    await waitFor(async () => expect(await readServerEntries()).toHaveLength(2));
    expect((await readServerEntries())[1]).toMatchObject({
      date: '2027-01-09',
      category: 'drilling',
      costCents: 123_450,
      quantity: 2,
      unit: 'holes',
      samples: 'R-101',
    });
  });

  test('names the cause of an ambiguous amount', async () => {
    await openRecord((await setUpPhone()).phone);
    await press('Add entry');
    await fill('Cost', '1.234');
    await press('Save entry');
    expect(await screen.findByText(/The point has three digits after it/)).toBeOnTheScreen();
  });

  test('keeps typed text and the receipt when the app is killed', async () => {
    const { phone } = await setUpPhone();
    await openRecord(phone);
    await press('Add entry');
    await fill('Description', 'Stripped the vein');
    await press('Library');
    await screen.findByLabelText('Open photo 1');
    await restartAtRecord(phone);
    await press(/Draft/);
    expect(await screen.findByDisplayValue('Stripped the vein')).toBeOnTheScreen();
    expect(await phone.services.fileStorage.listFiles('photos')).toHaveLength(1);
  });

  test('restores a deleted entry with Undo', async () => {
    await openRecord((await setUpPhone()).phone);
    await press(/Grass roots prospecting/);
    await press('Delete entry');
    await screen.findByText('$400 to go');
    await press('Undo');
    expect(await screen.findByText('$150 to go')).toBeOnTheScreen();
  });
});

describe('progress', () => {
  test('leaves out the work of an earlier period', async () => {
    await openRecord((await setUpPhone([{ date: '2026-03-12' }, { date: '2026-03-11' }])).phone);
    expect(await screen.findByText('$150 to go')).toBeOnTheScreen();
    expect(screen.getByText('2026 · earlier work, not counted')).toBeOnTheScreen();
  });

  test('shows the user’s amount on their next phone', async () => {
    const { backend, phone, readServerItems } = await setUpPhone();
    await openRecord(phone);
    await press('Adjust');
    await fill('Amount required', '$1,000');
    await press('Save');
    await waitFor(async () =>
      expect(await readServerItems('tracked-claim')).toMatchObject([{ requiredCents: 100_000 }]),
    );
    await restartAtRecord(await createPhone(backend, { user: phone.session }));
    expect(await screen.findByText('$750 to go')).toBeOnTheScreen();
  });

  test('claims no progress while the work period cannot be loaded', async () => {
    const { backend, phone } = await setUpPhone([{ date: '2024-06-01' }]);
    await insertSavedItems(backend, phone.session.user.id, [
      buildTrackedClaim({ requiredCents: 20_000 }),
    ]);
    const { fetch } = phone.services;
    phone.services.fetch = (url, init) =>
      url.includes('/claims/') ? Promise.reject(new Error('Connection reset')) : fetch(url, init);
    await openRecord(phone);
    expect(screen.getByText(/may include work that you have already filed/)).toBeOnTheScreen();
    expect(screen.queryByText('Enough logged to file')).toBeNull();
  });

  test('asks for a review, and claims no progress, when the due date moves', async () => {
    const { backend, phone } = await setUpPhone([{ costCents: 40_000 }]);
    await openRecord(phone);
    await screen.findByText('Enough logged to file');
    await backend.database.updateTable('claims').set({ expiresAt: '2028-03-11' }).execute();
    await restartAtRecord(phone);
    expect(await screen.findByText('The due date moved from 11 Mar 2027')).toBeOnTheScreen();
    expect(screen.queryByText('Enough logged to file')).toBeNull();
  });
});

describe('without a verified Pro', () => {
  test('shows the entries after Pro has lapsed', async () => {
    await openRecord((await setUpPhone([{ description: 'Panned the creek' }], 'free')).phone);
    expect(screen.getByText('Pro has ended')).toBeOnTheScreen();
    expect(screen.getByText('Panned the creek')).toBeOnTheScreen();
  });

  test('saves an entry and shows progress after ten days offline', async () => {
    const { backend, phone } = await setUpPhone();
    await openRecord(phone);
    await screen.findByText('$150 to go');
    await phone.setOnline(false);
    backend.clock.setNow('2027-01-20T17:00:00Z');
    await restartAtRecord(phone);
    await addEntry('100');
    expect(await screen.findByText('$50 to go')).toBeOnTheScreen();
  });
});

describe('a worksheet', () => {
  test('is shared as a PDF that has the entry just saved', async () => {
    const { phone } = await setUpPhone([{ photoIds: [randomUUID()] }]);
    await openRecord(phone);
    await addEntry('100.25');
    await openCostSummary();
    await fill('Name', 'Sample Minerals Ltd.');
    await press('Make the PDF');
    const { shareFile } = phone.services.system;
    await waitFor(() => expect(shareFile).toHaveBeenCalled());

    const { uri, mimeType } = shareFile.mock.calls[0][0];
    const { readPdfPages } = loadNodeModule('test/support/read-pdf.ts');
    const text = (await readPdfPages(readFileSync(fileURLToPath(uri)))).join(' ');
    expect(mimeType).toBe('application/pdf');
    expect(text).toMatch(/Sample Minerals Ltd\. .* Grand total 8 \$350\.25/);
  });

  test('is not made while an entry cannot sync', async () => {
    const { phone } = await setUpPhone();
    const { fetch } = phone.services;
    phone.services.fetch = (url, init) =>
      url.includes('/saved-items') && init.method !== 'GET'
        ? Promise.reject(new Error('Connection reset'))
        : fetch(url, init);
    await openRecord(phone);
    await addEntry('100');
    await openCostSummary();
    await fill('Name', 'Sample Minerals Ltd.');
    await press('Make the PDF');
    expect(await screen.findByText(/1 entry couldn’t sync/)).toBeOnTheScreen();
    expect(phone.services.system.shareFile).not.toHaveBeenCalled();
  });

  test('remembers the holder after a restart', async () => {
    const { phone } = await setUpPhone();
    await openRecord(phone);
    await openCostSummary();
    await fill('MLAS client number', '400123');
    await restartAtRecord(phone);
    await openCostSummary();
    expect(await screen.findByDisplayValue('400123')).toBeOnTheScreen();
  });
});
