import { findLegendClass, listLegendClasses } from '@mining-claims/core/layers/catalog';
import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { IconWell } from '../ui/Icon';
import { CLAIM_COLORS, useTheme } from '../ui/theme';
import { CONTOUR_COLOR, HEATMAP_RAMP } from './style/colors';
import { buildSymbolPaths, CLOSED_TENURE_COLOR, SYMBOL_SIZE } from './symbol-shapes';

const SQUARE_PATH = 'M3 3H21V21H3z';
const HATCH_LINES_PATH = 'M3 9L9 3M3 15L15 3M3 21L21 3M9 21L21 9M15 21L21 15';
const BANDS = ['M3 3H13L7 21H3z', 'M13 3H19L13 21H7z', 'M19 3H21V21H13z'];

export function AreaSwatch({
  color,
  fill,
  isDashed,
  size = SYMBOL_SIZE,
}: {
  color: string;
  fill: 'solid' | 'tint' | 'hatch' | 'outline';
  isDashed?: boolean;
  size?: number;
}): ReactNode {
  const fillOpacity = { solid: 1, tint: 0.35, hatch: 0.12, outline: 0 }[fill];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={SQUARE_PATH}
        fill={color}
        fillOpacity={fillOpacity}
        stroke={color}
        strokeWidth={1.8}
        strokeLinejoin="round"
        strokeDasharray={isDashed ? '4 2' : undefined}
      />
      {fill === 'hatch' && <Path d={HATCH_LINES_PATH} stroke={color} strokeWidth={1.4} />}
    </Svg>
  );
}

interface LayerSymbolProps {
  layer: LayerDefinition;
  /** Shows one legend class. Without it, the symbol stands for the whole layer. */
  category?: string;
}

/** The symbol as the map draws it. */
export function SymbolGlyph({ layer, category }: LayerSymbolProps): ReactNode {
  const { colors } = useTheme();
  const { symbol } = layer;
  const classes = listLegendClasses(layer);
  const color =
    (category === undefined ? classes[0] : findLegendClass(layer, category))?.color ??
    colors.textSecondary;
  const renderLine = (d: string, stroke: string, strokeWidth = 1.5): ReactNode => (
    <Path d={d} stroke={stroke} strokeWidth={strokeWidth} strokeLinejoin="round" fill="none" />
  );
  const renderSvg = (content: ReactNode): ReactNode => (
    <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE} aria-hidden>
      {content}
    </Svg>
  );

  switch (symbol.kind) {
    case 'tenure':
      return layer.id === 'claims' ? (
        <AreaSwatch color={CLAIM_COLORS.active} fill="tint" />
      ) : (
        <AreaSwatch color={CLOSED_TENURE_COLOR} fill="hatch" />
      );
    case 'area':
      if (symbol.fill !== 'solid' || category !== undefined || classes.length < BANDS.length)
        return <AreaSwatch color={color} fill={symbol.fill} />;
      return renderSvg(
        BANDS.map((d, index) => <Path key={d} d={d} fill={classes[index]?.color} />),
      );
    case 'point':
      return renderSvg(
        buildSymbolPaths(symbol.shape, color).map((path, index) => (
          <Path key={index} {...path} strokeLinecap="round" strokeLinejoin="round" />
        )),
      );
    case 'line':
      return renderSvg(
        <Path
          d="M2 19Q9 16 12 12T22 5"
          stroke={color}
          strokeWidth={2.2}
          strokeDasharray={symbol.isDashed ? '5 3' : undefined}
          fill="none"
        />,
      );
    case 'raster':
      return renderSvg(
        symbol.ramp.map((rampColor, index) => (
          <Rect
            key={index}
            x={3 + (18 * index) / symbol.ramp.length}
            y={3}
            width={18 - (18 * index) / symbol.ramp.length}
            height={18}
            fill={rampColor}
          />
        )),
      );
    case 'heatmap':
      return renderSvg(
        HEATMAP_RAMP.map((rampColor, index) => (
          <Circle key={rampColor} cx={12} cy={12} r={10 - 3 * index} fill={rampColor} />
        )),
      );
    case 'grid':
      return renderSvg(renderLine(`${SQUARE_PATH}M9 3V21M15 3V21M3 9H21M3 15H21`, color));
    case 'contours':
      return renderSvg(
        renderLine(
          'M3 14C3 6 10 3 15 4S23 13 19 18 3 22 3 14zM8 13C8 9 12 8 14 8.5S18 13 15.5 15 8 17 8 13z',
          CONTOUR_COLOR,
        ),
      );
    case 'hillshade':
      return renderSvg(
        <>
          {renderLine('M2 20L10 5L15 14L17 11L22 20z', color)}
          <Path d="M10 5L18 20H11z" fill={color} />
        </>,
      );
    case 'terrain':
      return renderSvg(renderLine('M12 3L21 8V16L12 21L3 16V8zM3 8L12 13L21 8M12 13V21', color));
    case 'labels':
      return renderSvg(
        renderLine(
          'M12 21C7 15 5.5 12.5 5.5 9.5a6.5 6.5 0 0 1 13 0C18.5 12.5 17 15 12 21zM12 7.5a2 2 0 1 0 0.01 0z',
          color,
          1.8,
        ),
      );
  }
}

/** The symbol in a well, for the `leading` of a row. */
export function LayerSymbol(props: LayerSymbolProps): ReactNode {
  return (
    <IconWell tone="neutral">
      <SymbolGlyph {...props} />
    </IconWell>
  );
}
