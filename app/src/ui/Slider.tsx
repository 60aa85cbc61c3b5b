import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { Row } from './Stack';
import { Text } from './Text';
import { TOUCH_TARGET, useTheme } from './theme';

interface SliderProps {
  label: string;
  /** Replaces `label` for screen readers, where a screen has several sliders. */
  accessibleName?: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
  isDisabled?: boolean;
}

export function Slider({
  label,
  accessibleName = label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
  isDisabled,
}: SliderProps): ReactNode {
  const { colors } = useTheme();
  const tintColor = isDisabled ? colors.outline : colors.primary;
  return (
    <Row gap="md">
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <NativeSlider
        // Only React Native's own components translate `aria-*` props for a phone.
        accessibilityLabel={accessibleName}
        accessibilityValue={{ text: valueText }}
        aria-label={accessibleName}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        disabled={isDisabled}
        onValueChange={onChange}
        minimumTrackTintColor={tintColor}
        maximumTrackTintColor={colors.border}
        thumbTintColor={tintColor}
        style={{ flex: 1, height: TOUCH_TARGET }}
      />
      <Text
        variant="caption"
        color="textSecondary"
        align="right"
        isTabular
        style={{ minWidth: 40 }}
      >
        {valueText}
      </Text>
    </Row>
  );
}
