import type { PanelDefinitions, ScreenDefinitions } from '../navigation/definitions';
import { AssessmentScreen, type AssessmentParams } from './assessment/AssessmentScreen';
import { EvidencePanel, type EvidenceParams } from './assessment/EvidencePanel';
import { CalculatorPanel, type CalculatorParams } from './calculator/CalculatorPanel';
import { TargetPanel, type TargetParams } from './targets/TargetPanel';
import { TargetsPanel } from './targets/TargetsPanel';

export type ProspectingScreenParams = {
  Assessment: AssessmentParams;
};

export const prospectingScreens: ScreenDefinitions<ProspectingScreenParams> = {
  Assessment: { component: AssessmentScreen },
};

export type ProspectingPanelParams = {
  Evidence: EvidenceParams;
  Targets: undefined;
  Target: TargetParams;
  Calculator: CalculatorParams;
};

export const prospectingPanels: PanelDefinitions<ProspectingPanelParams> = {
  Evidence: { component: EvidencePanel },
  Targets: { component: TargetsPanel },
  Target: { component: TargetPanel },
  Calculator: { component: CalculatorPanel, isTool: true },
};
