import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
  isPrimary?: boolean;
  /** Fills the icon, for a state such as "saved". */
  isActive?: boolean;
  isDisabled?: boolean;
}

/** One of a record's actions. Tiles share a `<Row gap="sm" align="stretch">` equally. */
export function ActionTile({
  icon,
  label,
  onPress,
  isPrimary,
  isActive,
  isDisabled,
}: ActionTileProps): ReactNode {
  const { colors } = useTheme();
  const color = isPrimary ? 'onPrimary' : 'primary';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.tile,
        { backgroundColor: isPrimary ? colors.primary : colors.primaryContainer },
      ]}
    >
      <Icon icon={icon} color={color} isFilled={isActive} />
      <Text
        variant="small"
        weight="semibold"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 60,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: 14,
  },
  label: { maxWidth: '100%' },
});
