import { formatCount } from '@mining-claims/core/text/format-number';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useIsOnline } from '../state/services';
import { Notice } from '../ui/Notice';
import { hasRefreshFailedAtom } from './account-actions';
import { entitlementAtom, offlineHoursLeftAtom } from './entitlement';
import { isSessionExpiredAtom } from './session';

const WARNING_HOURS = 24;

/** The expired-session prompt, or the state of Pro while the server cannot confirm it, or null. */
export function AccountNotice(): ReactNode {
  const navigation = useNavigation();
  const isSessionExpired = useAtomValue(isSessionExpiredAtom);
  const entitlement = useAtomValue(entitlementAtom);
  const hoursLeft = useAtomValue(offlineHoursLeftAtom);
  const hasRefreshFailed = useAtomValue(hasRefreshFailedAtom);
  const isOnline = useIsOnline();

  if (isSessionExpired) {
    return (
      <Notice
        icon={KeyRound}
        message="Sign in again to sync. Your notes are safe on this phone."
        action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
      />
    );
  }
  if (isOnline && !hasRefreshFailed) return null;
  if (entitlement === 'unverified') {
    return (
      <Notice
        icon={Lock}
        message="Pro tools are locked until you connect. Your packs and notes still work."
      />
    );
  }
  if (hoursLeft === null || hoursLeft > WARNING_HOURS) return null;
  return (
    <Notice
      icon={Hourglass}
      message={`Connect within ${formatCount(hoursLeft, 'hour')} to keep your Pro tools. Packs and notes keep working.`}
    />
  );
}
