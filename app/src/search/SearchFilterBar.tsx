import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '@mining-claims/core/search/search-request';
import { formatDistance } from '@mining-claims/core/text/format-measure';
import { useAtomValue } from 'jotai';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactNode } from 'react';
import { useIsPro } from '../account/entitlement';
import { useProGate } from '../account/use-pro-gate';
import { unitsAtom } from '../settings/preferences';
import { useServices } from '../state/services';
import { ProBadge } from '../ui/Badge';
import { Chip, ChipRow } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { Slider } from '../ui/Slider';
import { Column } from '../ui/Stack';
import { CommodityFilterSheet, LayerFilterSheet } from './FilterSheets';
import { MenuChip } from './MenuChip';
import type { NearMe } from './use-near-me';

export interface SearchFilters {
  layer?: LayerDefinition;
  commodity?: string;
  radiusKm: number;
}

interface SearchFilterBarProps {
  filters: SearchFilters;
  nearMe: NearMe;
  onChange(change: Partial<SearchFilters>): void;
}

function LocationNotice({ nearMe }: { nearMe: NearMe }): ReactNode {
  const { system } = useServices();
  switch (nearMe.state.status) {
    case 'denied':
      return (
        <Notice
          icon={MapPinOff}
          title="Location is off"
          message="Near me uses your position to find what’s around you."
          action={{ label: 'Open settings', onPress: () => void system.openAppSettings() }}
        />
      );
    case 'no-fix':
      return (
        <Notice
          icon={MapPinOff}
          title="Can’t find your position"
          message="Check that the phone’s location is on, and move to open sky."
          action={{ label: 'Try again', onPress: () => void nearMe.locateAgain() }}
        />
      );
    case 'locating':
      return <Notice tone="info" icon={Navigation} message="Finding your position…" />;
    default:
      return null;
  }
}

export function SearchFilterBar({ filters, nearMe, onChange }: SearchFilterBarProps): ReactNode {
  const isPro = useIsPro();
  const runWithPro = useProGate();
  const units = useAtomValue(unitsAtom);
  const [openSheet, setOpenSheet] = useState<'layer' | 'commodity' | null>(null);
  const { layer, commodity, radiusKm } = filters;
  const { status } = nearMe.state;
  const closeSheet = (): void => setOpenSheet(null);

  function selectLayer(newLayer: LayerDefinition | undefined): void {
    closeSheet();
    const applyLayer = (): void => onChange({ layer: newLayer });
    if (newLayer?.isPro) runWithPro('layers', applyLayer);
    else applyLayer();
  }

  function selectCommodity(newCommodity: string | undefined): void {
    closeSheet();
    onChange({ commodity: newCommodity });
  }

  return (
    <Column>
      <ChipRow>
        <Chip
          label="Near me"
          icon={Navigation}
          isSelected={status !== 'off'}
          trailing={!isPro && <ProBadge />}
          onPress={nearMe.toggle}
        />
        <MenuChip label="Layer" value={layer?.name} onPress={() => setOpenSheet('layer')} />
        <MenuChip label="Commodity" value={commodity} onPress={() => setOpenSheet('commodity')} />
      </ChipRow>
      {status !== 'off' && (
        <Slider
          label="Within"
          accessibleName="Radius"
          value={radiusKm}
          valueText={units === 'metric' ? `${radiusKm} km` : formatDistance(radiusKm * 1000, units)}
          min={MIN_RADIUS_KM}
          max={MAX_RADIUS_KM}
          step={1}
          isDisabled={status !== 'located'}
          onChange={(value) => onChange({ radiusKm: value })}
        />
      )}
      <LocationNotice nearMe={nearMe} />
      {openSheet === 'layer' && (
        <LayerFilterSheet value={layer} onSelect={selectLayer} onClose={closeSheet} />
      )}
      {openSheet === 'commodity' && (
        <CommodityFilterSheet value={commodity} onSelect={selectCommodity} onClose={closeSheet} />
      )}
    </Column>
  );
}
