import { alertPanels } from '../alerts/navigation';
import { mapPanels } from '../map/navigation';
import { offlinePanels } from '../offline/navigation';
import { prospectingPanels } from '../prospecting/navigation';
import { savedItemPanels } from '../saved-items/navigation';
import { searchPanels } from '../search/navigation';
import type { PanelDefinitions } from './definitions';
import type { PanelParams } from './params';

export const PANELS: PanelDefinitions<PanelParams> = {
  ...alertPanels,
  ...mapPanels,
  ...offlinePanels,
  ...prospectingPanels,
  ...savedItemPanels,
  ...searchPanels,
};
