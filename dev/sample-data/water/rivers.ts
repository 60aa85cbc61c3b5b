import type { Position } from '@mining-claims/core/geometry/types';
import { toDistrictPosition, type District } from '../districts';
import { createNoise } from '../noise';
import { createRandom } from '../random';

const STEP_KM = 0.15;
/** How far water extends beyond a district's claims. */
export const WATER_MARGIN_KM = 8;
const TRIBUTARY_SPACING_KM = 7;

/** Kilometres along and across a district's trend. */
export type TrendOffset = [alongKm: number, acrossKm: number];

export interface River {
  positions: Position[];
  isMainStem: boolean;
}

/** The heading swings slowly for the valley's course, and quickly for the meanders. */
function traceCourse(
  seed: string,
  start: TrendOffset,
  heading: number,
  lengthKm: number,
): TrendOffset[] {
  const noise = createNoise(seed, 1);
  let [along, across] = start;
  const course = [start];
  for (let distanceKm = 0; distanceKm < lengthKm; distanceKm += STEP_KM) {
    const angle = heading + 0.6 * noise(distanceKm / 12, 0) + 1.1 * noise(distanceKm / 1.8, 5);
    along += STEP_KM * Math.cos(angle);
    across += STEP_KM * Math.sin(angle);
    course.push([along, across]);
  }
  return course;
}

/** The first river runs the length of the district, and two cross it. All have tributaries. */
export function generateRivers(district: District): River[] {
  const random = createRandom(`${district.name} rivers`);
  const halfLengthKm = district.lengthKm / 2 + WATER_MARGIN_KM / 2;
  const halfWidthKm = district.widthKm / 2 + WATER_MARGIN_KM / 2;
  const mainStems: { start: TrendOffset; heading: number; spanKm: number }[] = [
    { start: [-halfLengthKm, 3], heading: 0, spanKm: 2 * halfLengthKm },
    { start: [-0.5 * halfLengthKm, -halfWidthKm], heading: 1.4, spanKm: 2 * halfWidthKm },
    { start: [0.45 * halfLengthKm, -halfWidthKm], heading: 1.7, spanKm: 2 * halfWidthKm },
  ];

  function toRiver(course: TrendOffset[], isMainStem: boolean): River {
    return {
      positions: course.map((offset) => toDistrictPosition(district, ...offset)),
      isMainStem,
    };
  }
  return mainStems.flatMap(({ start, heading, spanKm }, stemIndex) => {
    const seed = `${district.name} river ${stemIndex}`;
    // Meanders make a river about a fifth longer than its valley.
    const course = traceCourse(seed, start, heading, 1.2 * spanKm);
    const tributaries = Array.from({ length: spanKm / TRIBUTARY_SPACING_KM }, (_, index) => {
      const upstreamHeading = heading + Math.PI + (index % 2 === 0 ? 1 : -1);
      const mouth = random.pickItem(course);
      return traceCourse(`${seed} ${index}`, mouth, upstreamHeading, random.getNumber(3, 9));
    });
    return [toRiver(course, true), ...tributaries.map((tributary) => toRiver(tributary, false))];
  });
}
