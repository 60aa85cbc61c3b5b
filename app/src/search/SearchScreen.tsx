import { MAX_QUERY_LENGTH, type SearchResult } from '@mining-claims/core/search/search-request';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { useIsPro } from '../account/entitlement';
import type { TabParams } from '../navigation/params';
import { useProvince } from '../state/province';
import { IconButton } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { useRecentSearches } from './recent-searches';
import { SearchFilterBar, type SearchFilters } from './SearchFilterBar';
import { SearchResults } from './SearchResults';
import { SearchStart } from './SearchStart';
import { useNearMe } from './use-near-me';
import { useOpenResult } from './use-open-result';

const DEFAULT_FILTERS: SearchFilters = { radiusKm: 10 };

function ProvinceSearch({ inputRef }: { inputRef: Ref<TextInput> }): ReactNode {
  const { code } = useProvince();
  const isPro = useIsPro();
  const nearMe = useNearMe();
  const recentSearches = useRecentSearches(code);
  const openResult = useOpenResult();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(DEFAULT_FILTERS);

  const { commodity, radiusKm } = filters;
  const layer = isPro || !filters.layer?.isPro ? filters.layer : undefined;
  const position = nearMe.state.status === 'located' ? nearMe.state.position : undefined;
  const hasFilters = Boolean(layer ?? commodity ?? position);
  const request = useMemo(
    () => ({
      text: text.trim(),
      layerId: layer?.id,
      commodity,
      near: position && { ...position, radiusKm },
      includesProLayers: isPro,
    }),
    [text, layer, commodity, position, radiusKm, isPro],
  );

  function clearFilters(): void {
    setFilters(DEFAULT_FILTERS);
    if (position) nearMe.toggle();
  }

  function selectResult(result: SearchResult): void {
    recentSearches.addText(text);
    openResult(result);
  }

  return (
    <>
      <TextField
        ref={inputRef}
        label="Search"
        isLabelHidden
        placeholder="Claim, place or coordinates"
        icon={Search}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          text !== '' && (
            <IconButton
              icon={X}
              label="Clear text"
              color="textSecondary"
              onPress={() => setText('')}
            />
          )
        }
        onChangeText={setText}
        onSubmitEditing={() => recentSearches.addText(text)}
      />
      <SearchFilterBar
        filters={{ ...filters, layer }}
        nearMe={nearMe}
        onChange={(change) => setFilters((previous) => ({ ...previous, ...change }))}
      />
      {request.text !== '' || hasFilters ? (
        <SearchResults
          request={request}
          onClearFilters={hasFilters ? clearFilters : undefined}
          onOpen={selectResult}
          onRefresh={nearMe.locateAgain}
        />
      ) : (
        <SearchStart recentSearches={recentSearches} onSelectText={setText} />
      )}
    </>
  );
}

export function SearchScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Search'>): ReactNode {
  const { code } = useProvince();
  const inputRef = useRef<TextInput>(null);
  const isFocusRequested = route.params?.isFocused;
  useEffect(() => {
    if (!isFocusRequested) return;
    inputRef.current?.focus();
    navigation.setParams({ isFocused: false });
  }, [isFocusRequested, navigation]);

  return (
    <Screen title="Search" variant="tab" isScrollable={false}>
      <ProvinceSearch key={code} inputRef={inputRef} />
    </Screen>
  );
}
