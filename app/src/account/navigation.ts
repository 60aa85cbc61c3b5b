import type { ProFeature } from './pro-features';
import type { ScreenDefinitions } from '../navigation/definitions';

export type AccountScreenParams = {
  SignIn: { isOnboarding?: boolean } | undefined;
  Paywall: { feature?: ProFeature } | undefined;
};

export const accountScreens: ScreenDefinitions<AccountScreenParams> = {
  SignIn: { component: () => null },
  Paywall: { component: () => null },
};
