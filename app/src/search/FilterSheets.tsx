import { FILTER_COMMODITIES } from '@mining-claims/core/features/commodities';
import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import {
  listSearchableLayers,
  PLACE_NAMES_LAYER_ID,
} from '@mining-claims/core/search/search-layers';
import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsPro } from '../account/entitlement';
import { LayerSymbol } from '../layers/LayerSymbol';
import { useProvince } from '../state/province';
import { ProBadge } from '../ui/Badge';
import { Section } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ModalSheet } from '../ui/ModalSheet';
import { Footnote } from '../ui/Notice';
import { Row } from '../ui/Stack';
import { SPACING } from '../ui/theme';

interface FilterSheetProps<Value> {
  value: Value | undefined;
  /** Receives `undefined` when the user chooses not to filter. */
  onSelect(value: Value | undefined): void;
  onClose(): void;
}

function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  if (!isSelected) return null;
  return (
    <View role="img" aria-label="Selected">
      <Icon icon={Check} color="primary" />
    </View>
  );
}

export function LayerFilterSheet({
  value,
  onSelect,
  onClose,
}: FilterSheetProps<LayerDefinition>): ReactNode {
  const { code } = useProvince();
  const isPro = useIsPro();
  return (
    <ModalSheet title="Search in" onClose={onClose}>
      <Section>
        <ListRow
          title="All layers"
          icon={Layers}
          trailing={<SelectionMark isSelected={!value} />}
          onPress={() => onSelect(undefined)}
        />
        {listSearchableLayers(code).map((layer) => (
          <ListRow
            key={layer.id}
            title={layer.name}
            icon={MapPin}
            leading={layer.id === PLACE_NAMES_LAYER_ID ? undefined : <LayerSymbol layer={layer} />}
            trailing={
              layer.isPro && !isPro ? <ProBadge /> : <SelectionMark isSelected={layer === value} />
            }
            onPress={() => onSelect(layer)}
          />
        ))}
      </Section>
    </ModalSheet>
  );
}

export function CommodityFilterSheet({
  value,
  onSelect,
  onClose,
  footnote,
}: FilterSheetProps<string> & { footnote?: string }): ReactNode {
  return (
    <ModalSheet title="Commodity" onClose={onClose}>
      <Row isWrapping style={{ columnGap: SPACING.sm }}>
        <Chip label="Any commodity" isSelected={!value} onPress={() => onSelect(undefined)} />
        {FILTER_COMMODITIES.map((commodity) => (
          <Chip
            key={commodity}
            label={commodity}
            isSelected={commodity === value}
            onPress={() => onSelect(commodity)}
          />
        ))}
      </Row>
      {footnote && <Footnote>{footnote}</Footnote>}
    </ModalSheet>
  );
}
