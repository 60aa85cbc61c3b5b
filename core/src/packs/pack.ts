import type { ProvinceCode } from '../provinces/province-config';
import {
  PACK_FORMAT_VERSION,
  packMetadataSchema,
  type PackFileKind,
  type PackLayer,
  type PackMetadata,
} from './pack-format';
import type { SqlFragment, SqlParameter } from './sql';

export interface SqliteReader {
  selectRows<Row>(sql: string, parameters?: SqlParameter[]): Promise<Row[]>;
}

export interface PackFile extends PackMetadata {
  selectRows<Row>(query: SqlFragment): Promise<Row[]>;
}

/** The two files of a province. Each layer is in one of them. */
export interface Pack extends Record<PackFileKind, PackFile> {
  province: ProvinceCode;
}

async function openPackFile(reader: SqliteReader): Promise<PackFile> {
  const [header] = await reader.selectRows<{ formatVersion: number }>(
    'select user_version as formatVersion from pragma_user_version',
  );
  const formatVersion = header?.formatVersion ?? 0;
  if (formatVersion !== PACK_FORMAT_VERSION)
    throw new RangeError(`formatVersion must be ${PACK_FORMAT_VERSION}, received ${formatVersion}`);
  const [metadata] = await reader.selectRows<{ json: string }>('select json from metadata');
  return {
    ...packMetadataSchema.parse(JSON.parse(metadata?.json ?? 'null')),
    selectRows: ({ text, parameters }) => reader.selectRows(text, parameters),
  };
}

/** Reads only the metadata. Throws for a file of another format version. */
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
