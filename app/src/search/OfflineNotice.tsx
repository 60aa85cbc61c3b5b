import { formatDayAndMonth } from '@mining-claims/core/time/calendar-date';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useAnsweringPackDate } from '../offline/server-speed';
import { useIsOnline } from '../state/services';
import { Notice } from '../ui/Notice';

/** Says where results come from while the server is not answering. */
export function OfflineNotice(): ReactNode {
  const isOnline = useIsOnline();
  const packDate = useAnsweringPackDate();
  if (isOnline && !packDate) return null;
  const source = packDate ? `the ${formatDayAndMonth(packDate)} pack` : 'your earlier search';
  return (
    <Notice
      tone="info"
      icon={CloudOff}
      message={`${isOnline ? 'Weak connection' : 'Offline'}. These results are from ${source}.`}
    />
  );
}
