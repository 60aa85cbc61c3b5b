import {
  claimGroupPageSchema,
  RELEASED_DAYS,
  releasePageSchema,
} from '@mining-claims/core/alerts/claim-lists';
import { useAtomValue } from 'jotai';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Navigation from 'lucide-react-native/icons/navigation';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { unitsAtom } from '../../settings/preferences';
import { useProvince } from '../../state/province';
import { useToday } from '../../state/use-today';
import { Chip, ChipRow } from '../../ui/Chip';
import { Notice } from '../../ui/Notice';
import { StateView } from '../../ui/StateView';
import { formatRadius } from '../format-alert-text';
import { PagedList } from '../PagedList';
import { DistanceFilterSheet, HolderFilterSheet, type DistanceFilter } from './FilterSheets';
import { ClaimGroupRow, ReleaseRow } from './ListRows';

type ListName = 'expiring' | 'overdue' | 'released';

interface Filters {
  distance: DistanceFilter | null;
  holder: string | null;
}

const NO_FILTERS: Filters = { distance: null, holder: null };

const EMPTY_TEXTS: Record<ListName, { title: string; message: string }> = {
  expiring: {
    title: 'No due dates to show',
    message: 'Claims appear here once the registry’s data has been loaded.',
  },
  overdue: {
    title: 'Nothing is past its date',
    message: 'Claims that the registry still lists after their date appear here.',
  },
  released: {
    title: 'No ground released lately',
    message: `Cells that stop being held appear here the next morning, and stay for ${RELEASED_DAYS} days.`,
  },
};

interface ProvinceListProps {
  name: ListName;
  filters: Filters;
  onClearFilters(): void;
}

function ProvinceList({ name, filters, onClearFilters }: ProvinceListProps): ReactNode {
  const { code, registry } = useProvince();
  const today = useToday(code);
  const { distance, holder } = filters;
  const emptyState: ReactElement =
    distance || holder ? (
      <StateView
        icon={SearchX}
        tone="neutral"
        title="Nothing matches"
        message="Try a greater distance, or less of the holder’s name."
        action={{ label: 'Clear filters', onPress: onClearFilters }}
      />
    ) : (
      <StateView icon={CalendarCheck} {...EMPTY_TEXTS[name]} />
    );
  const listProps = {
    path: `/provinces/${code}/${name}`,
    query: { ...distance?.point, radiusKm: distance?.radiusKm, holder },
    emptyState,
    footnote: `Not legal advice. Confirm in ${registry.name} before you act.`,
  };
  return name === 'released' ? (
    <PagedList
      {...listProps}
      pageSchema={releasePageSchema}
      getKey={(release) => `${release.lapsedAt}/${release.tenureId}`}
      renderRow={(release) => <ReleaseRow release={release} today={today} />}
    />
  ) : (
    <PagedList
      {...listProps}
      header={
        name === 'overdue' ? (
          <Notice message="The registry still lists these claims, so their ground is not open." />
        ) : undefined
      }
      pageSchema={claimGroupPageSchema}
      getKey={(group) => `${group.expiresAt}/${group.tenureId}`}
      renderRow={(group) => <ClaimGroupRow group={group} today={today} />}
    />
  );
}

/** The province-wide lists, which share their filters. */
export function ProvinceLists({ segment }: { segment: 'expiring' | 'released' }): ReactNode {
  const { publishesHolders } = useProvince();
  const units = useAtomValue(unitsAtom);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isOverdue, setIsOverdue] = useState(false);
  const [openSheet, setOpenSheet] = useState<keyof Filters | null>(null);
  const { distance, holder } = filters;
  const listName = segment === 'released' && isOverdue ? 'overdue' : segment;

  function applyFilter(change: Partial<Filters>): void {
    setFilters({ ...filters, ...change });
    setOpenSheet(null);
  }

  return (
    <>
      <ChipRow>
        {segment === 'released' && (
          <Chip
            icon={CalendarX}
            label="Past its date"
            isSelected={isOverdue}
            onPress={() => setIsOverdue(!isOverdue)}
          />
        )}
        <Chip
          icon={Navigation}
          label={distance ? `Within ${formatRadius(distance.radiusKm, units)}` : 'Distance'}
          isSelected={distance !== null}
          onPress={() => setOpenSheet('distance')}
        />
        {publishesHolders && (
          <Chip
            icon={Building2}
            label={holder ?? 'Holder'}
            isSelected={holder !== null}
            onPress={() => setOpenSheet('holder')}
          />
        )}
      </ChipRow>
      <ProvinceList
        name={listName}
        filters={filters}
        onClearFilters={() => setFilters(NO_FILTERS)}
      />
      {openSheet === 'distance' && (
        <DistanceFilterSheet
          value={distance}
          onApply={(value) => applyFilter({ distance: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'holder' && (
        <HolderFilterSheet
          value={holder}
          onApply={(value) => applyFilter({ holder: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
