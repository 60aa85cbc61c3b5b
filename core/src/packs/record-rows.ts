import type { ClaimRecord } from '../claims/claim';
import type { FeatureRecord } from '../features/feature';
import type { AreaGeometry, Geometry } from '../geometry/types';
import { fromEpochDay, type CalendarDate } from '../time/calendar-date';
import { decodeGeometry } from './geometry-codec';
import { getLayerId, type PackFile } from './pack';
import { sql, type SqlFragment } from './sql';

/** The values that many titles share, stored once in `claim_profiles`. */
export type ClaimProfile = Pick<
  ClaimRecord,
  | 'kind'
  | 'tenureRight'
  | 'typeLabel'
  | 'holder'
  | 'holderNames'
  | 'registryStatus'
  | 'isLegacy'
  | 'lastSeenImport'
>;

export interface RecordRow {
  layer: number;
  id: string;
  name: string | null;
  west: number;
  south: number;
  geometry: string;
}

export interface ClaimRow extends RecordRow {
  profileJson: string;
  issuedDay: number | null;
  expiryDay: number | null;
  removedDay: number | null;
  areaHectares: number;
  cellKeys: string;
}

export interface FeatureRow
  extends RecordRow, Pick<FeatureRecord, 'category' | 'importance' | 'value' | 'recordUrl'> {
  commodities: string;
  attributes: string;
}

export const CLAIM_COLUMNS = sql`layer, id, name, west, south, geometry,
  (select json from claim_profiles where profile = claims.profile) as profileJson,
  issued_day as issuedDay, expiry_day as expiryDay, removed_day as removedDay,
  area_hectares as areaHectares, cell_keys as cellKeys`;

export const FEATURE_COLUMNS = sql`layer, id, name, west, south, geometry,
  category, importance, value, record_url as recordUrl, commodities, attributes`;

/** `commodities` is a JSON array, so the quoted name matches a whole element only. */
export function matchCommodity(commodity: string | undefined): SqlFragment | undefined {
  return commodity === undefined
    ? undefined
    : sql`instr(commodities, ${JSON.stringify(commodity)}) > 0`;
}

function readGeometry({ geometry, west, south }: RecordRow): Geometry {
  return decodeGeometry(JSON.parse(geometry), west, south);
}

function readDate(epochDay: number | null): CalendarDate | null {
  return epochDay === null ? null : fromEpochDay(epochDay);
}

export function toClaimRecord({ province }: PackFile, row: ClaimRow): ClaimRecord {
  return {
    ...(JSON.parse(row.profileJson) as ClaimProfile),
    province,
    tenureId: row.id,
    name: row.name,
    issuedAt: readDate(row.issuedDay),
    expiresAt: readDate(row.expiryDay),
    removedAt: readDate(row.removedDay),
    areaHectares: row.areaHectares,
    cellKeys: JSON.parse(row.cellKeys),
    geometry: readGeometry(row) as AreaGeometry,
  };
}

export function toFeatureRecord({ province, layers }: PackFile, row: FeatureRow): FeatureRecord {
  return {
    province,
    layerId: getLayerId(layers, row.layer),
    id: row.id,
    name: row.name,
    category: row.category,
    commodities: JSON.parse(row.commodities),
    importance: row.importance,
    value: row.value,
    attributes: JSON.parse(row.attributes),
    recordUrl: row.recordUrl,
    geometry: readGeometry(row),
  };
}

/** `source` is everything after `from`. */
export async function selectClaims(file: PackFile, source: SqlFragment): Promise<ClaimRecord[]> {
  const rows = await file.selectRows<ClaimRow>(sql`select ${CLAIM_COLUMNS} from ${source}`);
  return rows.map((row) => toClaimRecord(file, row));
}

/** `source` is everything after `from`. */
export async function selectFeatures(
  file: PackFile,
  source: SqlFragment,
): Promise<FeatureRecord[]> {
  const rows = await file.selectRows<FeatureRow>(sql`select ${FEATURE_COLUMNS} from ${source}`);
  return rows.map((row) => toFeatureRecord(file, row));
}
