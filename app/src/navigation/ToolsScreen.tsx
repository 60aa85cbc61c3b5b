import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useIsPro } from '../account/entitlement';
import { useProGate } from '../account/use-pro-gate';
import { useMapPanels } from '../map/map-panels';
import { ProBadge } from '../ui/Badge';
import { Section } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';

export function ToolsScreen(): ReactNode {
  const navigation = useNavigation();
  const { openPanel } = useMapPanels();
  const runWithPro = useProGate();
  const lock = useIsPro() ? undefined : <ProBadge />;

  // Work records and packs stay readable without Pro, so those screens have their own locks.
  return (
    <Screen variant="tab" title="Tools">
      <Section title="Find and stake">
        <ListRow
          icon={Target}
          title="Targets"
          subtitle="Ground where the data agrees"
          trailing={lock}
          onPress={() => runWithPro('targets', () => openPanel('Targets', undefined))}
        />
        <ListRow
          icon={Calculator}
          title="Staking calculator"
          subtitle="Area, fee and cell list"
          trailing={lock}
          onPress={() => runWithPro('calculator', () => openPanel('Calculator', {}))}
        />
      </Section>
      <Section title="Work your ground">
        <ListRow
          icon={ClipboardList}
          title="Work tracker"
          subtitle="Costs, receipts and worksheets"
          trailing={lock}
          onPress={() => navigation.navigate('WorkTracker')}
        />
        <ListRow
          icon={CloudDownload}
          title="Offline packs"
          subtitle="The map with no signal"
          trailing={lock}
          onPress={() => navigation.navigate('OfflinePacks')}
        />
        <ListRow
          icon={Share}
          title="Export"
          subtitle="KML, GPX, GeoJSON or CSV"
          trailing={lock}
          onPress={() => runWithPro('export', () => navigation.navigate('Export'))}
        />
      </Section>
      <Section>
        <ListRow
          icon={Settings}
          tone="neutral"
          title="Settings"
          subtitle="Account, units and data sources"
          onPress={() => navigation.navigate('Settings')}
        />
      </Section>
    </Screen>
  );
}
