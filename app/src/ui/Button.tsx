import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACING, TOUCH_TARGET, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';

const BUTTON_VARIANTS = {
  primary: { text: 'onPrimary', background: 'primary' },
  secondary: { text: 'primary', background: 'primaryContainer' },
  danger: { text: 'danger', background: 'dangerContainer' },
  plain: { text: 'primary', background: null },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof BUTTON_VARIANTS;
  icon?: IconComponent;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { text, background } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[text]} aria-hidden />
      ) : (
        icon && <Icon icon={icon} color={text} />
      )}
      <Text
        variant="headline"
        color={text}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
  /** Draws a disc behind the icon. */
  isFilled?: boolean;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isFilled,
  color,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.iconButton}
    >
      <View style={[styles.disc, isFilled && { backgroundColor: colors.surfaceMuted }]}>
        <Icon icon={icon} size={isFilled ? 18 : 22} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1, fontSize: 16 },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
