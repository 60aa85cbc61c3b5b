import { formatCompassPoint, measureCourse } from '@mining-claims/core/geometry/geodesy';
import type { LatLon } from '@mining-claims/core/geometry/types';
import { getProvinceDate } from '@mining-claims/core/provinces/provinces';
import type { PlacedItem } from '@mining-claims/core/saved-items/saved-item';
import { formatDistance, type UnitSystem } from '@mining-claims/core/text/format-measure';
import { formatDate } from '@mining-claims/core/time/calendar-date';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Star from 'lucide-react-native/icons/star';

export const KIND_STYLES = {
  note: { label: 'Field note', icon: NotebookPen, tone: 'primary' },
  favourite: { label: 'Favourite', icon: Star, tone: 'warning' },
} as const;

/** Within the error of a phone's GPS, a bearing means nothing. */
const MIN_COURSE_METRES = 10;

export function formatCreationDate({ province, createdAt }: PlacedItem): string {
  return formatDate(getProvinceDate(province, new Date(createdAt)));
}

/** Such as `2.2 km north-east`. */
export function describeCourse(from: LatLon, to: LatLon, units: UnitSystem): string {
  const { distanceMetres, bearingDegrees } = measureCourse(from, to);
  if (distanceMetres < MIN_COURSE_METRES) return 'Right here';
  return `${formatDistance(distanceMetres, units)} ${formatCompassPoint(bearingDegrees)}`;
}
