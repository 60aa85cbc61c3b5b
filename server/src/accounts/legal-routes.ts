import type { Dependencies } from '../dependencies';
import type { ApiServer } from '../http/api-server';
import { PRIVACY_PAGE, TERMS_PAGE, type LegalPage } from './legal-pages';

/** `operatorEmail` needs no escaping: the settings schema admits no HTML syntax in an address. */
function renderLegalPage({ title, sections }: LegalPage, operatorEmail: string | null): string {
  const contact = operatorEmail
    ? `Write to <a href="mailto:${operatorEmail}">${operatorEmail}</a>.`
    : 'Use the support contact on the app’s page in the App Store or Google Play.';
  const body = [...sections, { heading: 'Contact', text: contact }]
    .map(({ heading, text }) => `<h2>${heading}</h2>\n<p>${text}</p>`)
    .join('\n');
  return `<!doctype html>
<html lang="en-CA">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title} · Mining Claims Map</title>
<style>
  main { max-width: 38rem; margin: 2rem auto; padding: 0 1rem; font: 1rem/1.55 system-ui, sans-serif; }
  h2 { margin: 1.75rem 0 -0.5rem; font-size: 1.1rem; }
</style>
<main>
<p>Mining Claims Map</p>
<h1>${title}</h1>
${body}
</main>
</html>`;
}

export function registerLegalRoutes(
  server: ApiServer,
  { settings }: Pick<Dependencies, 'settings'>,
): void {
  for (const [name, page] of Object.entries({ terms: TERMS_PAGE, privacy: PRIVACY_PAGE })) {
    server.get(
      `/legal/${name}`,
      { config: { access: 'public' }, schema: { summary: `${page.title}, as HTML` } },
      (_request, reply) =>
        reply.type('text/html; charset=utf-8').send(renderLegalPage(page, settings.operatorEmail)),
    );
  }
}
