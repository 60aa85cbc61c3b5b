import type { ReactNode } from 'react';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';

/** On the list of a holder's claims. */
export const WatchAllButton: (props: {
  province: ProvinceCode;
  holderName: string;
}) => ReactNode = () => null;
