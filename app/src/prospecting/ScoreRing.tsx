import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';

/** The ring grows with its text, up to this factor. */
const MAX_FONT_SCALE = 1.2;

interface ScoreRingProps {
  /** From 0 to 100. */
  score: number;
  isCompact?: boolean;
}

export function ScoreRing({ score, isCompact }: ScoreRingProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [baseSize, strokeWidth] = isCompact ? [48, 4] : [120, 11];
  const size = baseSize * Math.min(fontScale, MAX_FONT_SCALE);
  const centre = size / 2;
  const radius = centre - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: centre, cy: centre, r: radius, strokeWidth, fill: 'none' };
  return (
    <View
      accessible
      role="img"
      aria-label={`Score ${score} of 100`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.arcs}>
        <Circle {...circle} stroke={colors.border} />
        {score > 0 && (
          <Circle
            {...circle}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[(circumference * score) / 100, circumference]}
          />
        )}
      </Svg>
      <Text
        weight="bold"
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={!isCompact && styles.score}
      >
        {score}
      </Text>
      {!isCompact && (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          of 100
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at three o'clock.
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  score: { fontSize: 38, lineHeight: 42, letterSpacing: -1 },
});
