import type { ProvinceCode } from '../provinces/province-config';
import {
  PACK_FORMAT_VERSION,
  packMetadataSchema,
  type PackFileKind,
  type PackLayer,
  type PackMetadata,
} from './pack-format';
import { LAYER_FACTOR } from './spatial-key';
import type { SqlFragment, SqlParameter } from './sql';

export interface SqliteReader {
  selectRows<Row>(sql: string, parameters?: SqlParameter[]): Promise<Row[]>;
}

export interface PackFile extends PackMetadata {
  /** The layers that have points or lines. */
  rankedLayerIndexes: number[];
  selectRows<Row>(query: SqlFragment): Promise<Row[]>;
}

/** The two files of a province. Each layer is in one of them. */
export interface Pack extends Record<PackFileKind, PackFile> {
  province: ProvinceCode;
}

/** A wide viewport reads one row from each of thousands of pages, and the next reads most again. */
const PAGE_CACHE_KIB = 16 * 1024;

async function openPackFile(reader: SqliteReader): Promise<PackFile> {
  const [header] = await reader.selectRows<{ formatVersion: number }>(
    'select user_version as formatVersion from pragma_user_version',
  );
  const formatVersion = header?.formatVersion ?? 0;
  if (formatVersion !== PACK_FORMAT_VERSION)
    throw new RangeError(`formatVersion must be ${PACK_FORMAT_VERSION}, received ${formatVersion}`);
  await reader.selectRows(`pragma cache_size = -${PAGE_CACHE_KIB}`);
  const [metadata] = await reader.selectRows<{ json: string }>('select json from metadata');
  const rankedLayers = await reader.selectRows<{ layerIndex: number }>(
    `select distinct key / ${LAYER_FACTOR} as layerIndex from thinned_features where zoom = 0`,
  );
  return {
    rankedLayerIndexes: rankedLayers.map(({ layerIndex }) => layerIndex),
    ...packMetadataSchema.parse(JSON.parse(metadata?.json ?? 'null')),
    selectRows: ({ text, parameters }) => reader.selectRows(text, parameters),
  };
}

/** Reads the metadata, and no record. Throws for a file of another format version. */
export async function openPack(readers: Record<PackFileKind, SqliteReader>): Promise<Pack> {
  const tenure = await openPackFile(readers.tenure);
  const geology = await openPackFile(readers.geology);
  return { province: tenure.province, tenure, geology };
}

export function listPackFiles({ tenure, geology }: Pack): PackFile[] {
  return [tenure, geology];
}

export function filterLayers(file: PackFile, layerIds: string[]): PackLayer[] {
  return file.layers.filter(({ id }) => layerIds.includes(id));
}

export function findPackLayer(
  pack: Pack,
  layerId: string,
): { file: PackFile; layer: PackLayer } | undefined {
  return listPackFiles(pack).flatMap((file) =>
    filterLayers(file, [layerId]).map((layer) => ({ file, layer })),
  )[0];
}

export function getLayerId(layers: { id: string; index: number }[], layerIndex: number): string {
  const layer = layers.find(({ index }) => index === layerIndex);
  if (!layer) throw new RangeError(`layerIndex must be in the metadata, received ${layerIndex}`);
  return layer.id;
}
