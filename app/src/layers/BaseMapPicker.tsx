import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';
import { useIsPro } from '../account/entitlement';
import { useProGate } from '../account/use-pro-gate';
import { ProBadge } from '../ui/Badge';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { createUseStyles, RADIUS, SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { baseMapAtom } from './layer-settings';
import { BASE_MAPS, type BaseMap } from './style/base-style';
import { BASE_COLORS, CONTOUR_COLOR } from './style/colors';

const LAKE_PATH = 'M120 22C100 26 96 44 78 52S70 70 70 70H120z';

const THUMBNAILS: Record<BaseMap, { label: string; drawing: ReactNode }> = {
  streets: {
    label: 'Streets',
    drawing: (
      <>
        <Rect width={120} height={70} fill={BASE_COLORS.light.land} />
        <Path d="M0 70L120 0V70z" fill="#DFE8D2" />
        <Path d={LAKE_PATH} fill={BASE_COLORS.light.water} />
        <Path
          d="M-4 66C30 50 60 30 104 -4M40 44L22 -2"
          stroke="#FFFFFF"
          strokeWidth={5}
          fill="none"
        />
      </>
    ),
  },
  satellite: {
    label: 'Satellite',
    drawing: (
      <>
        <Rect width={120} height={70} fill="#2F4529" />
        <Path d="M0 0H70C60 18 40 16 32 34S8 46 0 52z" fill="#47602F" />
        <Path d="M28 70C34 54 50 52 56 40S76 22 92 20L70 70z" fill="#263A24" />
        <Path d={LAKE_PATH} fill="#16303F" />
      </>
    ),
  },
  terrain: {
    label: 'Terrain',
    drawing: (
      <>
        <Rect width={120} height={70} fill="#EAE4CF" />
        {[8, 18, 29, 41, 54, 68, 84].map((radius) => (
          <Ellipse
            key={radius}
            cx={48 + radius / 8}
            cy={36}
            rx={radius}
            ry={radius * 0.62}
            stroke={CONTOUR_COLOR}
            strokeOpacity={0.6}
            fill="none"
          />
        ))}
      </>
    ),
  },
};

/** Returns the user's base map, or streets when that one needs Pro and Pro has lapsed. */
export function getAllowedBaseMap(baseMap: BaseMap, isPro: boolean): BaseMap {
  return baseMap === 'terrain' && !isPro ? 'streets' : baseMap;
}

export function BaseMapPicker(): ReactNode {
  const styles = useStyles();
  const isPro = useIsPro();
  const runWithPro = useProGate();
  const [chosenBaseMap, setBaseMap] = useAtom(baseMapAtom);
  return (
    <Row gap="xs" align="flex-start" role="radiogroup" aria-label="Base map">
      {BASE_MAPS.map((baseMap) => {
        const { label, drawing } = THUMBNAILS[baseMap];
        const isSelected = baseMap === getAllowedBaseMap(chosenBaseMap, isPro);
        const isLocked = getAllowedBaseMap(baseMap, isPro) !== baseMap;
        const selectBaseMap = (): void => void setBaseMap(baseMap);
        return (
          <Touchable
            key={baseMap}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={isLocked ? () => runWithPro('terrain', selectBaseMap) : selectBaseMap}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={styles.thumbnail}>
                <Svg
                  width="100%"
                  height={64}
                  viewBox="0 0 120 70"
                  preserveAspectRatio="xMidYMid slice"
                  aria-hidden
                >
                  {drawing}
                </Svg>
                {isLocked && (
                  <View style={styles.lock}>
                    <ProBadge />
                  </View>
                )}
              </View>
            </View>
            <Text variant="caption" weight={isSelected ? 'semibold' : 'medium'} align="center">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createUseStyles((colors) => ({
  option: { flex: 1, gap: SPACING.xs },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADIUS.card, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
  lock: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
  thumbnail: { borderRadius: RADIUS.control, overflow: 'hidden' },
}));
