import { generateCrownLand, generateDistrictAreas, generateEdgeAreas } from './land-status';
import type { Attributes, RowGenerator } from './shapes';

const PARK = { turns: 0.27, radiusKm: 3 };
const SECOND_PARK = { turns: 0.82, radiusKm: 1.8, interval: 2 };
const FEDERAL_PARK = { turns: 0.56, radiusKm: 3.5, interval: 4 };
const WITHDRAWAL = { turns: 0.7, radiusKm: 1.3, isSurveyed: true };
const CONDITIONAL_AREA = { turns: 0.38, radiusKm: 1.2 };

function generateReserves(nameField: string): RowGenerator {
  return generateEdgeAreas({
    turns: 0.93,
    radiusKm: 1.6,
    isSurveyed: true,
    interval: 2,
    describeArea: (_, rowNumber) => ({ [nameField]: `Sample Reserve ${rowNumber}` }),
  });
}

function describeSite(
  name: string,
  siteNumber: number,
  code: string,
  restriction: string,
): Attributes {
  return {
    SITE_NUMBER_ID: siteNumber,
    SITE_NAME: name.toUpperCase(),
    MTA_SITE_ORDER_RESTR_CODE: code,
    MTA_SITE_ORDER_RESTR_DESC: restriction,
    SITE_MINERAL_IND: code === 'T' ? 'N' : 'Y',
    SITE_PLACER_IND: 'Y',
    SITE_COAL_IND: 'N',
  };
}

const generatePlacerAreas = generateDistrictAreas(0.9, (districtName, rowNumber) =>
  describeSite(
    `Sample ${districtName} placer area`,
    9_200_000 + rowNumber,
    'T',
    'Designated claim area',
  ),
);

const MINERAL_SITE_GENERATORS = [
  generateEdgeAreas({
    ...WITHDRAWAL,
    describeArea: (name, rowNumber) =>
      describeSite(name, 9_000_000 + rowNumber, 'N', 'No registration'),
  }),
  generateEdgeAreas({
    ...CONDITIONAL_AREA,
    describeArea: (name, rowNumber) =>
      describeSite(name, 9_100_000 + rowNumber, 'C', 'Conditional'),
  }),
  generatePlacerAreas,
];

