import { toLatLon } from '@mining-claims/core/geometry/types';
import { sql } from 'kysely';
import type { Scene, SceneContext } from '../scene';

const TIMMINS = { lat: 48.51, lon: -81.33 };
const FEATURED_CLAIM = { lat: 48.533, lon: -81.362 };

/** Taps the row of `tableAndFilter`, an SQL fragment, that is nearest to Timmins. */
async function pressNearest(
  { backend, moveMap, pressMap }: SceneContext,
  tableAndFilter: string,
): Promise<void> {
  const { rows } = await sql<{ position: number[] }>`
    select ST_AsGeoJSON(ST_PointOnSurface(geometry))::json -> 'coordinates' as position from ${sql.raw(tableAndFilter)}
    order by geometry <-> ST_Point(${TIMMINS.lon}, ${TIMMINS.lat}, 4326) limit 1
  `.execute(backend.database);
  const point = toLatLon(rows[0]?.position ?? []);
  await moveMap(point, 12);
  await pressMap(point);
}

export const scenes: Scene[] = [
  {
    name: 'records',
    user: 'pro',
    async run(context) {
      const { press, capture } = context;
      await pressNearest(
        context,
        "claims where removed_at is null and kind = 'claim' and expires_at < '2027-01-10'",
      );
      await capture('claim-past-date');
      await press('Close');
      await pressNearest(
        context,
        "features where layer_id = 'occurrences' and exists (select from claims where removed_at is null and ST_Contains(claims.geometry, features.geometry))",
      );
      await capture('overlap-choice');
      await press('Mineral occurrence');
      await capture('occurrence');
    },
  },
  {
    name: 'map-tools',
    async run({ page, press, moveMap, capture }) {
      await press('Add');
      await capture('add-menu');
      await press('Close');
      await press('Measure');
      await press('Area');
      for (const centre of [
        { lat: 48.52, lon: -81.36 },
        { lat: 48.535, lon: -81.33 },
        { lat: 48.52, lon: -81.3 },
      ]) {
        await moveMap(centre, 11);
        await press('Add point');
      }
      await moveMap({ lat: 48.505, lon: -81.33 }, 11);
      await capture('measure');
      await press('Close');
      await page.evaluate("window.standIns.location.permission = 'denied'");
      await press('Show my position');
      await capture('map-location-denied');
      await page.evaluate(
        `window.standIns.location.permission = 'granted'; window.standIns.location.position = ${JSON.stringify({ ...FEATURED_CLAIM, accuracyMetres: 6 })}`,
      );
      await press('Show my position');
      await page.getByText('to a boundary').waitFor();
      await capture('map-ground-status');
    },
  },
  {
    name: 'map-failures',
    async run({ page, press, pressMap, setOnline, capture }) {
      await page.route('**/claims/612847', () => {});
      await pressMap(FEATURED_CLAIM);
      await capture('claim-loading');
      await press('Close');
      await setOnline(false);
      await capture('map-unavailable');
      await pressMap({ lat: 48.552, lon: -81.365 });
      await capture('claim-error');
    },
  },
  {
    name: 'tile-failures',
    async run({ page, moveMap, capture }) {
      await page.route('**/tiles/**/claims/**', (route) => route.fulfill({ status: 500 }));
      await moveMap(TIMMINS, 9.5);
      await page.getByText('Part of the map').waitFor();
      await capture('map-tile-failed');
    },
  },
  {
    name: 'geophysics',
    province: 'NS',
    async run({ page, press, capture }) {
      await press('Layers');
      await page.getByRole('switch', { name: 'Aeromagnetics' }).click();
      await page.getByText('High', { exact: true }).scrollIntoViewIfNeeded();
      await capture('layers-legend');
    },
  },
];
