import type { ScreenDefinitions, PanelDefinitions } from '../navigation/definitions';
import { LidarAreaPanel } from './LidarAreaPanel';
import { OfflinePacksScreen } from './OfflinePacksScreen';

export type OfflineScreenParams = {
  OfflinePacks: undefined;
};

export const offlineScreens: ScreenDefinitions<OfflineScreenParams> = {
  OfflinePacks: { component: OfflinePacksScreen },
};

export type OfflinePanelParams = {
  LidarArea: undefined;
};

export const offlinePanels: PanelDefinitions<OfflinePanelParams> = {
  LidarArea: { component: LidarAreaPanel, isTool: true },
};
