import type { ScreenDefinitions } from '../navigation/definitions';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { PaywallScreen, type PaywallParams } from './PaywallScreen';
import { SignInScreen, type SignInParams } from './SignInScreen';

export type AccountScreenParams = {
  SignIn: SignInParams;
  Paywall: PaywallParams;
  DeleteAccount: undefined;
};

export const accountScreens: ScreenDefinitions<AccountScreenParams> = {
  SignIn: { component: SignInScreen, isModal: true },
  Paywall: { component: PaywallScreen, isModal: true },
  DeleteAccount: { component: DeleteAccountScreen },
};
