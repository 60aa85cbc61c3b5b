import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { selectFeatureRecords } from '@mining-claims/server/features/feature-repository';
import { importFeatureLayer } from '@mining-claims/server/features/import-feature-layer';
import { listLayerSources } from '@mining-claims/server/features/layer-sources';
import { findLayerVersion } from '@mining-claims/server/import/layer-versions';
import { onTestFinished } from 'vitest';
import { startFakeRegistries } from '../../dev/registries/fake-registries';
import { createTestBackend } from './backend';

export const TIMMINS = [-81.33, 48.51];

export function buildRow(attributes, coordinates = TIMMINS, type = 'Point') {
  return { attributes, geometry: { type, coordinates } };
}

export function buildOccurrences(count) {
  return Array.from({ length: count }, (_, index) =>
    buildRow({ MDI_IDENT: `MDI${100 + index}`, NAME: 'Sample Ridge' }),
  );
}

export function buildSquare([lon, lat]) {
  return [
    [
      [lon, lat],
      [lon + 0.1, lat],
      [lon + 0.1, lat + 0.1],
      [lon, lat + 0.1],
      [lon, lat],
    ],
  ];
}

export async function setUpLayer(layerId, province = 'ON') {
  const backend = await createTestBackend();
  const registries = await startFakeRegistries();
  onTestFinished(() => registries.close());
  backend.sourceAccess = registries.sourceAccess;
  const sources = listLayerSources(province, layerId);
  const importLayer = (options) =>
    importFeatureLayer(backend, { province, layerId, importDate: '2027-01-10', ...options });
  return {
    backend,
    registries,
    sources,
    importLayer,
    /** Publishes `rows` in the layer's first source and none in the others, and imports the layer. */
    importRows(rows, options) {
      sources.forEach((source, index) =>
        registries.publish(source, index === 0 ? rows : [], { maxPageSize: 10 }),
      );
      return importLayer(options);
    },
    async importCsv(text) {
      const filePath = path.join(backend.settings.dataDirectory, 'operator.csv');
      await writeFile(filePath, text);
      return importLayer({ filePath });
    },
    listFeatures: () =>
      selectFeatureRecords(backend.database, province).orderBy('name').orderBy('id').execute(),
    getDataVersion: async () =>
      (await findLayerVersion(backend.database, province, layerId))?.dataVersion,
  };
}

export function listStoredFeatures({ database }, layerId, province = 'ON') {
  return selectFeatureRecords(database, province)
    .where('layerId', '=', layerId)
    .orderBy('id')
    .execute();
}
