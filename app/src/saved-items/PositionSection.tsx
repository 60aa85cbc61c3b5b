import { formatCoordinate } from '@mining-claims/core/coordinates/format-coordinate';
import type { LatLon } from '@mining-claims/core/geometry/types';
import { formatDistance } from '@mining-claims/core/text/format-measure';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { coordinateFormatAtom, unitsAtom } from '../settings/preferences';
import { Section } from '../ui/Card';
import { ValueRow } from '../ui/ListRow';

interface PositionSectionProps {
  point: LatLon;
  accuracyMetres: number | null;
  /** Further rows. */
  children?: ReactNode;
}

export function PositionSection({
  point,
  accuracyMetres,
  children,
}: PositionSectionProps): ReactNode {
  const coordinateFormat = useAtomValue(coordinateFormatAtom);
  const units = useAtomValue(unitsAtom);
  return (
    <Section>
      <ValueRow label="Position" value={formatCoordinate(point, coordinateFormat)} />
      {accuracyMetres !== null && (
        <ValueRow label="GPS accuracy" value={`± ${formatDistance(accuracyMetres, units)}`} />
      )}
      {children}
    </Section>
  );
}
