import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, useTheme, type ColorName, type Tone } from './theme';

/** Import an icon by its own path, as in `lucide-react-native/icons/bell`. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Memoised, because each Lucide icon is about a dozen components. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  isFilled,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Glyph
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      style={{ flexShrink: 0 }}
      aria-hidden
    />
  );
});

interface IconWellProps {
  icon?: IconComponent;
  tone?: Tone;
  size?: number;
  children?: ReactNode;
}

/** A tinted rounded square that holds an icon or `children`, at the start of a row. */
export function IconWell({
  icon,
  tone = 'primary',
  size = 40,
  children,
}: IconWellProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        minWidth: size,
        minHeight: size,
        borderRadius: size * 0.28,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[TONES[tone].background],
      }}
    >
      {icon && <Icon icon={icon} size={size / 2} color={TONES[tone].text} />}
      {children}
    </View>
  );
}
