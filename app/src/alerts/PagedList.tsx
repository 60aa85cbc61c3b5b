import type { Page } from '@mining-claims/core/alerts/page';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import useSWRInfinite from 'swr/infinite';
import type { z } from 'zod';
import { useUser } from '../account/session';
import type { RequestOptions } from '../api/api-client';
import { describeError } from '../api/describe-error';
import { ErrorState } from '../api/QueryView';
import { useApi } from '../api/use-api';
import { ListItemFrame } from '../ui/Card';
import { Footnote, Notice } from '../ui/Notice';
import { SkeletonList } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { SPACING } from '../ui/theme';

interface PagedListProps<Item> {
  /** A route that takes a `cursor` and returns a `Page`. */
  path: string;
  query?: RequestOptions['query'];
  pageSchema: z.ZodType<Page<Item>>;
  getKey(item: Item): string;
  renderRow(item: Item): ReactNode;
  emptyState: ReactElement;
  /** Shown above the first row. */
  header?: ReactElement;
  /** Shown after the last row. */
  footnote?: string;
}

/** A virtualised list that loads its next page as the user nears the end. */
export function PagedList<Item>({
  path,
  query,
  pageSchema,
  getKey,
  renderRow,
  emptyState,
  header,
  footnote,
}: PagedListProps<Item>): ReactNode {
  const api = useApi();
  const userId = useUser()?.id;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { data, error, isValidating, setSize, mutate } = useSWRInfinite(
    (_index, previousPage: Page<Item> | null) =>
      previousPage?.nextCursor === null
        ? null
        : { userId, path, query: { ...query, cursor: previousPage?.nextCursor } },
    (request) => api.request(request.path, pageSchema, { query: request.query }),
    { revalidateOnMount: true },
  );
  const items = data?.flatMap((page) => page.items) ?? [];
  const hasNextPage = data?.at(-1)?.nextCursor !== null;

  async function refreshPages(): Promise<void> {
    setIsRefreshing(true);
    await setSize(1);
    await mutate();
    setIsRefreshing(false);
  }

  function renderEmptyList(): ReactElement {
    if (data) return emptyState;
    return error ? (
      <ErrorState error={error} onRetry={() => void mutate()} />
    ) : (
      <SkeletonList rowCount={7} />
    );
  }

  function renderErrorNotice(): ReactElement {
    return (
      <Notice
        message={`${describeError(error)} This list may be out of date.`}
        action={{ label: 'Retry', onPress: () => void mutate() }}
      />
    );
  }

  function renderHeader(): ReactElement | null {
    if (items.length === 0 || (!error && !header)) return null;
    return (
      <Column gap="sm" style={{ paddingBottom: SPACING.md }}>
        {error && renderErrorNotice()}
        {header}
      </Column>
    );
  }

  function renderFooter(): ReactElement | null {
    if (items.length === 0) return null;
    if (error && hasNextPage) return renderErrorNotice();
    if (hasNextPage) return <SkeletonList rowCount={2} />;
    return footnote ? <Footnote>{footnote}</Footnote> : null;
  }

  return (
    <FlashList
      // Another path or filter starts at the top.
      key={JSON.stringify([path, query])}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <ListItemFrame isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </ListItemFrame>
      )}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={() => void refreshPages()}
      onEndReached={() => {
        if (data && hasNextPage && !isValidating) void setSize(data.length + 1);
      }}
      ListHeaderComponent={renderHeader()}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={{ paddingVertical: SPACING.lg }}
    />
  );
}
