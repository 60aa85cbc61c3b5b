import type { ReactNode } from 'react';
import type { Claim } from '@mining-claims/core/claims/claim';

/** The claim sheet's primary ActionTile. */
export const WatchClaimAction: (props: { claim: Claim }) => ReactNode = () => null;
