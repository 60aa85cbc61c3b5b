import path from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { chromium, type Browser } from 'playwright-core';
import which from 'which';
import { copyPreviewVendorFiles, PREVIEW_DIRECTORY, runExpo } from '../expo-cli';

export interface PreviewSite {
  url: string;
  browser: Browser;
  close(): Promise<void>;
}

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!chromiumPath)
    throw new Error(
      `None of ${CHROMIUM_NAMES.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH.`,
    );
  return chromiumPath;
}

/** Builds the browser preview, serves it on loopback and starts a browser. */
export async function startPreviewSite(): Promise<PreviewSite> {
  const executablePath = findChromium();
  await copyPreviewVendorFiles();
  await runExpo(PREVIEW_DIRECTORY, [
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--max-workers',
    '2',
  ]);
  const server = Fastify();
  await server.register(fastifyStatic, { root: path.join(PREVIEW_DIRECTORY, 'dist') });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const browser = await chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic'],
  });
  return {
    url,
    browser,
    async close() {
      await browser.close();
      await server.close();
    },
  };
}
