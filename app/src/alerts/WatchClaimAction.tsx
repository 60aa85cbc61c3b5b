import type { Claim } from '@mining-claims/core/claims/claim';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { ActionTile } from '../ui/ActionTile';
import { useClaimWatchToggle } from './watches/use-claim-watch-toggle';
import { useWatches } from './watches/use-watches';

/** The claim sheet's primary ActionTile. */
export function WatchClaimAction({ claim }: { claim: Claim }): ReactNode {
  const { province, tenureId } = claim;
  const isWatched = useWatches().data?.claims.some(
    (watch) => watch.province === province && watch.tenureId === tenureId,
  );
  const { isBusy, startWatching, stopWatching } = useClaimWatchToggle(
    `/claim-watches/${province}/${encodeURIComponent(tenureId)}`,
    `claim ${tenureId}`,
  );
  return (
    <ActionTile
      icon={Bell}
      label={isWatched ? 'Watching' : 'Watch'}
      isPrimary
      isActive={isWatched}
      isDisabled={isBusy || (!isWatched && !claim.isHeld)}
      onPress={isWatched ? stopWatching : startWatching}
    />
  );
}
