import { formatCoordinate } from '@mining-claims/core/coordinates/format-coordinate';
import type { LatLon } from '@mining-claims/core/geometry/types';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useServices } from '../state/services';
import { ActionTile } from '../ui/ActionTile';

interface ShareActionProps {
  /** Null lines are left out. */
  lines: (string | null)[];
  point: LatLon;
  url: string | null;
}

/** Shares a record as plain text that is useful without the app. */
export function ShareAction({ lines, point, url }: ShareActionProps): ReactNode {
  const { system } = useServices();
  const text = [...lines, formatCoordinate(point, 'decimal'), url]
    .filter((line) => line !== null)
    .join('\n');
  return <ActionTile icon={Share} label="Share" onPress={() => void system.shareText(text)} />;
}
