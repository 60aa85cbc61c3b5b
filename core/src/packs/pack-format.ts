import { z } from 'zod';
import { reductionSchema } from '../claims/reduction';
import { boundsSchema } from '../geometry/types';
import { listLegendClasses } from '../layers/catalog';
import type { LayerDefinition } from '../layers/layer-definition';
import { layerListSchema } from '../layers/layer-status';
import { provinceCodeSchema } from '../provinces/province-config';
import { feeTableSchema } from '../staking/fee-table';
import { calendarDateSchema } from '../time/calendar-date';

/** Raise it when a reader of the previous version would misread a file. See docs/offline-packs.md. */
export const PACK_FORMAT_VERSION = 1;

export const PACK_FILE_KINDS = ['tenure', 'geology'] as const;
export type PackFileKind = (typeof PACK_FILE_KINDS)[number];

/** Restrictions are in the tenure file, so that a claims update also renews the closed ground. */
export function getPackFileKind(layer: LayerDefinition): PackFileKind {
  const isRestriction = listLegendClasses(layer).some(({ restriction }) => restriction);
  return layer.group === 'tenure' || layer.symbol.kind === 'tenure' || isRestriction
    ? 'tenure'
    : 'geology';
}

const packLayerSchema = z.object({
  id: z.string(),
  /** The `layer` of its rows. Indexes ascend with layer IDs. */
  index: z.int(),
  rowCount: z.int(),
  updatedAt: z.iso.datetime(),
  /** Null for a layer without rows. */
  bounds: boundsSchema.nullable(),
  /** The levels of the spatial key that hold rows. */
  levels: z.array(z.int()),
  /** `overviews` has zooms 0 to this. Null for a layer without areas. */
  maxOverviewZoom: z.int().nullable(),
});
export type PackLayer = z.infer<typeof packLayerSchema>;

const termLayerSchema = z.object({
  id: z.string(),
  /** The `layer` of its search rows. Indexes ascend with layer IDs. */
  index: z.int(),
  /** The tiers and commodities that occur in its rows, so that a search skips the other layers. */
  tiers: z.array(z.int()),
  commodities: z.array(z.string()),
});
export type TermLayer = z.infer<typeof termLayerSchema>;

export const packMetadataSchema = z.object({
  province: provinceCodeSchema,
  dataDate: calendarDateSchema,
  layers: z.array(packLayerSchema),
  termLayers: z.array(termLayerSchema),
  /** The server's layer catalog and fees when the file was built. Those of the tenure file are used. */
  layerList: layerListSchema,
  feeTable: feeTableSchema,
  /** Those that are still recent on `dataDate`. */
  reductions: z.array(reductionSchema),
});
export type PackMetadata = z.infer<typeof packMetadataSchema>;

/** The side of a `search_terms` cell is the reciprocal of this, in degrees. */
export const TERM_CELLS_PER_DEGREE = 16;

const SPATIAL_COLUMNS = `
  key integer primary key, layer integer not null, id text not null,
  west integer not null, south integer not null, width integer not null, height integer not null,
  vertex_count integer not null`;

export const PACK_TABLES_SQL = `
  pragma user_version = ${PACK_FORMAT_VERSION};
  create table metadata (json text not null);
  create table claim_profiles (profile integer primary key, json text not null);
  create table holder_profiles (
    name text, profile integer, primary key (name, profile)
  ) without rowid;
  create table claims (${SPATIAL_COLUMNS},
    profile integer not null, name text, issued_day integer, expiry_day integer,
    removed_day integer, is_undecided integer not null, area_hectares real not null,
    cell_keys text not null, geometry text not null
  );
  create table features (${SPATIAL_COLUMNS},
    is_area integer not null, importance real not null, category text not null, name text,
    value real, commodities text not null, record_url text, attributes text not null,
    geometry text not null
  );
  create table thinned_features (zoom integer, key integer, primary key (zoom, key)) without rowid;
  create table overviews (
    layer integer, z integer, x integer, y integer, json text not null, primary key (layer, z, x, y)
  );
  create table search_entries (
    entry integer primary key, id text not null, weight integer not null,
    west real not null, south real not null, east real not null, north real not null,
    all_terms text not null, name text not null, category text not null, detail text
  );
  create table search_terms (
    tier integer, term text, entry integer, layer integer not null, commodities text not null,
    cell_x integer not null, cell_y integer not null, cell_span integer not null,
    primary key (tier, term, entry)
  ) without rowid;
`;

export const PACK_INDEXES_SQL = `
  create unique index claims_id_index on claims (layer, id);
  create index claims_profile_index on claims (profile);
  create unique index features_id_index on features (layer, id);
`;
