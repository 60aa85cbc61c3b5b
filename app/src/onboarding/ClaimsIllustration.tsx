import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';
import { CLAIM_COLORS } from '../ui/theme';

export const ILLUSTRATION_BACKGROUND = '#14211C';

const CLAIM_BLOCKS = [
  { color: CLAIM_COLORS.active, outline: 'M18 72h108v54h-18v36H36v-18H18z' },
  { color: CLAIM_COLORS.expiring_year, outline: 'M126 108h90v18h-18v36h18v18h-108v-54h18z' },
  { color: CLAIM_COLORS.active, outline: 'M252 54h108v54h-18v18h18v36H234V90h18z' },
  { color: CLAIM_COLORS.expiring_90, outline: 'M54 162h54v18h18v72H72v-54H54z' },
  { color: CLAIM_COLORS.active, outline: 'M180 198h72v18h18v54H162v-54h18z' },
  { color: CLAIM_COLORS.expiring_year, outline: 'M306 216h72v54h-90v-36h18z' },
];
const LAKES =
  'M168 48c14-16 40-12 44 4s-6 34-24 32-32-22-20-36zM-8 206c18-14 46-6 46 14s-18 22-26 38-36-38-20-52zM296 176c12-8 34-6 34 6s-16 18-28 16-16-15-6-22z';
const OCCURRENCES = [
  [226, 168],
  [238, 184],
  [218, 192],
  [146, 226],
  [288, 140],
  [96, 262],
];
const HILLS = [
  { x: 70, y: 40 },
  { x: 330, y: 190 },
  { x: 150, y: 330 },
];
const CONTOUR = 'M-30-6c4-20 26-24 40-16s26 10 20 26-18 14-30 20-34-10-30-30z';
const CONTOUR_SCALES = [0.5, 1, 1.5, 2.05, 2.6, 3.2, 3.8];

/** Claim blocks along a fault, as a backdrop for light text. */
export function ClaimsIllustration(): ReactNode {
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox="0 0 390 400"
      preserveAspectRatio="xMidYMin slice"
      aria-hidden
    >
      <Defs>
        <Pattern id="cells" width={18} height={18} patternUnits="userSpaceOnUse">
          <Path d="M18 0H0v18" stroke="#FFFFFF" strokeOpacity={0.18} fill="none" />
        </Pattern>
        <LinearGradient id="fade" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.4} stopColor={ILLUSTRATION_BACKGROUND} stopOpacity={0} />
          <Stop offset={0.72} stopColor={ILLUSTRATION_BACKGROUND} stopOpacity={0.92} />
        </LinearGradient>
      </Defs>
      {HILLS.flatMap(({ x, y }) =>
        CONTOUR_SCALES.map((scale) => (
          <Path
            key={`${x}-${scale}`}
            d={CONTOUR}
            transform={`translate(${x} ${y}) rotate(${x + scale * 7}) scale(${scale})`}
            stroke="#2B3D35"
            strokeWidth={1 / scale}
            fill="none"
          />
        )),
      )}
      <Path d={LAKES} fill="#17384B" />
      {CLAIM_BLOCKS.map(({ color, outline }) => (
        <G key={outline}>
          <Path d={outline} fill={color} fillOpacity={0.36} stroke={color} strokeWidth={1.5} />
          <Path d={outline} fill="url(#cells)" />
        </G>
      ))}
      <Path
        d="M-10 300C120 250 250 190 400 80"
        stroke="#A99BDB"
        strokeDasharray="5 4"
        fill="none"
      />
      {OCCURRENCES.map(([x, y]) => (
        <Path
          key={`${x}-${y}`}
          d={`M${x} ${y}l5.5 5.5-5.5 5.5-5.5-5.5z`}
          fill="#E8B33C"
          stroke={ILLUSTRATION_BACKGROUND}
        />
      ))}
      <Rect width={390} height={400} fill="url(#fade)" />
    </Svg>
  );
}
