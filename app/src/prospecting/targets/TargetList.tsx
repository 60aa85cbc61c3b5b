import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { FACTOR_IDS, FACTORS } from '@mining-claims/core/assessment/factors';
import { getPointBounds, mergeBounds } from '@mining-claims/core/geometry/bounds';
import { MIN_AGREEING_SOURCE_COUNT } from '@mining-claims/core/targets/score-squares';
import { TARGET_LAYER_ID, type Target, type TargetPage } from '@mining-claims/core/targets/target';
import { useAtom, useAtomValue, useStore } from 'jotai';
import TargetIcon from 'lucide-react-native/icons/target';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { describeError } from '../../api/describe-error';
import { ErrorState } from '../../api/QueryView';
import { useMapCamera, viewportAtom } from '../../map/map-camera';
import { useForcedLayers, useMapOverlay } from '../../map/map-overlays';
import { useMapPanels } from '../../map/map-panels';
import { Button } from '../../ui/Button';
import { ListItemFrame } from '../../ui/Card';
import { Footnote, Notice } from '../../ui/Notice';
import { SkeletonList } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';
import { StateView } from '../../ui/StateView';
import { SPACING, useTheme } from '../../ui/theme';
import { buildTargetOverlay } from './build-target-overlay';
import { TargetFilters } from './TargetFilters';
import { TargetRow } from './TargetRow';
import { NO_TARGET_FILTER, targetFilterAtom, useTargets, type TargetQuery } from './use-targets';

const FORCED_LAYER_IDS = [TARGET_LAYER_ID];
/** The heatmap reads only at a distance. */
const MAX_OVERVIEW_ZOOM = 9;

function listMissingSources({ missingFactorIds }: TargetPage): string {
  return missingFactorIds.map((id) => FACTORS[id].shortName.toLowerCase()).join(', ');
}

function EmptyTargets({ page }: { page: TargetPage }): ReactNode {
  const [filter, setFilter] = useAtom(targetFilterAtom);
  if (FACTOR_IDS.length - page.missingFactorIds.length < MIN_AGREEING_SOURCE_COUNT)
    return (
      <StateView
        icon={TargetIcon}
        tone="neutral"
        title="Too little data for targets"
        message={`A target needs three kinds of evidence. Not loaded yet: ${listMissingSources(page)}.`}
      />
    );
  if (filter.isInViewOnly)
    return (
      <StateView
        icon={TargetIcon}
        tone="neutral"
        title={
          filter.commodity
            ? `No ${filter.commodity.toLowerCase()} targets in view`
            : 'No targets in view'
        }
        message="Move the map, or change a filter."
        action={{
          label: 'Search the whole province',
          onPress: () => setFilter({ ...filter, isInViewOnly: false }),
        }}
      />
    );
  const isFiltered = Object.values(filter).some(Boolean);
  return (
    <StateView
      icon={TargetIcon}
      tone="neutral"
      title={isFiltered ? 'No targets match' : 'No targets yet'}
      message={isFiltered ? 'Try other filters.' : 'They are ranked after each night’s update.'}
      action={
        isFiltered
          ? { label: 'Clear filters', onPress: () => setFilter(NO_TARGET_FILTER) }
          : undefined
      }
    />
  );
}

function ListNotices({
  query: { firstPage, targets, error, retry },
}: {
  query: TargetQuery;
}): ReactNode {
  if (!firstPage || targets.length === 0) return null;
  const { missingGroundLayerNames } = firstPage;
  if (!error && missingGroundLayerNames.length === 0) return null;
  return (
    <Column gap="sm" style={{ paddingBottom: SPACING.sm }}>
      {error !== undefined && (
        <Notice
          message={`${describeError(error)} This ground may have been staked since.`}
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
      {missingGroundLayerNames.length > 0 && (
        <Notice
          message={`This ground may be held or closed. Not loaded: ${missingGroundLayerNames.join(', ')}.`}
        />
      )}
    </Column>
  );
}

function ListEnd({ query }: { query: TargetQuery }): ReactNode {
  const { firstPage, hasNextPage, targets, loadNextPage } = query;
  if (!firstPage || (targets.length === 0 && !hasNextPage)) return null;
  return (
    <Column gap="md" style={{ paddingVertical: SPACING.lg }}>
      {hasNextPage && (
        <Button variant="secondary" label="Find more targets" onPress={loadNextPage} />
      )}
      <Footnote>
        Each target is a 1 km square where at least three kinds of evidence agree. Known gold in its
        district raises its score.
        {firstPage.missingFactorIds.length > 0 &&
          ` Ranked without: ${listMissingSources(firstPage)}.`}
      </Footnote>
    </Column>
  );
}

function RankedTargets({ isInViewOnly }: { isInViewOnly: boolean }): ReactNode {
  const { colors } = useTheme();
  const { pushPanel } = useMapPanels();
  const { showBounds } = useMapCamera();
  const query = useTargets();
  const { firstPage, targets, error } = query;
  const isFullyChecked = firstPage?.missingGroundLayerNames.length === 0;

  useMapOverlay(
    useMemo(
      () =>
        buildTargetOverlay(targets, colors, (index) => {
          const target = targets[index];
          if (!target) return null;
          return {
            key: `target/${target.id}`,
            renderRow: (onPress) => (
              <TargetRow
                target={target}
                rank={index + 1}
                isFullyChecked={isFullyChecked}
                onPress={onPress}
              />
            ),
            open: () => pushPanel('Target', { targets, index, isFullyChecked }),
          };
        }),
      [targets, colors, isFullyChecked, pushPanel],
    ),
  );

  useEffect(() => {
    if (isInViewOnly || !firstPage?.targets.length) return;
    const bounds = mergeBounds(firstPage.targets.map(({ centre }) => getPointBounds(centre)));
    showBounds(bounds, MAX_OVERVIEW_ZOOM);
  }, [firstPage, isInViewOnly, showBounds]);

  function renderEmptyList(): ReactElement | null {
    if (!firstPage)
      return error ? <ErrorState error={error} onRetry={query.retry} /> : <SkeletonList />;
    return query.hasNextPage ? (
      <Footnote>The best targets are all held or restricted.</Footnote>
    ) : (
      <EmptyTargets page={firstPage} />
    );
  }

  return (
    <BottomSheetFlatList<Target>
      data={targets}
      keyExtractor={(target) => target.id}
      showsVerticalScrollIndicator={false}
      renderItem={({ item, index }) => (
        <ListItemFrame isFirst={index === 0} isLast={index === targets.length - 1}>
          <TargetRow
            target={item}
            rank={index + 1}
            isFullyChecked={isFullyChecked}
            onPress={() => pushPanel('Target', { targets, index, isFullyChecked })}
          />
        </ListItemFrame>
      )}
      onEndReached={query.loadNextPage}
      ListHeaderComponent={<ListNotices query={query} />}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={<ListEnd query={query} />}
    />
  );
}

export function TargetList(): ReactNode {
  const store = useStore();
  const { showPoint } = useMapCamera();
  const filter = useAtomValue(targetFilterAtom);
  useForcedLayers(FORCED_LAYER_IDS);
  useEffect(() => {
    const viewport = store.get(viewportAtom);
    if (viewport && viewport.zoom > MAX_OVERVIEW_ZOOM)
      showPoint(viewport.centre, MAX_OVERVIEW_ZOOM);
  }, [store, showPoint]);
  return (
    <>
      <TargetFilters />
      <RankedTargets key={JSON.stringify(filter)} isInViewOnly={filter.isInViewOnly} />
    </>
  );
}
