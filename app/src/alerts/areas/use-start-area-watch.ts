import { useProGate } from '../../account/use-pro-gate';
import { useMapPanels } from '../../map/map-panels';

/** Returns a function that goes to the map and starts drawing an area. */
export function useStartAreaWatch(): () => void {
  const runWithPro = useProGate();
  const { openPanel } = useMapPanels();
  return () => runWithPro('open-ground', () => openPanel('NewAreaWatch', undefined));
}
