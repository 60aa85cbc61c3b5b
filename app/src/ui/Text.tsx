import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { FONTS, useTheme, type ColorName } from './theme';

const VARIANTS = {
  largeTitle: { fontSize: 30, lineHeight: 36, letterSpacing: -0.6, fontFamily: FONTS.bold },
  title: { fontSize: 26, lineHeight: 32, letterSpacing: -0.4, fontFamily: FONTS.bold },
  subtitle: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3, fontFamily: FONTS.bold },
  headline: { fontSize: 17, lineHeight: 22, letterSpacing: -0.2, fontFamily: FONTS.semibold },
  body: { fontSize: 15, lineHeight: 21, fontFamily: FONTS.regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONTS.regular },
  small: { fontSize: 11, lineHeight: 14, fontFamily: FONTS.medium },
};

/** Headings grow less than body text, as in the platforms' own type scales. */
const MAX_FONT_SCALES: Record<keyof typeof VARIANTS, number> = {
  largeTitle: 1.4,
  title: 1.4,
  subtitle: 1.7,
  headline: 1.9,
  body: 2,
  caption: 2,
  small: 2,
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof FONTS;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, for money and coordinates. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        VARIANTS[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONTS[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
