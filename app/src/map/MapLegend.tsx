import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { AreaSwatch } from '../layers/LayerSymbol';
import { CLOSED_TENURE_COLOR } from '../layers/symbol-shapes';
import type { MapContent, MapViewHandle } from '../platform/map-view';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CLAIM_COLORS, createUseStyles, FLOATING_SHADOW, SPACING } from '../ui/theme';

/** An entry with a `styleLayerSuffix` is shown only while such a style layer draws something. */
const ENTRIES: {
  label: string;
  color: string;
  fill: 'solid' | 'hatch';
  styleLayerSuffix?: string;
}[] = [
  { label: 'Active', color: CLAIM_COLORS.active, fill: 'solid' },
  { label: 'Within a year', color: CLAIM_COLORS.expiring_year, fill: 'solid' },
  { label: '90 days', color: CLAIM_COLORS.expiring_90, fill: 'solid' },
  { label: 'Past date', color: CLAIM_COLORS.expired, fill: 'solid', styleLayerSuffix: '-expired' },
  {
    label: 'Application',
    color: CLAIM_COLORS.pending,
    fill: 'solid',
    styleLayerSuffix: '-pending',
  },
  { label: 'Closed', color: CLOSED_TENURE_COLOR, fill: 'hatch', styleLayerSuffix: '-hatch' },
];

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
    async function isEntryInView({ styleLayerSuffix }: (typeof ENTRIES)[number]): Promise<boolean> {
      const layerIds = content.layers
        .map(({ id }) => id)
        .filter((id) => styleLayerSuffix && id.endsWith(styleLayerSuffix));
      if (layerIds.length === 0 || !mapRef.current) return false;
      return (await mapRef.current.queryFeatures([0, 0, width, height], layerIds)).length > 0;
    }
    // A query fails while the style is loading. The next idle event repeats it.
    Promise.all(ENTRIES.map(isEntryInView)).then(setAreEntriesInView, () =>
      setAreEntriesInView([]),
    );
  }, [mapRef, content, idleCount, width, height]);

  return (
    <Row isWrapping style={styles.legend}>
      {ENTRIES.filter((entry, index) => !entry.styleLayerSuffix || areEntriesInView[index]).map(
        ({ label, color, fill }) => (
          <Row key={label} gap="xs">
            <AreaSwatch color={color} fill={fill} size={13} />
            <Text variant="small" maxFontSizeMultiplier={1.5} style={styles.label}>
              {label}
            </Text>
          </Row>
        ),
      )}
    </Row>
  );
}

const useStyles = createUseStyles((colors) => ({
  legend: {
    ...FLOATING_SHADOW,
    alignSelf: 'flex-start',
    columnGap: 10,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: 16,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  label: { fontSize: 12, lineHeight: 16 },
}));
