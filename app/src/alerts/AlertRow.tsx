import { getAlertTarget, type Alert, type AlertContent } from '@mining-claims/core/alerts/alert';
import { describeAlert } from '@mining-claims/core/alerts/describe-alert';
import { getProvinceDate } from '@mining-claims/core/provinces/provinces';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CircleOff from 'lucide-react-native/icons/circle-off';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import type { ReactNode } from 'react';
import { useProvince } from '../state/province';
import { useToday } from '../state/use-today';
import type { IconComponent } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/theme';
import { formatPastDate } from './format-alert-text';
import { useOpenAlertTarget } from './use-open-alert-target';

const KIND_STYLES: Record<AlertContent['kind'], { icon: IconComponent; tone: Tone }> = {
  reminder: { icon: AlarmClock, tone: 'warning' },
  removal: { icon: CircleOff, tone: 'danger' },
  open_ground: { icon: Grid2x2, tone: 'primary' },
  paused: { icon: CirclePause, tone: 'neutral' },
};

/** Shows an alert in the words that it had on the day it was raised. */
export function AlertRow({ alert }: { alert: Alert }): ReactNode {
  const openTarget = useOpenAlertTarget();
  const { code } = useProvince();
  const today = useToday(code);
  const createdAt = new Date(alert.createdAt);
  const { title, body } = describeAlert(alert.content, createdAt);
  return (
    <ListRow
      {...KIND_STYLES[alert.content.kind]}
      title={title}
      subtitle={body}
      onPress={() => openTarget(getAlertTarget(alert))}
    >
      <Text variant="small" weight="semibold" color="textSecondary">
        Sent {formatPastDate(getProvinceDate(code, createdAt), today)}
      </Text>
    </ListRow>
  );
}
