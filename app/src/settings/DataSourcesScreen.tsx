import { listLayers } from '@mining-claims/core/layers/catalog';
import type { Licence } from '@mining-claims/core/layers/layer-definition';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import Database from 'lucide-react-native/icons/database';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactNode } from 'react';
import { useProvince } from '../state/province';
import { useServices } from '../state/services';
import { Section } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';

interface DataSource {
  publisher: string;
  licence: Licence;
  contentNames: string[];
}

/** Data that the app uses outside the layer catalog. */
const BASE_MAP_SOURCES: DataSource[] = [
  {
    publisher: 'Mapbox and OpenStreetMap',
    contentNames: ['Streets and satellite base maps'],
    licence: {
      name: 'Mapbox data sources',
      url: 'https://www.mapbox.com/about/maps',
      attribution: '© Mapbox, © OpenStreetMap contributors',
    },
  },
  {
    publisher: 'GeoNames',
    contentNames: ['Town names in search'],
    licence: {
      name: 'Creative Commons Attribution 4.0',
      url: 'https://creativecommons.org/licenses/by/4.0/',
      attribution: 'Contains data from geonames.org.',
    },
  },
  {
    publisher: 'Natural Earth',
    contentNames: ['Coastlines and borders of the offline base map'],
    licence: { name: 'Public domain', url: null, attribution: 'Made with Natural Earth.' },
  },
];

const PROVINCE_OPTIONS = Object.values(PROVINCES).map(({ code, name }) => ({
  value: code,
  label: name,
}));

/** Groups the province's layers by publisher and licence. */
function listLayerSources(province: ProvinceCode): DataSource[] {
  const sourcesByKey = new Map<string, DataSource>();
  for (const { name, publisher, licence } of listLayers(province)) {
    const key = `${publisher}/${licence.name}`;
    const source = sourcesByKey.get(key) ?? { publisher, licence, contentNames: [] };
    source.contentNames.push(name);
    sourcesByKey.set(key, source);
  }
  return [...sourcesByKey.values()];
}

function DataSourceSection({ publisher, licence, contentNames }: DataSource): ReactNode {
  const { system } = useServices();
  const { url } = licence;
  return (
    <Section>
      <ListRow icon={Database} title={publisher} subtitle={contentNames.join(' · ')} />
      <ListRow
        icon={ScrollText}
        tone="neutral"
        title={licence.name}
        subtitle={licence.attribution}
        trailing={url && <Icon icon={ExternalLink} size={18} color="primary" />}
        onPress={url ? () => void system.openUrl(url) : undefined}
      />
    </Section>
  );
}

export function DataSourcesScreen(): ReactNode {
  const [province, setProvince] = useState(useProvince().code);
  return (
    <Screen title="Data sources">
      <SegmentedControl
        label="Province"
        options={PROVINCE_OPTIONS}
        value={province}
        onChange={setProvince}
      />
      {[...listLayerSources(province), ...BASE_MAP_SOURCES].map((source) => (
        <DataSourceSection key={`${source.publisher}/${source.licence.name}`} {...source} />
      ))}
    </Screen>
  );
}
