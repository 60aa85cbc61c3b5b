import { padNumber } from '@mining-claims/core/grids/nts';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { Random } from '../random';
import { createPlaceName, type Site } from './district-model';
import {
  createBlob,
  createLot,
  drawDistricts,
  pickCompany,
  pickDate,
  repeatTimes,
  scatterPoint,
  type Attributes,
  type DistrictCanvas,
  type RowGenerator,
} from './shapes';

type SiteDescriber = (site: Site, rowNumber: number, random: Random) => Attributes;

/** The least strength of a producer, a past producer, a deposit and a prospect. */
const STATUS_STRENGTHS = [0.95, 0.65, 0.45, 0.2, 0];
const STATUSES: Record<ProvinceCode, string[]> = {
  NS: ['Producer', 'Past Producer', 'Deposit', 'Prospect', 'Occurrence'],
  ON: ['Producing Mine', 'Past Producing Mine', 'Deposit', 'Prospect', 'Occurrence'],
  BC: ['Producer', 'Past Producer', 'Developed Prospect', 'Prospect', 'Showing'],
};
const MINE_STRENGTH = 0.65;
const ZONE_NAMES = ['North', 'South', 'East', 'West', 'Extension'];
const OPENING_TYPES = ['Shaft', 'Shaft', 'Adit', 'Pit', 'Trench'];

const ELEMENT_SYMBOLS: Partial<Record<string, string>> = {
  Gold: 'Au',
  Silver: 'Ag',
  Arsenic: 'As',
  Copper: 'Cu',
  Zinc: 'Zn',
  Lead: 'Pb',
  Nickel: 'Ni',
  Tungsten: 'W',
  Tin: 'Sn',
  Lithium: 'Li',
  Iron: 'Fe',
};

function getStatus(province: ProvinceCode, { strength }: Site): string | null {
  return STATUSES[province][STATUS_STRENGTHS.findIndex((least) => strength >= least)] ?? null;
}

// The identifiers have the registries' forms, in ranges that no real record uses.
const OCCURRENCE_DESCRIBERS: Record<ProvinceCode, SiteDescriber> = {
  NS: (site, rowNumber) => {
    const symbols = site.commodities.map((name) => ELEMENT_SYMBOLS[name] ?? name);
    return {
      OCC_NUM: `Z99-${padNumber(rowNumber, 3)}`,
      NAME: site.name,
      STATUS: getStatus('NS', site),
      OCC_TYPE: 'M',
      COMM_PRIM: symbols[0] ?? null,
      COMM_LIST: symbols.join(',  '),
    };
  },
  ON: (site, rowNumber) => ({
    MDI_IDENT: `MDI9999${padNumber(rowNumber, 8)}`,
    NAME: site.name,
    STATUS: getStatus('ON', site),
    CLASS: site.commodities[0] === 'Gold' ? 'Lode (Gold)' : null,
    PRIMARY_COMMODITIES: site.commodities[0] ?? null,
    SECONDARY_COMMODITIES: site.commodities.slice(1).join(', ') || null,
  }),
  BC: (site, rowNumber) => ({
    MINFILE_NUMBER: `999Z ${padNumber(rowNumber, 4)}`,
    MINFILE_NAME1: site.name.toUpperCase(),
    STATUS_DESCRIPTION: getStatus('BC', site),
    DEPOSIT_TYPE_DESCRIPTION1: site.commodities[0] === 'Gold' ? 'Au-quartz veins' : null,
    PRODUCTION_IND: site.strength >= MINE_STRENGTH ? 'Y' : 'N',
    ...Object.fromEntries(
      [0, 1, 2].map((index) => [
        `COMMODITY_DESCRIPTION${index + 1}`,
        site.commodities[index] ?? null,
      ]),
    ),
  }),
};

