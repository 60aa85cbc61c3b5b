import {
  COORDINATE_FORMATS,
  formatCoordinate,
  type CoordinateFormat,
} from '@mining-claims/core/coordinates/format-coordinate';
import { UNIT_SYSTEMS, type UnitSystem } from '@mining-claims/core/text/format-measure';
import { useAtom, useSetAtom } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ProvinceList } from '../onboarding/ProvinceList';
import { currentProvinceAtom, useProvince } from '../state/province';
import { useServices } from '../state/services';
import { Section } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow, ValueRow } from '../ui/ListRow';
import { ModalSheet } from '../ui/ModalSheet';
import { useShowToast } from '../ui/Toast';
import { Touchable } from '../ui/Touchable';
import { coordinateFormatAtom, unitsAtom } from './preferences';

const UNIT_LABELS: Record<UnitSystem, { title: string; subtitle: string }> = {
  metric: { title: 'Metric', subtitle: 'Metres, kilometres and hectares' },
  imperial: { title: 'Imperial', subtitle: 'Feet, miles and acres' },
};

const FORMAT_NAMES: Record<CoordinateFormat, string> = {
  decimal: 'Decimal degrees',
  'degrees-minutes': 'Degrees and minutes',
  dms: 'Degrees, minutes, seconds',
  utm: 'UTM',
};

const EXAMPLE_POINT = { lat: 48.51, lon: -81.33 };

interface OptionListProps<Value> {
  values: readonly Value[];
  selectedValue: Value;
  describeValue(value: Value): { title: string; subtitle: string };
  onSelect(value: Value): void;
}

function OptionList<Value extends string>({
  values,
  selectedValue,
  describeValue,
  onSelect,
}: OptionListProps<Value>): ReactNode {
  return (
    <View role="radiogroup">
      <Section>
        {values.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => onSelect(value)}
          >
            <ListRow
              {...describeValue(value)}
              trailing={value === selectedValue && <Icon icon={Check} color="primary" />}
            />
          </Touchable>
        ))}
      </Section>
    </View>
  );
}

export function MapPreferencesSection(): ReactNode {
  const { system } = useServices();
  const showToast = useShowToast();
  const province = useProvince();
  const setProvince = useSetAtom(currentProvinceAtom);
  const [units, setUnits] = useAtom(unitsAtom);
  const [format, setFormat] = useAtom(coordinateFormatAtom);
  const [openPicker, setOpenPicker] = useState<'Province' | 'Units' | 'Coordinates' | null>(null);

  function finishSelection(write: Promise<void>): void {
    system.playSelectionHaptic();
    setOpenPicker(null);
    write.catch(() => showToast({ message: 'Couldn’t save that setting. Check your free space.' }));
  }

  return (
    <>
      <Section title="Map">
        <ValueRow
          label="Province"
          value={province.name}
          onPress={() => setOpenPicker('Province')}
        />
        <ValueRow
          label="Units"
          value={UNIT_LABELS[units].title}
          onPress={() => setOpenPicker('Units')}
        />
        <ValueRow
          label="Coordinates"
          value={FORMAT_NAMES[format]}
          onPress={() => setOpenPicker('Coordinates')}
        />
      </Section>
      {openPicker && (
        <ModalSheet title={openPicker} onClose={() => setOpenPicker(null)}>
          {openPicker === 'Province' && (
            <ProvinceList
              selectedCode={province.code}
              onSelect={(code) => finishSelection(setProvince(code))}
            />
          )}
          {openPicker === 'Units' && (
            <OptionList
              values={UNIT_SYSTEMS}
              selectedValue={units}
              describeValue={(value) => UNIT_LABELS[value]}
              onSelect={(value) => finishSelection(setUnits(value))}
            />
          )}
          {openPicker === 'Coordinates' && (
            <OptionList
              values={COORDINATE_FORMATS}
              selectedValue={format}
              describeValue={(value) => ({
                title: FORMAT_NAMES[value],
                subtitle: formatCoordinate(EXAMPLE_POINT, value),
              })}
              onSelect={(value) => finishSelection(setFormat(value))}
            />
          )}
        </ModalSheet>
      )}
    </>
  );
}
