import {
  DEFAULT_RESULT_LIMIT,
  MAX_RESULT_LIMIT,
  type SearchRequest,
  type SearchResult,
} from '@mining-claims/core/search/search-request';
import { formatCount, formatNumber } from '@mining-claims/core/text/format-number';
import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Crosshair from 'lucide-react-native/icons/crosshair';
import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useProGate } from '../account/use-pro-gate';
import { ErrorState } from '../api/QueryView';
import { useProvince } from '../state/province';
import { useIsOnline } from '../state/services';
import { Button, IconButton } from '../ui/Button';
import { ListItemFrame, SectionTitle } from '../ui/Card';
import { Footnote } from '../ui/Notice';
import { SkeletonList } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { StateView } from '../ui/StateView';
import { SPACING, TOUCH_TARGET } from '../ui/theme';
import { OfflineNotice } from './OfflineNotice';
import { SearchResultRow } from './SearchResultRow';
import { useSearch } from './use-search';

interface SearchResultsProps {
  /** Memoise it. */
  request: Omit<SearchRequest, 'limit'>;
  /** Absent when no filter is set. */
  onClearFilters?(): void;
  onOpen(result: SearchResult): void;
  /** Runs before the results are read again, on pull to refresh. */
  onRefresh(): Promise<unknown>;
}

function ScrollingState({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      {children}
    </ScrollView>
  );
}

function OfflineState({ onRetry }: { onRetry(): void }): ReactNode {
  const navigation = useNavigation();
  const { name } = useProvince();
  return (
    <StateView
      icon={CloudOff}
      tone="warning"
      title="You’re offline"
      message={`Search needs a signal, or the ${name} offline pack on this phone.`}
      action={{ label: 'Retry', onPress: onRetry }}
      secondaryAction={{
        label: 'Offline packs',
        onPress: () => navigation.navigate('OfflinePacks'),
      }}
    />
  );
}

function ExportButton({ results }: { results: SearchResult[] }): ReactNode {
  const navigation = useNavigation();
  const runWithPro = useProGate();
  const { code: province } = useProvince();
  const records = results.flatMap(({ kind, layerId, id }) =>
    layerId === null ? [] : { layerId: kind === 'claim' ? 'claims' : layerId, featureId: id },
  );
  if (records.length === 0) return null;
  const openExport = (): void =>
    navigation.navigate('Export', { province, title: 'Search results', records });
  return (
    <IconButton
      icon={Share}
      label="Export results"
      color="primary"
      onPress={() => runWithPro('export', openExport)}
    />
  );
}

export function SearchResults({
  request,
  onClearFilters,
  onOpen,
  onRefresh,
}: SearchResultsProps): ReactNode {
  const { name: provinceName } = useProvince();
  const isOnline = useIsOnline();
  const [expandedRequest, setExpandedRequest] = useState<object>();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const limit = expandedRequest === request ? MAX_RESULT_LIMIT : DEFAULT_RESULT_LIMIT;
  const { data, error, isLoading, mutate } = useSearch(
    useMemo(() => ({ ...request, limit }), [request, limit]),
  );

  const listRef = useRef<FlashListRef<SearchResult>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [request]);

  // `data` may belong to the previous text, so an error comes first.
  if (error) {
    const retrySearch = (): void => void mutate();
    return (
      <ScrollingState>
        {isOnline ? (
          <ErrorState error={error} onRetry={retrySearch} />
        ) : (
          <OfflineState onRetry={retrySearch} />
        )}
      </ScrollingState>
    );
  }
  if (!data || (isLoading && data.results.length === 0)) return <SkeletonList rowCount={5} />;

  const { results, hasMore, isTypoMatch, coordinateProblem } = data;
  if (results.length === 0) {
    return (
      <ScrollingState>
        {coordinateProblem ? (
          <StateView
            icon={Crosshair}
            tone="warning"
            title="Check the coordinates"
            message={coordinateProblem}
          />
        ) : (
          <StateView
            icon={SearchX}
            tone="neutral"
            title="No places found"
            message={
              onClearFilters
                ? 'No place or record matches with these filters.'
                : `No place or record in ${provinceName} matches. Try fewer words, or switch province on the map.`
            }
            action={onClearFilters && { label: 'Clear filters', onPress: onClearFilters }}
          />
        )}
      </ScrollingState>
    );
  }

  function refreshResults(): void {
    setIsRefreshing(true);
    void onRefresh()
      .then(() => mutate())
      .finally(() => setIsRefreshing(false));
  }

  const countText = hasMore
    ? `${request.near ? 'Nearest' : 'First'} ${formatNumber(results.length)} results`
    : formatCount(results.length, 'result');
  const header = (
    <Column gap="xs">
      <OfflineNotice />
      <Row justify="space-between" aria-live="polite" style={styles.heading}>
        <Column isFlexible>
          <SectionTitle>{isTypoMatch ? 'No exact match. Did you mean…' : countText}</SectionTitle>
        </Column>
        <ExportButton results={results} />
      </Row>
    </Column>
  );
  const footer = (
    <Column style={styles.footer}>
      {hasMore &&
        (results.length < MAX_RESULT_LIMIT ? (
          <Button
            label="Show more"
            variant="secondary"
            isBusy={isLoading}
            onPress={() => setExpandedRequest(request)}
          />
        ) : (
          <Footnote>Add a word or a filter to find the rest.</Footnote>
        ))}
    </Column>
  );
  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={({ kind, layerId, id }) => `${kind}/${layerId}/${id}`}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Each keystroke is a new list, which must not stay anchored to a row of the last one.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refreshResults}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item, index }) => (
        <ListItemFrame isFirst={index === 0} isLast={index === results.length - 1}>
          <SearchResultRow result={item} onPress={() => onOpen(item)} />
        </ListItemFrame>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET },
  footer: { paddingVertical: SPACING.lg },
});
