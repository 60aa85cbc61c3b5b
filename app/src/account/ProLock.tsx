import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StateView } from '../ui/StateView';
import { useIsPro } from './entitlement';
import type { ProFeature } from './pro-features';
import { useProGate } from './use-pro-gate';

/** Renders `children` for a Pro user, or else what `feature` gives and the way to the Paywall. */
export function ProLock({
  feature,
  children,
}: {
  feature: ProFeature;
  children: ReactNode;
}): ReactNode {
  const runWithPro = useProGate();
  if (useIsPro()) return children;
  return (
    <StateView
      icon={Lock}
      title="Pro"
      message={feature}
      action={{ label: 'See Pro', onPress: () => runWithPro(feature, () => {}) }}
    />
  );
}
