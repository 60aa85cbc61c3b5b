import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { RecordKey } from '@mining-claims/core/saved-items/saved-item';
import { formatCount } from '@mining-claims/core/text/format-number';
import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import List from 'lucide-react-native/icons/list';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Share from 'lucide-react-native/icons/share';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { useIsPro } from '../account/entitlement';
import { ProLock } from '../account/ProLock';
import { isTenureRecord } from '../saved-items/record-address';
import { useSavedItems } from '../saved-items/saved-item-state';
import { SavedItemsGate } from '../saved-items/SavedItemsGate';
import { Section } from '../ui/Card';
import type { IconComponent } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { StateView } from '../ui/StateView';
import { ChoiceRow } from './ChoiceRow';
import { ExportForm } from './ExportForm';
import { countSourceRows, type ExportSource } from './use-export';

export interface RecordExportParams {
  province: ProvinceCode;
  title: string;
  records: RecordKey[];
}

interface SourceChoice extends ExportSource {
  icon: IconComponent;
  subtitle: string;
}

/** Returns the choices that have something to export. */
function useSavedSources(): SourceChoice[] {
  const notes = useSavedItems('note');
  const favourites = useSavedItems('favourite');
  const claims = favourites
    .flatMap(({ province, record }) => (record ? [{ province, ...record }] : []))
    .filter(isTenureRecord);
  const noteCount = formatCount(notes.length, 'note');
  const favouriteCount = formatCount(favourites.length, 'favourite');
  const hasBothKinds = notes.length > 0 && favourites.length > 0;
  return [
    {
      title: 'Everything saved',
      subtitle: `${noteCount} and ${favouriteCount}`,
      icon: Bookmark,
      items: hasBothKinds ? [...notes, ...favourites] : [],
      records: [],
    },
    { title: 'Field notes', subtitle: noteCount, icon: NotebookPen, items: notes, records: [] },
    {
      title: 'Favourites',
      subtitle: `${favouriteCount}, as points`,
      icon: Star,
      items: favourites,
      records: [],
    },
    {
      title: 'Favourite claims',
      subtitle: formatCount(claims.length, 'boundary', 'boundaries'),
      icon: SquareDashed,
      items: [],
      records: claims,
    },
  ].filter((source) => countSourceRows(source) > 0);
}

function SavedItemExport(): ReactNode {
  const navigation = useNavigation();
  const sources = useSavedSources();
  const [selectedTitle, setSelectedTitle] = useState<string>();
  const selectedSource = sources.find(({ title }) => title === selectedTitle) ?? sources[0];
  if (!selectedSource) {
    return (
      <Screen title="Export">
        <SavedItemsGate>
          <StateView
            icon={Share}
            title="Nothing to export yet"
            message="Save a favourite or a field note first. You can also export search results and claims from their own screens."
            action={{
              label: 'Open the map',
              onPress: () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
            }}
          />
        </SavedItemsGate>
      </Screen>
    );
  }
  return (
    <ExportForm source={selectedSource}>
      <Section title="What to export">
        {sources.map(({ title, subtitle, icon }) => (
          <ChoiceRow
            key={title}
            title={title}
            subtitle={subtitle}
            icon={icon}
            isSelected={title === selectedSource.title}
            onSelect={() => setSelectedTitle(title)}
          />
        ))}
      </Section>
    </ExportForm>
  );
}

function RecordExport({ province, title, records }: RecordExportParams): ReactNode {
  return (
    <ExportForm
      source={{ title, items: [], records: records.map((record) => ({ ...record, province })) }}
    >
      <Section title="What to export">
        <ListRow icon={List} title={title} subtitle={formatCount(records.length, 'record')} />
      </Section>
    </ExportForm>
  );
}

export function ExportScreen({
  route: { params },
}: {
  route: { params: RecordExportParams | undefined };
}): ReactNode {
  if (!useIsPro()) {
    return (
      <Screen title="Export">
        <ProLock feature="export">{null}</ProLock>
      </Screen>
    );
  }
  return params ? <RecordExport {...params} /> : <SavedItemExport />;
}
