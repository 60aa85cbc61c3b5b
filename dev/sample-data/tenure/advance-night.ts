import { getBounds, getBoundsCentre } from '@mining-claims/core/geometry/bounds';
import { measureCourse } from '@mining-claims/core/geometry/geodesy';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import {
  addDays,
  countDaysBetween,
  type CalendarDate,
} from '@mining-claims/core/time/calendar-date';
import { getShowcaseDistrict } from '../districts';
import { canStack, listCellKeys, toPolygon } from './cell-shape';
import type { EndedTitle, SampleTenure, SampleTitle } from './sample-title';
import { TENURE_PROFILES } from './tenure-profiles';

const RENEWAL_DAYS = 730;
const RENEWAL_WINDOW_DAYS = 90;

/** Returns the cell claims that a night may change, nearest to the showcase view first. */
function listCandidates(province: ProvinceCode, titles: SampleTitle[]): SampleTitle[] {
  const { centre } = getShowcaseDistrict(province);
  return titles
    .filter((title) => title.kind === 'claim' && title.shape.length > 0)
    .filter((title) => !title.isFeatured && !title.isPlacer)
    .map((title) => ({
      title,
      ...measureCourse(centre, getBoundsCentre(getBounds(title.geometry))),
    }))
    .sort((a, b) => a.distanceMetres - b.distanceMetres)
    .map(({ title }) => title);
}

function selectFirstBlock(titles: SampleTitle[]): SampleTitle[] {
  return titles.filter(({ blockIndex }) => blockIndex === titles[0]?.blockIndex);
}

/** Returns two claims of one block, the second directly north of the first. */
function findStackedPair(titles: SampleTitle[], maxCellCount: number): SampleTitle[] {
  for (const lower of titles) {
    const upper = titles.find(
      ({ blockIndex, shape }) =>
        blockIndex === lower.blockIndex &&
        canStack(lower.shape.at(-1), shape[0]) &&
        listCellKeys([...lower.shape, ...shape]).length <= maxCellCount,
    );
    if (upper) return [lower, upper];
  }
  return [];
}

/**
 * Near the showcase view, one block is renewed, one past-due block lapses, one claim is given up
 * early, and two claims are regrouped under a new number.
 */
export function advanceNight(
  province: ProvinceCode,
  { titles, endedTitles }: SampleTenure,
  date: CalendarDate,
): SampleTenure {
  const candidates = listCandidates(province, titles);
  const countDaysLeft = (title: SampleTitle): number => countDaysBetween(date, title.dueDate);
  const lapsed = selectFirstBlock(candidates.filter((title) => countDaysLeft(title) < 0));
  const current = candidates.filter((title) => countDaysLeft(title) >= 0);
  const renewed = selectFirstBlock(
    current.filter((title) => countDaysLeft(title) <= RENEWAL_WINDOW_DAYS),
  );
  const secure = current.filter((title) => countDaysLeft(title) > RENEWAL_WINDOW_DAYS);
  const abandoned = secure.slice(0, 1);
  const regrouped = findStackedPair(secure.slice(1), TENURE_PROFILES[province].maxRegroupCellCount);

  const shape = regrouped.flatMap((title) => title.shape);
  const regroupedTitles = regrouped.slice(0, 1).map((title) => ({
    ...title,
    number: 1 + Math.max(...[...titles, ...endedTitles].map(({ number }) => number)),
    shape,
    geometry: toPolygon(PROVINCES[province].grid, shape),
  }));
  const removed = [...lapsed, ...abandoned, ...regrouped];
  return {
    titles: titles
      .filter((title) => !removed.includes(title))
      .map((title) =>
        renewed.includes(title)
          ? { ...title, dueDate: addDays(title.dueDate, RENEWAL_DAYS) }
          : title,
      )
      .concat(regroupedTitles),
    endedTitles: endedTitles.concat(
      removed.map((title): EndedTitle => ({
        ...title,
        endDate: date,
        endReason: regrouped.includes(title) ? 'Amalgamated' : 'Cancelled',
      })),
    ),
  };
}
