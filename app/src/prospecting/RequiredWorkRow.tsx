import type { ReactNode } from 'react';
import type { Claim } from '@mining-claims/core/claims/claim';

/** The claim sheet's 'Work required' ValueRow, which opens the claim's work record. */
export const RequiredWorkRow: (props: { claim: Claim }) => ReactNode = () => null;
