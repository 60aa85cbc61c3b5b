import type { Position } from '@mining-claims/core/geometry/types';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { addDays, type CalendarDate } from '@mining-claims/core/time/calendar-date';
import type { Polygon } from 'geojson';
import { DISTRICTS, toDistrictPosition, type District } from '../districts';
import { createRandom, type Random } from '../random';
import { generateRivers } from '../water/rivers';
import {
  listCellKeys,
  splitIntoBands,
  splitIntoCells,
  toPolygon,
  type CellShape,
} from './cell-shape';
import { placeBlock, type Ground } from './place-block';
import type { BlockTerms, EndedTitle, SampleTenure, SampleTitle } from './sample-title';
import { createShowcase } from './showcase';
import { TENURE_PROFILES, type TenureProfile } from './tenure-profiles';

const HOLDERS = [
  'Boreal Gold',
  'Greenstone Resources',
  'Jackpine Exploration',
  'Tamarack Metals',
  'Esker Prospecting',
  'Shield Mining',
  'Muskeg Ventures',
  'Quartz Ridge Gold',
  'Drumlin Resources',
  'Northern Copper',
  'Gossan Metals',
  'Headframe Mining',
  'Portage Exploration',
  'Black Spruce Nickel',
  'Moraine Lithium',
  'Placer Creek Holdings',
].map((name) => `Sample ${name} Ltd.`);

const TERM_DAYS = 730;
const OTHER_KIND_SHARE = 0.07;
const FORMER_BLOCK_SHARE = 0.25;
const FIRST_LEGACY_NUMBER = 204_101;
/** Placer blocks are tried at every so many vertices of a river. */
const PLACER_VERTEX_INTERVAL = 14;

interface Block extends BlockTerms {
  shape: CellShape;
  isPlacer?: boolean;
  isShowcase?: boolean;
  isFeatured?: boolean;
}

function drawDaysUntilDue(random: Random): number {
  const draw = random.getNumber();
  if (draw < 0.04) return random.getInteger(-40, -1);
  if (draw < 0.16) return random.getInteger(1, 90);
  return draw < 0.45 ? random.getInteger(91, 365) : random.getInteger(366, 1_400);
}

function drawTerms(random: Random, { otherKinds }: TenureProfile): BlockTerms {
  const kind = random.getBoolean(OTHER_KIND_SHARE) ? random.pickItem(otherKinds) : 'claim';
  const daysUntilDue = {
    claim: drawDaysUntilDue(random),
    application: random.getInteger(280, 360),
    lease: random.getInteger(1_500, 7_000),
    patent: 0,
  }[kind];
  return { kind, daysUntilDue, holder: random.pickItem(HOLDERS) };
}

/** Blocks crowd along the trend, which bends gently, and thin out toward its sides and ends. */
function placeAlongTrend(ground: Ground, district: District, density: number): CellShape[] {
  const { random } = ground;
  const { lengthKm, widthKm } = district;
  const attemptCount = Math.round((density * lengthKm * widthKm) / 100);
  return Array.from({ length: attemptCount }).flatMap(() => {
    const along = random.getNumber(-1, 1);
    const halfWidthKm = (widthKm / 2) * Math.sqrt(1 - along ** 2);
    const across = (random.getNumber(-1, 1) + random.getNumber(-1, 1)) / 2;
    const acrossKm = halfWidthKm * (across + 0.2 * Math.sin(4 * along));
    const size = { columnCount: random.getInteger(3, 8), rowCount: random.getInteger(2, 7) };
    const position = toDistrictPosition(district, (along * lengthKm) / 2, acrossKm);
    const shape = placeBlock(ground, position, size);
    return shape ? [shape] : [];
  });
}

function placeAlongRiver(ground: Ground, district: District): CellShape[] {
  const positions = generateRivers(district)[0]?.positions ?? [];
  const middleThird = positions.slice(positions.length / 3, (2 * positions.length) / 3);
  return middleThird
    .filter((_, index) => index % PLACER_VERTEX_INTERVAL === 0)
    .map((position) => placeBlock(ground, position, { columnCount: 2, rowCount: 3 }))
    .filter((shape) => shape !== null);
}

function createGround(province: ProvinceCode, random: Random, reserved: CellShape = []): Ground {
  const { grid } = PROVINCES[province];
  return { grid, random, occupiedCellKeys: new Set(listCellKeys(reserved)) };
}

function generateBlocks(province: ProvinceCode, random: Random): Block[] {
  const profile = TENURE_PROFILES[province];
  const showcase = createShowcase(province);
  const mineralGround = createGround(province, random, showcase.area);
  const placerGround = createGround(province, random);
  const hasPlacer = PROVINCES[province].tenureRights.includes('placer');
  const toBlock = (shape: CellShape): Block => ({ ...drawTerms(random, profile), shape });
  return [
    ...showcase.blocks.map((block) => ({ ...block, isShowcase: true })),
    ...DISTRICTS[province].flatMap((district) => [
      ...placeAlongTrend(mineralGround, district, profile.blockDensity).map(toBlock),
      ...(hasPlacer ? placeAlongRiver(placerGround, district) : []).map((shape) => ({
        ...toBlock(shape),
        isPlacer: true,
      })),
    ]),
  ];
}

