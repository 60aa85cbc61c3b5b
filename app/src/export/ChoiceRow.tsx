import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Icon, type IconComponent } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';

interface ChoiceRowProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  isSelected: boolean;
  onSelect(): void;
}

export function ChoiceRow({ isSelected, onSelect, ...rowProps }: ChoiceRowProps): ReactNode {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect()}>
      <ListRow
        {...rowProps}
        tone={isSelected ? 'primary' : 'neutral'}
        trailing={
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            size={22}
            color={isSelected ? 'primary' : 'outline'}
          />
        }
      />
    </Touchable>
  );
}
