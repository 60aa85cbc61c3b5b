import type { PanelDefinitions, ScreenDefinitions } from '../navigation/definitions';
import { AlertHistoryScreen } from './AlertHistoryScreen';
import { AreaWatchPanel } from './areas/AreaWatchPanel';
import { NewAreaWatchPanel, type NewAreaWatchParams } from './areas/NewAreaWatchPanel';
import { StakingHistoryScreen, type HistorySubject } from './history/StakingHistoryScreen';
import { LapsedGroundPanel, type LapsedGroundParams } from './ledger/LapsedGroundPanel';
import { LedgerScreen } from './ledger/LedgerScreen';
import { ClaimGroupPanel, type ClaimGroupParams } from './lists/ClaimGroupPanel';
import { WatchedClaimsScreen } from './watches/WatchedClaimsScreen';

export type AlertScreenParams = {
  StakingHistory: HistorySubject;
  WatchedClaims: undefined;
  AlertHistory: undefined;
  /** Every area's entries, unless `areaWatchId` is given. */
  Ledger: { areaWatchId?: string };
};

export const alertScreens: ScreenDefinitions<AlertScreenParams> = {
  StakingHistory: { component: StakingHistoryScreen },
  WatchedClaims: { component: WatchedClaimsScreen },
  AlertHistory: { component: AlertHistoryScreen },
  Ledger: { component: LedgerScreen },
};

export type AlertPanelParams = {
  NewAreaWatch: NewAreaWatchParams;
  AreaWatch: { areaWatchId: string };
  LapsedGround: LapsedGroundParams;
  ClaimGroup: ClaimGroupParams;
};

export const alertPanels: PanelDefinitions<AlertPanelParams> = {
  NewAreaWatch: { component: NewAreaWatchPanel, isTool: true },
  AreaWatch: { component: AreaWatchPanel },
  LapsedGround: { component: LapsedGroundPanel },
  ClaimGroup: { component: ClaimGroupPanel },
};
