import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { getCellKeyAt, toCell } from '@mining-claims/core/grids/staking-grid';
import { getShowcaseDistrict } from '../districts';
import type { CellShape, Span } from './cell-shape';
import type { BlockTerms } from './sample-title';

/** One character a cell, with north up. It fills a phone at zoom 11, and `+` is the district's centre. */
const PLAN = `
.............BBBBBB....
AAAAAA.......BBBBBB....
AAAAAA.......BBBBBBB...
.AAAAAACCCCC.BBBBBBB...
AAAAAAACCCC..BBBBBB....
AAAAAAACCCCC.BBBBBB....
...DDD.CCCCC...........
....DDD................
....DDD..EEEE..........
....DDD.EEEEE...FFFF...
...DDDD.EEEEEE.FFFFF...
........EEEEEE.FFFF....
...............FFFFF...
.......................
..........+............
.GGGGGG................
.GGGGG....HHH..........
..GGGG....HHH.IIIIIII..
.GGGGGG...HHHHIIIIII...
...............IIIII...
LLL...........IIIIII...
LLLL...........IIIIIII.
.LL............IIIIII..
..JJJJJJJ..............
...JJJJJJ..............
...JJJJJJJ.......MMM...
..JJJJJJJJ..KKKK.MMMM..
.............KK...MMM..
.............KK........`
  .trim()
  .split('\n');

const MARGIN_CELLS = 2;

const TERMS: Record<string, Omit<BlockTerms, 'kind'>> = {
  A: { holder: 'Sample Boreal Gold Ltd.', daysUntilDue: 688 },
  B: { holder: 'Sample Greenstone Resources Ltd.', daysUntilDue: 1_021 },
  C: { holder: 'Sample Jackpine Exploration Ltd.', daysUntilDue: 214 },
  D: { holder: 'Sample Minerals Ltd.', daysUntilDue: 60 },
  E: { holder: 'Sample Boreal Gold Ltd.', daysUntilDue: 540 },
  F: { holder: 'Sample Tamarack Metals Ltd.', daysUntilDue: 301 },
  G: { holder: 'Sample Minerals Ltd.', daysUntilDue: 152 },
  H: { holder: 'Sample Esker Prospecting Ltd.', daysUntilDue: 23 },
  I: { holder: 'Sample Shield Mining Ltd.', daysUntilDue: 795 },
  J: { holder: 'Sample Greenstone Resources Ltd.', daysUntilDue: 433 },
  K: { holder: 'Sample Esker Prospecting Ltd.', daysUntilDue: 118 },
  L: { holder: 'Sample Muskeg Ventures Ltd.', daysUntilDue: -1 },
  M: { holder: 'Sample Jackpine Exploration Ltd.', daysUntilDue: 81 },
};

export interface Showcase {
  /** Kept free of other blocks. */
  area: CellShape;
  /** `isFeatured` marks the block that is one claim, and that no night changes. */
  blocks: (BlockTerms & { shape: CellShape; isFeatured: boolean })[];
}

/** Lays the plan on the grid at the centre of the province's showcase district. */
export function createShowcase(province: ProvinceCode): Showcase {
  const centre = toCell(
    getCellKeyAt(PROVINCES[province].grid, getShowcaseDistrict(province).centre),
  );
  const centreLineIndex = PLAN.findIndex((line) => line.includes('+'));
  const centreIndex = PLAN[centreLineIndex]?.indexOf('+') ?? 0;
  const lastIndex = (PLAN[0]?.length ?? 0) - 1;

  function toSpan(lineIndex: number, westIndex: number, eastIndex: number): Span {
    return {
      row: centre.row + centreLineIndex - lineIndex,
      firstColumn: centre.column + centreIndex - eastIndex,
      lastColumn: centre.column + centreIndex - westIndex,
    };
  }
  function findShape(letter: string): CellShape {
    return PLAN.flatMap((line, lineIndex) =>
      line.includes(letter)
        ? toSpan(lineIndex, line.indexOf(letter), line.lastIndexOf(letter))
        : [],
    ).reverse();
  }

  return {
    area: Array.from({ length: PLAN.length + 2 * MARGIN_CELLS }, (_, index) =>
      toSpan(index - MARGIN_CELLS, -MARGIN_CELLS, lastIndex + MARGIN_CELLS),
    ).reverse(),
    blocks: Object.entries(TERMS).map(([letter, terms]) => ({
      ...terms,
      kind: 'claim',
      shape: findShape(letter),
      isFeatured: letter === 'D',
    })),
  };
}
