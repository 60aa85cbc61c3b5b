import type { LatLon } from '@mining-claims/core/geometry/types';
import { PROVINCE_CODES } from '@mining-claims/core/provinces/province-config';
import type { Page } from 'playwright-core';
import { getShowcaseDistrict } from '../sample-data/districts';
import type { TemporaryBackend } from '../server/create-temporary-backend';
import { createUserSession } from '../server/create-user-session';
import type { PreviewSite } from './preview-site';
import type { Scene, SceneContext } from './scene';

export const PHONE_SIZE = { width: 390, height: 844 };

const DISTRICT_CAMERAS = Object.fromEntries(
  PROVINCE_CODES.map((code) => [code, { centre: getShowcaseDistrict(code).centre, zoom: 11 }]),
);

const ACTION_TIMEOUT_MS = 60_000;
const ANIMATION_MS = 500;
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'] as const;

/** Waits until sheets have finished moving and the map, if there is one, has drawn every tile. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.waitForTimeout(ANIMATION_MS);
  await page.waitForFunction(
    `!document.querySelector('.maplibregl-map') || (window.map?.loaded() && !window.map.isMoving())`,
  );
  await page.waitForTimeout(ANIMATION_MS);
}

async function clickMap(page: Page, point: LatLon, button: 'left' | 'right'): Promise<void> {
  await waitUntilSettled(page);
  const { x, y } = await page.evaluate<{ x: number; y: number }>(
    `window.map.project(${JSON.stringify(point)})`,
  );
  await page.mouse.click(x, y, { button });
}

/** Returns what the phone's storage holds when the scene starts, and the ID of its user. */
async function buildInitialStorage(
  backend: TemporaryBackend,
  { user, province = 'ON' }: Omit<Scene, 'run'>,
): Promise<{ entries: Record<string, string>; userId: string }> {
  const entries: Record<string, string> = {
    cameras: JSON.stringify(DISTRICT_CAMERAS),
    'current-province': JSON.stringify(province),
  };
  if (!user) return { entries, userId: '' };
  const session = await createUserSession(backend, { isPro: user === 'pro' });
  entries.session = JSON.stringify({
    ...session,
    verifiedAt: backend.clock.getNow().toISOString(),
  });
  return { entries, userId: session.user.id };
}

/** Starts the app in a new browser profile, in the state that `scene` asks for. */
export async function openScene(
  site: PreviewSite,
  backend: TemporaryBackend,
  scene: Omit<Scene, 'run'>,
  capture: (page: Page, name: string) => Promise<void>,
  deviceScaleFactor = 1,
): Promise<SceneContext> {
  const { entries, userId } = await buildInitialStorage(backend, scene);
  const browserContext = await site.browser.newContext({
    viewport: PHONE_SIZE,
    deviceScaleFactor,
    reducedMotion: 'reduce',
    permissions: ['clipboard-write'],
    storageState: {
      cookies: [],
      origins: [
        {
          origin: site.url,
          localStorage: Object.entries(entries).map(([name, value]) => ({ name, value })),
        },
      ],
    },
  });
  browserContext.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await browserContext.newPage();
  page.on('pageerror', (error) => console.error(`${scene.name}: ${error.stack}`));
  const apiPattern = `${backend.settings.publicUrl}/**`;

  const context: SceneContext = {
    page,
    backend,
    userId,
    press: (name) =>
      CONTROL_ROLES.map((role) => page.getByRole(role, { name }))
        .reduce((controls, next) => controls.or(next))
        .last()
        .click(),
    fill: (label, text) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text),
    async moveMap(centre, zoom) {
      await waitUntilSettled(page);
      await page.evaluate(`void window.map.jumpTo(${JSON.stringify({ center: centre, zoom })})`);
    },
    pressMap: (point) => clickMap(page, point, 'left'),
    longPressMap: (point) => clickMap(page, point, 'right'),
    async setOnline(isOnline) {
      await (isOnline
        ? browserContext.unroute(apiPattern)
        : browserContext.route(apiPattern, (route) => route.abort()));
      await page.evaluate(`window.standIns.connectivity.update({ isOnline: ${isOnline} })`);
    },
    capture: (name) => capture(page, name),
  };
  await scene.prepare?.(context);
  await page.goto(
    `${site.url}/?${new URLSearchParams({ api: backend.settings.publicUrl, now: backend.clock.getNow().toISOString() })}`,
  );
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
  return context;
}
