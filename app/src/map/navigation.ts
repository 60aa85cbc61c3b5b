import type { PanelDefinitions } from '../navigation/definitions';

export type MapPanelParams = {
  Claim: { tenureId: string };
  Feature: { layerId: string; featureId: string };
};

export const mapPanels: PanelDefinitions<MapPanelParams> = {
  Claim: { component: () => null },
  Feature: { component: () => null },
};
