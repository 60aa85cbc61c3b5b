import { useAtomValue } from 'jotai';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Calculator from 'lucide-react-native/icons/calculator';
import Compass from 'lucide-react-native/icons/compass';
import Layers from 'lucide-react-native/icons/layers';
import Navigation from 'lucide-react-native/icons/navigation';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsPro } from '../account/entitlement';
import { useProGate } from '../account/use-pro-gate';
import type { FollowControl } from '../field-tools/use-follow-mode';
import { useUpdateLayer } from '../layers/layer-settings';
import { useProvince } from '../state/province';
import { ProBadge } from '../ui/Badge';
import { IconButton } from '../ui/Button';
import { Divider, Section } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ModalSheet } from '../ui/ModalSheet';
import { Text } from '../ui/Text';
import { createUseStyles, FLOATING_SHADOW, RADIUS, TOUCH_TARGET } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { isRotatedAtom } from './map-camera';
import { useMapPanels } from './map-panels';

const GPS_LABELS = {
  off: 'Show my position',
  position: 'Turn the map with me',
  heading: 'Keep north up',
};

/** Layers, 3D and the ruler, and a compass while north is not up. */
export function ViewButtons({
  is3d,
  onResetNorth,
}: {
  is3d: boolean;
  onResetNorth(): void;
}): ReactNode {
  const styles = useStyles();
  const province = useProvince().code;
  const { openPanel } = useMapPanels();
  const runWithPro = useProGate();
  const updateLayer = useUpdateLayer();
  const isRotated = useAtomValue(isRotatedAtom);
  return (
    <View style={styles.floating}>
      <IconButton icon={Layers} label="Layers" onPress={() => openPanel('Layers', undefined)} />
      <Divider />
      <Touchable
        role="switch"
        aria-label="3D view"
        aria-checked={is3d}
        onPress={() =>
          runWithPro('terrain', () => updateLayer(province, 'terrain-3d', { isVisible: !is3d }))
        }
        style={[styles.textButton, is3d && styles.active]}
      >
        <Text weight="semibold" color={is3d ? 'primary' : 'text'} maxFontSizeMultiplier={1.3}>
          3D
        </Text>
      </Touchable>
      <Divider />
      <IconButton icon={Ruler} label="Measure" onPress={() => openPanel('Measure', undefined)} />
      {isRotated && (
        <>
          <Divider />
          <IconButton icon={Compass} color="danger" label="Point north" onPress={onResetNorth} />
        </>
      )}
    </View>
  );
}

export function GpsButton({ follow }: { follow: FollowControl }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={GPS_LABELS[follow.mode]}
      onPress={() => void follow.advanceMode()}
      style={[styles.floating, styles.textButton]}
    >
      <Icon
        icon={follow.mode === 'heading' ? Navigation2 : Navigation}
        color="location"
        isFilled={follow.mode !== 'off'}
      />
    </Touchable>
  );
}

export const AddButton = memo(function AddButton(): ReactNode {
  const styles = useStyles();
  const { openPanel } = useMapPanels();
  const runWithPro = useProGate();
  const lock = useIsPro() ? undefined : <ProBadge />;
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function closeMenuAnd(action: () => void): () => void {
    return () => {
      setIsMenuOpen(false);
      action();
    };
  }

  return (
    <>
      <Touchable
        aria-label="Add"
        onPress={() => setIsMenuOpen(true)}
        style={[styles.floating, styles.add]}
      >
        <Icon icon={Plus} size={26} color="onPrimary" />
      </Touchable>
      {isMenuOpen && (
        <ModalSheet title="Add to the map" onClose={() => setIsMenuOpen(false)}>
          <Section>
            <ListRow
              icon={NotebookPen}
              title="New note"
              subtitle="Where you stand, or anywhere"
              onPress={closeMenuAnd(() => openPanel('NewNote', undefined))}
            />
            <ListRow
              icon={BellRing}
              title="Watch an area"
              subtitle="Get an alert when ground lapses"
              trailing={lock}
              onPress={closeMenuAnd(() =>
                runWithPro('open-ground', () => openPanel('NewAreaWatch', undefined)),
              )}
            />
            <ListRow
              icon={Calculator}
              title="Price cells"
              subtitle="Area and fee for new ground"
              trailing={lock}
              onPress={closeMenuAnd(() =>
                runWithPro('calculator', () => openPanel('Calculator', {})),
              )}
            />
          </Section>
        </ModalSheet>
      )}
    </>
  );
});

const useStyles = createUseStyles((colors) => ({
  floating: { ...FLOATING_SHADOW, borderRadius: RADIUS.pill, backgroundColor: colors.surface },
  textButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  active: { backgroundColor: colors.primaryContainer },
  add: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
