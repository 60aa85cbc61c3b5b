import type { LatLon } from '@mining-claims/core/geometry/types';
import type { Route } from 'playwright-core';
import { waitUntilSettled } from '../open-scene';
import type { Scene, SceneContext } from '../scene';

const TIMMINS = { lat: 48.51, lon: -81.33 };
const FEATURED_CLAIM = { lat: 48.533, lon: -81.362 };
const MANIFEST_PATTERN = '**/provinces/ON/pack';
const ESTIMATE_PATTERN = '**/lidar-estimate';
const FILE_PATTERN = '**/pack/files/*';

async function openPacksScreen({ press }: SceneContext): Promise<void> {
  await press('Tools');
  await press('Offline packs');
}

/** The pack is read only after the map has settled, so the map settles twice. */
async function moveOfflineMap(context: SceneContext, centre: LatLon, zoom: number): Promise<void> {
  await context.moveMap(centre, zoom);
  await waitUntilSettled(context.page);
}

/** Lets the one-byte access checks and `partCount` parts through, and hands the others to `handle`. */
async function limitParts(
  { page }: SceneContext,
  partCount: number,
  handle: (route: Route) => unknown,
): Promise<void> {
  let requestCount = 0;
  await page.unroute(FILE_PATTERN);
  await page.route(FILE_PATTERN, (route) =>
    route.request().headers().range === 'bytes=0-0' || requestCount++ < partCount
      ? route.fallback()
      : handle(route),
  );
}

export const scenes: Scene[] = [
  {
    name: 'offline-download',
    user: 'pro',
    async run(context) {
      const { page, press, capture, setOnline, pressMap } = context;
      await openPacksScreen(context);
      await page.getByRole('button', { name: 'Download Ontario' }).waitFor();
      await capture('packs-empty');
      await page.evaluate('window.standIns.connectivity.update({ isMetered: true })');
      await press('Download Ontario');
      await capture('packs-mobile-data');
      await limitParts(context, 1, () => {});
      await press('Use mobile data');
      await page.getByText(/Downloading · [1-9]/).waitFor();
      await capture('packs-downloading');
      await press('Pause');
      await page.evaluate('window.standIns.connectivity.update({ isMetered: false })');
      await limitParts(context, 0, (route) =>
        route.fulfill({ body: 'damaged', headers: { 'access-control-allow-origin': '*' } }),
      );
      await press('Resume');
      await page.getByText('The download was damaged').waitFor();
      await capture('packs-failed');
      await page.unroute(FILE_PATTERN);
      await press('Try again');
      await page.getByText('Ready offline').waitFor();
      await setOnline(false);
      await capture('packs-offline');
      await press('Back');
      await page.getByRole('tab', { name: 'Map' }).click();
      await capture('map-offline');
      await pressMap(FEATURED_CLAIM);
      await capture('claim-offline');
      await press('Close');
      await page.getByRole('tab', { name: 'Search' }).click();
      await page.getByRole('textbox', { name: 'Search' }).fill('lake');
      await page.getByText('These results are from').waitFor();
      await capture('search-from-pack');
      await page.getByRole('tab', { name: 'Map' }).click();
      await moveOfflineMap(context, TIMMINS, 7.5);
      await capture('map-offline-region');
      await moveOfflineMap(context, { lat: 49, lon: -84.5 }, 3.7);
      await capture('map-offline-province');
    },
  },
  {
    name: 'offline-lidar',
    user: 'pro',
    async run(context) {
      const { page, press, capture, setOnline, moveMap } = context;
      await openPacksScreen(context);
      await press('Download Ontario');
      await page.getByText('Ready offline').waitFor();
      await press('Add a LiDAR area');
      await moveMap(TIMMINS, 9);
      await capture('lidar-too-large');
      await moveMap(TIMMINS, 13.5);
      await page
        .getByText(/\d\sMB$/)
        .filter({ visible: true })
        .waitFor();
      await capture('lidar-frame');
      await page.route(MANIFEST_PATTERN, async (route) => {
        const response = await route.fetch();
        const json = await response.json();
        json.files.tenure.id = json.files.geology.id = '000000000000';
        await route.fulfill({ response, json });
      });
      await press('Download this area');
      await page.getByRole('button', { name: 'Show on map' }).waitFor();
      await capture('packs-update');
      await setOnline(false);
      await press('Show on map');
      await capture('lidar-offline');
    },
  },
  {
    name: 'offline-failures',
    user: 'pro',
    async run(context) {
      const { page, press, capture } = context;
      const stalledRoutes: Route[] = [];
      await page.route(MANIFEST_PATTERN, (route) => void stalledRoutes.push(route));
      await openPacksScreen(context);
      await capture('packs-loading');
      await page.route(MANIFEST_PATTERN, (route) => route.abort());
      for (const route of stalledRoutes) await route.abort();
      await page.getByText('Couldn’t check for packs').waitFor();
      await capture('packs-error');
      await page.route(ESTIMATE_PATTERN, (route) => route.abort());
      await press('Add a LiDAR area');
      await page.getByText('Can’t reach the server').filter({ visible: true }).waitFor();
      await capture('lidar-error');
    },
  },
  {
    name: 'offline-locked',
    user: 'free',
    async run(context) {
      await openPacksScreen(context);
      await context.capture('packs-locked');
    },
  },
];
