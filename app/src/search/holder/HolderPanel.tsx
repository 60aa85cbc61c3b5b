import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import {
  HOLDER_PAGE_SIZE,
  type HolderPage,
  type HolderSummary,
  type HolderTitle,
} from '@mining-claims/core/nearby/holder-claims';
import { formatTitleName } from '@mining-claims/core/search/candidate';
import { formatArea } from '@mining-claims/core/text/format-measure';
import { formatCount } from '@mining-claims/core/text/format-number';
import { useAtomValue } from 'jotai';
import LandPlot from 'lucide-react-native/icons/land-plot';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import useSWR from 'swr';
import useSWRInfinite from 'swr/infinite';
import { WatchAllButton } from '../../alerts/WatchAllButton';
import { describeError } from '../../api/describe-error';
import { QueryView } from '../../api/QueryView';
import { useGeodata } from '../../api/use-api';
import { useMapPanels } from '../../map/map-panels';
import { MapSheet } from '../../map/MapSheet';
import { unitsAtom } from '../../settings/preferences';
import { useProvince } from '../../state/province';
import { ListItemFrame, SectionTitle } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { SkeletonList } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';
import { StateView } from '../../ui/StateView';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { TitleRow } from '../TitleRow';
import { ExportHolderButton } from './ExportHolderButton';
import { useHolderOverlay } from './use-holder-overlay';

interface HolderProps {
  holderName: string;
  summary: HolderSummary;
}

function HolderHeader({ holderName, summary }: HolderProps): ReactNode {
  const { code } = useProvince();
  const units = useAtomValue(unitsAtom);
  return (
    <Column gap="md" style={styles.header}>
      <Column>
        <Text variant="headline">
          {formatCount(summary.titleCount, 'title')} · {formatArea(summary.areaHectares, units)}
        </Text>
        {summary.isGeneralized && (
          <Text variant="caption" color="textSecondary">
            The outline on the map is rounded outward. Open a title for its exact boundary.
          </Text>
        )}
      </Column>
      <WatchAllButton province={code} holderName={holderName} titleCount={summary.titleCount} />
      <SectionTitle>Next due first</SectionTitle>
    </Column>
  );
}

function HolderTitles({ holderName, summary }: HolderProps): ReactNode {
  const geodata = useGeodata();
  const { code } = useProvince();
  const units = useAtomValue(unitsAtom);
  const { pushPanel } = useMapPanels();
  const {
    data: pages = [],
    error,
    isValidating,
    setSize,
    mutate,
  } = useSWRInfinite(
    (_index, previousPage: HolderPage | null) => {
      const offset = previousPage ? previousPage.nextOffset : 0;
      return offset === null ? null : (['holder-page', code, holderName, offset] as const);
    },
    ([, , , offset]) => geodata.getHolderPage(code, holderName, offset, HOLDER_PAGE_SIZE),
    { revalidateFirstPage: false, revalidateOnMount: true },
  );
  const titles = pages.flatMap((page) => page.titles);
  const hasMore = pages.at(-1)?.nextOffset !== null;

  const footer = error ? (
    <Notice
      message={describeError(error)}
      action={{ label: 'Retry', onPress: () => void mutate() }}
    />
  ) : (
    hasMore && <SkeletonList rowCount={2} />
  );
  return (
    <BottomSheetFlatList<HolderTitle>
      data={titles}
      keyExtractor={(title) => title.tenureId}
      ListHeaderComponent={<HolderHeader holderName={holderName} summary={summary} />}
      ListFooterComponent={<Column style={styles.footer}>{footer}</Column>}
      onEndReached={() => {
        if (hasMore && !isValidating && !error) void setSize(pages.length + 1);
      }}
      renderItem={({ item: title, index }) => (
        <ListItemFrame isFirst={index === 0} isLast={index === titles.length - 1}>
          <TitleRow
            title={title}
            name={formatTitleName(title)}
            detail={`${title.typeLabel} · ${formatArea(title.areaHectares, units)}`}
            onPress={() => pushPanel('Claim', { tenureId: title.tenureId })}
          />
        </ListItemFrame>
      )}
    />
  );
}

/** All the titles of one holder, outlined on the map and listed. */
export function HolderPanel({
  params: { holderName },
}: {
  params: { holderName: string };
}): ReactNode {
  const geodata = useGeodata();
  const { code, name: provinceName } = useProvince();
  const query = useSWR(['holder', code, holderName], () =>
    geodata.getHolderSummary(code, holderName),
  );
  const titleCount = query.data?.titleCount ?? 0;
  const outline = titleCount > 0 ? query.data?.outline : undefined;
  useHolderOverlay(outline);

  return (
    <MapSheet
      eyebrow={`Holder · ${provinceName}`}
      title={holderName}
      isScrollable={titleCount === 0}
      headerAction={
        titleCount > 0 && <ExportHolderButton holderName={holderName} titleCount={titleCount} />
      }
    >
      <QueryView query={query}>
        {(summary) =>
          summary.titleCount > 0 ? (
            <HolderTitles holderName={holderName} summary={summary} />
          ) : (
            <StateView
              icon={LandPlot}
              tone="neutral"
              title="No titles now"
              message={`The registry lists nothing under this name in ${provinceName}.`}
            />
          )
        }
      </QueryView>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  footer: { paddingVertical: SPACING.lg },
});