const DRILL_HOLE_DESCRIBERS: Record<ProvinceCode, SiteDescriber> = {
  NS: (site, rowNumber, random) => ({
    NAME: `${site.name} hole ${rowNumber}`,
    COMPANY: pickCompany(random),
    YEAR: random.getInteger(1975, 2024),
  }),
  ON: (site, rowNumber, random) => {
    const year = random.getInteger(1945, 2024);
    return {
      HOLE_IDENT: 9_000_000 + rowNumber,
      COMPANY_HOLE_IDENT: `${site.name.slice(0, 2).toUpperCase()}-${padNumber(year % 100, 2)}-${rowNumber % 100}`,
      COMPANY_NAME: pickCompany(random),
      PROPERTY_NAME: site.name,
      HOLE_TYPE: 'Diamond Drill Hole',
      YEAR_DRILLED: year,
      LENGTH: random.getInteger(60, 520),
      LENGTH_UNIT: 'm',
      AZIMUTH: random.pickItem([150, 180, 330, 360]),
      DIP: random.pickItem([-45, -50, -60, -90]),
      OVERBURDEN: random.getInteger(1, 30),
      ELEMENTS: random.getBoolean(0.4) ? site.commodities.join(',') : null,
    };
  },
  BC: (site, rowNumber, random) => ({
    HOLE_ID: 9_000_000 + rowNumber,
    HOLE_NAME: `${site.name.slice(0, 2).toUpperCase()}-${rowNumber}`,
    DRILL_START_DT: pickDate(random, 1980, 2024),
    LENGTH: random.getInteger(60, 520),
  }),
};

export const generateOccurrences = drawDistricts('occurrences', (canvas) => {
  const { model, random } = canvas;
  const addOccurrence = (site: Site): void =>
    canvas.addPoint(
      site.point,
      OCCURRENCE_DESCRIBERS[model.province](site, canvas.getNextNumber(), random),
    );
  for (const site of model.sites) {
    addOccurrence({
      ...site,
      name: site.strength >= MINE_STRENGTH ? `${site.name} Mine` : site.name,
    });
    for (const zoneName of ZONE_NAMES.slice(0, Math.round(4 * site.strength)))
      addOccurrence({
        ...site,
        name: `${site.name} ${zoneName}`,
        point: scatterPoint(random, site.point, 0.8),
        strength: random.getNumber(0, 0.3),
      });
  }
});

/** Scatters points around each site of at least `minStrength`: up to `maxCount` around the strongest. */
function scatterAroundSites(
  seed: string,
  { minStrength, maxCount, spreadKm }: { minStrength: number; maxCount: number; spreadKm: number },
  describeSite: SiteDescriber,
): RowGenerator {
  return drawDistricts(seed, ({ model, random, addPoint, getNextNumber }) => {
    for (const site of model.sites.filter(({ strength }) => strength >= minStrength))
      repeatTimes(maxCount * site.strength, () =>
        addPoint(
          scatterPoint(random, site.point, spreadKm),
          describeSite(site, getNextNumber(), random),
        ),
      );
  });
}

export const generateDrillHoles: RowGenerator = (province) =>
  scatterAroundSites(
    'drill holes',
    { minStrength: 0.12, maxCount: 12, spreadKm: 0.3 },
    DRILL_HOLE_DESCRIBERS[province],
  )(province);

const WORKINGS_SPREAD = { minStrength: 0.35, maxCount: 6, spreadKm: 0.22 };

export const generateMineOpenings = scatterAroundSites(
  'openings',
  WORKINGS_SPREAD,
  (site, rowNumber, random) => ({
    SHAFTID: `SMP-1-${padNumber(rowNumber, 3)}`,
    NAME: `${site.name} workings`,
    OPENING_TY: random.pickItem(OPENING_TYPES),
    COMMODITY: site.commodities[0]?.toUpperCase() ?? null,
    DEGREE_HAZ: random.pickItem(['Low', 'Low', 'Moderate', 'High', null]),
  }),
);

export const generateMineWorkings = scatterAroundSites(
  'workings',
  WORKINGS_SPREAD,
  (site, _, random) => ({
    NAME: `${site.name} workings`,
    TYPE: random.pickItem(OPENING_TYPES),
  }),
);

export const generateMineSites = scatterAroundSites(
  'mine sites',
  { minStrength: 0.5, maxCount: 1, spreadKm: 0.15 },
  (site) => ({
    OFFICIAL_NAME: site.name.toUpperCase(),
    STATUS: 'Abandoned',
    PRIMARY_COMMODITY: site.commodities[0] ?? null,
  }),
);

