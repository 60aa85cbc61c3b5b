import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { AreaSwatch } from '../layers/LayerSymbol';
import { CLOSED_TENURE_COLOR } from '../layers/symbol-shapes';
import type { MapContent, MapViewHandle } from '../platform/map-view';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CLAIM_COLORS, createUseStyles, FLOATING_SHADOW, RADIUS, SPACING } from '../ui/theme';

interface LegendEntry {
  label: string;
  color: string;
  fill: 'solid' | 'hatch';
}

/** Shown only while a style layer whose ID ends in `styleLayerSuffix` draws something. */
interface ConditionalEntry extends LegendEntry {
  styleLayerSuffix: string;
}

const EXPIRY_ENTRIES: LegendEntry[] = [
  { label: 'Active', color: CLAIM_COLORS.active, fill: 'solid' },
  { label: 'Within a year', color: CLAIM_COLORS.expiring_year, fill: 'solid' },
  { label: '90 days', color: CLAIM_COLORS.expiring_90, fill: 'solid' },
];

const CONDITIONAL_ENTRIES: ConditionalEntry[] = [
  { label: 'Past date', color: CLAIM_COLORS.expired, fill: 'solid', styleLayerSuffix: '-expired' },
  {
    label: 'Application',
    color: CLAIM_COLORS.pending,
    fill: 'solid',
    styleLayerSuffix: '-pending',
  },
  { label: 'Closed', color: CLOSED_TENURE_COLOR, fill: 'hatch', styleLayerSuffix: '-hatch' },
];

function LegendRow({ entries }: { entries: LegendEntry[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row isWrapping style={styles.row}>
      {entries.map(({ label, color, fill }) => (
        <Row key={label} gap="xs">
          <AreaSwatch color={color} fill={fill} size={12} />
          <Text variant="small" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

interface MapLegendProps {
  mapRef: RefObject<MapViewHandle | null>;
  content: MapContent;
  /** Changes each time the map has finished drawing. */
  idleCount: number;
}

export function MapLegend({ mapRef, content, idleCount }: MapLegendProps): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [areEntriesInView, setAreEntriesInView] = useState<boolean[]>([]);

  useEffect(() => {
    async function isEntryInView({ styleLayerSuffix }: ConditionalEntry): Promise<boolean> {
      const layerIds = content.layers
        .map(({ id }) => id)
        .filter((id) => id.endsWith(styleLayerSuffix));
      if (layerIds.length === 0 || !mapRef.current) return false;
      return (await mapRef.current.queryFeatures([0, 0, width, height], layerIds)).length > 0;
    }
    // A query fails while the style is loading. The next idle event repeats it.
    Promise.all(CONDITIONAL_ENTRIES.map(isEntryInView)).then(setAreEntriesInView, () =>
      setAreEntriesInView([]),
    );
  }, [mapRef, content, idleCount, width, height]);

  const entriesInView = CONDITIONAL_ENTRIES.filter((_entry, index) => areEntriesInView[index]);
  return (
    <Column gap="xs" style={styles.legend}>
      <LegendRow entries={EXPIRY_ENTRIES} />
      {entriesInView.length > 0 && <LegendRow entries={entriesInView} />}
    </Column>
  );
}

const useStyles = createUseStyles((colors) => ({
  legend: {
    ...FLOATING_SHADOW,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  row: { columnGap: SPACING.sm, rowGap: SPACING.xs },
}));
