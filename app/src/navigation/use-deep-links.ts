import { provinceCodeSchema } from '@mining-claims/core/provinces/province-config';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useMapPanels } from '../map/map-panels';

const CLAIM_LINK_PATTERN = /^[\w-]+:\/\/claims\/(\w\w)\/([\w-]{1,40})\/?$/;

/** Opens the claim of a link such as `miningclaims://claims/ON/612847`, also from a cold start. */
export function useDeepLinks(): void {
  const { openPanel } = useMapPanels();
  useEffect(() => {
    function openLink(url: string | null): void {
      const [, code, tenureId] = CLAIM_LINK_PATTERN.exec(url ?? '') ?? [];
      const province = provinceCodeSchema.safeParse(code?.toUpperCase()).data;
      if (province && tenureId) openPanel('Claim', { tenureId }, province);
    }
    void Linking.getInitialURL().then(openLink);
    const subscription = Linking.addEventListener('url', ({ url }) => openLink(url));
    return () => subscription.remove();
  }, [openPanel]);
}
