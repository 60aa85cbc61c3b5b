import type { ClaimRecord } from '@mining-claims/core/claims/claim';
import { getClaimStatus } from '@mining-claims/core/claims/claim-status';
import { countDaysBetween, type CalendarDate } from '@mining-claims/core/time/calendar-date';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleOff from 'lucide-react-native/icons/circle-off';
import LandPlot from 'lucide-react-native/icons/land-plot';
import type { ReactNode } from 'react';
import { STATUS_TONES } from '../claims/describe-claim';
import { IconWell } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TONES } from '../ui/theme';

const SIZE = 46;
const MAX_FONT_SCALE = 1.2;
/** The well has room for three digits. */
const MAX_DAY_COUNT = 999;

interface DaysWellProps {
  claim: Pick<ClaimRecord, 'kind' | 'expiresAt' | 'removedAt'>;
  today: CalendarDate;
}

/** The time that a claim has left, in the colour of its status. */
export function DaysWell({ claim, today }: DaysWellProps): ReactNode {
  const tone = STATUS_TONES[getClaimStatus(claim, today)];
  if (claim.removedAt !== null) return <IconWell icon={CircleOff} tone={tone} size={SIZE} />;
  if (claim.expiresAt === null) return <IconWell icon={LandPlot} tone={tone} size={SIZE} />;
  const daysLeft = countDaysBetween(today, claim.expiresAt);
  if (daysLeft < 0) return <IconWell icon={CalendarX} tone={tone} size={SIZE} />;

  const isInYears = daysLeft > MAX_DAY_COUNT;
  const dayUnit = daysLeft === 1 ? 'day' : 'days';
  const textProps = { color: TONES[tone].text, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <IconWell tone={tone} size={SIZE}>
      <Text weight="bold" isTabular style={{ lineHeight: 18 }} {...textProps}>
        {isInYears ? Math.floor(daysLeft / 365) : daysLeft}
      </Text>
      <Text variant="small" {...textProps}>
        {isInYears ? 'years' : dayUnit}
      </Text>
    </IconWell>
  );
}
