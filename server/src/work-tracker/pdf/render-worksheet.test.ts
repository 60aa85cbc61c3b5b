import { WORK_RULES } from '@mining-claims/core/work-tracker/provinces/work-rules-by-province';
import { computeTotals } from '@mining-claims/core/work-tracker/work-totals';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readPdfPages } from '../../../../test/support/read-pdf';
import { buildWorkEntry } from '../../../../test/support/saved-items';
import { renderWorksheet } from './render-worksheet';
import { wrapText } from './wrap-text';

function renderForm11(entryFields, holderName = 'Sample Minerals Ltd.') {
  const rules = WORK_RULES.NS;
  const entries = [buildWorkEntry({ province: 'NS', ...entryFields })];
  const input = {
    province: 'NS',
    tenureId: '55123',
    rules,
    claim: null,
    holder: { name: holderName, address: '', phone: '', email: '', clientNumber: '' },
    periodStart: null,
    entries,
    earlierEntryCount: 0,
    totals: computeTotals(rules, entries),
  };
  const form11 = rules.worksheets.find(({ id }) => id === 'form-11');
  return renderWorksheet(
    form11,
    input,
    Promise.resolve(new Map()),
    new Date('2027-01-10T17:00:00Z'),
  );
}

async function readForm11(entryFields) {
  return (await readPdfPages(await renderForm11(entryFields))).join(' ');
}

describe('renderWorksheet', () => {
  test('embeds Inter and uses no other font', async () => {
    const fontNames = (await renderForm11({})).toString('latin1').match(/(?<=\/BaseFont \/)\S+/g);
    expect(new Set(fontNames.map((name) => name.replace(/^\w+\+/, '')))).toEqual(
      new Set(['Inter-Regular', 'Inter-SemiBold']),
    );
  });

  test.each([
    [
      'accents and Indigenous names',
      'Rivière Cœur Mi’kmaw Tŝilhqot’in ʔEsdilagh',
      'Rivière Cœur Mi’kmaw Tŝilhqot’in ʔEsdilagh',
    ],
    ['PDF syntax', 'Au & Ag <2 g/t> (a\\b) %%EOF', 'Au & Ag <2 g/t> (a\\b) %%EOF'],
    ['a combining comma as an apostrophe', 'Secwepemct\u0313sín', 'Secwepemct’sín'],
    ['dimensions and arrows as typed', '3x4 m, 2 x 5, A->B <= C', '3x4 m, 2 x 5, A->B <= C'],
    ['a decomposed accent', 'Dore\u0301e', 'Dorée'],
    ['tabs and Windows line ends', 'R-1\t2 ppb\r\nR-2\u200b', 'R-1 2 ppb R-2'],
  ])('prints %s', async (_title, samples, expectedText) => {
    const text = await readForm11({ samples });
    expect(text).toContain(expectedText);
    expect(text).not.toContain('□');
  });

  test('substitutes each character that the font lacks, and says so', async () => {
    const text = await readForm11({ samples: 'Gold 金 👍 \ud83d \u0007 end' });
    expect(text).toContain('Gold □ □ □ □ end');
    expect(text).toContain('□ stands for a character that could not be printed.');
  });

  test('continues a row that is taller than a page, under the column labels', async () => {
    const observations = Array.from({ length: 150 }, (_, index) => `Line${index}`).join('\n');
    const text = await readForm11({ observations });
    expect(text.match(/Line\d+/g)).toEqual(observations.split('\n'));
    expect(text).toContain('Work done and observations, continued Date Work Observations Hours');
  });

  test('prints all of a word that is wider than the page', async () => {
    expect((await readForm11({ samples: 'Z'.repeat(5000) })).match(/Z/g)).toHaveLength(5000);
  });

  test('renders any text', async () => {
    // Latin, phonetic, combining, Greek and Cyrillic characters reach the font's layout tables.
    const coveredCharacter = fc
      .integer({ min: 0, max: 0x52f })
      .map((code) => String.fromCodePoint(code));
    const text = fc.string({
      unit: fc.oneof(coveredCharacter, fc.string({ unit: 'binary', maxLength: 1 })),
      minLength: 400,
      maxLength: 500,
    });
    await fc.assert(
      fc.asyncProperty(text, async (samples) => {
        const pdf = await renderForm11({ samples, workers: samples }, samples.slice(0, 200));
        expect((await readPdfPages(pdf)).join(' ')).toContain('Certification');
      }),
      { seed: 612, numRuns: 8 },
    );
  });
});

describe('wrapText', () => {
  test('keeps every visible character, in lines no wider than maxWidth', () => {
    const text = fc.string({ unit: fc.constantFrom(...'abc  \n'), maxLength: 200, size: 'max' });
    fc.assert(
      fc.property(text, fc.integer({ min: 1, max: 20 }), (input, maxWidth) => {
        const lines = wrapText(input, maxWidth, (segment) => segment.length);
        expect(lines.join('').replace(/\s/g, '')).toBe(input.replace(/\s/g, ''));
        expect(lines.filter((line) => line.length > maxWidth)).toEqual([]);
      }),
      { seed: 613 },
    );
  });
});
