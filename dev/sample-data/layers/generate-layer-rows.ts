import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { FeatureSource, SourceRow } from '@mining-claims/server/sources/source-definition';
import { generateSurvey } from './geochemistry';
import { generateBedrock, generateSurficial } from './geological-maps';
import { LAND_GENERATORS } from './land-generators';
import { generateDistrictAreas } from './land-status';
import * as sites from './mineral-sites';
import { generatePlaceNames } from './place-names';
import type { RowGenerator } from './shapes';
import * as structures from './structures';

// Where a source's field names are unconfirmed, the generators use plain ones such as NAME and TYPE.

const GENERATORS_BY_LAYER_ID: Partial<Record<string, RowGenerator>> = {
  occurrences: sites.generateOccurrences,
  'drill-holes': sites.generateDrillHoles,
  bedrock: generateBedrock,
  surficial: generateSurficial,
  faults: structures.generateFaults,
  anticlines: structures.generateFoldAxes,
  dikes: structures.generateDikes,
  'iron-formations': structures.generateBeds('Oxide iron formation'),
  'coal-seams': structures.generateBeds('Coal'),
  'mine-workings': sites.generateMineWorkings,
  'mine-tailings': sites.generateTailings,
  'historic-shafts': sites.generateHistoricShafts,
  'historic-veins': structures.generateHistoricLines('Vein'),
  'historic-faults': structures.generateHistoricLines('Fault'),
  'historic-anticlines': structures.generateHistoricLines('Anticline'),
  'assessment-reports': sites.generateAssessmentReports,
  'exploration-permits': sites.generateExplorationPermits,
  'notices-of-work': sites.generateNotices('point'),
  'work-permits': sites.generateNotices('area'),
  'crown-grants': sites.generateCrownGrants,
  'place-names': generatePlaceNames,
  'lidar-coverage': generateDistrictAreas(0.7, (districtName) => ({
    ID: `Sample-${districtName.replaceAll(' ', '_')}-1m`,
    DATETIME: '2021-06-15T00:00:00Z',
  })),
};

function generateNovaScotiaSurvey(districtNames: string[]): RowGenerator {
  return generateSurvey('Nova Scotia survey', {
    districtNames,
    squareKmPerSample: 5,
    describeSample: (goldPpb, rowNumber) => ({ SAMPLE_ID: `T-${rowNumber}`, AU_PPB: goldPpb }),
  });
}

const GENERATORS_BY_SOURCE_ID: Partial<Record<string, RowGenerator>> = {
  ...LAND_GENERATORS,
  'ns-abandoned-mines': sites.generateMineOpenings,
  'ns-historic-gold-areas': sites.generateHistoricAreas('Gold', 0.7),
  'ns-historic-iron-areas': sites.generateHistoricAreas('Iron', 0.1),
  'ns-ice-flow-striations': structures.generateIceFlow('striations', 45),
  'ns-ice-flow-drumlins': structures.generateIceFlow('drumlins', 110),
  'ns-geochemistry-331': generateNovaScotiaSurvey([
    'Moose River',
    'Fifteen Mile Stream',
    'Goldenville',
    'Upper Seal Harbour',
    'Mount Uniacke',
  ]),
  'ns-geochemistry-258': generateNovaScotiaSurvey(['New Ross']),
  'ns-geochemistry-114': generateNovaScotiaSurvey(['Molega', 'Kemptville']),
  'ns-geochemistry-20': generateNovaScotiaSurvey(['Cobequid Highlands']),
  'ns-geochemistry-91': generateNovaScotiaSurvey(['Cape Breton Highlands']),
  'on-abandoned-mines': sites.generateMineSites,
  'on-ice-flow': structures.generateIceFlow('striations', 30),
  'on-geochemistry': generateSurvey('Ontario survey', {
    squareKmPerSample: 4,
    describeSample: (goldPpb, rowNumber) => ({
      SAMPLE_ID: `LS-${rowNumber}`,
      SURVEY: 'Sample lake sediment survey',
      AU_PPB: goldPpb,
    }),
  }),
  'bc-ice-flow': structures.generateIceFlow('striations', 60),
  'bc-geochemistry': generateSurvey('British Columbia survey', {
    squareKmPerSample: 12,
    describeSample: (goldPpb, rowNumber) => ({
      MASTER_ID: `ID999Z${100_000 + rowNumber}`,
      MATERIAL: 'Stream sediment',
      GOLD_INAA_PPB: Math.max(0, goldPpb),
    }),
  }),
};

export function findRowGenerator(source: FeatureSource): RowGenerator | undefined {
  return GENERATORS_BY_SOURCE_ID[source.id] ?? GENERATORS_BY_LAYER_ID[source.layerId];
}

/** Returns a source's sample rows, and none for a source without a generator. */
export function generateLayerRows(source: FeatureSource, province: ProvinceCode): SourceRow[] {
  return findRowGenerator(source)?.(province) ?? [];
}
