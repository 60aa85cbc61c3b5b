import type { LatLon } from '@mining-claims/core/geometry/types';
import {
  getCellCentre,
  getCellKeyAt,
  toCell,
  toCellKey,
} from '@mining-claims/core/grids/staking-grid';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { targetPageSchema } from '@mining-claims/core/targets/target';
import type { Route } from 'playwright-core';
import { DISTRICTS } from '../../sample-data/districts';
import type { Scene, SceneContext } from '../scene';

const FEATURED_CLAIM = { lat: 48.533, lon: -81.362 };
/** Columns west and rows north of a first cell. */
const CELL_OFFSETS = [0, 1, 2].map((row) => ({ column: 1, row })).concat({ column: 0, row: 0 });

async function openTool({ press }: SceneContext, name: string): Promise<void> {
  await press('Tools');
  await press(name);
}

async function selectCells(
  context: SceneContext,
  province: ProvinceCode,
  point: LatLon,
): Promise<void> {
  const { grid } = PROVINCES[province];
  const { column, row } = toCell(getCellKeyAt(grid, point));
  await context.moveMap({ lat: point.lat - 0.006, lon: point.lon }, 12.6);
  for (const offset of CELL_OFFSETS) {
    const cellKey = toCellKey({ column: column + offset.column, row: row + offset.row });
    await context.pressMap(getCellCentre(grid, cellKey));
  }
  await context.page.getByText('Checking for claims').waitFor({ state: 'hidden' });
}

/** Gives each target a block of 10 by 10 cells to price. */
async function enlargeTargets(route: Route): Promise<void> {
  const response = await route.fetch();
  const targetPage = targetPageSchema.parse(await response.json());
  for (const { centre, ground } of targetPage.targets) {
    const { column, row } = toCell(getCellKeyAt(PROVINCES.ON.grid, centre));
    ground.unheldCellKeys = Array.from({ length: 100 }, (_, index) =>
      toCellKey({ column: column + (index % 10), row: row + Math.floor(index / 10) }),
    );
  }
  await route.fulfill({ response, json: targetPage });
}

function getDistrictCentre(province: ProvinceCode): LatLon {
  return DISTRICTS[province][0]?.centre ?? FEATURED_CLAIM;
}

export const scenes: Scene[] = [
  {
    name: 'prospecting-assessment',
    user: 'pro',
    async run({ page, press, pressMap, capture }: SceneContext): Promise<void> {
      await pressMap(FEATURED_CLAIM);
      await page.route('**/assessment', (route) => route.abort());
      await press('Assess');
      await capture('assessment-offline');
      await page.unroute('**/assessment');
      await page.getByText('What makes up the score').waitFor({ timeout: 60_000 });
      await capture('assessment');
      await press('Show the evidence on the map');
      await capture('assessment-evidence');
      await press(/^Bedrock$/);
      await capture('assessment-evidence-bedrock');
    },
  },
  {
    name: 'prospecting-targets',
    user: 'pro',
    async run(context: SceneContext): Promise<void> {
      const { press, capture } = context;
      await openTool(context, 'Targets');
      await capture('targets');
      await press('Open ground only');
      await capture('targets-open-ground');
      await press(/\b1\. /);
      await capture('target');
      await press(/^Price/);
      await capture('calculator-from-target');
      await press('Close');
      await press('Close');
      await press('Commodity');
      await capture('targets-commodity');
      await press('Coal');
      await capture('targets-empty');
      await press('Coal');
      await press('Any commodity');
      await press('In view');
      await capture('targets-province');
    },
  },
  {
    name: 'prospecting-loading',
    user: 'pro',
    async run(context: SceneContext): Promise<void> {
      const { page, press, pressMap, capture, setOnline } = context;
      // These requests are never answered.
      await page.route(/\/(assessment|targets)$/, () => {});
      await pressMap(FEATURED_CLAIM);
      await press('Assess');
      await capture('assessment-loading');
      await press('Back');
      await press('Close');
      await openTool(context, 'Targets');
      await capture('targets-loading');
      await setOnline(false);
      await press('Open ground only');
      await capture('targets-offline');
    },
  },
  {
    name: 'prospecting-hundred-cells',
    user: 'pro',
    async prepare({ page }: SceneContext): Promise<void> {
      await page.route('**/targets', enlargeTargets);
    },
    async run(context: SceneContext): Promise<void> {
      await openTool(context, 'Targets');
      await context.press(/\b1\. /);
      await context.press(/^Price/);
      await context.page.getByText('Checking for claims').waitFor({ state: 'hidden' });
      await context.capture('calculator-hundred-cells');
    },
  },
  {
    name: 'prospecting-calculator',
    user: 'pro',
    async run(context: SceneContext): Promise<void> {
      const { press, capture, setOnline, pressMap } = context;
      await openTool(context, 'Staking calculator');
      await capture('calculator-empty');
      await selectCells(context, 'ON', {
        lat: FEATURED_CLAIM.lat,
        lon: FEATURED_CLAIM.lon - 0.004,
      });
      await capture('calculator');
      await press(/of work within/);
      await capture('calculator-details');
      await press(/^Deselect/);
      await setOnline(false);
      await pressMap({ lat: FEATURED_CLAIM.lat, lon: FEATURED_CLAIM.lon + 0.007 });
      await context.page.getByText('Couldn’t check this ground').waitFor();
      await capture('calculator-offline');
    },
  },
  {
    name: 'prospecting-british-columbia',
    user: 'pro',
    province: 'BC',
    async run(context: SceneContext): Promise<void> {
      const { press, capture } = context;
      await openTool(context, 'Targets');
      await capture('targets-not-available');
      await press('Back to the map');
      await openTool(context, 'Staking calculator');
      await press('First time applying?');
      await capture('calculator-requirements');
      await press('Close');
      await press('Placer');
      await selectCells(context, 'BC', getDistrictCentre('BC'));
      await capture('calculator-placer');
    },
  },
];
