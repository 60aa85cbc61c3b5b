import { useNavigation } from '@react-navigation/native';
import { useIsPro } from './entitlement';
import type { ProFeature } from './pro-features';

/** Returns a function that runs `action` now for a Pro user, or else after a purchase on the Paywall. */
export function useProGate(): (feature: ProFeature, action: () => void) => void {
  const isPro = useIsPro();
  const navigation = useNavigation();
  return (feature, action) => (isPro ? action() : navigation.navigate('Paywall', { feature }));
}
