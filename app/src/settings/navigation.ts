import type { ScreenDefinitions } from '../navigation/definitions';

export type SettingsScreenParams = {
  Settings: undefined;
};

export const settingsScreens: ScreenDefinitions<SettingsScreenParams> = {
  Settings: { component: () => null },
};
