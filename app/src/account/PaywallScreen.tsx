import type { PlanId } from '@mining-claims/core/billing/subscription';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Gem from 'lucide-react-native/icons/gem';
import { useEffect, useState, type ReactNode } from 'react';
import useSWR from 'swr';
import { NetworkError } from '../api/api-client';
import { useServices } from '../state/services';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Footnote, Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { SkeletonList } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { CheckoutFooter } from './CheckoutFooter';
import { entitlementAtom } from './entitlement';
import { HeroScreen } from './HeroScreen';
import { LegalLinks } from './LegalLinks';
import { PlanPicker } from './PlanPicker';
import { PRO_FEATURES, type ProFeature, type ProFeatureDescription } from './pro-features';
import { loadPlans, STORE_NAMES } from './purchases';
import { UnverifiedProState } from './UnverifiedProState';
import { useCheckout } from './use-checkout';
import { gatedActionAtom } from './use-pro-gate';

export type PaywallParams = { feature?: ProFeature } | undefined;

const GENERAL_DESCRIPTION: ProFeatureDescription = {
  icon: Gem,
  title: 'Get to good ground first',
  description: 'Alerts, targets, offline maps and every layer.',
};

const LISTED_FEATURES: ProFeature[] = [
  'open-ground',
  'claim-watch',
  'offline',
  'targets',
  'layers',
  'calculator',
  'work-tracker',
  'unlimited-saves',
];

function PlansUnavailableNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}): ReactNode {
  const action = { label: 'Retry', onPress: onRetry };
  return error instanceof NetworkError ? (
    <Notice
      icon={CloudOff}
      title="No connection"
      message="Check your signal to see the plans."
      action={action}
    />
  ) : (
    <Notice
      title="Plans aren’t available right now"
      message="Try again in a few minutes."
      action={action}
    />
  );
}

function ProOffer({ feature }: { feature: ProFeature | undefined }): ReactNode {
  const store = useStore();
  const navigation = useNavigation();
  const { purchaseGateway, system } = useServices();
  const checkout = useCheckout();
  const plansQuery = useSWR('plans', () => loadPlans(store));
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>();
  const plans = plansQuery.data ?? [];
  const plan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const { icon, title, description } = feature ? PRO_FEATURES[feature] : GENERAL_DESCRIPTION;

  function selectPlan(planId: PlanId): void {
    system.playSelectionHaptic();
    setSelectedPlanId(planId);
  }

  return (
    <HeroScreen
      badge={<Badge tone="warning" icon={icon} label="Mining Claims Map Pro" />}
      title={title}
      subtitle={description}
      onClose={navigation.goBack}
      footer={<CheckoutFooter plan={plan} checkout={checkout} />}
    >
      <Column gap="xs">
        {plan && <PlanPicker plans={plans} selectedPlanId={plan.id} onSelect={selectPlan} />}
        {!plan && plansQuery.isValidating && <SkeletonList rowCount={2} />}
        {!plan && !plansQuery.isValidating && (
          <PlansUnavailableNotice
            error={plansQuery.error}
            onRetry={() => void plansQuery.mutate()}
          />
        )}
        <Button
          variant="plain"
          label="Restore purchases"
          isBusy={checkout.runningTask?.kind === 'restore'}
          isDisabled={checkout.runningTask !== null}
          onPress={() => checkout.startTask({ kind: 'restore' })}
        />
      </Column>
      <Section title={feature ? 'Also in Pro' : 'In Pro'}>
        {LISTED_FEATURES.filter((listedFeature) => listedFeature !== feature).map(
          (listedFeature) => {
            const { description: subtitle, ...row } = PRO_FEATURES[listedFeature];
            return <ListRow key={listedFeature} {...row} subtitle={subtitle} />;
          },
        )}
      </Section>
      <Column>
        <Footnote>
          You pay through {STORE_NAMES[purchaseGateway.store]}. The subscription renews
          automatically unless you cancel it there at least 24 hours before the period ends.
        </Footnote>
        <LegalLinks />
      </Column>
    </HeroScreen>
  );
}

/** Closes as soon as the user is Pro, by whatever means, and then runs the action that was gated. */
export function PaywallScreen({ route }: { route: { params: PaywallParams } }): ReactNode {
  const store = useStore();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const entitlement = useAtomValue(entitlementAtom);
  const [gatedAction] = useState(() => store.get(gatedActionAtom));

  useEffect(() => store.set(gatedActionAtom, null), [store]);

  useEffect(() => {
    if (entitlement !== 'pro' || !isFocused) return;
    navigation.goBack();
    gatedAction?.run();
  }, [entitlement, isFocused, navigation, gatedAction]);

  if (entitlement === 'unverified') {
    return (
      <Screen variant="modal" title="Pro">
        <UnverifiedProState />
      </Screen>
    );
  }
  return <ProOffer feature={route.params?.feature} />;
}
