import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { createUseStyles, RADIUS, SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface SelectFieldProps {
  label: string;
  value: string;
  isExpanded: boolean;
  onPress(): void;
}

/** Looks like a `TextField`, and opens a picker. */
export function SelectField({ label, value, isExpanded, onPress }: SelectFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Column style={styles.field}>
      <Text
        aria-hidden
        variant="caption"
        weight="semibold"
        color="textSecondary"
        style={styles.label}
      >
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${value}`}
        aria-expanded={isExpanded}
        style={styles.frame}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <Text style={styles.value}>{value}</Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
      </Touchable>
    </Column>
  );
}

const useStyles = createUseStyles((colors) => ({
  field: { gap: 6 },
  label: { paddingHorizontal: SPACING.xs },
  frame: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  value: { flex: 1, fontSize: 16 },
}));
