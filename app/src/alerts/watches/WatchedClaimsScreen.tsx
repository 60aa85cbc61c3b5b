import { formatCount } from '@mining-claims/core/text/format-number';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ListItemFrame } from '../../ui/Card';
import { Footnote } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/theme';
import { ClaimWatchRow } from './ClaimWatchRow';
import { useIsCalendarSynced } from './use-calendar-sync';
import { useWatches } from './use-watches';

export function WatchedClaimsScreen(): ReactNode {
  const watches = useWatches().data?.claims ?? [];
  const isCalendarSynced = useIsCalendarSynced();
  return (
    <Screen title="Watched claims" isScrollable={false}>
      <FlashList
        data={watches}
        keyExtractor={(watch) => `${watch.province}/${watch.tenureId}`}
        showsVerticalScrollIndicator={false}
        renderItem={({ item, index }) => (
          <ListItemFrame isFirst={index === 0} isLast={index === watches.length - 1}>
            <ClaimWatchRow watch={item} isCalendarSynced={isCalendarSynced} />
          </ListItemFrame>
        )}
        ListFooterComponent={
          <Footnote>{formatCount(watches.length, 'claim')}. Open one to stop watching it.</Footnote>
        }
        ListFooterComponentStyle={{ paddingVertical: SPACING.lg }}
      />
    </Screen>
  );
}
