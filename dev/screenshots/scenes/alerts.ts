import { lapsedGroundSchema } from '@mining-claims/core/alerts/ledger';
import type { Route } from 'playwright-core';
import { getShowcaseDistrict } from '../../sample-data/districts';
import type { Scene, SceneContext } from '../scene';
import { seedWatches } from '../seed-watches';
import { stallRequests } from '../stall-requests';

const FEATURED_CLAIM = { lat: 48.533, lon: -81.362 };

async function setPermissions({ page }: SceneContext, status: string): Promise<void> {
  await page.evaluate(
    `window.standIns.push.permission = window.standIns.calendar.permission = '${status}'`,
  );
}

/** Rewrites a ledger entry so that two cells are in a park and four are staked again. */
async function restrictCells(route: Route): Promise<void> {
  const response = await route.fetch();
  const ground = lapsedGroundSchema.parse(await response.json());
  const cells = ground.lapses.flatMap((lapse) => lapse.cells);
  const park = { layerId: '', featureId: '', name: 'Sample Lake', label: 'Provincial park' };
  const title = { tenureId: '704112', typeLabel: '', holder: null, expiresAt: null };
  for (const cell of cells.slice(0, 2)) cell.restrictions.push({ ...park, effect: 'closed' });
  for (const cell of cells.slice(-4))
    cell.heldBy.push({ ...title, kind: 'claim', tenureRight: 'mineral', isLegacy: false });
  await route.fulfill({ response, json: ground });
}

export const scenes: Scene[] = [
  {
    name: 'alerts-watched',
    user: 'pro',
    prepare: seedWatches,
    async run(context) {
      const { page, press, capture } = context;
      await setPermissions(context, 'granted');
      await press('Alerts');
      await page.getByText('Price these cells').waitFor();
      await capture('alerts-watched');
      await press('Open ledger');
      await page.getByText('From claim').waitFor();
      await capture('alerts-ledger-entry');
      await press('Close');
      await press('Alerts');
      await press(/^North Belt/);
      await capture('alerts-area');
      await press('Delete');
      await capture('alerts-area-delete');
      await press('Cancel');
      await press('Close');
      await press('Alerts');
      await press('Open ground ledger');
      await capture('alerts-ledger');
    },
  },
  {
    name: 'alerts-ledger-restricted',
    user: 'pro',
    async prepare(context) {
      await seedWatches(context);
      await context.page.route('**/ledger/*/*', restrictCells);
    },
    async run({ page, press, capture }) {
      await press('Alerts');
      await press('Open ledger');
      await page.getByText('From claim').waitFor();
      await capture('alerts-ledger-restricted');
    },
  },
  {
    name: 'alerts-lists',
    user: 'pro',
    prepare: seedWatches,
    async run({ page, press, fill, capture }) {
      await press('Alerts');
      await press('Expiring');
      await page.getByText('adjoining claims').first().waitFor();
      await capture('alerts-expiring');
      await press('Distance');
      await capture('alerts-distance-filter');
      await press('Show claims');
      await page.getByText('adjoining claims').first().click();
      await capture('alerts-claim-group');
      await press('Close');
      await press('Alerts');
      await press('Released');
      await capture('alerts-released');
      await press('Past its date');
      await capture('alerts-overdue');
      await press('Holder');
      await fill('Holder’s name', 'Nobody');
      await press('Show claims');
      await capture('alerts-no-match');
    },
  },
  {
    name: 'alerts-notices',
    user: 'pro',
    prepare: (context) => seedWatches(context, 7),
    async run(context) {
      const { page, press, setOnline, capture } = context;
      await setPermissions(context, 'denied');
      await press('Alerts');
      await capture('alerts-permissions-denied');
      await press(/^All \d+ claims/);
      await capture('alerts-watched-claims');
      await press('Back');
      await page.getByText('Sent today').last().scrollIntoViewIfNeeded();
      await capture('alerts-recent');
      await press('All alerts');
      await capture('alerts-all');
      await press('Back');
      await setPermissions(context, 'granted');
      await setOnline(false);
      await press('Expiring');
      await capture('alerts-expiring-offline');
      await press('Map');
      await press('Alerts');
      await press('Watched');
      await capture('alerts-watched-offline');
    },
  },
  {
    name: 'alerts-new-area',
    user: 'pro',
    province: 'BC',
    async run({ press, fill, moveMap, capture }) {
      const { lat, lon } = getShowcaseDistrict('BC').centre;
      await press('Alerts');
      await capture('alerts-empty');
      await press('Draw an area');
      for (const [latOffset, lonOffset] of [
        [0.03, -0.05],
        [0.035, 0.04],
        [0.005, 0.05],
      ] as const) {
        await moveMap({ lat: lat + latOffset, lon: lon + lonOffset }, 10);
        await press('Add point');
      }
      await moveMap({ lat: lat + 0.055, lon }, 10);
      await capture('alerts-draw-crossing');
      await moveMap({ lat: lat - 0.005, lon: lon - 0.02 }, 10);
      await capture('alerts-draw');
      await press('Close');
      await capture('alerts-draw-closed');
      await press('Alerts');
      await press('Draw an area');
      await capture('alerts-draw-restore');
      await press('Restore');
      await press('Finish');
      await fill('Name', 'Lightning Creek');
      await capture('alerts-name-area');
      await press('Watch this area');
      await capture('alerts-area-on-map');
    },
  },
  {
    name: 'alerts-history',
    user: 'pro',
    async run({ page, press, pressMap, capture }) {
      await pressMap(FEATURED_CLAIM);
      await press(/^Watch$/);
      await capture('alerts-claim-watched');
      await press('Staking history');
      await capture('alerts-staking-history');
      await press('Back');
      await press(/^Holder/);
      await press('Watch all');
      await page.getByText('of this holder').first().waitFor();
      await capture('alerts-watch-all');
    },
  },
  {
    name: 'alerts-loading',
    user: 'pro',
    async prepare({ page }) {
      await stallRequests(page, '/watches');
      await stallRequests(page, '/expiring');
    },
    async run({ press, capture }) {
      await press('Alerts');
      await capture('alerts-watched-loading');
      await press('Expiring');
      await capture('alerts-expiring-loading');
    },
  },
  {
    name: 'alerts-paused',
    user: 'free',
    prepare: seedWatches,
    async run({ press, capture }) {
      await press('Alerts');
      await capture('alerts-paused');
    },
  },
  {
    name: 'alerts-locked',
    async run({ press, capture }) {
      await press('Alerts');
      await capture('alerts-locked');
    },
  },
];
