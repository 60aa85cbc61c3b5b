import {
  FACTOR_IDS,
  listFactorLayerIds,
  type FactorId,
} from '@mining-claims/core/assessment/factors';
import { useMemo } from 'react';
import { useForcedLayers } from '../map/map-overlays';
import { useProvince } from '../state/province';

/** Shows the layers of one factor. Null shows every factor but bedrock, whose fill would compete with the others. */
export function useFactorLayers(factorId: FactorId | null): void {
  const { code } = useProvince();
  useForcedLayers(
    useMemo(() => {
      const factorIds = factorId ? [factorId] : FACTOR_IDS.filter((id) => id !== 'bedrock');
      return factorIds.flatMap((id) => listFactorLayerIds(code, id));
    }, [code, factorId]),
  );
}
