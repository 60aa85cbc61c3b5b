import {
  filterItems,
  sortByDate,
  sortByDistance,
} from '@mining-claims/core/saved-items/list-items';
import { getItemTitle, type PlacedItem } from '@mining-claims/core/saved-items/saved-item';
import { formatCount } from '@mining-claims/core/text/format-number';
import { FlashList } from '@shopify/flash-list';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Navigation from 'lucide-react-native/icons/navigation';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useMapPanels } from '../../map/map-panels';
import { IconButton } from '../../ui/Button';
import { ListItemFrame, SectionTitle } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column, Row } from '../../ui/Stack';
import { StateView } from '../../ui/StateView';
import { TextField } from '../../ui/TextField';
import { SPACING } from '../../ui/theme';
import { LocationProblemNotice } from '../LocationProblemNotice';
import { useItemActions } from '../use-item-actions';
import { useUserPosition } from '../use-user-position';
import { DraftSection } from './DraftSection';
import { FreePlanUsage } from './FreePlanUsage';
import { ItemMenu } from './ItemMenu';
import { SavedItemRow } from './SavedItemRow';
import { SyncSummary } from './SyncSummary';

const KIND_OPTIONS = [
  { value: null, label: 'All' },
  { value: 'note', label: 'Notes' },
  { value: 'favourite', label: 'Favourites' },
] as const;

export function SavedItemList({ items }: { items: PlacedItem[] }): ReactNode {
  const { openPanel } = useMapPanels();
  const { retrySync } = useItemActions();
  const { position, problem, isLocating, requestPosition } = useUserPosition();
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<PlacedItem['kind'] | null>(null);
  const [isSortedByDistance, setIsSortedByDistance] = useState(false);
  const [menuItem, setMenuItem] = useState<PlacedItem | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const origin = isSortedByDistance ? position : null;
  const sortedItems = useMemo(
    () => (origin ? sortByDistance(items, origin) : sortByDate(items)),
    [items, origin],
  );
  const deferredQuery = useDeferredValue(query);
  const visibleItems = useMemo(
    () =>
      filterItems(sortedItems, deferredQuery).filter((item) => kind === null || item.kind === kind),
    [sortedItems, deferredQuery, kind],
  );

  const showOnMap = (item: PlacedItem): void =>
    openPanel('SavedItem', { itemId: item.id }, item.province);

  function sortByNearest(): void {
    setIsSortedByDistance(true);
    void requestPosition();
  }

  function clearFilters(): void {
    setQuery('');
    setKind(null);
  }

  function refreshItems(): void {
    setIsRefreshing(true);
    void retrySync().then(() => setIsRefreshing(false));
  }

  return (
    <>
      <TextField
        label="Search saved items"
        isLabelHidden
        placeholder="Search notes and favourites"
        icon={Search}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
        trailing={
          query !== '' && (
            <IconButton icon={X} label="Clear the search" onPress={() => setQuery('')} />
          )
        }
      />
      <FlashList
        data={visibleItems}
        extraData={position}
        keyExtractor={(item) => item.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        // Otherwise a new first row, or a new order, is scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isRefreshing}
        onRefresh={refreshItems}
        contentContainerStyle={{ paddingBottom: SPACING.lg }}
        ListHeaderComponent={
          <Column gap="sm" style={{ paddingBottom: SPACING.xs }}>
            <SegmentedControl label="Show" options={KIND_OPTIONS} value={kind} onChange={setKind} />
            <SyncSummary />
            <DraftSection />
            {isSortedByDistance && problem && (
              <LocationProblemNotice problem={problem} purpose="sort by distance" />
            )}
            <Row justify="space-between" isWrapping>
              <SectionTitle>{formatCount(visibleItems.length, kind ?? 'item')}</SectionTitle>
              <Row gap="sm" isWrapping>
                <Chip
                  label="Newest"
                  icon={CalendarArrowDown}
                  isSelected={!origin}
                  onPress={() => setIsSortedByDistance(false)}
                />
                <Chip
                  label="Nearest"
                  icon={Navigation}
                  isSelected={origin !== null}
                  isDisabled={isLocating}
                  onPress={sortByNearest}
                />
              </Row>
            </Row>
          </Column>
        }
        ListEmptyComponent={
          <StateView
            icon={SearchX}
            tone="neutral"
            title={query === '' && kind ? `No ${kind}s yet` : 'Nothing matches'}
            message={
              query === ''
                ? 'Open a claim or an occurrence on the map to add one.'
                : 'Try fewer words. The search covers titles, note text and claim numbers.'
            }
            action={{ label: 'Show everything', onPress: clearFilters }}
          />
        }
        ListFooterComponent={FreePlanUsage}
        renderItem={({ item, index }) => (
          <ListItemFrame isFirst={index === 0} isLast={index === visibleItems.length - 1}>
            <Row align="flex-start">
              <Column isFlexible>
                <SavedItemRow item={item} userPosition={position} onPress={() => showOnMap(item)} />
              </Column>
              <IconButton
                icon={Ellipsis}
                color="textSecondary"
                label={`More for ${getItemTitle(item)}`}
                onPress={() => setMenuItem(item)}
              />
            </Row>
          </ListItemFrame>
        )}
      />
      {menuItem && (
        <ItemMenu
          item={menuItem}
          onShowOnMap={() => showOnMap(menuItem)}
          onClose={() => setMenuItem(null)}
        />
      )}
    </>
  );
}
