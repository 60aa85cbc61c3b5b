import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../ui/theme';

const CROSSHAIR_PATH = 'M22 3v13M22 28v13M3 22h13M28 22h13M22 22h.01';

/** Marks the centre of the map, which is `useViewport().centre`. */
export function Crosshair(): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
      ]}
    >
      <Svg width={44} height={44} aria-hidden>
        <Path d={CROSSHAIR_PATH} stroke={colors.surface} strokeWidth={5.5} strokeLinecap="round" />
        <Path d={CROSSHAIR_PATH} stroke={colors.text} strokeWidth={2.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
