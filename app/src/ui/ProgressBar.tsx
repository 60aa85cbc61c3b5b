import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, useTheme, type ColorName } from './theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'primary' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted }}
    >
      <View
        style={{
          height: 6,
          width: `${percent}%`,
          borderRadius: RADIUS.pill,
          backgroundColor: colors[color],
        }}
      />
    </View>
  );
}
