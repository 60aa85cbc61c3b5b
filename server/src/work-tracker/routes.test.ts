import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createTestServer, createTestUser } from '../../../test/support/backend';
import { insertClaims } from '../../../test/support/insert-records';
import { readPdfPages } from '../../../test/support/read-pdf';
import { buildClaim } from '../../../test/support/records';
import { buildWorkEntry, insertSavedItems } from '../../../test/support/saved-items';
import { pushRevisions } from '../saved-items/push-revisions';

const HOLDER = {
  name: 'Sample Minerals Ltd.',
  address: '1 Sample Road\nTruro NS',
  phone: '',
  email: '',
  clientNumber: '400123',
};

/** Creates a Pro user with an entry on claim 612847 for each item of `entryFields`. */
async function setUpEntries(province, entryFields, { isPro = true } = {}) {
  const { backend, server } = await createTestServer();
  const { userId, headers } = await createTestUser(backend, { isPro });
  const entries = entryFields.map((fields) => buildWorkEntry({ province, ...fields }));
  await insertSavedItems(backend, userId, entries);
  const requestWorksheet = (worksheetId, body = {}, requestHeaders = headers) =>
    server.inject({
      method: 'POST',
      url: `/provinces/${province}/claims/612847/worksheets/${worksheetId}`,
      headers: requestHeaders,
      body: { holder: HOLDER, periodStart: null, entryIds: entries.map(({ id }) => id), ...body },
    });
  const readWorksheet = async (worksheetId, body) =>
    (await readPdfPages((await requestWorksheet(worksheetId, body)).rawPayload)).join(' ');
  return { backend, userId, entries, requestWorksheet, readWorksheet };
}

describe('Form 10', () => {
  test('totals each line and caps the overhead', async () => {
    const { readWorksheet } = await setUpEntries('NS', [
      { category: 'prospecting', costCents: 100_000, quantity: 2, unit: 'days' },
      { category: 'soil-samples', costCents: 23_450, quantity: 12, unit: 'samples' },
      { category: 'field-supplies', costCents: 20_000 },
    ]);
    const text = await readWorksheet('form-10');
    expect(text).toContain('1 Prospecting 2 days $1,000.00');
    expect(text).toContain('9 Geochemistry $234.50 – Soil samples, $234.50 12 samples');
    expect(text).toContain('Subtotal, work $1,234.50');
    expect(text).toContain(
      'Subtotal, overhead $200.00 Overhead credited (at most 10% of the work) $123.45 Grand total $1,357.95',
    );
  });

  test('names the licence and the holder', async () => {
    const { backend, readWorksheet } = await setUpEntries('NS', [{}]);
    await insertClaims(backend, [buildClaim({ province: 'NS', issuedAt: '2025-03-11' })]);
    const text = await readWorksheet('form-10');
    expect(text).toMatch(/^Worksheet for Form 10 .* Licence number 612847 .* Issued 11 Mar 2025/);
    expect(text).toMatch(/Name Sample Minerals Ltd\. .* Address 1 Sample Road, Truro NS/);
  });

  test('lists a worker once, with each date', async () => {
    const { readWorksheet } = await setUpEntries('NS', [
      { date: '2027-01-04', workers: 'Sample Crew, Truro\nSample Helper' },
      { date: '2027-01-05', workers: 'sample  crew, Truro' },
    ]);
    expect(await readWorksheet('form-10')).toContain(
      'Sample Crew, Truro 4, 5 Jan 2027 2 Sample Helper 4 Jan 2027 1',
    );
  });
});

describe('Form 11', () => {
  test('has the tracts, the observations and the samples', async () => {
    const { backend, readWorksheet } = await setUpEntries('NS', [
      { observations: 'Rusty quartz vein', samples: 'R-101, 1.2 g/t Au' },
    ]);
    await insertClaims(backend, [buildClaim({ province: 'NS' })]);
    expect(await readWorksheet('form-11')).toMatch(
      /11E\/02A Tract 59 .* Rusty quartz vein .* R-101, 1\.2 g\/t Au/,
    );
  });
});

