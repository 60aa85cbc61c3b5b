import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { describeError } from '../api/describe-error';
import { StateView } from '../ui/StateView';
import { useShowToast } from '../ui/Toast';
import { refreshAccount } from './account-actions';
import { isSessionExpiredAtom } from './session';

const SAFE_DATA_MESSAGE = 'Your packs still open, and notes and photos still save on this phone.';

/** For a subscriber whom the server has not confirmed for too long. It offers nothing to buy. */
export function UnverifiedProState(): ReactNode {
  const store = useStore();
  const navigation = useNavigation();
  const showToast = useShowToast();

  if (useAtomValue(isSessionExpiredAtom)) {
    return (
      <StateView
        icon={KeyRound}
        tone="warning"
        title="Sign in to confirm Pro"
        message={`Your sign-in has expired. ${SAFE_DATA_MESSAGE}`}
        action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
      />
    );
  }
  return (
    <StateView
      icon={CloudOff}
      tone="warning"
      title="Connect to confirm Pro"
      message={`Pro tools unlock as soon as you have a signal. ${SAFE_DATA_MESSAGE}`}
      action={{
        label: 'Retry',
        onPress: () =>
          refreshAccount(store).catch((error) => showToast({ message: describeError(error) })),
      }}
    />
  );
}
