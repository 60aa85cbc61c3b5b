import { useState, type ReactNode } from 'react';
import { Section } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ModalSheet } from '../ui/ModalSheet';
import { Text } from '../ui/Text';
import { createUseStyles, SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import type { MapLayers } from './use-map-layers';

/** Names the publisher of the claims on the map. A tap shows the full credits of every drawn layer. */
export function MapAttribution({ layers }: { layers: MapLayers }): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const licences = new Map(
    layers.drawnLayers.map(({ layer }) => [layer.licence.attribution, layer.licence.name]),
  );
  const dataLabel = layers.layerList?.dataLabel;
  const publisher = layers.drawnLayers.find(({ layer }) => layer.symbol.kind !== 'grid')?.layer
    .publisher;
  if (!publisher) return null;
  return (
    <>
      <Touchable
        aria-label="Data credits"
        hitSlop={SPACING.lg}
        onPress={() => setIsOpen(true)}
        style={[styles.credit, dataLabel ? styles.labelled : null]}
      >
        <Text
          variant="small"
          weight={dataLabel ? 'bold' : 'medium'}
          color={dataLabel ? 'warning' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {dataLabel ?? `© ${publisher}`}
        </Text>
      </Touchable>
      {isOpen && (
        <ModalSheet title="Data credits" onClose={() => setIsOpen(false)}>
          <Section footer="Coasts and borders of the offline base map: Natural Earth.">
            {[...licences].map(([attribution, name]) => (
              <ListRow key={attribution} title={name} subtitle={attribution} />
            ))}
          </Section>
        </ModalSheet>
      )}
    </>
  );
}

const useStyles = createUseStyles((colors) => ({
  credit: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: `${colors.surface}E0`,
  },
  labelled: { backgroundColor: colors.warningContainer },
}));
