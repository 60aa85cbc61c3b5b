import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { ScreenDefinitions, PanelDefinitions } from '../navigation/definitions';

export type AlertScreenParams = {
  StakingHistory: { province: ProvinceCode } & ({ tenureId: string } | { cellKey: number });
};

export const alertScreens: ScreenDefinitions<AlertScreenParams> = {
  StakingHistory: { component: () => null },
};

export type AlertPanelParams = {
  NewAreaWatch: undefined;
};

export const alertPanels: PanelDefinitions<AlertPanelParams> = {
  NewAreaWatch: { component: () => null },
};
