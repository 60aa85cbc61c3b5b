import { formatCompassPoint, type Course } from '@mining-claims/core/geometry/geodesy';
import { formatDistance } from '@mining-claims/core/text/format-measure';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { unitsAtom } from '../settings/preferences';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** A direction over a shorter distance than this means nothing. */
const SAME_POSITION_METRES = 5;

/** The distance and direction at the end of a row. */
export function CourseLabel({ distanceMetres, bearingDegrees }: Course): ReactNode {
  const units = useAtomValue(unitsAtom);
  const isHere = distanceMetres < SAME_POSITION_METRES;
  return (
    <Column align="flex-end">
      <Text weight="semibold" isTabular maxFontSizeMultiplier={1.4}>
        {isHere ? 'Here' : formatDistance(distanceMetres, units)}
      </Text>
      {!isHere && (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {formatCompassPoint(bearingDegrees)}
        </Text>
      )}
    </Column>
  );
}