describe('Ontario’s cost summary', () => {
  test('prints each receipt on a page that names its entry', async () => {
    const { requestWorksheet } = await setUpEntries('ON', [
      { date: '2027-01-04' },
      { date: '2027-01-05', category: 'assays', costCents: 8_650, photoIds: [randomUUID()] },
    ]);
    const pdf = (await requestWorksheet('cost-summary')).rawPayload;
    const pages = await readPdfPages(pdf);
    expect(pages.at(-1)).toMatch(/^Receipt 2 5 Jan 2027 · Assays · \$86\.50/);
    expect(pdf.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(1);
  });

  test('counts the receipts in the page numbers', async () => {
    const { requestWorksheet } = await setUpEntries('ON', [
      { photoIds: [randomUUID()] },
      { photoIds: [randomUUID()] },
    ]);
    const pages = await readPdfPages((await requestWorksheet('cost-summary')).rawPayload);
    expect(pages.map((page) => page.match(/Page \d+ of \d+/)[0])).toEqual([
      'Page 1 of 3',
      'Page 2 of 3',
      'Page 3 of 3',
    ]);
  });

  test('is refused while a receipt is not uploaded', async () => {
    const { backend, userId, requestWorksheet } = await setUpEntries('ON', []);
    const item = buildWorkEntry({ photoIds: [randomUUID()] });
    await pushRevisions(backend, { id: userId, isPro: true }, [
      { id: item.id, item, changeIds: [randomUUID()] },
    ]);
    const response = await requestWorksheet('cost-summary', { entryIds: [item.id] });
    expect([response.statusCode, response.json().code]).toEqual([409, 'receipt_not_synced']);
  });
});

describe('British Columbia’s Statement of Work', () => {
  test('separates technical work, physical work and supporting costs', async () => {
    const { readWorksheet } = await setUpEntries('BC', [
      { category: 'prospecting', costCents: 50_000 },
      { category: 'trenching', costCents: 30_025 },
      { category: 'transport', costCents: 1_000 },
    ]);
    const text = await readWorksheet('statement-of-work');
    expect(text).toContain('Work type Technical work, Physical work Total value of work $810.25');
    expect(text).toMatch(
      /technical work \$500\.00 .* physical work \$300\.25 .* supporting costs \$10\.00/,
    );
  });
});

describe.each([
  ['NS', 'form-10', 'Grand total $20,301.00'],
  ['NS', 'form-11', 'grand total of $20,301.00'],
  ['ON', 'cost-summary', 'Grand total 1,600 $20,301.00'],
  ['BC', 'statement-of-work', 'Grand total 1,600 $20,301.00'],
])('%s %s with 200 entries', (province, worksheetId, expectedTotal) => {
  test('has the total and every entry, on numbered pages', async () => {
    // The costs are $1.01 times 1 to 200.
    const { requestWorksheet } = await setUpEntries(
      province,
      Array.from({ length: 200 }, (_, index) => ({
        costCents: 101 * (index + 1),
        description: `Station${index}`,
      })),
    );
    const pages = await readPdfPages((await requestWorksheet(worksheetId)).rawPayload);
    const text = pages.join(' ');
    expect(text).toContain(expectedTotal);
    expect(new Set(text.match(/Station\d+/g)).size).toBe(200);
    pages.forEach((page, index) => expect(page).toContain(`Page ${index + 1} of ${pages.length}`));
  });
});

describe('the entries of a worksheet', () => {
  test('are those of the claim in the province', async () => {
    const { entries, readWorksheet } = await setUpEntries('ON', [
      { costCents: 700 },
      { tenureId: '612848' },
      { province: 'BC' },
    ]);
    expect(await readWorksheet('cost-summary', { entryIds: [entries[0].id] })).toContain(
      'Grand total 8 $7.00',
    );
  });

  test('start at periodStart, and the worksheet counts those before it', async () => {
    const { entries, readWorksheet } = await setUpEntries('ON', [
      { date: '2026-03-12', costCents: 700 },
      { date: '2026-03-11' },
    ]);
    const text = await readWorksheet('cost-summary', {
      periodStart: '2026-03-12',
      entryIds: [entries[0].id],
    });
    expect(text).toMatch(/leaves out 1 entry before 12 Mar 2026.* Grand total 8 \$7\.00/);
  });

  test.each([
    ['an entry that the server lacks', ([first, second]) => [first.id, second.id, randomUUID()]],
    ['fewer entries than the server', ([first]) => [first.id]],
    ['as many entries, but another one', ([first]) => [first.id, randomUUID()]],
  ])('are refused when the phone lists %s', async (_title, listIds) => {
    const { entries, requestWorksheet } = await setUpEntries('ON', [{}, {}]);
    const response = await requestWorksheet('cost-summary', { entryIds: listIds(entries) });
    expect([response.statusCode, response.json().code]).toEqual([409, 'entries_not_synced']);
  });

  test('are refused while one is a conflict copy', async () => {
    const { requestWorksheet } = await setUpEntries('ON', [{}, { isConflictCopy: true }]);
    expect((await requestWorksheet('cost-summary')).json().code).toBe('entry_conflict');
  });

  test('are never those of another user', async () => {
    const { backend, requestWorksheet } = await setUpEntries('ON', [{}]);
    const { headers } = await createTestUser(backend, { isPro: true });
    expect((await requestWorksheet('cost-summary', {}, headers)).statusCode).toBe(409);
  });
});

describe('the worksheet route', () => {
  test('refuses a user without Pro', async () => {
    const { requestWorksheet } = await setUpEntries('ON', [{}], { isPro: false });
    expect((await requestWorksheet('cost-summary')).statusCode).toBe(403);
  });

  test('refuses another province’s worksheet', async () => {
    const { requestWorksheet } = await setUpEntries('ON', [{}]);
    expect((await requestWorksheet('form-10')).json().code).toBe('worksheet_not_found');
  });

  test('refuses more than 1,000 entries', async () => {
    const { requestWorksheet } = await setUpEntries('ON', []);
    const entryIds = Array.from({ length: 1001 }, () => randomUUID());
    expect((await requestWorksheet('cost-summary', { entryIds })).statusCode).toBe(400);
  });
});
