import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { DISTRICTS, type District } from '../districts';
import { createNoise, type Noise } from '../noise';
import { createRandom, type Random } from '../random';
import { cacheByKey } from './cache-by-key';

/** Kilometres along a district's trend from its centre, and across it. */
export type LocalPoint = [alongKm: number, acrossKm: number];

/** A mineralised centre. Occurrences, drill holes, workings and gold anomalies cluster around it. */
export interface Site {
  name: string;
  point: LocalPoint;
  /** From 0, a minor showing, to 1, a mine. */
  strength: number;
  /** The main commodity first. */
  commodities: string[];
}

/** The invented geology of one district, from which every layer is drawn so that the layers agree. */
export interface DistrictModel {
  province: ProvinceCode;
  district: District;
  noise: Noise;
  /** The faults along the trend, as distances across it before folding. */
  strikeFaultOffsetsKm: number[];
  /** The faults across the trend, as distances along it. Each displaces the belts beyond it. */
  crossFaultOffsetsKm: number[];
  sites: Site[];
}

/** Each district's main fault passes this far from its centre, with these gold sites along it. */
const MAIN_FAULT_ACROSS_KM = -2;
const CENTRAL_SITES = [
  { alongKm: -2.2, strength: 0.5 },
  { alongKm: 0.3, strength: 0.85 },
  { alongKm: 2.6, strength: 0.3 },
];
const MIN_FAULT_SPACING_KM = 3;
const CROSS_FAULT_SKEW = 0.3;
const CROSS_FAULT_SLIP_KM = 0.9;
const SQUARE_KM_PER_SITE = 42;
const SHOWCASE_SQUARE_KM_PER_SITE = 22;

const NAME_STEMS = (
  'Alder Aspen Balsam Bear Beaver Birch Boulder Caribou Cedar Crane Crow Eagle Falcon Fox Granite ' +
  'Hemlock Heron Juniper Kettle Larch Loon Lynx Maple Marten Mink Moose Osprey Otter Owl Pike Pine ' +
  'Poplar Raven Sable Spruce Tamarack Trout Willow Wolf'
).split(' ');
const NAME_ENDINGS = ['Creek', 'Lake', 'Ridge', 'Hill', 'Brook', 'Falls', 'Point', 'Rapids'];

const GOLD_ASSEMBLAGES = [['Gold'], ['Gold'], ['Gold'], ['Gold', 'Silver'], ['Gold', 'Arsenic']];
const OTHER_ASSEMBLAGES = [
  ['Copper', 'Gold'],
  ['Copper', 'Zinc'],
  ['Zinc', 'Lead', 'Silver'],
  ['Silver', 'Lead'],
  ['Nickel', 'Copper'],
  ['Tungsten', 'Tin'],
  ['Lithium'],
  ['Iron'],
];

export function createPlaceName(random: Random): string {
  return `${random.pickItem(NAME_STEMS)} ${random.pickItem(NAME_ENDINGS)}`;
}

/** Returns 1 on the district's ellipse, less inside it and more outside. */
export function getEllipseRadius(district: District, [alongKm, acrossKm]: LocalPoint): number {
  return 2 * Math.hypot(alongKm / district.lengthKm, acrossKm / district.widthKm);
}

/** How far folding has moved the belts across the trend at `alongKm`. */
export function getFoldKm(
  { district, noise }: Pick<DistrictModel, 'district' | 'noise'>,
  alongKm: number,
): number {
  return Math.min(3.5, district.widthKm / 7) * noise(alongKm / 42, 100);
}

/** Returns the distance along the trend at which a cross fault passes `acrossKm`. */
export function getCrossFaultAlongKm(
  { noise }: DistrictModel,
  offsetKm: number,
  acrossKm: number,
): number {
  return offsetKm + CROSS_FAULT_SKEW * acrossKm + 0.6 * noise(acrossKm / 18, offsetKm);
}

/** Returns the distance across the trend that `point` had before folding and faulting. */
export function getStratigraphicKm(model: DistrictModel, [alongKm, acrossKm]: LocalPoint): number {
  const crossedCount = model.crossFaultOffsetsKm.filter(
    (offsetKm) => alongKm > getCrossFaultAlongKm(model, offsetKm, acrossKm),
  ).length;
  return acrossKm - getFoldKm(model, alongKm) + (crossedCount % 2) * CROSS_FAULT_SLIP_KM;
}

function spreadOffsets(random: Random, spanKm: number, spacingKm: number): number[] {
  const count = Math.max(2, Math.round(spanKm / spacingKm));
  return Array.from(
    { length: count },
    (_, index) => spanKm * ((index + random.getNumber(0.25, 0.75)) / count - 0.5),
  );
}

function createSite(model: Omit<DistrictModel, 'sites'>, random: Random): Site {
  const { district, strikeFaultOffsetsKm } = model;
  const alongKm = district.lengthKm * random.getNumber(-0.46, 0.46);
  const isOnFault = random.getBoolean(0.75);
  const acrossKm = isOnFault
    ? random.pickItem(strikeFaultOffsetsKm) + getFoldKm(model, alongKm) + random.getGaussian(0.35)
    : district.widthKm * random.getNumber(-0.5, 0.5);
  return {
    name: createPlaceName(random),
    point: [alongKm, acrossKm],
    strength: random.getNumber() ** (isOnFault ? 2 : 4),
    commodities: random.pickItem(
      isOnFault && random.getBoolean(0.85) ? GOLD_ASSEMBLAGES : OTHER_ASSEMBLAGES,
    ),
  };
}

function createDistrictModel(province: ProvinceCode, district: District): DistrictModel {
  const random = createRandom(`geology ${district.name}`);
  const noise = createNoise(`geology ${district.name}`, 3, 0.4);
  const mainFaultOffsetKm = MAIN_FAULT_ACROSS_KM - getFoldKm({ district, noise }, 0);
  const otherOffsetsKm = spreadOffsets(random, 0.75 * district.widthKm, 6).filter(
    (offsetKm) => Math.abs(offsetKm - mainFaultOffsetKm) > MIN_FAULT_SPACING_KM,
  );
  const structure = {
    province,
    district,
    noise,
    strikeFaultOffsetsKm: [mainFaultOffsetKm, ...otherOffsetsKm],
    crossFaultOffsetsKm: spreadOffsets(random, district.lengthKm, 14),
  };
  const squareKmPerSite = district.isShowcase ? SHOWCASE_SQUARE_KM_PER_SITE : SQUARE_KM_PER_SITE;
  const siteCount = Math.max(
    8,
    Math.round((district.lengthKm * district.widthKm) / squareKmPerSite),
  );
  const centralSites = CENTRAL_SITES.map(({ alongKm, strength }): Site => ({
    name: createPlaceName(random),
    point: [alongKm, mainFaultOffsetKm + getFoldKm(structure, alongKm) + random.getGaussian(0.2)],
    strength,
    commodities: ['Gold'],
  }));
  const otherSites = Array.from({ length: siteCount }, () => createSite(structure, random));
  return { ...structure, sites: [...centralSites, ...otherSites] };
}

export const listDistrictModels = cacheByKey((province: ProvinceCode) =>
  DISTRICTS[province].map((district) => createDistrictModel(province, district)),
);
