import type { LatLon } from '@mining-claims/core/geometry/types';
import type { PanelDefinitions } from '../navigation/definitions';

export type SearchPanelParams = {
  WhatIsHere: { point: LatLon };
  Holder: { holderName: string };
};

export const searchPanels: PanelDefinitions<SearchPanelParams> = {
  WhatIsHere: { component: () => null },
  Holder: { component: () => null },
};
