import { TERM_CELLS_PER_DEGREE, type TermLayer } from '@mining-claims/core/packs/pack-format';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { Database } from '../database/database';
import { streamSearchEntries } from './pack-source-repository';
import type { PackWriter } from './pack-writer';

function addMissing<Item>(items: Item[], item: Item): void {
  if (!items.includes(item)) items.push(item);
}

/** Copies the server's search index of `layerIds`, and returns the metadata of those layers. */
export async function writeSearchIndex(
  writer: PackWriter,
  database: Database,
  province: ProvinceCode,
  layerIds: string[],
): Promise<TermLayer[]> {
  const layersById = new Map<string, TermLayer>(
    [...layerIds].sort().map((id, index) => [id, { id, index, tiers: [], commodities: [] }]),
  );
  // Terms arrive in entry order. One sort is faster than an insert of each at its own position.
  writer.runScript('create temporary table staged_terms as select * from search_terms');
  let entryNumber = 0;
  for await (const entry of streamSearchEntries(database, province, layerIds)) {
    const { id, weight, bounds, allTerms, name, category, detail, commodities } = entry;
    const layer = layersById.get(entry.layerId) as TermLayer;
    entryNumber++;
    const entryValues = [entryNumber, id, weight, ...bounds, allTerms, name, category, detail];
    writer.insertRow('search_entries', entryValues);

    const [west = 0, south = 0, east = 0, north = 0] = bounds.map((degrees) =>
      Math.floor(degrees * TERM_CELLS_PER_DEGREE),
    );
    const cell = [west, south, Math.max(east - west, north - south)];
    const termValues = [entryNumber, layer.index, JSON.stringify(commodities), ...cell];
    for (const [tier, term] of entry.terms) {
      writer.insertRow('staged_terms', [tier, term, ...termValues]);
      addMissing(layer.tiers, tier);
    }
    for (const commodity of commodities) addMissing(layer.commodities, commodity);
  }
  writer.runScript(
    'insert into search_terms select * from staged_terms order by tier, term, entry',
  );
  return [...layersById.values()];
}
