import type { ScreenDefinitions } from '../navigation/definitions';
import { DataSourcesScreen } from './DataSourcesScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsScreenParams = {
  Settings: undefined;
  DataSources: undefined;
};

export const settingsScreens: ScreenDefinitions<SettingsScreenParams> = {
  Settings: { component: SettingsScreen },
  DataSources: { component: DataSourcesScreen },
};
