import type { LatLon } from '@mining-claims/core/geometry/types';
import { sql } from 'kysely';
import type { Page } from 'playwright-core';
import { getShowcaseDistrict } from '../../sample-data/districts';
import type { Scene, SceneContext } from '../scene';
import { stallRequests } from '../stall-requests';

const SEARCH_URL = '**/search?*';
const RESULT_COUNT = /\d+ results?$/;

async function openSearch({ page }: SceneContext): Promise<void> {
  await page.getByRole('tab', { name: 'Search' }).click();
}

function typeQuery(page: Page, text: string): Promise<void> {
  return page.getByRole('textbox', { name: 'Search' }).fill(text);
}

async function captureSearch(
  { page, capture }: SceneContext,
  name: string,
  text: string,
  expectedText: string | RegExp,
): Promise<void> {
  await typeQuery(page, text);
  await page.getByText(expectedText).first().waitFor();
  await capture(name);
}

/** Returns a point beside the occurrence that has the most features around it. */
async function findBusyPoint({ backend }: SceneContext, province: string): Promise<LatLon> {
  const { rows } = await sql<LatLon>`
    select ST_Y(ST_Centroid(geometry)) + 0.001 as lat, ST_X(ST_Centroid(geometry)) as lon
    from features as occurrence where province = ${province} and layer_id = 'occurrences'
    order by (
      select count(*) from features where geometry && ST_Expand(occurrence.geometry, 0.004)
    ) desc, id
    limit 1
  `.execute(backend.database);
  return rows[0] as LatLon;
}

async function openWhatIsHere(context: SceneContext, point: LatLon): Promise<void> {
  await context.moveMap(point, 12);
  await context.longPressMap(point);
  await context.page.getByText('What is here').first().waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'search',
    async run(context: SceneContext): Promise<void> {
      const { page, press, capture } = context;
      await openSearch(context);
      await captureSearch(context, 'search-results', 'tim', RESULT_COUNT);
      await page.keyboard.press('Enter');
      await captureSearch(context, 'search-typo', 'kirklnad lake', 'Did you mean');
      await captureSearch(context, 'search-coordinates', `48°30'36"N 81°19'48"W`, '17U');
      await captureSearch(context, 'search-bad-coordinates', `48°61'N 81°W`, 'minutes');
      await captureSearch(context, 'search-empty', 'qqqq', 'No places found');
      await typeQuery(page, '');
      await capture('search-start');
      await press('Layer');
      await capture('search-layer-filter');
      await press(/^Claims/);
      await press('Commodity');
      await capture('search-commodity-filter');
    },
  },
  {
    name: 'search-failures',
    async run(context: SceneContext): Promise<void> {
      const { page, capture, setOnline } = context;
      await openSearch(context);
      await stallRequests(page, 'q=lake');
      await typeQuery(page, 'lake');
      await capture('search-loading');
      await page.route(SEARCH_URL, (route) =>
        route.fulfill({ status: 500, json: {}, headers: { 'access-control-allow-origin': '*' } }),
      );
      await captureSearch(context, 'search-error', 'creek', 'Couldn’t load this');
      await setOnline(false);
      await captureSearch(context, 'search-offline', 'river', 'Search needs a signal');
    },
  },
  {
    name: 'search-near-me',
    user: 'pro',
    async run(context: SceneContext): Promise<void> {
      const { page, press, capture } = context;
      await openSearch(context);
      await press('Near me');
      await page.getByText(RESULT_COUNT).waitFor();
      await capture('search-near-me');
      await press('Near me');
      await page.evaluate(`window.standIns.location.permission = 'denied'`);
      await press('Near me');
      await page.getByText('Location is off').waitFor();
      await capture('search-near-me-denied');
    },
  },
  {
    name: 'search-holder',
    user: 'pro',
    async run(context: SceneContext): Promise<void> {
      await openSearch(context);
      await typeQuery(context.page, 'sample');
      await context.press(/Holder · /);
      await context.page.getByText('Next due first').waitFor();
      await context.capture('search-holder');
    },
  },
  {
    name: 'search-what-is-here',
    user: 'pro',
    async run(context: SceneContext): Promise<void> {
      const { page, capture } = context;
      await openWhatIsHere(context, await findBusyPoint(context, 'ON'));
      await page.getByText('Staking history').waitFor();
      await capture('what-is-here');
      await page.getByText('What is here').hover();
      await page.mouse.down();
      await page.mouse.move(200, 20, { steps: 10 });
      await page.mouse.up();
      await page.getByText(/^Occurrences/).scrollIntoViewIfNeeded();
      await capture('what-is-here-nearby');
    },
  },
  {
    name: 'search-panel-failures',
    user: 'pro',
    async run(context: SceneContext): Promise<void> {
      const { page, press, capture, setOnline } = context;
      const { centre } = getShowcaseDistrict('ON');
      await stallRequests(page, '/what-is-here?');
      await stallRequests(page, '/holder?');
      await openWhatIsHere(context, centre);
      await capture('what-is-here-loading');
      await press('Close');
      await openSearch(context);
      await typeQuery(page, 'sample');
      await press(/Holder · /);
      await capture('search-holder-loading');
      await press('Close');
      await setOnline(false);
      await openWhatIsHere(context, { ...centre, lat: centre.lat + 0.01 });
      await page.getByText('No connection').waitFor();
      await capture('what-is-here-offline');
    },
  },
  {
    name: 'search-what-is-here-bc',
    user: 'pro',
    province: 'BC',
    async run(context: SceneContext): Promise<void> {
      await openWhatIsHere(context, getShowcaseDistrict('BC').centre);
      await context.page.getByText(/^Placer: /).waitFor();
      await context.capture('what-is-here-two-rights');
    },
  },
  {
    name: 'search-what-is-here-locked',
    async run(context: SceneContext): Promise<void> {
      await openWhatIsHere(context, getShowcaseDistrict('ON').centre);
      await context.capture('what-is-here-locked');
    },
  },
];
