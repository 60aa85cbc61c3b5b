import type { ScreenDefinitions, PanelDefinitions } from '../navigation/definitions';

export type OfflineScreenParams = {
  OfflinePacks: undefined;
};

export const offlineScreens: ScreenDefinitions<OfflineScreenParams> = {
  OfflinePacks: { component: () => null },
};

export type OfflinePanelParams = {
  LidarArea: undefined;
};

export const offlinePanels: PanelDefinitions<OfflinePanelParams> = {
  LidarArea: { component: () => null },
};
