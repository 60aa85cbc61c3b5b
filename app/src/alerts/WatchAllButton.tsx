import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { formatCount } from '@mining-claims/core/text/format-number';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';
import { useClaimWatchToggle } from './watches/use-claim-watch-toggle';
import { useWatches } from './watches/use-watches';

interface WatchAllButtonProps {
  province: ProvinceCode;
  holderName: string;
  /** The titles that the holder has now. */
  titleCount: number;
}

/** On the list of a holder's claims. It is offered again when the holder has staked more. */
export function WatchAllButton({
  province,
  holderName,
  titleCount,
}: WatchAllButtonProps): ReactNode {
  const watchedCount =
    useWatches().data?.claims.filter(
      (watch) =>
        watch.province === province &&
        watch.removedAt === null &&
        watch.holderNames.includes(holderName),
    ).length ?? 0;
  const { isBusy, startWatching, stopWatching } = useClaimWatchToggle(
    `/claim-watches/${province}?holderName=${encodeURIComponent(holderName)}`,
    'this holder’s claims',
  );
  return (
    <Column gap="sm">
      {watchedCount < titleCount && (
        <Button icon={Bell} label="Watch all" isBusy={isBusy} onPress={startWatching} />
      )}
      {watchedCount > 0 && (
        <Notice
          tone="primary"
          icon={Bell}
          message={`You watch ${formatCount(watchedCount, 'claim')} of this holder.`}
          action={{ label: 'Stop watching', onPress: stopWatching }}
        />
      )}
    </Column>
  );
}