/** By source ID. */
export const LAND_GENERATORS: Record<string, RowGenerator> = {
  'ns-protected-areas': generateEdgeAreas({
    ...PARK,
    describeArea: (name) => ({
      PRO_NAME: `${name} Wilderness Area`,
      PROTECT1: 'Wilderness Area',
      STATUS: 'Designated',
    }),
  }),
  'ns-restricted-lands-23': generateEdgeAreas({
    ...SECOND_PARK,
    describeArea: (name) => ({ NAME: `${name} Provincial Park` }),
  }),
  'ns-restricted-lands-12': generateEdgeAreas({
    ...WITHDRAWAL,
    interval: 3,
    describeArea: (name) => ({ NAME: `${name} Gypsum Quarry` }),
  }),
  'ns-restricted-lands-38': generateEdgeAreas({
    ...CONDITIONAL_AREA,
    describeArea: (name) => ({ NAME: `${name} Water Supply Area` }),
  }),
  // These two read the same service layer.
  'ns-restricted-lands-40': generateReserves('NAME'),
  'ns-first-nation-reserves': generateReserves('NAME'),
  'ns-crown-land': generateCrownLand,
  'ns-coal-workings': generateEdgeAreas({
    turns: 0.62,
    radiusKm: 1,
    interval: 2,
    describeArea: (name) => ({ NAME: `${name} Colliery`, COAL_AREA: 'Sample Coalfield' }),
  }),
  'ns-historic-coal-areas': generateEdgeAreas({
    turns: 0.62,
    radiusKm: 2,
    interval: 2,
    isSurveyed: true,
    describeArea: (name) => ({ NAME: `${name} Coal District` }),
  }),
  'ns-treasure-licence-area': () => [
    {
      attributes: { NAME: 'Sample Oak Island treasure licence' },
      geometry: {
        type: 'Polygon',
        coordinates: [
          [
            [-64.302, 44.509],
            [-64.285, 44.509],
            [-64.285, 44.517],
            [-64.302, 44.517],
            [-64.302, 44.509],
          ],
        ],
      },
    },
  ],

  'on-protected-areas-park': generateEdgeAreas({
    ...PARK,
    describeArea: (name) => ({
      PROTECTED_AREA_NAME_ENG: `${name} Provincial Park`.toUpperCase(),
      PROVINCIAL_PARK_CLASS_ENG: 'Natural Environment',
    }),
  }),
  'on-protected-areas-conservation-reserve': generateEdgeAreas({
    ...SECOND_PARK,
    describeArea: (name) => ({
      PROTECTED_AREA_NAME_ENG: `${name} Conservation Reserve`.toUpperCase(),
      STATUS_ENG: 'Regulated',
    }),
  }),
  'on-protected-areas-federal': generateEdgeAreas({
    ...FEDERAL_PARK,
    describeArea: (name) => ({ NAME: `${name} Wildlife Area` }),
  }),
  'on-first-nation-reserves': generateReserves('OFFICIAL_NAME'),
  'on-alienations': generateEdgeAreas({
    ...WITHDRAWAL,
    describeArea: (name, rowNumber) => ({
      ALIENATION: 900_000 + rowNumber,
      ALIEN_ID: `W-S-${rowNumber}/99`,
      ALIEN_DESC: `Surface and mining rights withdrawn at ${name}`,
      JUSTIFICAT: 'Section 35 of the Mining Act',
    }),
  }),
  'on-non-mining-dispositions': generateEdgeAreas({
    ...CONDITIONAL_AREA,
    radiusKm: 0.5,
    isSurveyed: true,
    describeArea: (name, rowNumber) => ({
      NON_MINING: 900_000 + rowNumber,
      DISP_LABEL: `${name} lot`,
      TITLE_TYPE: 'Patent',
      DISPOSITIO: 'Surface rights only',
    }),
  }),
  'on-crown-land-use': generateDistrictAreas(1, (districtName, rowNumber) => ({
    POLICY_IDENT: `G${9900 + rowNumber}`,
    NAME_ENG: `Sample ${districtName} Area`,
    DESIGNATION_ENG: rowNumber % 3 === 0 ? 'Enhanced Management Area' : 'General Use Area',
  })),

  'bc-parks': generateEdgeAreas({
    ...PARK,
    radiusKm: 5,
    describeArea: (name, rowNumber) => ({
      ADMIN_AREA_SID: 900_000 + rowNumber,
      PROTECTED_LANDS_NAME: `${name} Park`.toUpperCase(),
      PROTECTED_LANDS_DESIGNATION: 'PROVINCIAL PARK',
      ESTABLISHMENT_DATE: '1995-07-13Z',
    }),
  }),
  'bc-conservancies': generateEdgeAreas({
    ...SECOND_PARK,
    describeArea: (name, rowNumber) => ({
      ADMIN_AREA_SID: 910_000 + rowNumber,
      CONSERVANCY_AREA_NAME: `${name} Conservancy`.toUpperCase(),
    }),
  }),
  'bc-national-parks': generateEdgeAreas({
    ...FEDERAL_PARK,
    describeArea: (name, rowNumber) => ({
      NATIONAL_PARK_ID: 900 + rowNumber,
      ENGLISH_NAME: `${name} National Park`,
    }),
  }),
  'bc-first-nation-reserves': generateReserves('ENGLISH_NAME'),
  'bc-placer-areas': generatePlacerAreas,
  // The service keeps reserves and placer areas in one layer.
  'bc-mineral-reserves': (province) =>
    MINERAL_SITE_GENERATORS.flatMap((generate) => generate(province)),
};
