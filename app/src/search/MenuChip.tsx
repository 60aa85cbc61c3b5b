import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';

interface MenuChipProps {
  /** Shown while `value` is undefined. */
  label: string;
  value?: string;
  onPress(): void;
}

/** A filter chip that opens a picker. */
export function MenuChip({ label, value, onPress }: MenuChipProps): ReactNode {
  const chevron = <Icon icon={ChevronDown} size={15} color={value ? 'onPrimary' : 'text'} />;
  return (
    <Chip
      label={value ?? label}
      isSelected={value !== undefined}
      trailing={chevron}
      onPress={onPress}
    />
  );
}
