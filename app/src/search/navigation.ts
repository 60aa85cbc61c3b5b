import type { LatLon } from '@mining-claims/core/geometry/types';
import type { PanelDefinitions } from '../navigation/definitions';
import { HolderPanel } from './holder/HolderPanel';
import { WhatIsHerePanel } from './what-is-here/WhatIsHerePanel';

export type SearchPanelParams = {
  /** `name` is that of the searched place or cell at `point`. */
  WhatIsHere: { point: LatLon; name?: string };
  Holder: { holderName: string };
};

export const searchPanels: PanelDefinitions<SearchPanelParams> = {
  WhatIsHere: { component: WhatIsHerePanel },
  Holder: { component: HolderPanel },
};
