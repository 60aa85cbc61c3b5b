import type { FactorId } from '@mining-claims/core/assessment/factors';
import Activity from 'lucide-react-native/icons/activity';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gem from 'lucide-react-native/icons/gem';
import Mountain from 'lucide-react-native/icons/mountain';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import type { IconComponent } from '../ui/Icon';

export const FACTOR_ICONS: Record<FactorId, IconComponent> = {
  occurrences: Gem,
  geochemistry: FlaskConical,
  faults: Activity,
  bedrock: Mountain,
  workings: Pickaxe,
};
