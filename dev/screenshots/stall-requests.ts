import type { Page } from 'playwright-core';

/**
 * Leaves the requests whose URL contains `urlPart` pending, also in a page that has yet to load.
 * They ignore their timeout, which a capture of every variant can outlast.
 */
export async function stallRequests(page: Page, urlPart: string): Promise<void> {
  const script = `{
    const sendRequest = window.fetch;
    window.fetch = (url, init) =>
      String(url).includes(${JSON.stringify(urlPart)}) ? new Promise(() => {}) : sendRequest(url, init);
  }`;
  await Promise.all([page.addInitScript(script), page.evaluate(script)]);
}
