import { describe, expect, test } from 'vitest';
import { setUpLayer, TIMMINS } from '../../../test/support/feature-layer';

describe("an operator's geochemistry", () => {
  function formatCsv(samples) {
    const lines = samples.map(([survey, gold], index) => `S${index},${survey},${gold},48.5,-81.3`);
    return ['Sample,Survey,Au_ppb,Latitude,Longitude', ...lines].join('\n');
  }

  test('is ranked within each survey', async () => {
    const { importCsv, listFeatures } = await setUpLayer('geochemistry');

    await importCsv(
      formatCsv([
        ['Till', 5],
        ['Till', 50],
        ['Soil', 50],
        ['Soil', 500],
      ]),
    );

    expect((await listFeatures()).map(({ value }) => value)).toEqual([0, 50, 0, 50]);
  });

  test('counts spellings of a survey that differ in case or spaces as one', async () => {
    const { importCsv, listFeatures } = await setUpLayer('geochemistry');

    await importCsv(
      formatCsv([
        ['Lake sediment', 5],
        ['LAKE\u00a0SEDIMENT', 50],
      ]),
    );

    expect((await listFeatures()).map(({ value }) => value)).toEqual([0, 50]);
  });

  test('ranks results below detection lowest, whatever their limit', async () => {
    const { importCsv, listFeatures } = await setUpLayer('geochemistry');

    await importCsv(formatCsv(['<10', '-2', '0', '1'].map((gold) => ['Till', gold])));

    expect((await listFeatures()).map(({ value, category }) => [value, category])).toEqual([
      [0, 'background'],
      [0, 'background'],
      [0, 'background'],
      [75, 'top-25'],
    ]);
  });

  test('gives a sample without a result no percentile', async () => {
    const { importCsv, listFeatures } = await setUpLayer('geochemistry');

    await importCsv(formatCsv([['Till', '']]));

    expect(await listFeatures()).toMatchObject([{ value: null, category: 'no-result' }]);
  });

  test('imports as a French edition of Excel saves it', async () => {
    const { importCsv, listFeatures } = await setUpLayer('geochemistry');

    await importCsv(
      '\ufeffSample;Survey;Au (ppb);Latitude;Longitude\r\nS1;Rivière;12,5;48,51;-81,33\r\n;;;;\r\n',
    );

    expect(await listFeatures()).toMatchObject([
      { attributes: { GOLD_PPB: '12.5', SURVEY: 'Rivière' }, geometry: { coordinates: TIMMINS } },
    ]);
  });

  test('without a gold column is rejected with the cause', async () => {
    const { importCsv } = await setUpLayer('geochemistry');

    const result = await importCsv('Sample,Cu_ppm,Latitude,Longitude\nS1,4,48.5,-81.3\n');

    expect(result).toMatchObject({
      status: 'rejected',
      message: expect.stringContaining('No gold field with a unit'),
    });
  });
});
