import {
  METRES_PER_FOOT,
  METRES_PER_MILE,
  type UnitSystem,
} from '@mining-claims/core/text/format-measure';
import { formatNumber } from '@mining-claims/core/text/format-number';

const MAX_WIDTH = 96;

const SCALE_UNITS = {
  metric: { small: { symbol: 'm', metres: 1 }, large: { symbol: 'km', metres: 1000 } },
  imperial: {
    small: { symbol: 'ft', metres: METRES_PER_FOOT },
    large: { symbol: 'mi', metres: METRES_PER_MILE },
  },
};

/** Returns the longest bar of at most `MAX_WIDTH` points whose length is 1, 2 or 5 times a power of ten. */
export function getScaleBar(
  metresPerPoint: number,
  units: UnitSystem,
): { width: number; label: string } {
  const maxMetres = MAX_WIDTH * metresPerPoint;
  const { small, large } = SCALE_UNITS[units];
  const unit = maxMetres >= large.metres ? large : small;
  const maxLength = maxMetres / unit.metres;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * ([5, 2].find((step) => step * magnitude <= maxLength) ?? 1);
  return {
    width: (length * unit.metres) / metresPerPoint,
    label: `${formatNumber(length, length < 1 ? 1 : 0)} ${unit.symbol}`,
  };
}
