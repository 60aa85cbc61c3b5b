import { ClaimPanel } from '../claims/ClaimPanel';
import { MeasurePanel, type MeasureParams } from '../field-tools/MeasurePanel';
import { LayersPanel } from '../layers/LayersPanel';
import type { PanelDefinitions } from '../navigation/definitions';
import { FeaturePanel, type FeaturePanelParams } from '../records/FeaturePanel';
import { ChoicePanel, type ChoicePanelParams } from './ChoicePanel';

export type MapPanelParams = {
  Claim: { tenureId: string };
  Feature: FeaturePanelParams;
  Choice: ChoicePanelParams;
  Layers: undefined;
  Measure: MeasureParams;
};

export const mapPanels: PanelDefinitions<MapPanelParams> = {
  Claim: { component: ClaimPanel },
  Feature: { component: FeaturePanel },
  Choice: { component: ChoicePanel },
  Layers: { component: LayersPanel },
  Measure: { component: MeasurePanel, isTool: true },
};
