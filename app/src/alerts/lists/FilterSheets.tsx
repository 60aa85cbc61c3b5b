import { MAX_HOLDER_FILTER_LENGTH } from '@mining-claims/core/alerts/claim-lists';
import type { LatLon } from '@mining-claims/core/geometry/types';
import { useAtomValue, useStore } from 'jotai';
import { useState, type ReactNode } from 'react';
import { viewportAtom } from '../../map/map-camera';
import { unitsAtom } from '../../settings/preferences';
import { useServices } from '../../state/services';
import { Button } from '../../ui/Button';
import { ModalSheet } from '../../ui/ModalSheet';
import { Notice } from '../../ui/Notice';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { formatRadius } from '../format-alert-text';

const RADII_KM = [10, 25, 50, 100];
const ORIGINS = [
  { value: 'position', label: 'From me' },
  { value: 'map', label: 'From map centre' },
] as const;

export interface DistanceFilter {
  origin: (typeof ORIGINS)[number]['value'];
  point: LatLon;
  radiusKm: number;
}

interface FilterSheetProps<Value> {
  value: Value | null;
  /** Receives null when the user removes the filter. */
  onApply(value: Value | null): void;
  onClose(): void;
}

export function DistanceFilterSheet({
  value,
  onApply,
  onClose,
}: FilterSheetProps<DistanceFilter>): ReactNode {
  const store = useStore();
  const { location, system } = useServices();
  const units = useAtomValue(unitsAtom);
  const [origin, setOrigin] = useState(value?.origin ?? 'position');
  const [radiusKm, setRadiusKm] = useState(value?.radiusKm ?? 50);
  const [status, setStatus] = useState<'idle' | 'locating' | 'denied' | 'unavailable'>('idle');

  async function applyFilter(): Promise<void> {
    setStatus('locating');
    if (origin === 'position' && (await location.requestPermission()) !== 'granted')
      return setStatus('denied');
    const point =
      origin === 'map' ? store.get(viewportAtom)?.centre : await location.getCurrentPosition();
    if (!point) return setStatus('unavailable');
    onApply({ origin, point: { lat: point.lat, lon: point.lon }, radiusKm });
  }

  return (
    <ModalSheet title="Distance" onClose={onClose}>
      <SegmentedControl
        label="Measure from"
        options={ORIGINS}
        value={origin}
        onChange={setOrigin}
      />
      <SegmentedControl
        label="Within"
        options={RADII_KM.map((radius) => ({ value: radius, label: formatRadius(radius, units) }))}
        value={radiusKm}
        onChange={setRadiusKm}
      />
      {status === 'denied' && (
        <Notice
          message="Location is off for this app. Allow it, or measure from the map centre."
          action={{ label: 'Open settings', onPress: () => void system.openAppSettings() }}
        />
      )}
      {status === 'unavailable' && (
        <Notice message="Couldn’t find that position. Try again, or measure from the other." />
      )}
      <Column gap="xs">
        <Button
          label="Show claims"
          isBusy={status === 'locating'}
          onPress={() => void applyFilter().catch(() => setStatus('unavailable'))}
        />
        {value && <Button label="Any distance" variant="plain" onPress={() => onApply(null)} />}
      </Column>
    </ModalSheet>
  );
}

export function HolderFilterSheet({
  value,
  onApply,
  onClose,
}: FilterSheetProps<string>): ReactNode {
  const [holder, setHolder] = useState(value ?? '');
  const applyFilter = (): void => onApply(holder.trim() || null);
  return (
    <ModalSheet title="Holder" onClose={onClose}>
      <TextField
        label="Holder’s name"
        hint="Any part of the name."
        value={holder}
        onChangeText={setHolder}
        maxLength={MAX_HOLDER_FILTER_LENGTH}
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={applyFilter}
      />
      <Column gap="xs">
        <Button label="Show claims" onPress={applyFilter} />
        {value && <Button label="Any holder" variant="plain" onPress={() => onApply(null)} />}
      </Column>
    </ModalSheet>
  );
}
