import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import Database from 'lucide-react-native/icons/database';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { signOut } from '../account/account-actions';
import { AccountNotice } from '../account/AccountNotice';
import { LegalLinks } from '../account/LegalLinks';
import { useUser } from '../account/session';
import { describeError } from '../api/describe-error';
import { Section } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ConfirmSheet } from '../ui/ModalSheet';
import { Footnote } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Column } from '../ui/Stack';
import { useShowToast } from '../ui/Toast';
import { AccountSection } from './AccountSection';
import { MapPreferencesSection } from './MapPreferencesSection';
import { PermissionsSection } from './PermissionsSection';

export function SettingsScreen(): ReactNode {
  const store = useStore();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const user = useUser();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  function confirmSignOut(): void {
    setIsConfirmingSignOut(false);
    signOut(store).then(
      () => showToast({ message: 'Signed out' }),
      (error) => showToast({ message: describeError(error) }),
    );
  }

  return (
    <Screen title="Settings">
      <AccountNotice />
      <AccountSection />
      <MapPreferencesSection />
      <PermissionsSection />
      <Section>
        <ListRow
          icon={Database}
          tone="neutral"
          title="Data sources and licences"
          onPress={() => navigation.navigate('DataSources')}
        />
      </Section>
      {user && (
        <Section>
          <ListRow
            icon={LogOut}
            tone="neutral"
            title="Sign out"
            onPress={() => setIsConfirmingSignOut(true)}
          />
          <ListRow
            icon={Trash}
            tone="danger"
            title="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Section>
      )}
      <Column>
        <Footnote>Independent of any government. Not legal advice.</Footnote>
        <LegalLinks />
      </Column>
      {isConfirmingSignOut && (
        <ConfirmSheet
          title="Sign out?"
          message="Alerts stop on this phone. Anything that hasn’t synced stays here, hidden, until you sign in again."
          confirmLabel="Sign out"
          onConfirm={confirmSignOut}
          onCancel={() => setIsConfirmingSignOut(false)}
        />
      )}
    </Screen>
  );
}
