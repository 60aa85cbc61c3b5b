import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { importProvince } from '@mining-claims/server/import/import-province';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openScene, waitUntilSettled } from '../../dev/screenshots/open-scene';
import { startPreviewSite } from '../../dev/screenshots/preview-site';
import { createTemporaryBackend } from '../../dev/server/create-temporary-backend';
import { startLoopbackServer } from '../../dev/server/start-loopback-server';
import { buildClaim, TEST_POINTS } from '../support/records';

const STARTUP_TIMEOUT_MS = 900_000;
const PIXEL_BOX_SIZE = 24;

let site, backend, server, context;

beforeAll(async () => {
  [site, backend] = await Promise.all([
    startPreviewSite(),
    createTemporaryBackend(process.env.TEMPLATE_DATABASE_URL),
  ]);
  const properties = {
    TENURE_NUMBER_ID: 612847,
    TITLE_TYPE_DESC: 'Single Cell Mining Claim',
    TENURE_STATUS_DESC: 'Active',
    ISSUE_DATE: Date.parse('2025-03-11'),
    CLAIM_DUE_DATE: Date.parse('2027-03-11'),
    HOLDER: '(100) Sample Minerals Ltd.',
  };
  const file = path.join(backend.settings.dataDirectory, 'claims.geojson');
  writeFileSync(
    file,
    JSON.stringify({
      type: 'FeatureCollection',
      features: [{ type: 'Feature', properties, geometry: buildClaim().geometry }],
    }),
  );
  await importProvince(backend, 'ON', { file });
  server = await startLoopbackServer(backend);
  context = await openScene(site, backend, { name: 'end-to-end' }, async () => {});
  // The map counts as loaded before the layer list arrives.
  await context.page.waitForFunction(() => Boolean(window.map?.getSource('claims')));
}, STARTUP_TIMEOUT_MS);

afterAll(async () => {
  await site?.close();
  await server?.close();
  await backend?.dispose();
});

/** Counts the pixels around `point` whose red channel is well above green and blue. */
async function countRedPixels(page, point) {
  const { x, y } = await page.evaluate((lngLat) => window.map.project(lngLat), point);
  const png = await page.screenshot({
    clip: {
      x: x - PIXEL_BOX_SIZE / 2,
      y: y - PIXEL_BOX_SIZE / 2,
      width: PIXEL_BOX_SIZE,
      height: PIXEL_BOX_SIZE,
    },
  });
  const channels = await sharp(png).removeAlpha().raw().toBuffer();
  return channels.filter(
    (red, index) =>
      index % 3 === 0 && red > 30 + Math.max(channels[index + 1], channels[index + 2]),
  ).length;
}

test.each([1, 4, 8, 9, 12, 15])(
  'draws an imported one-cell claim in its expiry colour at zoom %i',
  async (zoom) => {
    await context.moveMap(TEST_POINTS.ON, zoom);
    await waitUntilSettled(context.page);

    expect(await countRedPixels(context.page, TEST_POINTS.ON)).toBeGreaterThan(0);
  },
);

test('opens the record of a tapped claim', async () => {
  await context.moveMap(TEST_POINTS.ON, 12);

  await context.pressMap(TEST_POINTS.ON);

  expect(await context.page.getByText(/^Expires in/).textContent()).toBe('Expires in 60 days');
  await context.press('Close');
});

test('retains the map and its claim tiles when another layer is toggled', async () => {
  await context.page.evaluate(() => (window.firstClaimsSource = window.map.getSource('claims')));
  await context.press('Layers');

  await context.page.getByRole('switch', { name: 'Staking grid' }).click();
  await context.page.waitForFunction(() => !window.map.getSource('staking-grid'));

  expect(
    await context.page.evaluate(() => window.map.getSource('claims') === window.firstClaimsSource),
  ).toBe(true);
  await context.press('Close');
});
