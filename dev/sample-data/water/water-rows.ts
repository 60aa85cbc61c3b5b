import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { SourceRow } from '@mining-claims/server/sources/source-definition';
import { DISTRICTS } from '../districts';
import { generateLakes } from './lakes';
import { generateRivers } from './rivers';

const NAMES = 'Loon Otter Birch Heron Trout Beaver Cedar Moose Raven Alder Marten Pike'.split(' ');
/** A lake whose shore has fewer vertices has no name. */
const MIN_NAMED_SHORE_LENGTH = 240;

type ToAttributes = (id: number, name: string | null) => SourceRow['attributes'];

interface WaterFields {
  riverSourceId: string;
  lakeSourceId: string;
  /** Sources that are published without rows. */
  emptySourceIds?: string[];
  toRiver: ToAttributes;
  toLake: ToAttributes;
}

const WATER_FIELDS: Record<ProvinceCode, WaterFields> = {
  NS: {
    riverSourceId: 'ns-water-lines',
    lakeSourceId: 'ns-water-polygons',
    toRiver: (_id, name) => ({ FEAT_DESC: 'River', RIVNAME_1: name }),
    toLake: () => ({ FEAT_DESC: 'Lake' }),
  },
  ON: {
    riverSourceId: 'on-water-lines',
    lakeSourceId: 'on-water-polygons',
    toRiver: (id, name) => ({ OGF_ID: id, WATERCOURSE_TYPE: 'Stream', OFFICIAL_NAME_LABEL: name }),
    toLake: (id, name) => ({ OGF_ID: id, WATERBODY_TYPE: 'Lake', OFFICIAL_NAME_LABEL: name }),
  },
  BC: {
    riverSourceId: 'bc-water-streams',
    lakeSourceId: 'bc-water-lakes',
    emptySourceIds: ['bc-water-rivers'],
    toRiver: (id, name) => ({ LINEAR_FEATURE_ID: id, GNIS_NAME: name, STREAM_ORDER: name ? 5 : 3 }),
    toLake: (id, name) => ({ WATERBODY_POLY_ID: id, GNIS_NAME_1: name }),
  },
};

function getName(index: number, genericTerm: string): string {
  return `Sample ${NAMES[index % NAMES.length]} ${genericTerm}`;
}

/** Returns the rows of each water source by its ID. */
export function generateWaterRows(province: ProvinceCode): Record<string, SourceRow[]> {
  const {
    riverSourceId,
    lakeSourceId,
    emptySourceIds = [],
    toRiver,
    toLake,
  } = WATER_FIELDS[province];
  const rivers = DISTRICTS[province].flatMap(generateRivers);
  const lakes = DISTRICTS[province].flatMap(generateLakes);
  return {
    ...Object.fromEntries(emptySourceIds.map((sourceId) => [sourceId, []])),
    [riverSourceId]: rivers.map(({ positions, isMainStem }, index) => ({
      attributes: toRiver(index + 1, isMainStem ? getName(index, 'River') : null),
      geometry: { type: 'LineString', coordinates: positions },
    })),
    [lakeSourceId]: lakes.map((geometry, index) => {
      const isNamed = (geometry.coordinates[0]?.length ?? 0) >= MIN_NAMED_SHORE_LENGTH;
      return { attributes: toLake(index + 1, isNamed ? getName(index, 'Lake') : null), geometry };
    }),
  };
}