function divideBlock(block: Block, profile: TenureProfile, random: Random): CellShape[] {
  if (block.isFeatured || block.kind !== 'claim') return [block.shape];
  const isSingleCell = block.isShowcase
    ? profile.singleCellShare > 0
    : random.getBoolean(profile.singleCellShare);
  return isSingleCell
    ? splitIntoCells(block.shape)
    : splitIntoBands(block.shape, profile.maxClaimCellCount);
}

/** A claim of the days of posts, which follows the trend and not the grid. */
function drawLegacyPolygon(district: District, random: Random): Polygon {
  const alongKm = random.getNumber(0.12, 0.3) * district.lengthKm * random.pickItem([-1, 1]);
  const acrossKm = random.getGaussian(1);
  const [lengthKm, widthKm] = [random.getInteger(2, 5) / 2, random.getInteger(1, 3) / 2];
  const corners: Position[] = [
    [0, 0],
    [0, widthKm],
    [lengthKm, widthKm],
    [lengthKm, 0],
    [0, 0],
  ];
  const ring = corners.map(([x, y]) => toDistrictPosition(district, alongKm + x, acrossKm + y));
  return { type: 'Polygon', coordinates: [ring] };
}

function generateTitles(province: ProvinceCode, startDate: CalendarDate): SampleTitle[] {
  const random = createRandom(`${province} tenure`);
  const profile = TENURE_PROFILES[province];
  let nextNumber = profile.firstNumber;

  const cellTitles = generateBlocks(province, random).flatMap((block, blockIndex) => {
    const { kind, holder, daysUntilDue, isPlacer = false, isFeatured = false } = block;
    const termCount = isFeatured
      ? 1
      : Math.ceil(Math.max(daysUntilDue, 1) / TERM_DAYS) + random.getInteger(0, 1);
    const ageDays = kind === 'application' ? 365 : termCount * TERM_DAYS;
    return divideBlock(block, profile, random).map((shape) => ({
      number: isFeatured ? profile.featuredNumber : nextNumber++,
      blockIndex,
      kind,
      holder,
      isPlacer,
      isFeatured,
      issueDate: addDays(startDate, daysUntilDue - ageDays),
      dueDate: addDays(startDate, daysUntilDue),
      shape,
      geometry: toPolygon(PROVINCES[province].grid, shape),
    }));
  });

  const legacyTitles = DISTRICTS[province]
    .flatMap((district) => Array<District>(profile.legacyClaimCountPerDistrict).fill(district))
    .map((district, index): SampleTitle => ({
      number: FIRST_LEGACY_NUMBER + index,
      blockIndex: -1 - index,
      kind: 'claim',
      holder: random.pickItem(HOLDERS),
      isPlacer: false,
      isFeatured: false,
      issueDate: addDays('1978-01-01', random.getInteger(0, 9_000)),
      dueDate: addDays(startDate, drawDaysUntilDue(random)),
      shape: [],
      geometry: drawLegacyPolygon(district, random),
    }));
  return [...cellTitles, ...legacyTitles];
}

/** Two earlier holders of the featured claim's ground, then blocks that lapsed on ground now open. */
function generateEndedTitles(
  province: ProvinceCode,
  startDate: CalendarDate,
  titles: SampleTitle[],
): EndedTitle[] {
  const random = createRandom(`${province} history`);
  const profile = TENURE_PROFILES[province];
  const ground = createGround(
    province,
    random,
    titles.flatMap(({ shape }) => shape),
  );
  const featuredShape = titles.find(({ isFeatured }) => isFeatured)?.shape ?? [];
  const formerClaims = [
    { shape: featuredShape, daysSinceEnd: 2_150 },
    { shape: featuredShape, daysSinceEnd: 930 },
    ...DISTRICTS[province]
      .flatMap((district) =>
        placeAlongTrend(ground, district, FORMER_BLOCK_SHARE * profile.blockDensity),
      )
      .flatMap((blockShape) => {
        const daysSinceEnd = Math.round(4 + 2_000 * random.getNumber() ** 3);
        const bands = splitIntoBands(blockShape, profile.maxClaimCellCount);
        return bands.map((shape) => ({ shape, daysSinceEnd }));
      }),
  ];
  return formerClaims.map(({ shape, daysSinceEnd }, index) => ({
    number: profile.firstEndedNumber + index,
    blockIndex: index,
    kind: 'claim',
    holder: HOLDERS[daysSinceEnd % HOLDERS.length] as string,
    isPlacer: false,
    isFeatured: false,
    issueDate: addDays(startDate, -daysSinceEnd - TERM_DAYS - 1),
    dueDate: addDays(startDate, -daysSinceEnd - 1),
    endDate: addDays(startDate, -daysSinceEnd),
    endReason: 'Cancelled',
    shape,
    geometry: toPolygon(ground.grid, shape),
  }));
}

/** The shapes and numbers are the same for every `startDate`; the dates follow it. */
export function generateTenure(province: ProvinceCode, startDate: CalendarDate): SampleTenure {
  const titles = generateTitles(province, startDate);
  return { titles, endedTitles: generateEndedTitles(province, startDate, titles) };
}
