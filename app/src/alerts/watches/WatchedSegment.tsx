import { alertPageSchema } from '@mining-claims/core/alerts/alert';
import type { Watches } from '@mining-claims/core/alerts/watches';
import { formatCount } from '@mining-claims/core/text/format-number';
import { useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import BellRing from 'lucide-react-native/icons/bell-ring';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import type { ReactNode } from 'react';
import { useIsPro } from '../../account/entitlement';
import { ProLock } from '../../account/ProLock';
import { QueryView } from '../../api/QueryView';
import { Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { StateView } from '../../ui/StateView';
import { AlertRow } from '../AlertRow';
import { AreaWatchRow } from '../areas/AreaWatchRow';
import { useStartAreaWatch } from '../areas/use-start-area-watch';
import { LatestLapseCard } from '../ledger/LatestLapseCard';
import { useAlertQuery } from '../use-alert-query';
import { alertsSegmentAtom } from '../use-open-alert-target';
import { ClaimWatchRow } from './ClaimWatchRow';
import { useIsCalendarSynced } from './use-calendar-sync';
import { useWatches } from './use-watches';
import { WatchNotices } from './WatchNotices';

const PREVIEW_CLAIM_COUNT = 5;
const PREVIEW_ALERT_COUNT = 3;

function RecentAlerts(): ReactNode {
  const navigation = useNavigation();
  const alerts = useAlertQuery('/alerts', alertPageSchema).data?.items ?? [];
  if (alerts.length === 0) return null;
  return (
    <Section title="Recent alerts">
      {alerts.slice(0, PREVIEW_ALERT_COUNT).map((alert) => (
        <AlertRow key={alert.id} alert={alert} />
      ))}
      {alerts.length > PREVIEW_ALERT_COUNT && (
        <ListRow title="All alerts" onPress={() => navigation.navigate('AlertHistory')} />
      )}
    </Section>
  );
}

function WatchSections({ watches: { claims, areas } }: { watches: Watches }): ReactNode {
  const navigation = useNavigation();
  const isCalendarSynced = useIsCalendarSynced();
  return (
    <>
      {claims.length > 0 && (
        <Section title="Claims">
          {claims.slice(0, PREVIEW_CLAIM_COUNT).map((watch) => (
            <ClaimWatchRow
              key={`${watch.province}/${watch.tenureId}`}
              watch={watch}
              isCalendarSynced={isCalendarSynced}
            />
          ))}
          {claims.length > PREVIEW_CLAIM_COUNT && (
            <ListRow
              title={`All ${formatCount(claims.length, 'claim')}`}
              onPress={() => navigation.navigate('WatchedClaims')}
            />
          )}
        </Section>
      )}
      {areas.length > 0 && (
        <Section title="Areas">
          {areas.map((area) => (
            <AreaWatchRow key={area.id} area={area} />
          ))}
          <ListRow
            icon={BookOpenText}
            tone="neutral"
            title="Open ground ledger"
            subtitle="Every cell that has lapsed in your areas"
            onPress={() => navigation.navigate('Ledger', {})}
          />
        </Section>
      )}
    </>
  );
}

function NoWatches(): ReactNode {
  const startAreaWatch = useStartAreaWatch();
  const setSegment = useSetAtom(alertsSegmentAtom);
  return (
    <StateView
      icon={BellRing}
      title="Nothing watched yet"
      message="Press Watch on any claim for reminders at 90, 30, 7 and 1 day. Draw an area to hear when ground in it lapses."
      action={{ label: 'Draw an area', onPress: startAreaWatch }}
      secondaryAction={{ label: 'See what’s expiring', onPress: () => setSegment('expiring') }}
    />
  );
}

/** Existing watches show without Pro too, so that their owner can see that they are kept. */
export function WatchedSegment(): ReactNode {
  const isPro = useIsPro();
  const query = useWatches();
  const watches = query.data;
  if (!watches || watches.claims.length + watches.areas.length === 0)
    return (
      <>
        <ProLock feature="claim-watch">
          <QueryView query={query}>{() => <NoWatches />}</QueryView>
        </ProLock>
        <RecentAlerts />
      </>
    );
  return (
    <>
      <WatchNotices watches={watches} isStale={query.error !== undefined} />
      {isPro && watches.areas.length > 0 && <LatestLapseCard />}
      <WatchSections watches={watches} />
      <RecentAlerts />
    </>
  );
}
