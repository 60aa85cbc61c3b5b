import { formatCoordinate } from '@mining-claims/core/coordinates/format-coordinate';
import { findLayer } from '@mining-claims/core/layers/catalog';
import { PLACE_NAMES_LAYER_ID } from '@mining-claims/core/search/search-layers';
import type { SearchResult } from '@mining-claims/core/search/search-request';
import Building from 'lucide-react-native/icons/building-2';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Grid from 'lucide-react-native/icons/grid-3x3';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import UserRound from 'lucide-react-native/icons/user-round';
import Droplets from 'lucide-react-native/icons/droplets';
import type { ReactNode } from 'react';
import { LayerSymbol } from '../layers/LayerSymbol';
import { useProvince } from '../state/province';
import type { IconComponent } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { CourseLabel } from './CourseLabel';
import { TitleRow } from './TitleRow';

/** By a result's kind, or by the category of a place. */
const ICONS: Record<string, IconComponent> = {
  holder: UserRound,
  cell: Grid,
  coordinate: Crosshair,
  settlement: Building,
  water: Droplets,
  terrain: Mountain,
};

export function SearchResultRow({
  result,
  onPress,
}: {
  result: SearchResult;
  onPress(): void;
}): ReactNode {
  const { code } = useProvince();
  const { kind, layerId, name, detail, category, title, course } = result;
  const trailing = course ? <CourseLabel {...course} /> : undefined;
  if (title)
    return (
      <TitleRow title={title} name={name} detail={detail} trailing={trailing} onPress={onPress} />
    );

  const layer = layerId !== null && layerId !== PLACE_NAMES_LAYER_ID && findLayer(code, layerId);
  return (
    <ListRow
      title={name}
      subtitle={kind === 'coordinate' ? `${detail} · ${formatCoordinate(result, 'utm')}` : detail}
      icon={ICONS[category ?? kind] ?? MapPin}
      leading={layer ? <LayerSymbol layer={layer} category={category ?? undefined} /> : undefined}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
