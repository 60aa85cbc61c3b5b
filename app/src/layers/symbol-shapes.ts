import type { PointShape } from '@mining-claims/core/layers/layer-definition';

/** One SVG path of a symbol, in a box of `SYMBOL_SIZE` points. */
export interface SymbolPath {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

export const SYMBOL_SIZE = 24;
export const HATCH_SIZE = 8;

/** Leases and patents. */
export const CLOSED_TENURE_COLOR = '#7D6F63';

const OUTLINE_COLOR = '#3B3222';
const HALO_COLOR = '#FFFFFF';
const PICKS_PATH = 'M7.5 7.5L18.5 18.5M16.5 7.5L5.5 18.5M4 12Q5 5 11 4.2M20 12Q19 5 13 4.2';
const ARROW_PATH = 'M12 21V4M7.5 9L12 3.5L16.5 9';
const RING_PATH = 'M12 7.5a4.5 4.5 0 1 0 0.01 0z';

function buildFilledPaths(d: string, color: string): SymbolPath[] {
  return [{ d, fill: color, stroke: OUTLINE_COLOR, strokeWidth: 1.3 }];
}

function buildStrokedPaths(d: string, color: string): SymbolPath[] {
  return [
    { d, fill: 'none', stroke: HALO_COLOR, strokeWidth: 4.2 },
    { d, fill: 'none', stroke: color, strokeWidth: 2.2 },
  ];
}

/** The layer list draws these paths, and the map's images are rendered from them. */
export function buildSymbolPaths(shape: PointShape, color: string): SymbolPath[] {
  switch (shape) {
    case 'diamond':
      return buildFilledPaths('M12 4L20 12L12 20L4 12z', color);
    case 'square':
      return buildFilledPaths('M6 6H18V18H6z', color);
    case 'triangle':
      return buildFilledPaths('M12 5L19 17.5H5z', color);
    case 'circle':
      return buildFilledPaths('M12 5.5a6.5 6.5 0 1 0 0.01 0z', color);
    case 'ring':
      return buildStrokedPaths(RING_PATH, color);
    case 'picks':
      return buildStrokedPaths(PICKS_PATH, color);
    case 'arrow':
      return buildStrokedPaths(ARROW_PATH, color);
  }
}

/** Diagonal lines that tile seamlessly in a box of `HATCH_SIZE` points. */
export const HATCH_PATH = 'M-2 2L2 -2M0 8L8 0M6 10L10 6';

export function getImageName(shape: PointShape | 'hatch', color: string): string {
  return `${shape}-${color.slice(1).toLowerCase()}`;
}
