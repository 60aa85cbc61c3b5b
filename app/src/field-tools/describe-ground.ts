import {
  getNearestBoundaryMetres,
  isGroundStatusCertain,
  type GroundStatus,
} from '@mining-claims/core/ground/ground-status';
import { formatDistance, type UnitSystem } from '@mining-claims/core/text/format-measure';
import { isClearlyInProvince } from '@mining-claims/core/provinces/province-border';
import type { ProvinceConfig } from '@mining-claims/core/provinces/province-config';
import type { GpsPosition } from '../platform/location';
import type { Tone } from '../ui/theme';

export interface GroundDescription {
  /** One line for each title and restriction under the user, or else one line in their place. */
  lines: string[];
  detail: string;
  tone: Tone;
}

export function describeAccuracy({ accuracyMetres }: GpsPosition, units: UnitSystem): string {
  return accuracyMetres === null
    ? 'GPS accuracy unknown'
    : `GPS ±${formatDistance(accuracyMetres, units)}`;
}

export function describeGround(
  province: ProvinceConfig,
  status: GroundStatus,
  position: GpsPosition,
  units: UnitSystem,
): GroundDescription {
  const boundaryMetres = getNearestBoundaryMetres(status);
  const accuracy = describeAccuracy(position, units);
  const detail =
    boundaryMetres === null
      ? accuracy
      : `${formatDistance(boundaryMetres, units)} to a boundary · ${accuracy}`;
  if (!isGroundStatusCertain(status, position, position.accuracyMetres))
    return { lines: ['Can’t tell whose ground this is'], detail, tone: 'warning' };

  const lines = [
    ...status.titles
      .filter(({ isInside }) => isInside)
      .map(({ typeLabel, tenureId, holder }) =>
        [`${typeLabel} ${tenureId}`, holder].filter(Boolean).join(' · '),
      ),
    ...status.restrictions
      .filter(({ isInside }) => isInside)
      .map(({ label, name }) => [label, name].filter(Boolean).join(' · ')),
  ];
  if (lines.length > 0) return { lines, detail, tone: 'info' };
  if (!isClearlyInProvince(province.code, position))
    return { lines: [`Outside ${province.name}, or near its border`], detail, tone: 'warning' };
  if (status.missingLayerNames.length > 0)
    return {
      lines: [`Can’t tell: ${status.missingLayerNames.join(', ')} not loaded`],
      detail,
      tone: 'warning',
    };
  return { lines: ['No claim or restriction listed here'], detail, tone: 'primary' };
}
