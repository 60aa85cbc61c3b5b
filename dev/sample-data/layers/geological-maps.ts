import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { SourceRow } from '@mining-claims/server/sources/source-definition';
import {
  getEllipseRadius,
  getStratigraphicKm,
  type DistrictModel,
  type LocalPoint,
} from './district-model';
import { generateUnitMap } from './unit-map';

type Attributes = SourceRow['attributes'];

function toUnits(fields: string[], rows: string[][]): Attributes[] {
  return rows.map((row) =>
    Object.fromEntries(fields.map((field, index) => [field, row[index] ?? null])),
  );
}

const ARCHEAN = 'NEOARCHEAN (2.5 Ga to 2.8 Ga)';

/** In order: the granite, the lenses, the rock around the district, and then the belts. */
const BEDROCK_UNITS: Record<ProvinceCode, Attributes[]> = {
  NS: toUnits(
    ['UNIT_NAME', 'UNIT_DESC', 'AGE_DESC', 'PARENT'],
    [
      [
        'Middle - Late Devonian granite',
        'biotite monzogranite',
        'Middle - Late Devonian',
        'unknown',
      ],
      ['Devonian gabbro', 'gabbro and diorite sills', 'Devonian', 'unknown'],
      ['Horton Group', 'sandstone, siltstone and shale', 'Early Carboniferous', 'Horton Group'],
      [
        'Goldenville Formation',
        'metasandstone with thin beds of slate',
        'Cambrian',
        'Meguma Group',
      ],
      ['Halifax Formation', 'black slate and siltstone', 'Cambrian - Ordovician', 'Meguma Group'],
    ],
  ),
  ON: toUnits(
    ['UNITNAME_P', 'ROCKTYPE_P', 'ERA_P', 'PROVINCE_P'],
    [
      ['Massive granodiorite to granite', 'Granodiorite and granite'],
      ['Mafic and ultramafic rocks', 'Ultramafic rocks'],
      ['Gneissic tonalite suite', 'Foliated to gneissic tonalite'],
      ['Mafic to intermediate metavolcanic rocks', 'Pillowed basalt, andesite and tuff'],
      ['Felsic to intermediate metavolcanic rocks', 'Rhyolite and dacite flows and breccia'],
      ['Metasedimentary rocks', 'Wacke, argillite and conglomerate'],
      ['Mafic and ultramafic rocks', 'Gabbro and anorthosite'],
    ].map((row) => [...row, ARCHEAN, 'SUPERIOR']),
  ),
  BC: toUnits(
    [
      'STRATIGRAPHIC_NAME',
      'ROCK_CLASS',
      'ROCK_TYPE_DESCRIPTION',
      'STRATIGRAPHIC_AGE_NAME',
      'MAXIMUM_AGE_VALUE',
      'MINIMUM_AGE_VALUE',
    ],
    [
      ['Sample Plutonic Suite', 'intrusive rocks', 'granodiorite', 'Middle Jurassic', '174', '163'],
      ['Sample Ultramafic Complex', 'ultramafic rocks', 'serpentinite', 'Permian', '299', '252'],
      [
        'Sample Metamorphic Complex',
        'metamorphic rocks',
        'schist and gneiss',
        'Paleozoic',
        '541',
        '252',
      ],
      [
        'Sample Volcanic Group',
        'volcanic rocks',
        'basalt and andesite',
        'Late Triassic',
        '237',
        '201',
      ],
      [
        'Sample Creek Formation',
        'volcanic and sedimentary rocks',
        'tuff and siltstone',
        'Early Jurassic',
        '201',
        '174',
      ],
      [
        'Sample Lake Group',
        'sedimentary rocks',
        'mudstone and sandstone',
        'Late Jurassic',
        '163',
        '145',
      ],
    ],
  ),
};

const [GRANITE, LENS, COUNTRY_ROCK, FIRST_BELT] = [0, 1, 2, 3];

/** The belts across the trend, as offsets from `FIRST_BELT`. The sequence repeats. */
const BELT_SEQUENCES: Record<ProvinceCode, number[]> = {
  NS: [0, 0, 1],
  ON: [0, 0, 1, 0, 2, 2, 0, 1, 3],
  BC: [0, 0, 1, 2, 2, 0, 1],
};

/** British Columbia's districts are several times larger, and are mapped more coarsely. */
const MAP_SCALES: Record<ProvinceCode, number> = { NS: 1, ON: 0.85, BC: 1.7 };

const SURFICIAL_DESCRIPTIONS = [
  ['Till', 'Stony sand and silt, from local bedrock'],
  ['Bedrock', 'Outcrop, with thin patches of till'],
  ['Organic deposits', 'Peat and muck'],
  ['Glaciofluvial deposits', 'Bedded sand and gravel'],
  ['Glaciolacustrine deposits', 'Laminated clay and silt'],
];
const [TILL, OUTCROP, BOG, OUTWASH, CLAY] = [0, 1, 2, 3, 4];

const SURFICIAL_FIELDS: Record<ProvinceCode, string[]> = {
  NS: ['UNIT', 'UNIT_DESC'],
  ON: ['UNIT_NAME', 'MATERIAL'],
  BC: ['DOMINANT_SURFICIAL_MATERIAL'],
};

function getBedrockUnit(model: DistrictModel, point: LocalPoint): number {
  const { province, district, noise } = model;
  const scale = MAP_SCALES[province];
  const [along, across] = [point[0] / scale, point[1] / scale];
  const radius = getEllipseRadius(district, point);
  const plutonNoise = noise(along / 26, across / 19);
  if (plutonNoise > 0.78 - 0.42 * Math.min(radius, 1.6)) return GRANITE;
  if (radius > 1.55 + plutonNoise / 3) return COUNTRY_ROCK;

  const stratigraphic = getStratigraphicKm(model, point) / scale;
  if (noise(along / 20 + 40, stratigraphic / 6) > 0.66) return LENS;
  const beltNumber = Math.floor(
    stratigraphic / 2.3 + 0.75 * noise(along / 22 - 40, stratigraphic / 11),
  );
  const sequence = BELT_SEQUENCES[province];
  return FIRST_BELT + (sequence.at(beltNumber % sequence.length) ?? 0);
}

function getSurficialUnit({ province, noise }: DistrictModel, point: LocalPoint): number {
  const [along, across] = [point[0] / MAP_SCALES[province], point[1] / MAP_SCALES[province]];
  if (Math.abs(noise(along / 30 + 80, across / 60)) < 0.07) return OUTWASH;
  const height = noise(along / 15 - 80, across / 15);
  if (height > 0.4) return OUTCROP;
  if (height < -0.52) return BOG;
  return height < -0.3 ? CLAY : TILL;
}

export function generateBedrock(province: ProvinceCode): SourceRow[] {
  return generateUnitMap(province, {
    units: BEDROCK_UNITS[province],
    marginKm: 13,
    cellKm: 0.55 * MAP_SCALES[province],
    getUnitIndex: getBedrockUnit,
  });
}

export function generateSurficial(province: ProvinceCode): SourceRow[] {
  return generateUnitMap(province, {
    units: toUnits(SURFICIAL_FIELDS[province], SURFICIAL_DESCRIPTIONS),
    marginKm: 5,
    cellKm: 0.65 * MAP_SCALES[province],
    getUnitIndex: getSurficialUnit,
  });
}
