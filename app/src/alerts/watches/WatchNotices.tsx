import type { Watches } from '@mining-claims/core/alerts/watches';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { entitlementAtom } from '../../account/entitlement';
import { Notice, type Action } from '../../ui/Notice';
import { useAlertPermissions, type AlertChannel } from '../use-alert-permissions';
import { useRefreshAlertQueries } from '../use-alert-query';
import { usePushRegistration } from '../use-push-registration';
import { calendarFailureAtom } from './use-calendar-sync';

interface WatchNoticesProps {
  watches: Watches;
  /** True when `watches` could not be reloaded. */
  isStale: boolean;
}

/** Says what keeps the user's watches from reaching them. */
export function WatchNotices({ watches, isStale }: WatchNoticesProps): ReactNode {
  const navigation = useNavigation();
  const isPaused = useAtomValue(entitlementAtom) === 'free';
  const calendarFailure = useAtomValue(calendarFailureAtom);
  const registration = usePushRegistration();
  const refreshQueries = useRefreshAlertQueries();
  const { permissions, turnOnChannel } = useAlertPermissions();

  function createPermissionAction(channel: AlertChannel): Action {
    return {
      label: permissions?.[channel] === 'denied' ? 'Open settings' : 'Turn on',
      onPress: () => void turnOnChannel(channel),
    };
  }

  return (
    <>
      {isStale && (
        <Notice
          icon={CloudOff}
          tone="neutral"
          message="Can’t reach the server. These are your watches as this phone last saw them."
          action={{ label: 'Retry', onPress: () => void refreshQueries() }}
        />
      )}
      {isPaused && (
        <Notice
          icon={CirclePause}
          title="Alerts are paused"
          message="Pro has ended. Your watches are kept, and alerts start again when you renew."
          action={{
            label: 'Renew',
            onPress: () => navigation.navigate('Paywall', { feature: 'claim-watch' }),
          }}
        />
      )}
      {!isPaused && permissions && permissions.push !== 'granted' && (
        <Notice
          icon={BellOff}
          title="Notifications are off"
          message="Your watches still work, but you’ll see alerts only here."
          action={createPermissionAction('push')}
        />
      )}
      {!isPaused && !isStale && registration.error && (
        <Notice
          icon={BellOff}
          title="Notifications can’t reach this phone"
          message="Your alerts are still listed here."
          action={{ label: 'Retry', onPress: () => void registration.mutate() }}
        />
      )}
      {watches.claims.length > 0 && permissions && permissions.calendar !== 'granted' && (
        <Notice
          icon={CalendarOff}
          tone="neutral"
          title="Calendar events are off"
          message="Turn them on for alarms that ring without a signal."
          action={createPermissionAction('calendar')}
        />
      )}
      {calendarFailure && permissions?.calendar === 'granted' && (
        <Notice
          icon={CalendarOff}
          title="Couldn’t update your calendar"
          message="Its claim dates may be out of date. Check that the Mining Claims Map calendar isn’t hidden."
          action={{ label: 'Retry', onPress: calendarFailure.retry }}
        />
      )}
    </>
  );
}
