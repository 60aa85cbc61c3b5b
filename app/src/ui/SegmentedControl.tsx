import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { createUseStyles, SPACING, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="caption"
                weight="semibold"
                align="center"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: 14, backgroundColor: colors.surfaceMuted },
  target: { flex: 1, minHeight: TOUCH_TARGET, padding: SPACING.xs },
  segment: { flex: 1, paddingHorizontal: 2, justifyContent: 'center', borderRadius: 10 },
  selected: {
    backgroundColor: colors.surface,
    boxShadow: '0 1px 3px rgba(10, 16, 13, 0.16), 0 0 0 1px rgba(255, 255, 255, 0.24)',
  },
  label: { fontSize: 14 },
}));
