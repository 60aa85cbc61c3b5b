import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StateView } from '../ui/StateView';
import { entitlementAtom } from './entitlement';
import { PRO_FEATURES, type ProFeature } from './pro-features';
import { UnverifiedProState } from './UnverifiedProState';

interface ProLockProps {
  feature: ProFeature;
  children: ReactNode;
}

/** Renders `children` for a Pro user, or else what `feature` gives and the way to the Paywall. */
export function ProLock({ feature, children }: ProLockProps): ReactNode {
  const navigation = useNavigation();
  const entitlement = useAtomValue(entitlementAtom);
  if (entitlement === 'pro') return children;
  if (entitlement === 'unverified') return <UnverifiedProState />;
  const { icon, title, description } = PRO_FEATURES[feature];
  return (
    <StateView
      icon={icon}
      tone="warning"
      title={title}
      message={description}
      action={{ label: 'See Pro', onPress: () => navigation.navigate('Paywall', { feature }) }}
    />
  );
}
