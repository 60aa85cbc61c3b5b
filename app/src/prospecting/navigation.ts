import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { TenureRight } from '@mining-claims/core/claims/claim';
import type { ScreenDefinitions, PanelDefinitions } from '../navigation/definitions';

export type ProspectingScreenParams = {
  Assessment: { province: ProvinceCode; tenureId: string };
};

export const prospectingScreens: ScreenDefinitions<ProspectingScreenParams> = {
  Assessment: { component: () => null },
};

export type ProspectingPanelParams = {
  Targets: undefined;
  Calculator: { cellKeys?: number[]; tenureRight?: TenureRight };
};

export const prospectingPanels: PanelDefinitions<ProspectingPanelParams> = {
  Targets: { component: () => null },
  Calculator: { component: () => null },
};
