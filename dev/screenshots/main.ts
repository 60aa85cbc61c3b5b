import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from 'playwright-core';
import { ROOT_DIRECTORY } from '../expo-cli';
import { startLoopbackServer } from '../server/start-loopback-server';
import { applyFontScale, resetFontScale } from './font-scale';
import { openScene, PHONE_SIZE, waitUntilSettled } from './open-scene';
import { startPreviewSite } from './preview-site';
import { createSampleBackend } from './sample-backend';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(import.meta.dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const NARROW_SIZE = { width: 320, height: 568 };
const LARGE_FONT_SCALE = 2;

const VARIANTS = [
  { name: 'light', colorScheme: 'light', size: PHONE_SIZE },
  { name: 'dark', colorScheme: 'dark', size: PHONE_SIZE },
  { name: 'large-text', colorScheme: 'light', size: PHONE_SIZE },
  { name: 'narrow-dark', colorScheme: 'dark', size: NARROW_SIZE },
  { name: 'narrow-light', colorScheme: 'light', size: NARROW_SIZE },
] as const;

/** Unlabelled controls and weak contrast. */
const AXE_RULES = [
  'color-contrast',
  'button-name',
  'link-name',
  'label',
  'image-alt',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
  'nested-interactive',
];

// Positionals select the scenes whose file name or scene name equals one of them.
const { values: options, positionals: selectedNames } = parseArgs({
  options: {
    variants: { type: 'string' },
    'pixel-ratio': { type: 'string', default: '1' },
    'reuse-data': { type: 'boolean', default: false },
  },
  allowPositionals: true,
});
const variants = VARIANTS.filter(({ name }) => options.variants?.split(',').includes(name) ?? true);

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function checkAccessibility(page: Page, screenshotName: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withRules(AXE_RULES)
    .setLegacyMode()
    .analyze();
  for (const { id, nodes } of violations) {
    for (const node of nodes)
      reportFailure(
        `${screenshotName}: ${id}: ${node.any[0]?.message} ${node.html.replace(/ (class|style)=".*?"/g, '')}`,
      );
  }
}

async function captureVariants(page: Page, name: string): Promise<void> {
  for (const variant of variants) {
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await page.setViewportSize(variant.size);
    await applyFontScale(page, variant.name === 'large-text' ? LARGE_FONT_SCALE : 1);
    await waitUntilSettled(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant.name, `${name}.png`) });
    if (variant.name === variant.colorScheme)
      await checkAccessibility(page, `${variant.name}/${name}`);
    await resetFontScale(page);
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(PHONE_SIZE);
  console.log(`Captured ${name}`);
}

async function loadSelectedScenes(): Promise<Scene[]> {
  const selectedScenes: Scene[] = [];
  for (const fileName of readdirSync(SCENE_DIRECTORY)) {
    const { scenes }: { scenes: Scene[] } = await import(path.join(SCENE_DIRECTORY, fileName));
    const isFileSelected =
      selectedNames.length === 0 || selectedNames.includes(path.parse(fileName).name);
    selectedScenes.push(
      ...scenes.filter((scene) => isFileSelected || selectedNames.includes(scene.name)),
    );
  }
  return selectedScenes;
}

const scenes = await loadSelectedScenes();
const [site, backend] = await Promise.all([
  startPreviewSite(),
  createSampleBackend({ isDataReused: options['reuse-data'] }),
]);
const server = await startLoopbackServer(backend);
try {
  for (const scene of scenes) {
    const context = await openScene(
      site,
      backend,
      scene,
      captureVariants,
      Number(options['pixel-ratio']),
    );
    try {
      await scene.run(context);
    } catch (error) {
      reportFailure(`Scene ${scene.name} failed: ${String(error)}`);
      await context.page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, 'failed', `${scene.name}.png`),
      });
    }
    await context.page.context().close();
  }
} finally {
  await site.close();
  await server.close();
  await backend.dispose();
}
