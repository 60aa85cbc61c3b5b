import type { SavedItem } from '@mining-claims/core/saved-items/saved-item';
import type { Route } from 'playwright-core';
import { buildFavourite, buildNote, insertSavedItems } from '../../../test/support/saved-items';
import type { Scene, SceneContext } from '../scene';
import { stallRequests } from '../stall-requests';

/** One batch of an export's reads. */
const ANSWERED_REQUEST_COUNT = 8;

function buildSampleItems(): SavedItem[] {
  return [
    buildNote({
      title: 'Old trench by the beaver dam',
      body: 'About 12 m long, caved at the north end. Pyrite on the dump.',
      point: { lat: 48.522, lon: -81.309 },
      accuracyMetres: 4,
    }),
    buildFavourite({
      label: 'Mining claim 612847',
      record: { layerId: 'claims', featureId: '612847' },
      point: { lat: 48.533, lon: -81.362 },
      createdAt: '2027-01-06T18:00:00.000Z',
    }),
    buildNote({
      title: 'Access: park at the second culvert, the road is washed out past the gravel pit',
      body: '',
      point: { lat: 48.488, lon: -81.35 },
      createdAt: '2026-10-14T18:00:00.000Z',
    }),
    buildNote({
      title: 'Black sand on the inside bend',
      body: 'Six colours in three pans.',
      province: 'BC',
      point: { lat: 53.07, lon: -121.52 },
      createdAt: '2026-08-21T18:00:00.000Z',
    }),
  ];
}

const insertSampleItems = ({ backend, userId }: SceneContext): Promise<void> =>
  insertSavedItems(backend, userId, buildSampleItems());

async function writeNote({ press, fill }: SceneContext, photoCount: number): Promise<void> {
  await press('At my position');
  await fill('Title', 'Rusty quartz vein');
  await fill(
    'Note',
    '30 cm wide in sheared basalt, strike 040, dip 75 SE. Took samples A-101 to A-103 across it.',
  );
  for (let index = 0; index < photoCount; index++) await press('Camera');
}

export const scenes: Scene[] = [
  {
    name: 'saved-signed-out',
    async run({ page, press, fill, capture }: SceneContext): Promise<void> {
      await press('Saved');
      await capture('saved-empty');
      await press('Write a note');
      await capture('note-placement');
      await page.evaluate(`window.standIns.location.permission = 'denied'`);
      await press('At my position');
      await capture('note-placement-denied');
      await press('At the crosshair');
      await fill('Note', 'Flagged the corner post.');
      await press('Save note');
      await capture('note-editor-invalid');
      await fill('Title', 'Corner post');
      await press('Save note');
      await page.getByText('Note saved').waitFor();
      await page.reload();
      await press('Saved');
      await capture('saved-signed-out');
    },
  },
  {
    name: 'saved-pro',
    user: 'pro',
    prepare: insertSampleItems,
    async run(context: SceneContext): Promise<void> {
      const { page, press, fill, capture, setOnline } = context;
      await press('Saved');
      await press('New note');
      await writeNote(context, 3);
      await capture('note-editor');
      await press('Open photo 2');
      await capture('photo-viewer');
      await press('Close');
      await setOnline(false);
      await press('Save note');
      await press('Saved');
      await capture('saved-offline');
      await page.route('**/media/**', (route) => route.abort());
      await setOnline(true);
      await page.getByText('Sync failed').waitFor();
      await capture('saved-failed');
      await page.unroute('**/media/**');
      await press('Retry');
      await page.getByText('Pending').waitFor({ state: 'detached' });
      await capture('saved');
      await press(/^Rusty quartz vein/);
      await capture('saved-note-panel');
      await press('Close');
      await press('Saved');
      await fill('Search saved items', 'platinum');
      await capture('saved-no-match');
      await press('Export');
      await capture('export');
    },
  },
  {
    name: 'saved-free',
    user: 'free',
    prepare: insertSampleItems,
    async run(context: SceneContext): Promise<void> {
      const { press, capture } = context;
      await capture('saved-on-map');
      await press('Saved');
      await press('New note');
      await writeNote(context, 0);
      await capture('note-editor-limit');
      await press('Close');
      await capture('note-keep-draft');
      await press('Keep draft');
      await press('Saved');
      await press('More for Old trench');
      await capture('saved-menu');
      await press('Delete');
      await capture('saved-draft-undo');
      await press(/^Mining claim/);
      await capture('saved-favourite-panel');
      await press('Rename');
      await capture('saved-rename');
    },
  },
  {
    name: 'saved-loading',
    user: 'pro',
    async prepare({ page }: SceneContext): Promise<void> {
      await stallRequests(page, '/saved-items');
    },
    async run({ press, capture }: SceneContext): Promise<void> {
      await press('Saved');
      await capture('saved-loading');
    },
  },
  {
    name: 'saved-second-version',
    user: 'pro',
    prepare: ({ backend, userId }) =>
      insertSavedItems(backend, userId, [
        buildNote({ body: '30 cm wide, strike 045.', isConflictCopy: true }),
        buildNote({ body: '30 cm wide, strike 040.', createdAt: '2027-01-09T14:00:00.000Z' }),
      ]),
    async run({ page, press, capture }: SceneContext): Promise<void> {
      await press('Saved');
      await page.getByText('Second version').waitFor();
      await capture('saved-second-version');
      await press(/Second version/);
      await capture('saved-second-version-panel');
      await press('Edit');
      await page.evaluate(`localStorage.isCameraDenied = true`);
      await press('Camera');
      await capture('note-editor-camera-denied');
    },
  },
  {
    name: 'export-records',
    user: 'pro',
    prepare: ({ backend, userId }) =>
      insertSavedItems(
        backend,
        userId,
        Array.from({ length: 20 }, (_, index) =>
          buildFavourite({ record: { layerId: 'claims', featureId: String(612_847 + index) } }),
        ),
      ),
    async run({ page, press, capture }: SceneContext): Promise<void> {
      const heldRequests: Route[] = [];
      let requestCount = 0;
      await page.route('**/provinces/ON/claims/*', (route) =>
        ++requestCount <= ANSWERED_REQUEST_COUNT ? route.continue() : heldRequests.push(route),
      );
      await press('Tools');
      await press('Export');
      await press('Favourite claims');
      await press('Export as KML');
      await page.getByText('Reading the records').waitFor();
      await capture('export-progress');
      await Promise.allSettled(heldRequests.map((route) => route.abort()));
      await page.getByText('Couldn’t export').waitFor();
      await capture('export-failed');
    },
  },
  {
    name: 'export-empty',
    user: 'pro',
    async run({ press, capture }: SceneContext): Promise<void> {
      await press('Tools');
      await press('Export');
      await capture('export-empty');
    },
  },
];
