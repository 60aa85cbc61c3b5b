import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AccountScreenParams } from '../account/navigation';
import type { AlertPanelParams, AlertScreenParams } from '../alerts/navigation';
import type { ExportScreenParams } from '../export/navigation';
import type { MapPanelParams } from '../map/navigation';
import type { OfflinePanelParams, OfflineScreenParams } from '../offline/navigation';
import type { ProspectingPanelParams, ProspectingScreenParams } from '../prospecting/navigation';
import type { SavedItemPanelParams, SavedItemScreenParams } from '../saved-items/navigation';
import type { SearchPanelParams } from '../search/navigation';
import type { SettingsScreenParams } from '../settings/navigation';
import type { WorkTrackerScreenParams } from '../work-tracker/navigation';

export type TabParams = {
  Map: undefined;
  Search: { isFocused?: boolean } | undefined;
  Saved: undefined;
  Alerts: undefined;
  Tools: undefined;
};

export type FeatureScreenParams = AccountScreenParams &
  AlertScreenParams &
  ExportScreenParams &
  OfflineScreenParams &
  ProspectingScreenParams &
  SavedItemScreenParams &
  SettingsScreenParams &
  WorkTrackerScreenParams;

export type RootStackParams = FeatureScreenParams & {
  ProvincePicker: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export type PanelParams = AlertPanelParams &
  MapPanelParams &
  OfflinePanelParams &
  ProspectingPanelParams &
  SavedItemPanelParams &
  SearchPanelParams;

declare global {
  // React Navigation reads the types of `useNavigation` from this global interface.
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
