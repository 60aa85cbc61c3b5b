import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SourceError } from '../source-error';
import { splitFeatureCollection } from './split-feature-collection';

const syntaxText = fc.string({ unit: fc.constantFrom(...'"\\[]{},: é', '"features":[') });
const value = fc.oneof(syntaxText, fc.jsonValue({ maxDepth: 2 }));
const collectionText = fc
  .tuple(value, fc.array(fc.dictionary(syntaxText, value)), value, fc.constantFrom(0, 2))
  .map(([before, features, after, indent]) =>
    JSON.stringify({ before, nested: { features: [1] }, features, after }, null, indent),
  );

async function readFeatures(text: string, chunkLength: number) {
  const features = [];
  const chunks = text.match(new RegExp(`[^]{1,${chunkLength}}`, 'g')) ?? [];
  for await (const batch of splitFeatureCollection(chunks)) features.push(...batch.features);
  return features;
}

test('yields what JSON.parse returns, wherever the chunks end', async () => {
  await fc.assert(
    fc.asyncProperty(collectionText, fc.integer({ min: 1, max: 200 }), async (text, length) => {
      expect(await readFeatures(text, length)).toEqual(JSON.parse(text).features);
    }),
    { seed: 1 },
  );
});

test('fails for a file cut at any point', async () => {
  await fc.assert(
    fc.asyncProperty(collectionText, fc.nat(), async (text, cutIndex) => {
      const truncatedText = text.slice(0, cutIndex % text.length);
      await expect(readFeatures(truncatedText, 16)).rejects.toThrow(SourceError);
    }),
    { seed: 1 },
  );
});

test.each(['{"features":[{} {}]}', '{"features":[]}{"features":[{}]}', '[{"type":"Feature"}]'])(
  'fails for %s',
  async (text) => {
    await expect(readFeatures(text, 100)).rejects.toThrow(SourceError);
  },
);
