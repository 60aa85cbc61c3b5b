import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { createUseStyles, RADIUS, SPACING, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconComponent;
  trailing?: ReactNode;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  isDisabled,
  icon,
  trailing,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text variant="caption" weight="semibold" color={color} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
        {trailing}
      </Row>
    </Touchable>
  );
}

/** Chips on one line that scrolls to the edges of a padded screen or sheet. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createUseStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
