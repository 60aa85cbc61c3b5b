import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useServices } from '../state/services';
import { Notice } from '../ui/Notice';
import type { LocationProblem } from './use-user-position';

interface LocationProblemNoticeProps {
  problem: LocationProblem;
  /** Completes "Allow location for this app to …". */
  purpose: string;
}

export function LocationProblemNotice({ problem, purpose }: LocationProblemNoticeProps): ReactNode {
  const { system } = useServices();
  if (problem === 'unavailable')
    return (
      <Notice
        icon={MapPinOff}
        message="No GPS fix. Check that location is on, and try again under open sky."
      />
    );
  return (
    <Notice
      icon={MapPinOff}
      message={`Allow location for this app to ${purpose}.`}
      action={{ label: 'Settings', onPress: () => void system.openAppSettings() }}
    />
  );
}
