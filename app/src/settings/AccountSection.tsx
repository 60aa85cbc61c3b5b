import type { Entitlement } from '@mining-claims/core/accounts/entitlement';
import type { Account } from '@mining-claims/core/accounts/user';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { getProvinceDate } from '@mining-claims/core/provinces/provinces';
import { formatDate } from '@mining-claims/core/time/calendar-date';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gem from 'lucide-react-native/icons/gem';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { entitlementAtom } from '../account/entitlement';
import { PLAN_LABELS } from '../account/PlanPicker';
import { STORE_NAMES } from '../account/purchases';
import { sessionAtom } from '../account/session';
import { useProvince } from '../state/province';
import { useServices } from '../state/services';
import { Section } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

function describePlan(
  account: Account | null,
  entitlement: Entitlement,
  province: ProvinceCode,
): { title: string; subtitle: string } {
  if (!account?.user.proExpiresAt)
    return { title: 'Get Pro', subtitle: 'Alerts, targets, offline maps and more' };
  const date = formatDate(getProvinceDate(province, new Date(account.user.proExpiresAt)));
  if (entitlement === 'free') return { title: 'Get Pro', subtitle: `Your Pro ended ${date}` };
  const { subscription } = account;
  const title = subscription ? `Pro · ${PLAN_LABELS[subscription.planId].name}` : 'Pro';
  if (entitlement === 'unverified') return { title, subtitle: 'Connect to confirm' };
  return { title, subtitle: `${subscription?.willRenew ? 'Renews' : 'Ends'} ${date}` };
}

export function AccountSection(): ReactNode {
  const navigation = useNavigation();
  const { purchaseGateway } = useServices();
  const province = useProvince().code;
  const session = useAtomValue(sessionAtom);
  const entitlement = useAtomValue(entitlementAtom);
  const subscription = session?.subscription;

  return (
    <Section title="Account">
      {session ? (
        <ListRow
          icon={UserRound}
          title={session.isExpired ? 'Sign-in expired' : 'Signed in'}
          subtitle={session.user.email}
        />
      ) : (
        <ListRow
          icon={UserRound}
          title="Sign in"
          subtitle="Or create a free account"
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      <ListRow
        icon={Gem}
        tone="warning"
        {...describePlan(session, entitlement, province)}
        onPress={entitlement === 'pro' ? undefined : () => navigation.navigate('Paywall')}
      />
      {subscription && (
        <ListRow
          icon={CreditCard}
          tone="neutral"
          title="Manage subscription"
          subtitle={`Change or cancel in ${STORE_NAMES[subscription.store]}`}
          onPress={
            subscription.store === purchaseGateway.store
              ? () => void purchaseGateway.openSubscriptionSettings()
              : undefined
          }
        />
      )}
    </Section>
  );
}