export const generateHistoricShafts = scatterAroundSites(
  'shafts',
  { minStrength: 0.55, maxCount: 6, spreadKm: 0.35 },
  (_, __, random) => ({
    NAME: `${createPlaceName(random)} Shaft`,
    DEPTH: `${random.getInteger(3, 30)}0 ft`,
  }),
);

export const generateAssessmentReports = scatterAroundSites(
  'reports',
  { minStrength: 0.1, maxCount: 3, spreadKm: 0.9 },
  (site, rowNumber, random) => {
    const workType = random.pickItem(['Geochemical', 'Geological', 'Geophysical', 'Drilling']);
    const date = pickDate(random, 1975, 2024);
    return {
      ARIS_NUMBER: 900_000 + rowNumber,
      PROPERTY_NAME: site.name,
      ASSESSMENT_REPORT_TITLE: `${workType} report on the ${site.name} property`,
      REPORT_YEAR: Number(date.slice(0, 4)),
      AFFIDAVIT_DATE: `${date}Z`,
      OPERATOR_NAMES: pickCompany(random),
      GENERAL_WORK_TYPES: workType,
    };
  },
);

function drawSites(
  seed: string,
  minStrength: number,
  draw: (canvas: DistrictCanvas, site: Site) => void,
): RowGenerator {
  return drawDistricts(seed, (canvas) => {
    for (const site of canvas.model.sites) if (site.strength >= minStrength) draw(canvas, site);
  });
}

export const generateTailings = drawSites(
  'tailings',
  MINE_STRENGTH,
  ({ model, random, addArea }, site) =>
    addArea(createBlob(model, scatterPoint(random, site.point, 0.5), 0.16), {
      NAME: `${site.name} tailings`,
    }),
);

export function generateHistoricAreas(commodity: string, minStrength: number): RowGenerator {
  return drawSites('historic areas', minStrength, ({ model, addArea }, site) => {
    if (site.commodities[0] === commodity)
      addArea(createLot(model, site.point, 3.2, 2), { NAME: `${site.name} ${commodity} District` });
  });
}

export const generateCrownGrants = drawSites(
  'crown grants',
  0.85,
  ({ model, random, addArea, getNextNumber }, site) =>
    addArea(createLot(model, site.point, 0.45, 0.45), {
      CLAIM_NAME: createPlaceName(random).toUpperCase(),
      DISTRICT_LOT: 90_000 + getNextNumber(),
      LOT_STATUS: 'Crown granted',
    }),
);

export const generateExplorationPermits = drawSites(
  'permits',
  0.75,
  ({ model, random, addArea, getNextNumber }, site) =>
    addArea(createLot(model, site.point, 2.8, 1.9), {
      EARLY_EXPLORATION_NUMBER: `PR-99-${padNumber(getNextNumber(), 6)}`,
      PROJECT_NAME: `${site.name} Project`,
      EARLY_EXPLORATION_STATUS_DESC: 'Active',
      TENURE_HOLDER: pickCompany(random),
      SUBMISSION_DATE: Date.parse(pickDate(random, 2023, 2026)),
    }),
);

export function generateNotices(shape: 'point' | 'area'): RowGenerator {
  return drawSites('notices', 0.7, ({ model, random, addArea, addPoint, getNextNumber }, site) => {
    const isApproved = random.getBoolean(0.7);
    const attributes = {
      NOW_NUMBER: `9900000-2025-${padNumber(getNextNumber(), 2)}`,
      MINE_NAME: site.name,
      NOW_APPLICATION_STATUS_DESC: isApproved ? 'Approved' : 'Referred',
      NOW_APPLICATION_TYPE_DESC: 'Mineral',
      NOW_APPLICATION_SUBMITTED_DATE: `${pickDate(random, 2022, 2026)}Z`,
      PERMIT_STATUS_CODE_DESC: isApproved ? 'Open' : null,
      PERMITTEE_NAME: pickCompany(random),
    };
    const centre = scatterPoint(random, site.point, 0.4);
    if (shape === 'point') addPoint(centre, attributes);
    else addArea(createLot(model, centre, 2.4, 1.8), attributes);
  });
}
