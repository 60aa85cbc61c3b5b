import { listLegendClasses } from '@mining-claims/core/layers/catalog';
import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CLAIM_COLORS, SPACING } from '../ui/theme';
import { AreaSwatch, SymbolGlyph } from './LayerSymbol';
import { HEATMAP_RAMP } from './style/colors';
import { CLOSED_TENURE_COLOR } from './symbol-shapes';

const CLAIM_LEGEND = [
  { label: 'Active', color: CLAIM_COLORS.active, fill: 'tint' },
  { label: 'Due within a year', color: CLAIM_COLORS.expiring_year, fill: 'tint' },
  { label: 'Due within 90 days', color: CLAIM_COLORS.expiring_90, fill: 'tint' },
  { label: 'Past its date, still held', color: CLAIM_COLORS.expired, fill: 'tint', isDashed: true },
  { label: 'Application', color: CLAIM_COLORS.pending, fill: 'tint', isDashed: true },
  { label: 'Lease or patent', color: CLOSED_TENURE_COLOR, fill: 'hatch' },
] as const;

function LegendEntry({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row gap="xs" style={styles.entry}>
      {children}
      <Text variant="caption" style={styles.entry}>
        {label}
      </Text>
    </Row>
  );
}

function Ramp({ colors }: { colors: readonly string[] }): ReactNode {
  return (
    <Row gap="sm">
      <Text variant="caption">Low</Text>
      <Row isFlexible style={styles.ramp}>
        {colors.map((color) => (
          <View key={color} style={{ flex: 1, height: 10, backgroundColor: color }} />
        ))}
      </Row>
      <Text variant="caption">High</Text>
    </Row>
  );
}

export function LayerLegend({ layer }: { layer: LayerDefinition }): ReactNode {
  if (layer.symbol.kind === 'raster') return <Ramp colors={layer.symbol.ramp} />;
  if (layer.symbol.kind === 'heatmap') return <Ramp colors={HEATMAP_RAMP} />;
  const entries =
    layer.id === 'claims'
      ? CLAIM_LEGEND.map(({ label, ...swatch }) => (
          <LegendEntry key={label} label={label}>
            <AreaSwatch {...swatch} size={20} />
          </LegendEntry>
        ))
      : listLegendClasses(layer).map(({ category, label }) => (
          <LegendEntry key={category} label={label}>
            <SymbolGlyph layer={layer} category={category} />
          </LegendEntry>
        ));
  return (
    entries.length > 0 && (
      <Row isWrapping style={styles.entries}>
        {entries}
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  entries: { columnGap: SPACING.md, rowGap: SPACING.xs },
  entry: { flexShrink: 1 },
  ramp: { borderRadius: 5, overflow: 'hidden' },
});
