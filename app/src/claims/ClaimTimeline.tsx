import { EXPIRING_SOON_DAYS, EXPIRING_YEAR_DAYS } from '@mining-claims/core/claims/claim-status';
import {
  countDaysBetween,
  formatDate,
  type CalendarDate,
} from '@mining-claims/core/time/calendar-date';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CLAIM_COLORS, createUseStyles, RADIUS } from '../ui/theme';

interface ClaimTimelineProps {
  issuedAt: CalendarDate;
  /** After `issuedAt`. */
  expiresAt: CalendarDate;
  today: CalendarDate;
  markerColor: string;
}

/** The time from issue to the due date, with the elapsed part in the colours that the claim had. */
export function ClaimTimeline({
  issuedAt,
  expiresAt,
  today,
  markerColor,
}: ClaimTimelineProps): ReactNode {
  const styles = useStyles();
  const termDays = countDaysBetween(issuedAt, expiresAt);
  const elapsedDays = countDaysBetween(issuedAt, today);
  const toPercent = (dayCount: number): `${number}%` =>
    `${(100 * Math.max(0, Math.min(dayCount, elapsedDays, termDays))) / termDays}%`;
  // Each bar starts at the issue date and is drawn over the previous one.
  const bars = [
    { color: CLAIM_COLORS.expiring_90, endDay: termDays },
    { color: CLAIM_COLORS.expiring_year, endDay: termDays - EXPIRING_SOON_DAYS },
    { color: CLAIM_COLORS.active, endDay: termDays - EXPIRING_YEAR_DAYS },
  ];
  return (
    <Column gap="sm">
      <View style={styles.track} aria-hidden>
        {bars.map(({ color, endDay }) => (
          <View
            key={color}
            style={[styles.bar, { width: toPercent(endDay), backgroundColor: color }]}
          />
        ))}
        <View style={[styles.marker, { left: toPercent(termDays), borderColor: markerColor }]} />
      </View>
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="caption" color="textSecondary">
          Issued {formatDate(issuedAt)}
        </Text>
        <Text variant="caption" color="textSecondary">
          Due {formatDate(expiresAt)}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createUseStyles((colors) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  bar: { position: 'absolute', height: 6, borderRadius: RADIUS.pill },
  marker: {
    position: 'absolute',
    top: -4,
    width: 14,
    height: 14,
    marginLeft: -7,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
