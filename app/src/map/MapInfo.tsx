import { formatCoordinate } from '@mining-claims/core/coordinates/format-coordinate';
import { formatDate } from '@mining-claims/core/time/calendar-date';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { gpsPositionAtom } from '../field-tools/use-gps';
import { describeUpdateDay } from '../layers/describe-update';
import { coordinateFormatAtom, unitsAtom } from '../settings/preferences';
import { useProvince } from '../state/province';
import { useServices } from '../state/services';
import { useToday } from '../state/use-today';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { createUseStyles, SPACING } from '../ui/theme';
import { useShowToast } from '../ui/Toast';
import { Touchable } from '../ui/Touchable';
import { getMetresPerPoint } from './fit-camera';
import { getScaleBar } from './get-scale-bar';
import { useViewport } from './map-camera';
import type { MapLayers } from './use-map-layers';

function useDataDateText({ layerList, packDate, isServerUnavailable }: MapLayers): string {
  const province = useProvince().code;
  const today = useToday(province);
  if (packDate) return `Claims as of ${formatDate(packDate)}`;
  if (!layerList && !isServerUnavailable) return 'Loading claims…';
  const updatedAt = layerList?.layers.find(({ id }) => id === 'claims')?.updatedAt;
  return updatedAt
    ? `Claims updated ${describeUpdateDay(province, updatedAt, today)}`
    : 'No claims data';
}

/** The scale bar, the data's date, and the position: the user's, or else the map's centre. A tap copies it. */
export function MapInfo({ layers }: { layers: MapLayers }): ReactNode {
  const styles = useStyles();
  const { system } = useServices();
  const showToast = useShowToast();
  const viewport = useViewport();
  const gpsPosition = useAtomValue(gpsPositionAtom);
  const units = useAtomValue(unitsAtom);
  const coordinateFormat = useAtomValue(coordinateFormatAtom);
  const dataDateText = useDataDateText(layers);
  if (!viewport) return null;

  const scaleBar = getScaleBar(getMetresPerPoint(viewport.centre.lat, viewport.zoom), units);
  const positionText = formatCoordinate(gpsPosition ?? viewport.centre, coordinateFormat);
  const positionName = gpsPosition ? 'Your position' : 'Map centre';

  async function copyPosition(): Promise<void> {
    await system.copyText(positionText);
    showToast({ message: `${positionName} copied: ${positionText}` });
  }

  return (
    <Touchable
      aria-label={`Copy ${positionName.toLowerCase()}, ${positionText}. ${dataDateText}`}
      onPress={() => void copyPosition()}
      style={styles.info}
    >
      <Row gap="sm">
        <View style={[styles.scaleBar, { width: scaleBar.width }]} />
        <Text variant="small" maxFontSizeMultiplier={1.4}>
          {scaleBar.label}
        </Text>
      </Row>
      <Text variant="small" isTabular maxFontSizeMultiplier={1.4}>
        {gpsPosition ? 'You' : 'Centre'} {positionText}
      </Text>
      <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {dataDateText}
      </Text>
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  info: {
    gap: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: `${colors.surface}E0`,
  },
  scaleBar: { height: 7, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.text },
}));
